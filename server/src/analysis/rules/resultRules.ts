import { capConfidence, describeCapReason, listCapReasons } from './confidence.js';
import { FIELD_TEST_CATALOG } from './fieldTests.js';
import { removeHazardousSteps } from './hazards.js';
import type { ImageAssessment, InterpretationOutput } from '../outputSchemas.js';
import { addReferralStep, capRareAlternative, hasRareClaim } from './rareClaims.js';
import type { Candidate, Hazard, ResultContent } from '../schemas.js';

interface ResultInput {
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
  const { primary, alternatives } = capConfidence(interpretation, confidenceCapReasons);
  const permittedSteps = removeHazardousSteps(interpretation.verificationSteps, hazards);
  const needsReferral = isRareClaim && !hazards.includes('possible_ordnance');
  const steps = needsReferral ? addReferralStep(permittedSteps) : permittedSteps;

  return {
    observations,
    primary: normalizeCitations(primary),
    alternatives: alternatives.map(capRareAlternative).map(normalizeCitations),
    limitations: [...interpretation.limitations, ...confidenceCapReasons.map(describeCapReason)],
    verificationSteps: steps.map(({ instruction }) => instruction),
    verificationTests: steps.map(({ fieldTest }) => FIELD_TEST_CATALOG[fieldTest]),
    comparison: imageAssessments.length > 1 ? interpretation.comparison : null,
    confidenceCapReasons,
    modelName,
  };
}
