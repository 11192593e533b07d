import type { VerificationTest } from '../schemas.js';

const EXPOSURE_SAFETY_NOTE =
  'Wear a helmet, stay out from under overhangs, and watch for traffic and tides.';

/** Test names and safety notes come from here, never from the model. */
export const FIELD_TEST_CATALOG = {
  hand_lens: { name: 'Hand lens', safetyNote: null },
  grain_size_card: { name: 'Grain-size card', safetyNote: null },
  specific_gravity: { name: 'Specific gravity', safetyNote: null },
  compass_deflection: { name: 'Compass deflection', safetyNote: null },
  wet_surface: { name: 'Wet the surface', safetyNote: 'Use water. Never lick or taste a rock.' },
  fresh_surface: {
    name: 'Fresh surface',
    safetyNote: 'Wear goggles, keep bystanders clear, and hammer only where you have permission.',
  },
  scratch_hardness: {
    name: 'Scratch hardness',
    safetyNote: 'Lay the glass flat, point the blade away from you, and avoid the dust.',
  },
  streak_plate: {
    name: 'Streak plate',
    safetyNote: 'Lay the plate flat, stroke away from you, and avoid the dust.',
  },
  dilute_acid: {
    name: 'Dilute acid',
    safetyNote: 'Wear goggles, use one drop, then rinse. Never use it on metallic minerals.',
  },
  magnet: {
    name: 'Magnet',
    safetyNote: 'Keep it away from a suspected meteorite: it erases the magnetic record.',
  },
  measure_orientation: { name: 'Measure orientation', safetyNote: EXPOSURE_SAFETY_NOTE },
  check_way_up: { name: 'Check way up', safetyNote: EXPOSURE_SAFETY_NOTE },
  trace_contact: { name: 'Trace the contact', safetyNote: EXPOSURE_SAFETY_NOTE },
  measure_core: {
    name: 'Measure the core',
    safetyNote: 'Core trays are heavy, and broken core has sharp edges.',
  },
  retake_photo: { name: 'Take another photo', safetyNote: null },
  check_source_document: { name: 'Check the source', safetyNote: null },
  laboratory_analysis: { name: 'Laboratory analysis', safetyNote: null },
  consult_specialist: { name: 'Ask a specialist', safetyNote: null },
} satisfies Record<string, Pick<VerificationTest, 'name' | 'safetyNote'>>;

export type FieldTest = keyof typeof FIELD_TEST_CATALOG;

export const FIELD_TESTS = Object.keys(FIELD_TEST_CATALOG) as FieldTest[];
