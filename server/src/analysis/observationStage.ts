import { InvalidOutputError } from '../model/modelError.js';
import { AnalysisError } from './analysisError.js';
import { callModel, type ModelContext } from './modelCall.js';
import { observationOutputSchema, type ImageAssessment } from './outputSchemas.js';
import { buildObservationPrompt } from './prompts/observationPrompt.js';
import type { AnalysisMode, EvidenceType, Hazard } from './schemas.js';
import { findInterpretiveTerms } from './rules/interpretiveTerms.js';

interface ObservationStageResult {
  observations: string[];
  imageAssessments: ImageAssessment[];
}

/** A wording violation uses the retry. On the retry, observations that still violate are dropped. */
function selectNeutralObservations(observations: string[], isRetry: boolean): string[] {
  const terms = [...new Set(observations.flatMap(findInterpretiveTerms))];
  if (terms.length > 0 && !isRetry) {
    throw new InvalidOutputError(
      `observations contained interpretive terms: ${terms.join(', ')}. Describe what is visible instead.`,
    );
  }
  const neutral = observations.filter((text) => text && findInterpretiveTerms(text).length === 0);
  if (neutral.length === 0) {
    throw new InvalidOutputError('observations must have at least 1 purely descriptive item.');
  }
  return neutral;
}

/** `onHazards` is called before the output is judged, so that a failed run still warns the user. */
export function observeEvidence(
  context: ModelContext,
  { evidenceType, mode }: { evidenceType: EvidenceType; mode: AnalysisMode },
  onHazards: (hazards: Hazard[]) => Promise<void>,
): Promise<ObservationStageResult> {
  const imageCount = context.images.length;
  return callModel(context, {
    outputName: 'evidence_observations',
    outputSchema: observationOutputSchema,
    taskPrompt: buildObservationPrompt(evidenceType, mode, imageCount),
    async acceptOutput({ isGeological, hazards, observations, imageAssessments }, isRetry) {
      if (hazards.length > 0) await onHazards(hazards);
      if (!isGeological) throw new AnalysisError('unusable_evidence', 'isGeological is false.');
      if (imageAssessments.length !== imageCount) {
        throw new InvalidOutputError(
          `imageAssessments must have ${imageCount} items, one per photo.`,
        );
      }
      return { observations: selectNeutralObservations(observations, isRetry), imageAssessments };
    },
  });
}
