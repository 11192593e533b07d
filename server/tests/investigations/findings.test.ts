import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { runInvestigation, waitForFollowUp } from '../support/investigations.js';
import { buildFindingPath, setFinding } from '../support/recordEdits.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

const OUTCOME = { kind: 'outcome', outcomeIndex: 1 };

let user: TestUser;
let investigation;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
  investigation = await runInvestigation(user);
});

test.each([
  [OUTCOME, { outcomeIndex: 1, text: 'Flat faces that flash all at once' }],
  [
    { kind: 'other', text: ' Green needles ' },
    { outcomeIndex: null, text: 'Green needles' },
  ],
  [{ kind: 'unclear' }, { outcomeIndex: null, text: null }],
])('the finding %j is stored with the text of its step', async (finding, expectedFields) => {
  const { body } = await setFinding(user, investigation, 0, finding).expect(200);

  expect(body.findings).toEqual([
    {
      resultId: investigation.result.id,
      stepIndex: 0,
      testName: 'Hand lens',
      instruction: investigation.result.verificationSteps[0],
      kind: finding.kind,
      createdAt: expect.any(String),
      ...expectedFields,
    },
  ]);
});

test('a finding leaves the stored result unchanged', async () => {
  const { body } = await setFinding(user, investigation, 0, OUTCOME);

  expect(body.result).toEqual(investigation.result);
});

test('a second finding for a step replaces the first', async () => {
  await setFinding(user, investigation, 0, OUTCOME);

  const { body } = await setFinding(user, investigation, 0, { kind: 'unclear' });

  expect(body.findings).toMatchObject([{ kind: 'unclear', outcomeIndex: null, text: null }]);
});

test('a repeated finding changes nothing', async () => {
  const { body } = await setFinding(user, investigation, 0, OUTCOME);

  expect((await setFinding(user, investigation, 0, OUTCOME)).body).toEqual(body);
});

test('clearing a finding keeps those of other steps', async () => {
  await setFinding(user, investigation, 0, OUTCOME);
  await setFinding(user, investigation, 1, OUTCOME);

  const { body } = await user.api.delete(buildFindingPath(investigation, 0));

  expect(body.findings).toMatchObject([{ stepIndex: 1 }]);
});

test('clearing a missing finding changes nothing', async () => {
  expect((await user.api.delete(buildFindingPath(investigation, 0))).body).toEqual(investigation);
});

test('a superseded result accepts a finding', async () => {
  const deep = await runInvestigation(user, { mode: 'deep' });
  await user.api.post(`/investigations/${deep.id}/reassessments`).send({ id: randomUUID() });
  await waitForFollowUp(user, deep.id);

  const { body } = await setFinding(user, deep, 2, OUTCOME);

  expect(body).toMatchObject({
    previousResults: [{ id: deep.result.id }],
    findings: [{ resultId: deep.result.id, testName: 'Dilute acid' }],
  });
});

test('a step that a later hazard disables accepts a finding', async () => {
  await server.pool.query(
    "UPDATE investigations SET hazards = '{fibrous_material}' WHERE id = $1",
    [investigation.id],
  );

  const { body } = await setFinding(user, investigation, 2, OUTCOME);

  expect(body.result.verificationTests[2].isDisabled).toBe(true);
  expect(body.findings).toMatchObject([{ stepIndex: 2 }]);
});

test('an outcome that the step lacks is rejected', async () => {
  const finding = { kind: 'outcome', outcomeIndex: 2 ** 40 };

  const { body } = await setFinding(user, investigation, 0, finding).expect(400);

  expect(body.message).toBe('outcomeIndex is 1099511627776; the step has 3 outcomes.');
});

test('a step that the result lacks gives 404', async () => {
  expect((await setFinding(user, investigation, 3, OUTCOME)).status).toBe(404);
});

test('the result of another record gives 404', async () => {
  const { result } = await runInvestigation(user);

  expect((await setFinding(user, { ...investigation, result }, 0, OUTCOME)).status).toBe(404);
});

test.each(['-1', '0.5', 'first', '4294967296'])('stepIndex %s is rejected', async (stepIndex) => {
  expect((await user.api.delete(buildFindingPath(investigation, stepIndex))).status).toBe(400);
});

describe('a typed finding from another phone', () => {
  beforeEach(() => setFinding(user, investigation, 0, { kind: 'other', text: 'Green needles' }));

  test.each([
    ['put', OUTCOME],
    ['put', { kind: 'other', text: 'Black flakes' }],
    ['delete', undefined],
  ])('becomes a note after a %s of %j that did not expect it', async (method, finding) => {
    const path = `${buildFindingPath(investigation, 0)}?expectedText=`;

    const { body } = await user.api[method](path).send(finding).expect(200);

    expect(body.userObservations).toMatchObject([{ text: 'Hand lens: Green needles' }]);
  });

  test.each([
    ['expects it', 'Green needles', OUTCOME],
    ['has the same text', '', { kind: 'other', text: 'Green needles' }],
  ])('leaves no note after a request that %s', async (_description, expectedText, finding) => {
    const { body } = await setFinding(user, investigation, 0, finding).query({ expectedText });

    expect(body.userObservations).toEqual([]);
  });
});
