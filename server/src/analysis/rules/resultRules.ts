import { capConfidence, describeCapReason, listCapReasons } from './confidence.js';
import { FIELD_TEST_CATALOG } from './fieldTests.js';
import { removeHazardousSteps } from './hazards.js';
import type { ImageAssessment, InterpretationOutput } from '../outputSchemas.js';
import { addReferralStep, capRareAlternative, hasRareClaim } from './rareClaims.js';
import type { Candidate, Hazard, ResultContent } from '../schemas.js';

interface ResultInput {
  analyzedImageIds: string[];
  observations: string[];
  imageAssessments: ImageAssessment[];
  hazards: Hazard[];
  interpretation: InterpretationOutput;
  modelName: string;
}

function normalizeCitations(candidate: Candidate): Candidate {
  const observationNumbers = [...new Set(candidate.observationNumbers)].sort((a, b) => a - b);
  return { ...candidate, observationNumbers };
}

/** Applies the confidence, rare-claim and hazard rules to what the model wrote. */
export function buildResult(input: ResultInput): ResultContent {
  const { observations, imageAssessments, hazards, interpretation, modelName } = input;
  const isRareClaim = hasRareClaim(interpretation);
  const confidenceCapReasons = listCapReasons(imageAssessments, isRareClaim);
  const { primary, alternatives } = capConfidence(
    {
      primary: { ...interpretation.primary, description: null, isRareClaim },
      alternatives: interpretation.alternatives.map((alternative) => ({
        ...alternative,
        description: null,
        isRareClaim: false,
      })),
    },
    confidenceCapReasons,
  );
  const permittedSteps = removeHazardousSteps(interpretation.verificationSteps, hazards);
  const needsReferral = isRareClaim && !hazards.includes('possible_ordnance');
  const steps = needsReferral ? addReferralStep(permittedSteps) : permittedSteps;

  return {
    analyzedImageIds: input.analyzedImageIds,
    observations,
    observationMarks: observations.map(() => ({ photoNumber: 1, point: null })),
    isSameSubject: true,
    noteAnswer: null,
    priorFindings: [],
    primary: normalizeCitations(primary),
    alternatives: alternatives.map(capRareAlternative).map(normalizeCitations),
    limitations: [...interpretation.limitations, ...confidenceCapReasons.map(describeCapReason)],
    verificationSteps: steps.map(({ instruction }) => instruction),
    verificationTests: steps.map(({ fieldTest }) => ({
      ...FIELD_TEST_CATALOG[fieldTest],
      fieldTest,
      householdMethod: null,
      outcomes: [],
      isDisabled: false,
    })),
    comparison: imageAssessments.length > 1 ? interpretation.comparison : null,
    confidenceCapReasons,
    modelName,
  };
}
