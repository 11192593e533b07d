import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  getInvestigation,
  runInvestigation,
  submitDraft,
  waitForRun,
} from '../support/investigations.js';
import { signInUser } from '../support/users.js';
import { attachUnit, detachUnit, importMap, listUnits, startMapServer } from './maps.js';

const UNIT_NAME = 'Kootenay Formation';
const LABELLED_UNIT = `<data label="mapped regional geology, not specimen identity">
[{"name":"Kootenay Formation","lithology":"coal","ageName":"Jurassic","description":null}]
</data>`;

const server = await startMapServer();
let user;
let unit;
let modelRequests;

beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
  await importMap(server, [{ name: UNIT_NAME, lithology: 'coal', age_name: 'Jurassic' }]);
  [unit] = await listUnits(user);

  const model = server.dependencies.visionModel;
  modelRequests = [];
  server.dependencies.visionModel = {
    ...model,
    generateOutput(request, signal) {
      modelRequests.push(request);
      return model.generateOutput(request, signal);
    },
  };
});

/** Returns the outputName of a model request once for each occurrence of `text` in its prompts. */
function listOccurrences(text: string) {
  return modelRequests.flatMap(({ systemPrompt, taskPrompt, outputName }) =>
    `${systemPrompt}${taskPrompt}`.split(text).slice(1).fill(outputName),
  );
}

async function askFollowUp(investigationId: string) {
  await user.api
    .post(`/investigations/${investigationId}/followups`)
    .send({ id: randomUUID(), question: 'Does the map agree?' })
    .expect(200);
  await expect
    .poll(async () => (await getInvestigation(user, investigationId)).followUpCount)
    .toBe(1);
}

test('an attachment reaches only the interpretation and follow-ups, under its label', async () => {
  const { id } = await runInvestigation(user, { mode: 'deep', geoUnitIds: [unit.id] });
  await askFollowUp(id);

  expect(listOccurrences(UNIT_NAME)).toEqual(['evidence_interpretation', 'follow_up_answer']);
  expect(listOccurrences(LABELLED_UNIT)).toEqual(['evidence_interpretation', 'follow_up_answer']);
});

test('an attachment that the interpretation received is not marked as added later', async () => {
  const { mapContexts } = await runInvestigation(user, { mode: 'deep', geoUnitIds: [unit.id] });

  expect(mapContexts).toMatchObject([{ isAddedAfterAnalysis: false }]);
});

test('an attachment added after the analysis says so and reaches follow-ups', async () => {
  const { id } = await runInvestigation(user, { mode: 'deep' });

  const { body } = await attachUnit(user, id, unit.id).expect(200);
  await askFollowUp(id);

  expect(body.mapContexts).toMatchObject([{ isAddedAfterAnalysis: true }]);
  expect(listOccurrences(LABELLED_UNIT)).toEqual(['follow_up_answer']);
});

test('an attachment added after a failed run reaches the retry', async () => {
  const model = server.dependencies.visionModel;
  server.dependencies.visionModel = {
    ...model,
    generateOutput: async () => ({ text: 'invalid JSON' }),
  };
  const { id, images } = await runInvestigation(user);
  server.dependencies.visionModel = model;

  await attachUnit(user, id, unit.id).expect(200);
  await submitDraft(user, { id, imageIds: [images[0].id] }).expect(200);
  await waitForRun(user, id);

  expect(listOccurrences(LABELLED_UNIT)).toEqual(['evidence_interpretation']);
});

test('a removed attachment does not reach later follow-ups', async () => {
  const { id, mapContexts } = await runInvestigation(user, { mode: 'deep', geoUnitIds: [unit.id] });

  await detachUnit(user, id, mapContexts[0].id).expect(200);
  await askFollowUp(id);

  expect(listOccurrences(UNIT_NAME)).toEqual(['evidence_interpretation']);
});
