import { expect, test } from 'vitest';
import {
  buildCandidate,
  buildFieldContext,
  buildFinding,
  ONE_CITATION,
  runPipeline,
  runReassessment,
} from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

const firstResult = await runPipeline(
  createStubModel({
    evidence_observations: [
      { observations: [{ text: 'It is pink.', photoNumber: 1, point: { x: 4, y: 5 } }] },
    ],
    evidence_interpretation: [{ ...ONE_CITATION, primary: buildCandidate({ label: 'Meteorite' }) }],
  }),
);

function createReassessingModel() {
  return createStubModel({ evidence_interpretation: [ONE_CITATION] });
}

test('a reassessment is one interpretation call', async () => {
  const model = createReassessingModel();

  await runReassessment(model, firstResult);

  expect(model.requests.map(({ outputName }) => outputName)).toEqual(['evidence_interpretation']);
});

test('it keeps the stored observations and their marks', async () => {
  expect(await runReassessment(createReassessingModel(), firstResult)).toMatchObject({
    analyzedImageIds: ['image-1'],
    observations: ['It is pink.'],
    observationMarks: [{ photoNumber: 1, point: { x: 4, y: 5 } }],
  });
});

test('it keeps the caps of the photos, and not that of an earlier rare claim', async () => {
  expect(await runReassessment(createReassessingModel(), firstResult)).toMatchObject({
    primary: { label: 'Granite', confidence: 'medium' },
    confidenceCapReasons: [{ code: 'single_image', photoNumbers: [1] }],
  });
});

test('its priorFindings are the findings that the model was given', async () => {
  const findings = [buildFinding(), buildFinding({ testName: 'Magnet', text: null })];

  const result = await runReassessment(createReassessingModel(), firstResult, {
    fieldContext: buildFieldContext({ findings }),
  });

  expect(result.priorFindings).toEqual(findings);
});
