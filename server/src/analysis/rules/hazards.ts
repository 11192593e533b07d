import { InvalidOutputError } from '../../model/visionModel.js';
import type { InterpretationOutput, VerificationStep } from '../outputSchemas.js';
import { hazardSchema, type AnalysisResult, type Hazard, type HazardNotice } from '../schemas.js';
import { listCapLimitations } from './confidence.js';
import { FIELD_TESTS, type FieldTest } from './fieldTests.js';

interface HazardRule {
  title: string;
  message: string;
  excludedTests: FieldTest[];
}

const DUST_OR_FUME_TESTS: FieldTest[] = [
  'dilute_acid',
  'scratch_hardness',
  'streak_plate',
  'fresh_surface',
];

const HAZARD_RULES: Record<Hazard, HazardRule> = {
  possible_ordnance: {
    title: 'This could be ordnance or white phosphorus',
    message: 'Do not touch it or put it in a pocket. Move away and call the emergency services.',
    excludedTests: FIELD_TESTS.filter((fieldTest) => fieldTest !== 'consult_specialist'),
  },
  unstable_face: {
    title: 'This face may be unstable',
    message:
      'Stay back from the face: rock can fall without warning. Test a loose piece well away from it.',
    excludedTests: ['measure_orientation', 'check_way_up', 'trace_contact'],
  },
  fibrous_material: {
    title: 'This may contain harmful fibres',
    message: 'Raise no dust: do not break, scratch or brush it. Wash your hands.',
    excludedTests: DUST_OR_FUME_TESTS,
  },
  possible_toxic_mineral: {
    title: 'This may contain a toxic mineral',
    message: 'Raise no dust, and keep it away from food and children. Wash your hands.',
    excludedTests: DUST_OR_FUME_TESTS,
  },
};

const SPECIALIST_STEP: VerificationStep = {
  fieldTest: 'consult_specialist',
  instruction: 'Do not test this yourself. Follow the warning, and show a specialist your photos.',
  outcomes: [],
};

type Advice = Pick<InterpretationOutput, 'limitations' | 'verificationSteps'>;

/** Replaces the model's own advice, which could ask for a closer look or another photo. */
const ORDNANCE_ADVICE: Advice = {
  limitations: ['A photo cannot show whether it is live. Do not go back for a closer look.'],
  verificationSteps: [SPECIALIST_STEP],
};

/** Returns one notice for each hazard, most urgent first. */
export function listHazardNotices(hazards: Hazard[]): HazardNotice[] {
  return hazardSchema.options
    .filter((hazard) => hazards.includes(hazard))
    .map((hazard) => {
      const { title, message } = HAZARD_RULES[hazard];
      return { hazard, title, message };
    });
}

export function listPermittedTests(hazards: Hazard[]): FieldTest[] {
  const excludedTests = hazards.flatMap((hazard) => HAZARD_RULES[hazard].excludedTests);
  return FIELD_TESTS.filter((fieldTest) => !excludedTests.includes(fieldTest));
}

/** For free text, from which a test cannot be removed as a step can. */
export function rejectUnsafeTests(fieldTests: FieldTest[], hazards: Hazard[]): void {
  const permittedTests = listPermittedTests(hazards);
  const unsafeTests = fieldTests.filter((fieldTest) => !permittedTests.includes(fieldTest));
  if (unsafeTests.length > 0) {
    throw new InvalidOutputError(
      `A hazard excludes ${unsafeTests.join(', ')}. Suggest only these: ${permittedTests.join(', ')}.`,
    );
  }
}

/**
 * Applies the record's hazards to a stored result, which may be older than they are. Keeps the
 * order of the steps, because findings refer to a step by its index.
 */
export function applyHazards(result: AnalysisResult, hazards: Hazard[]): AnalysisResult {
  const permittedTests: string[] = listPermittedTests(hazards);
  const verificationTests = result.verificationTests.map((test) => ({
    ...test,
    isDisabled: !permittedTests.includes(test.fieldTest),
  }));
  const limitations = hazards.includes('possible_ordnance')
    ? [...ORDNANCE_ADVICE.limitations, ...listCapLimitations(result)]
    : result.limitations;
  return { ...result, limitations, verificationTests };
}

export function removeHazardousAdvice(advice: Advice, hazards: Hazard[]): Advice {
  if (hazards.includes('possible_ordnance')) return ORDNANCE_ADVICE;
  const permittedTests = listPermittedTests(hazards);
  const steps = advice.verificationSteps.filter(({ fieldTest }) =>
    permittedTests.includes(fieldTest),
  );
  return { ...advice, verificationSteps: steps.length > 0 ? steps : [SPECIALIST_STEP] };
}
