import { ModelError, type ModelRequest, type VisionModel } from '../src/model/visionModel.js';
import { buildInterpretationOutput, buildObservationOutput } from './fakeVisionModel.js';
import type { SampleInvestigation } from './sampleInvestigations.js';

function buildSampleOutput(
  { analysis, hazards = [], followUp }: SampleInvestigation,
  request: ModelRequest,
): object {
  if (!analysis) throw new ModelError('model_unavailable', 'Simulated outage.');
  switch (request.outputName) {
    case 'evidence_observations':
      return { ...buildObservationOutput(analysis, request), hazards };
    case 'evidence_interpretation':
      return buildInterpretationOutput(analysis, request);
    case 'follow_up_answer':
      return { answer: followUp?.answer, hazards: [], fieldTests: [] };
  }
}

/** Returns the text that was written for the illustrations of `sample`, with its points. */
export function createSampleModel(
  sample: SampleInvestigation,
): Pick<VisionModel, 'modelName' | 'generateOutput'> {
  return {
    modelName: 'Sample record (text prepared for this illustration)',
    generateOutput: (request) =>
      Promise.resolve({ text: JSON.stringify(buildSampleOutput(sample, request)), usage: null }),
  };
}
