import { expect, test } from 'vitest';
import { CANNED_ANALYSES, createFakeVisionModel } from '../../dev/fakeVisionModel.js';
import {
  buildFieldContext,
  runPipeline,
  runReassessment,
  SHARP_IMAGE,
} from '../support/pipeline.js';

test.each(Object.entries(CANNED_ANALYSES))(
  'the canned %s observations all pass the pipeline',
  async (evidenceType, { observations }) => {
    const evidence = { evidenceType, images: [SHARP_IMAGE, SHARP_IMAGE] };

    const result = await runPipeline(createFakeVisionModel(0), evidence);

    expect(result.observations).toEqual(observations.map(({ text }) => text));
  },
);

test.each(Object.keys(CANNED_ANALYSES))(
  'a Quick Scan of type %s has five observations and no points',
  async (evidenceType) => {
    const result = await runPipeline(createFakeVisionModel(0), { evidenceType, mode: 'quick' });

    expect(result.observationMarks).toEqual(Array(5).fill({ photoNumber: 1, point: null }));
  },
);

test('a rock is reassessed to a new name', async () => {
  const model = createFakeVisionModel(0);

  const result = await runReassessment(model, await runPipeline(model));

  expect(result.primary.label).toBe('Marble');
});

test('a note with #possible_ordnance reports that hazard', async () => {
  const fieldContext = buildFieldContext({ note: '#possible_ordnance' });

  const result = await runPipeline(createFakeVisionModel(0), { fieldContext });

  expect(result.verificationTests).toMatchObject([{ fieldTest: 'consult_specialist' }]);
});

test('the model name and first limitation say that no model is connected', async () => {
  const { modelName, limitations } = await runPipeline(createFakeVisionModel(0));

  expect(modelName).toBe('No model connected (sample text, not about this photo)');
  expect(limitations[0]).toBe(
    'No model is connected. This is sample text, and is not about this photo.',
  );
});

test('a note with #timeout hangs the first attempt only', async () => {
  const model = createFakeVisionModel(0);
  const evidence = {
    fieldContext: buildFieldContext({ note: 'Try #timeout' }),
  };
  const controller = new AbortController();

  const firstAttempt = runPipeline(model, evidence, controller.signal);
  const secondResult = await runPipeline(model, evidence);
  controller.abort();

  await expect(firstAttempt).rejects.toThrow('aborted');
  expect(secondResult.primary.label).toBe('Granite');
});
