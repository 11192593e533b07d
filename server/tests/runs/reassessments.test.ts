import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  addObservation,
  runFollowUp,
  runInvestigation,
  submitFollowUp,
  submitReassessment,
  waitForFollowUp,
} from '../support/investigations.js';
import { buildCandidate, buildSteps } from '../support/pipeline.js';
import { installPausedModel, installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let id: string;
let firstResult;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 2 });
  ({ id, result: firstResult } = await runInvestigation(user, { mode: 'deep' }));
});

function installInterpretations(...outputs) {
  return installStubModel(server, { evidence_interpretation: outputs });
}

function buildInterpretation(label: string) {
  return {
    primary: buildCandidate({ label }),
    verificationSteps: buildSteps('consult_specialist'),
  };
}

async function runReassessment(requestId?) {
  await submitReassessment(user, id, requestId).expect(200);
  return waitForFollowUp(user, id);
}

function recordFinding(text: string) {
  return user.api
    .put(`/investigations/${id}/results/${firstResult.id}/findings/0`)
    .send({ kind: 'other', text })
    .expect(200);
}

test('a new reassessment is a pending follow-up', async () => {
  const { body } = await submitReassessment(user, id);

  expect(body).toMatchObject({
    result: firstResult,
    followUps: [{ kind: 'reassessment', status: 'pending' }],
  });
});

test('the output becomes the result, with the stored observations', async () => {
  installInterpretations(buildInterpretation('Marble'));

  expect((await runReassessment()).result).toMatchObject({
    primary: { label: 'Marble' },
    observations: firstResult.observations,
  });
});

test('superseded results stay, newest first', async () => {
  installInterpretations(buildInterpretation('Marble'), buildInterpretation('Skarn'));
  await runReassessment();

  const { previousResults } = await runReassessment();

  expect(previousResults).toMatchObject([{ primary: { label: 'Marble' } }, firstResult]);
});

test('only the interpretation call is repeated', async () => {
  const model = installInterpretations();

  await runReassessment();

  expect(model.requests).toMatchObject([{ outputName: 'evidence_interpretation' }]);
});

test.each([
  ['a finding', recordFinding],
  ['an observation note', (text) => addObservation(user, id, { text })],
  ['an earlier question', (question) => runFollowUp(user, id, { question })],
])('%s reaches a reassessment and a follow-up', async (_name, addText) => {
  await addText('It smells of pitch');
  const model = installInterpretations(buildInterpretation('Marble'));

  await runReassessment();
  await runFollowUp(user, id);

  const expectedRequest = { taskPrompt: expect.stringContaining('It smells of pitch') };
  expect(model.requests).toMatchObject([expectedRequest, expectedRequest]);
});

test('an inherited finding reaches the interpretation and not the observation', async () => {
  await recordFinding('It smells of pitch');
  const model = installInterpretations();

  await runInvestigation(user, { mode: 'deep', sourceInvestigationId: id });

  const requests = model.requests.filter(({ taskPrompt }) =>
    taskPrompt.includes('smells of pitch'),
  );
  expect(requests).toMatchObject([{ outputName: 'evidence_interpretation' }]);
});

test('the new result lists the findings that it was made with', async () => {
  await recordFinding('It fizzes');

  const { result } = await runReassessment();

  expect(result.priorFindings).toMatchObject([{ resultId: firstResult.id, text: 'It fizzes' }]);
});

test('a hazard that a reassessment reports is added to the record', async () => {
  installInterpretations({ hazards: ['fibrous_material'] });

  expect((await runReassessment()).hazardNotices).toMatchObject([{ hazard: 'fibrous_material' }]);
});

test('a reassessment is free', async () => {
  await runReassessment();

  expect((await getProfile(user)).creditBalance).toBe(1);
});

test('a reassessment is one of the five follow-ups', async () => {
  for (let index = 0; index < 5; index++) await runReassessment();

  expect((await submitFollowUp(user, id)).body.code).toBe('follow_up_limit');
});

test('a repeated request ID starts nothing', async () => {
  const requestId = randomUUID();
  const investigation = await runReassessment(requestId);

  expect((await submitReassessment(user, id, requestId)).body).toEqual(investigation);
});

test('a failed reassessment keeps the result and uses no follow-up', async () => {
  installInterpretations('not JSON', 'not JSON');

  expect(await runReassessment()).toMatchObject({
    result: firstResult,
    followUpCount: 0,
    followUps: [{ kind: 'reassessment', failureCode: 'invalid_output' }],
  });
});

test('reassessing again replaces a failed reassessment', async () => {
  installInterpretations('not JSON', 'not JSON');
  await runReassessment();

  expect((await runReassessment()).followUps).toMatchObject([{ status: 'answered' }]);
});

test('a pending question blocks a reassessment', async () => {
  installPausedModel(server, 'follow_up_answer');
  await submitFollowUp(user, id).expect(200);

  expect((await submitReassessment(user, id)).body.code).toBe('follow_up_pending');
});

test('a Quick Scan cannot be reassessed', async () => {
  const quickScan = await runInvestigation(user);

  expect((await submitReassessment(user, quickScan.id)).body.code).toBe('follow_up_unavailable');
});
