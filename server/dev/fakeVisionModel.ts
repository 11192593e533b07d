import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type {
  CandidateOutput,
  InterpretationOutput,
  ObservationOutput,
} from '../src/analysis/outputSchemas.js';
import { evidenceTypeSchema, hazardSchema, type EvidenceType } from '../src/analysis/schemas.js';
import type { ModelRequest, VisionModel } from '../src/model/visionModel.js';
import { ANTIFORM } from './cannedAnalyses/antiform.js';
import {
  buildObservation,
  type CannedAnalysis,
  type CannedCandidate,
} from './cannedAnalyses/cannedAnalysis.js';
import { CROSS_BEDDING } from './cannedAnalyses/crossBedding.js';
import { FIELD_NOTE } from './cannedAnalyses/fieldNote.js';
import { FOLDED_MAP } from './cannedAnalyses/foldedMap.js';
import { GRANITE } from './cannedAnalyses/granite.js';
import { LAMINATED_CORE } from './cannedAnalyses/laminatedCore.js';

export const CANNED_ANALYSES: Record<EvidenceType, CannedAnalysis> = {
  rock: GRANITE,
  outcrop: CROSS_BEDDING,
  core: LAMINATED_CORE,
  structure: ANTIFORM,
  map: FOLDED_MAP,
  field_note: FIELD_NOTE,
};

const SAMPLE_NOTICE = 'No model is connected. This is sample text, and is not about this photo.';

const QUICK_OBSERVATION_COUNT = 5;
const QUICK_SENTENCE_COUNT = 2;

function isQuickScan({ systemPrompt }: ModelRequest): boolean {
  return systemPrompt.includes('Mode: quick');
}

function readNote({ taskPrompt }: ModelRequest): string {
  return /<data label="user note">\n(.*)/.exec(taskPrompt)?.[1] ?? '';
}

function buildCandidateOutput(candidate: CannedCandidate, request: ModelRequest): CandidateOutput {
  const output = { ...candidate, isRareClaim: false };
  if (!isQuickScan(request)) return output;
  const sentences = candidate.reasoning.split(/(?<=\.) /);
  return {
    ...output,
    reasoning: sentences.slice(0, QUICK_SENTENCE_COUNT).join(' '),
    observationNumbers: candidate.observationNumbers.filter(
      (number) => number <= QUICK_OBSERVATION_COUNT,
    ),
  };
}

export function buildObservationOutput(
  { observations }: CannedAnalysis,
  request: ModelRequest,
): ObservationOutput {
  return {
    isGeological: true,
    isSameSubject: true,
    imageAssessments: request.images.map(() => ({ isBlurred: false, hasScaleReference: true })),
    hazards: [],
    observations: isQuickScan(request)
      ? observations.slice(0, QUICK_OBSERVATION_COUNT)
      : observations,
  };
}

export function buildInterpretationOutput(
  analysis: CannedAnalysis,
  request: ModelRequest,
): InterpretationOutput {
  const isReassessment = request.taskPrompt.startsWith('Task: reassess.');
  const canned = (isReassessment && analysis.reassessment) || analysis.interpretation;
  const note = readNote(request);
  return {
    ...canned,
    primary: buildCandidateOutput(canned.primary, request),
    alternatives: canned.alternatives.map((candidate) => buildCandidateOutput(candidate, request)),
    hazards: hazardSchema.options.filter((hazard) => note.includes(`#${hazard}`)),
    noteAnswer: note.includes('?') ? canned.noteAnswer : null,
    comparison: request.images.length > 1 ? analysis.comparison : null,
  };
}

/** The text is not about the photos of `request`, so it says so and has no points. */
export function buildCannedOutput(request: ModelRequest): object {
  const evidenceTypeName = /Evidence type: (\w+)/.exec(request.systemPrompt)?.[1];
  const analysis = CANNED_ANALYSES[evidenceTypeSchema.parse(evidenceTypeName)];
  switch (request.outputName) {
    case 'evidence_observations': {
      const output = buildObservationOutput(analysis, request);
      const observations = output.observations.map(({ text }) => buildObservation(text));
      return { ...output, observations };
    }
    case 'evidence_interpretation': {
      const output = buildInterpretationOutput(analysis, request);
      return { ...output, limitations: [SAMPLE_NOTICE, ...output.limitations] };
    }
    case 'follow_up_answer':
      return {
        answer: `${SAMPLE_NOTICE} A real answer says which reading your evidence favours.`,
        hazards: [],
        fieldTests: [],
      };
  }
}

/**
 * Returns canned output after `delayMs`. A note with "#timeout" hangs its first attempt, and one
 * with a hazard, such as "#possible_ordnance", reports that hazard.
 */
export function createFakeVisionModel(delayMs: number): VisionModel {
  const timedOutNotes = new Set<string>();

  return {
    modelName: 'No model connected (sample text, not about this photo)',
    providerName: 'this development server',
    async generateOutput(request, signal) {
      const note = readNote(request);
      if (note.includes('#timeout') && request.outputName === 'evidence_interpretation') {
        const isRetry = timedOutNotes.delete(note);
        if (!isRetry) {
          timedOutNotes.add(note);
          if (!signal.aborted) await once(signal, 'abort');
        }
      }
      await sleep(delayMs, undefined, { signal });
      return { text: JSON.stringify(buildCannedOutput(request)), usage: null };
    },
  };
}
