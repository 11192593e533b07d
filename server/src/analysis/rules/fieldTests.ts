interface CatalogEntry {
  name: string;
  safetyNote?: string;
  /** How to do the test without a geologist's kit. */
  householdMethod?: string;
}

const EXPOSURE_SAFETY_NOTE =
  'Wear a helmet, stay out from under overhangs, and watch for traffic and tides.';

/** Test names, safety notes and household methods come from here, never from the model. */
const FIELD_TEST_CATALOG = {
  hand_lens: {
    name: 'Hand lens',
    householdMethod: 'No lens? Zoom in with your phone’s camera, in good light.',
  },
  grain_size_card: {
    name: 'Grain-size card',
    householdMethod: 'No card? Lay a ruler on the grains and zoom in with your phone.',
  },
  specific_gravity: {
    name: 'Specific gravity',
    householdMethod: 'Digital scales, a pot of water and some thread will do.',
  },
  compass_deflection: { name: 'Compass deflection' },
  wet_surface: { name: 'Wet the surface', safetyNote: 'Use water. Never lick or taste a rock.' },
  fresh_surface: {
    name: 'Fresh surface',
    safetyNote: 'Wear goggles, keep bystanders clear, and hammer only where you have permission.',
  },
  scratch_hardness: {
    name: 'Scratch hardness',
    safetyNote: 'Lay the glass flat, point the blade away from you, and avoid the dust.',
    householdMethod: 'No knife? A steel nail will do.',
  },
  streak_plate: {
    name: 'Streak plate',
    safetyNote: 'Lay the plate flat, stroke away from you, and avoid the dust.',
    householdMethod: 'No plate? Use the unglazed foot of an old mug.',
  },
  dilute_acid: {
    name: 'Dilute acid',
    safetyNote: 'Wear goggles, use one drop, then rinse. Never use it on metallic minerals.',
    householdMethod: 'No acid? Vinegar is weak, so try it on powder and watch for a minute.',
  },
  magnet: {
    name: 'Magnet',
    safetyNote: 'Keep it away from a suspected meteorite: it erases the magnetic record.',
    householdMethod: 'A fridge magnet hung on a thread shows a weak pull.',
  },
  measure_orientation: {
    name: 'Measure orientation',
    safetyNote: EXPOSURE_SAFETY_NOTE,
    householdMethod: 'No clinometer? Use a compass and level app on your phone.',
  },
  check_way_up: { name: 'Check way up', safetyNote: EXPOSURE_SAFETY_NOTE },
  trace_contact: { name: 'Trace the contact', safetyNote: EXPOSURE_SAFETY_NOTE },
  measure_core: {
    name: 'Measure the core',
    safetyNote: 'Core trays are heavy, and broken core has sharp edges.',
  },
  retake_photo: { name: 'Take another photo' },
  check_source_document: { name: 'Check the source' },
  laboratory_analysis: { name: 'Laboratory analysis' },
  consult_specialist: { name: 'Ask a specialist' },
} satisfies Record<string, CatalogEntry>;

export type FieldTest = keyof typeof FIELD_TEST_CATALOG;

export const FIELD_TESTS = Object.keys(FIELD_TEST_CATALOG) as FieldTest[];

export function getCatalogEntry(fieldTest: FieldTest): CatalogEntry {
  return FIELD_TEST_CATALOG[fieldTest];
}
