import type { Evidence, FieldContext } from '../../src/analysis/evidence.js';
import { analyzeEvidence, reassessEvidence } from '../../src/analysis/pipeline.js';
import type { ResultContent } from '../../src/analysis/schemas.js';
import type { VisionModel } from '../../src/model/visionModel.js';
import { sampleJpeg } from './images.js';

export const SHARP_IMAGE = { id: 'image-1', jpeg: sampleJpeg, isBlurred: false };
export const UNABORTED_SIGNAL = new AbortController().signal;

export function buildObservations(...texts: string[]) {
  return texts.map((text) => ({ text, photoNumber: 1, point: null }));
}

export function buildCandidate(fields = {}) {
  return {
    observationNumbers: [1],
    reasoning: 'The grains interlock.',
    label: 'Granite',
    description: 'A coarse rock.',
    isRareClaim: false,
    confidence: 'high',
    ...fields,
  };
}

/** Candidates that are valid however few observations there are. */
export const ONE_CITATION = {
  primary: buildCandidate(),
  alternatives: [buildCandidate({ label: 'Syenite' })],
};

export function buildSteps(...fieldTests: string[]) {
  return fieldTests.map((fieldTest) => ({
    fieldTest,
    instruction: `Do ${fieldTest}.`,
    outcomes: [],
  }));
}

export function buildFinding(fields = {}) {
  return { testName: 'Dilute acid', instruction: 'Add a drop.', text: 'It fizzes', ...fields };
}

export function buildFieldContext(fields = {}): FieldContext {
  return {
    note: null,
    observationNotes: [],
    findings: [],
    earlierAnswers: [],
    mapUnits: [],
    ...fields,
  };
}

/** By default, a Deep Analysis of one photo of a rock. */
export function buildEvidence(fields: Partial<Evidence> = {}): Evidence {
  return {
    evidenceType: 'rock',
    mode: 'deep',
    images: [SHARP_IMAGE],
    fieldContext: buildFieldContext(),
    knownHazards: [],
    ...fields,
  };
}

/** Runs the analysis without a server or database. */
export function runPipeline(model: VisionModel, fields = {}, signal = UNABORTED_SIGNAL) {
  return analyzeEvidence(model, buildEvidence(fields), signal);
}

export function runReassessment(model: VisionModel, currentResult: ResultContent, fields = {}) {
  return reassessEvidence(model, buildEvidence(fields), currentResult, UNABORTED_SIGNAL);
}
