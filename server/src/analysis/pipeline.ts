import type { VisionModel } from '../model/visionModel.js';
import type { Evidence } from './evidence.js';
import { callModel, type ModelContext } from './modelCall.js';
import { observeEvidence } from './observationStage.js';
import { createInterpretationOutputSchema, followUpOutputSchema } from './outputSchemas.js';
import { limitFieldContext } from './prompts/fieldContext.js';
import { buildFollowUpPrompt } from './prompts/followUpPrompt.js';
import {
  buildInterpretationPrompt,
  type InterpretationTask,
} from './prompts/interpretationPrompt.js';
import { rejectForbiddenClaims } from './rules/forbiddenClaims.js';
import { listOutputHazards } from './rules/hazardDetection.js';
import { rejectUnsafeTests } from './rules/hazards.js';
import { buildResult } from './rules/resultRules.js';
import type { Hazard, ObservedEvidence, ResultContent } from './schemas.js';

interface ProgressListener {
  /** Receives all hazards so far whenever an output adds one, even if it is then rejected. */
  onHazards: (hazards: Hazard[]) => Promise<void> | void;
  onObservations?: (
    observed: Pick<ObservedEvidence, 'observations' | 'observationMarks'>,
  ) => Promise<void>;
}

interface AnalysisContext extends ModelContext {
  /** Grows with each output. */
  hazards: ReadonlySet<Hazard>;
}

function trackHazards(context: ModelContext, listener?: ProgressListener): AnalysisContext {
  const hazards = new Set(context.evidence.knownHazards);
  return {
    ...context,
    hazards,
    async onOutput(json) {
      const previousCount = hazards.size;
      for (const hazard of listOutputHazards(json)) hazards.add(hazard);
      if (hazards.size > previousCount) await listener?.onHazards([...hazards]);
    },
  };
}

async function interpretEvidence(
  context: AnalysisContext,
  task: InterpretationTask,
  observed: ObservedEvidence,
): Promise<ResultContent> {
  const fieldContext = limitFieldContext(context.evidence.fieldContext);
  const evidence = { ...context.evidence, fieldContext, knownHazards: [...context.hazards] };
  const interpretation = await callModel(context, {
    outputName: 'evidence_interpretation',
    outputSchema: createInterpretationOutputSchema(
      evidence.images.length,
      observed.observations.length,
    ),
    taskPrompt: buildInterpretationPrompt(task, evidence, observed),
    acceptOutput: rejectForbiddenClaims,
  });
  return {
    ...buildResult(observed, interpretation, [...context.hazards]),
    noteAnswer: (fieldContext.note && interpretation.noteAnswer) || null,
    priorFindings: fieldContext.findings,
    modelName: context.model.modelName,
  };
}

/** Observes, then interprets, then applies the rules. `signal` is the deadline of the whole run. */
export async function analyzeEvidence(
  model: VisionModel,
  evidence: Evidence,
  signal: AbortSignal,
  listener?: ProgressListener,
): Promise<ResultContent> {
  const context = trackHazards({ model, evidence, signal }, listener);
  const observed = await observeEvidence(context);
  await listener?.onObservations?.(observed);
  return interpretEvidence(context, 'interpret', observed);
}

/** Repeats the interpretation with the observations and photo caps of `currentResult`. */
export function reassessEvidence(
  model: VisionModel,
  evidence: Evidence,
  currentResult: ResultContent,
  signal: AbortSignal,
  listener?: ProgressListener,
): Promise<ResultContent> {
  const context = trackHazards({ model, evidence, signal }, listener);
  return interpretEvidence(context, 'reassess', currentResult);
}

export function answerFollowUp(
  model: VisionModel,
  evidence: Evidence,
  { result, question }: { result: ResultContent; question: string },
  signal: AbortSignal,
  listener?: ProgressListener,
): Promise<string> {
  const context = trackHazards({ model, evidence, signal }, listener);
  const fieldContext = limitFieldContext(evidence.fieldContext);
  return callModel(context, {
    outputName: 'follow_up_answer',
    outputSchema: followUpOutputSchema,
    taskPrompt: buildFollowUpPrompt({ ...evidence, fieldContext }, result, question),
    acceptOutput({ answer, fieldTests }) {
      rejectUnsafeTests(fieldTests, [...context.hazards]);
      return rejectForbiddenClaims(answer);
    },
  });
}
