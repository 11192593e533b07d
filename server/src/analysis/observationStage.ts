import { InvalidOutputError } from '../model/visionModel.js';
import { AnalysisError } from './analysisError.js';
import type { Evidence } from './evidence.js';
import { callModel, type ModelContext } from './modelCall.js';
import {
  isItemNumber,
  observationOutputSchema,
  type Observation,
  type ObservationOutput,
} from './outputSchemas.js';
import { buildObservationPrompt } from './prompts/observationPrompt.js';
import { listPhotoCapReasons } from './rules/confidence.js';
import { containsForbiddenClaim, rejectForbiddenClaims } from './rules/forbiddenClaims.js';
import { findInterpretiveTerms, removeTranscriptions } from './rules/interpretiveTerms.js';
import { observationMarkSchema, type ObservationMark, type ObservedEvidence } from './schemas.js';

const MIN_OBSERVATION_COUNT_WITHOUT_RETRY = 3;

function isNeutral({ text }: Observation): boolean {
  return (
    text !== '' &&
    findInterpretiveTerms(text).length === 0 &&
    !containsForbiddenClaim(removeTranscriptions(text))
  );
}

function rejectWordingViolations(observations: Observation[]): void {
  const terms = [...new Set(observations.flatMap(({ text }) => findInterpretiveTerms(text)))];
  if (terms.length > 0) {
    throw new InvalidOutputError(
      `observations contained interpretive terms: ${terms.join(', ')}. Describe what is visible instead.`,
    );
  }
  rejectForbiddenClaims(observations.map(({ text }) => removeTranscriptions(text)));
}

/** Drops wording violations, and uses the retry only when that would leave too few observations. */
function selectNeutralObservations(observations: Observation[], isRetry: boolean): Observation[] {
  const neutral = observations.filter(isNeutral);
  if (neutral.length < MIN_OBSERVATION_COUNT_WITHOUT_RETRY && !isRetry) {
    rejectWordingViolations(observations);
  }
  if (neutral.length === 0) {
    throw new InvalidOutputError('observations must have at least 1 purely descriptive item.');
  }
  return neutral;
}

function repairMark({ photoNumber, point }: Observation, imageCount: number): ObservationMark {
  const validPoint = observationMarkSchema.shape.point.safeParse(point).data ?? null;
  if (isItemNumber(photoNumber, imageCount)) return { photoNumber, point: validPoint };
  // Among several photos, the point may belong to any of them.
  return { photoNumber: 1, point: imageCount === 1 ? validPoint : null };
}

function acceptObservations(
  output: ObservationOutput,
  images: Evidence['images'],
  isRetry: boolean,
): ObservedEvidence {
  if (!output.isGeological) throw new AnalysisError('unusable_evidence', 'isGeological is false.');
  if (output.imageAssessments.length !== images.length) {
    throw new InvalidOutputError(
      `imageAssessments must have ${images.length} items, one per photo.`,
    );
  }
  const observations = selectNeutralObservations(output.observations, isRetry);
  const imageAssessments = output.imageAssessments.map((assessment, index) => ({
    ...assessment,
    isBlurred: assessment.isBlurred || images[index]?.isBlurred === true,
  }));
  return {
    analyzedImageIds: images.map(({ id }) => id),
    observations: observations.map(({ text }) => text),
    observationMarks: observations.map((observation) => repairMark(observation, images.length)),
    isSameSubject: output.isSameSubject || images.length === 1,
    confidenceCapReasons: listPhotoCapReasons(imageAssessments, output.isSameSubject),
  };
}

export function observeEvidence(context: ModelContext): Promise<ObservedEvidence> {
  const { evidenceType, mode, images } = context.evidence;
  return callModel(context, {
    outputName: 'evidence_observations',
    outputSchema: observationOutputSchema,
    taskPrompt: buildObservationPrompt(evidenceType, mode, images.length),
    acceptOutput: (output, isRetry) => acceptObservations(output, images, isRetry),
  });
}
