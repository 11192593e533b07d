import { analyzeEvidence, type Evidence } from '../../src/analysis/pipeline.js';
import type { VisionModel } from '../../src/model/visionModel.js';
import { sampleJpeg } from './images.js';

export const SHARP_IMAGE = { jpeg: sampleJpeg, isBlurred: false };

export function buildCandidate(fields = {}) {
  return {
    observationNumbers: [1],
    reasoning: 'The grains interlock.',
    label: 'Granite',
    confidence: 'high',
    ...fields,
  };
}

export function buildSteps(...fieldTests: string[]) {
  return fieldTests.map((fieldTest) => ({ fieldTest, instruction: `Do ${fieldTest}.` }));
}

/** Runs the analysis without a server or database, by default on one photo of a rock. */
export function runPipeline(
  model: VisionModel,
  fields: Partial<Evidence> = {},
  signal = new AbortController().signal,
) {
  const evidence: Evidence = {
    evidenceType: 'rock',
    mode: 'deep',
    images: [SHARP_IMAGE],
    fieldContext: { note: null, userObservations: [], mapContexts: [] },
    knownHazards: [],
    ...fields,
  };
  return analyzeEvidence(model, evidence, signal);
}
