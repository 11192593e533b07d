import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addObservation,
  createInvestigation,
  getInvestigation,
  prepareDraft,
  runInvestigation,
  submitDraft,
  waitForRun,
} from '../support/investigations.js';
import {
  addTag,
  buildFindingPath,
  saveDraft,
  setFinding,
  updateInvestigation,
} from '../support/recordEdits.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let source;
let derivedFields;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
  source = await runInvestigation(user);
  await addTag(user, source.id, 'scree');
  await updateInvestigation(user, source.id, { determination: 'Syenite' });
  await addObservation(user, source.id, { text: 'Heavy for its size.' });
  source = (await setFinding(user, source, 0, { kind: 'outcome', outcomeIndex: 1 })).body;
  derivedFields = { id: randomUUID(), mode: 'deep', sourceInvestigationId: source.id };
});

async function createDerivedDraft(owner = user) {
  return (await createInvestigation(owner, derivedFields).expect(200)).body;
}

async function deleteHazardousRecord() {
  installStubModel(server, { evidence_observations: [{ hazards: ['fibrous_material'] }] });
  const { id } = await runInvestigation(user);
  await user.api.delete(`/investigations/${id}`).expect(204);
  return id;
}

const NOTHING_INHERITED = { tags: [], determination: null, userObservations: [], findings: [] };

test('a derived draft gets the tags, determination, notes and findings of its source', async () => {
  expect(await createDerivedDraft()).toMatchObject({
    sourceInvestigationId: source.id,
    tags: ['scree'],
    determination: 'Syenite',
    userObservations: [{ text: 'Heavy for its size.' }],
    findings: [{ resultId: source.result.id, text: 'Flat faces that flash all at once' }],
  });
});

test('the source is unchanged', async () => {
  await createDerivedDraft();

  expect(await getInvestigation(user, source.id)).toEqual(source);
});

test('a Deep result keeps an ordnance warning that only its source reported', async () => {
  installStubModel(server, { evidence_observations: [{ hazards: ['possible_ordnance'] }] });
  const { id } = await runInvestigation(user);

  const derived = await runInvestigation(user, { mode: 'deep', sourceInvestigationId: id });

  expect(derived).toMatchObject({
    status: 'complete',
    hazardNotices: [{ hazard: 'possible_ordnance' }],
  });
});

test('the Deep result is made with the inherited findings', async () => {
  expect((await runInvestigation(user, derivedFields)).result.priorFindings).toEqual(
    source.findings,
  );
});

test.each(['Heavy for its size.', 'Flat faces that flash all at once'])(
  '"%s" reaches the interpretation call only',
  async (text) => {
    const model = installStubModel(server);

    await runInvestigation(user, derivedFields);

    expect(model.listPrompts('evidence_interpretation')[0]).toContain(text);
    expect(model.listPrompts('evidence_observations')[0]).not.toContain(text);
  },
);

test.each([
  ['names its test', 'No fizz.', 'Dilute acid: No fizz.'],
  ['of full length keeps all its text', 'a'.repeat(2000), 'a'.repeat(2000)],
])('the copy of a note under a step %s', async (_description, text, expectedText) => {
  await addObservation(user, source.id, { text, verificationStepIndex: 2 });

  const { userObservations } = await createDerivedDraft();

  expect(userObservations[1]).toMatchObject({
    text: expectedText,
    resultId: null,
    verificationStepIndex: null,
  });
});

test('a repeated create copies the current state of the source', async () => {
  await createDerivedDraft();
  await user.api.delete(buildFindingPath(source, 0));
  await setFinding(user, source, 1, { kind: 'unclear' });

  expect(await createDerivedDraft()).toMatchObject({
    findings: [{ stepIndex: 1 }],
    userObservations: [{ text: 'Heavy for its size.' }],
  });
});

test('a repeated create keeps what it copied from a source that is now deleted', async () => {
  const derived = await createDerivedDraft();
  await user.api.delete(`/investigations/${source.id}`).expect(204);

  expect(await createDerivedDraft()).toEqual(derived);
});

test('a repeated create copies nothing into a submitted record', async () => {
  const derived = await runInvestigation(user, derivedFields);
  await addTag(user, source.id, 'tufa');

  expect(await createDerivedDraft()).toEqual(derived);
});

test('a deleted source does not block the submit', async () => {
  await user.api.delete(`/investigations/${source.id}`).expect(204);

  expect(await runInvestigation(user, derivedFields)).toMatchObject({
    status: 'complete',
    ...NOTHING_INHERITED,
  });
});

test('a Deep result keeps the warning of a source that was deleted first', async () => {
  const sourceInvestigationId = await deleteHazardousRecord();

  const derived = await runInvestigation(user, { mode: 'deep', sourceInvestigationId });

  expect(derived.hazardNotices).toMatchObject([{ hazard: 'fibrous_material' }]);
});

test('no hazard is copied from another user’s deleted record', async () => {
  derivedFields.sourceInvestigationId = await deleteHazardousRecord();

  expect((await createDerivedDraft(await signInUser(server))).hazardNotices).toEqual([]);
});

test('adding a note with the ID of an inherited one changes nothing', async () => {
  const derived = await createDerivedDraft();

  const response = await addObservation(user, derived.id, { id: source.userObservations[0].id });

  expect(response.body).toEqual(derived);
});

test('nothing is copied from another user’s record', async () => {
  expect(await createDerivedDraft(await signInUser(server))).toMatchObject(NOTHING_INHERITED);
});

describe('a derived record that is saved, and analysed later', () => {
  let draft;
  beforeEach(async () => {
    draft = await prepareDraft(user, derivedFields);
    await saveDraft(user, draft).expect(200);
  });

  async function listPriorFindings() {
    await submitDraft(user, draft).expect(200);
    return (await waitForRun(user, draft.id)).result.priorFindings;
  }

  test('gets a finding that its source has gained meanwhile', async () => {
    await setFinding(user, source, 1, { kind: 'outcome', outcomeIndex: 0 }).expect(200);

    expect(await listPriorFindings()).toHaveLength(2);
  });

  test('keeps the findings of a source that has been deleted meanwhile', async () => {
    await user.api.delete(`/investigations/${source.id}`).expect(204);

    expect(await listPriorFindings()).toHaveLength(1);
  });
});
