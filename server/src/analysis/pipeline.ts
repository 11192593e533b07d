import { callModel } from './modelCall.js';
import { observeEvidence } from './observationStage.js';
import { createInterpretationOutputSchema, type InterpretationOutput } from './outputSchemas.js';
import { buildInterpretationPrompt } from './prompts/interpretationPrompt.js';
import type { FieldContext } from './prompts/promptData.js';
import { buildSystemPrompt } from './prompts/systemPrompt.js';
import { buildResult } from './rules/resultRules.js';
import type { AnalysisMode, EvidenceType, Hazard, ResultContent } from './schemas.js';
import type { VisionModel } from '../model/visionModel.js';
import { rejectForbiddenClaims } from './rules/forbiddenClaims.js';

export interface Evidence {
  evidenceType: EvidenceType;
  mode: AnalysisMode;
  /** `isBlurred` is the measurement made at upload. */
  images: { id: string; jpeg: Buffer; isBlurred: boolean }[];
  fieldContext: FieldContext;
  /** Hazards from earlier runs, which a retry never withdraws. */
  knownHazards: Hazard[];
}

interface ProgressListener {
  onHazards: (hazards: Hazard[]) => Promise<void>;
  onObservations: (observations: string[]) => Promise<void>;
}

function acceptInterpretation(output: InterpretationOutput): InterpretationOutput {
  rejectForbiddenClaims([
    ...[output.primary, ...output.alternatives].flatMap(({ label, reasoning }) => [
      label,
      reasoning,
    ]),
    ...output.limitations,
    ...output.verificationSteps.map(({ instruction }) => instruction),
    output.comparison ?? '',
  ]);
  return output;
}

/** Observes, then interprets, then applies the rules. `signal` is the deadline of the whole run. */
export async function analyzeEvidence(
  model: VisionModel,
  { evidenceType, mode, images, fieldContext, knownHazards }: Evidence,
  signal: AbortSignal,
  listener?: ProgressListener,
): Promise<ResultContent> {
  const systemPrompt = buildSystemPrompt(evidenceType);
  const context = { model, systemPrompt, images: images.map(({ jpeg }) => jpeg), signal };

  let hazards = knownHazards;
  const { observations, imageAssessments } = await observeEvidence(
    context,
    { evidenceType, mode },
    async (reportedHazards) => {
      hazards = [...new Set([...hazards, ...reportedHazards])];
      await listener?.onHazards(hazards);
    },
  );
  await listener?.onObservations(observations);

  const imageCount = images.length;
  const promptInput = { evidenceType, mode, imageCount, observations, hazards, fieldContext };
  const interpretation = await callModel(context, {
    outputName: 'evidence_interpretation',
    outputSchema: createInterpretationOutputSchema(imageCount, observations.length),
    taskPrompt: buildInterpretationPrompt(promptInput),
    acceptOutput: acceptInterpretation,
  });

  return buildResult({
    analyzedImageIds: images.map(({ id }) => id),
    observations,
    imageAssessments: imageAssessments.map((assessment, index) => ({
      ...assessment,
      isBlurred: assessment.isBlurred || images[index]?.isBlurred === true,
    })),
    hazards,
    interpretation,
    modelName: model.modelName,
  });
}
