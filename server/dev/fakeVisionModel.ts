import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { InterpretationOutput, ObservationOutput } from '../src/analysis/outputSchemas.js';
import type { ModelRequest, VisionModel } from '../src/model/visionModel.js';
import { evidenceTypeSchema } from '../src/analysis/schemas.js';
import { CANNED_ANALYSES, type CannedAnalysis } from './cannedAnalyses.js';

const SAMPLE_NOTICE = 'No model is connected. This is sample text, and is not about this photo.';

const TIMEOUT_NOTE_PATTERN = /<data label="user note">\n(.*#timeout.*)/;

function getCannedAnalysis({ systemPrompt }: ModelRequest): CannedAnalysis {
  const evidenceType = evidenceTypeSchema.parse(/Evidence type: (\w+)/.exec(systemPrompt)?.[1]);
  return CANNED_ANALYSES[evidenceType];
}

function buildObservationOutput(request: ModelRequest): ObservationOutput {
  return {
    isGeological: true,
    imageAssessments: request.images.map((_image, index) => ({
      isBlurred: false,
      hasScaleReference: index !== 1,
    })),
    hazards: [],
    observations: getCannedAnalysis(request).observations,
  };
}

function buildInterpretationOutput(request: ModelRequest): InterpretationOutput {
  const analysis = getCannedAnalysis(request);
  return {
    primary: analysis.primary,
    alternatives: analysis.alternatives,
    isRareClaim: false,
    comparison: request.images.length > 1 ? analysis.comparison : null,
    limitations: [SAMPLE_NOTICE, ...analysis.limitations],
    verificationSteps: analysis.verificationSteps,
  };
}

export function buildCannedOutput(request: ModelRequest): object {
  switch (request.outputName) {
    case 'evidence_observations':
      return buildObservationOutput(request);
    case 'evidence_interpretation':
      return buildInterpretationOutput(request);
    case 'follow_up_answer':
      return { answer: `${SAMPLE_NOTICE} A real answer says which reading your evidence favours.` };
  }
}

/** Returns canned output after `delayMs`. A note with "#timeout" hangs its first attempt. */
export function createFakeVisionModel(delayMs: number): VisionModel {
  const timedOutNotes = new Set<string>();

  return {
    modelName: 'No model connected (sample text, not about this photo)',
    providerName: 'this development server',
    async generateOutput(request, signal) {
      const timeoutNote = TIMEOUT_NOTE_PATTERN.exec(request.taskPrompt)?.[1];
      if (timeoutNote && request.outputName === 'evidence_interpretation') {
        const isRetry = timedOutNotes.delete(timeoutNote);
        if (!isRetry) {
          timedOutNotes.add(timeoutNote);
          if (!signal.aborted) await once(signal, 'abort');
        }
      }
      await sleep(delayMs, undefined, { signal });
      return { text: JSON.stringify(buildCannedOutput(request)), usage: null };
    },
  };
}
