import { expect, test } from 'vitest';
import { CANNED_ANALYSES } from '../../dev/cannedAnalyses.js';
import { createFakeVisionModel } from '../../dev/fakeVisionModel.js';
import { runPipeline, SHARP_IMAGE } from '../support/pipeline.js';

test.each(Object.entries(CANNED_ANALYSES))(
  'the canned %s observations all pass the pipeline',
  async (evidenceType, { observations }) => {
    const evidence = { evidenceType, images: [SHARP_IMAGE, SHARP_IMAGE] };

    const result = await runPipeline(createFakeVisionModel(0), evidence);

    expect(result.observations).toEqual(observations);
  },
);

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
    fieldContext: { note: 'Try #timeout', userObservations: [], mapContexts: [] },
  };
  const controller = new AbortController();

  const firstAttempt = runPipeline(model, evidence, controller.signal);
  const secondResult = await runPipeline(model, evidence);
  controller.abort();

  await expect(firstAttempt).rejects.toThrow('aborted');
  expect(secondResult.primary.label).toBe('Granite');
});
