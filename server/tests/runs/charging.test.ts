import { expect, test } from 'vitest';
import {
  getInvestigation,
  prepareDraft,
  prepareDrafts,
  runInvestigation,
  submitDraft,
  waitForRun,
} from '../support/investigations.js';
import { installPausedModel, installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';

const server = await startTestServer();

test.each([
  ['quick', 5, { quickScansRemaining: 0, creditBalance: 1 }],
  ['deep', 1, { quickScansRemaining: 5, creditBalance: 0 }],
])(
  'of 20 simultaneous %s submits, exactly %i complete',
  async (mode, expectedCount, expectedProfile) => {
    const user = await signInUser(server, { creditCount: 1 });
    const drafts = await prepareDrafts(user, 20, { mode });

    const responses = await Promise.all(drafts.map((draft) => submitDraft(user, draft)));
    const investigations = await Promise.all(drafts.map(({ id }) => waitForRun(user, id)));

    expect(responses.filter(({ status }) => status === 402)).toHaveLength(20 - expectedCount);
    expect(investigations.filter(({ status }) => status === 'complete')).toHaveLength(
      expectedCount,
    );
    expect(await getProfile(user)).toMatchObject(expectedProfile);
  },
);

test('the sixth Quick Scan of a week is rejected', async () => {
  const user = await signInUser(server);
  await Promise.all(Array.from({ length: 5 }, () => runInvestigation(user)));

  const response = await submitDraft(user, await prepareDraft(user));

  expect(response).toMatchObject({ status: 402, body: { code: 'quota_exhausted' } });
});

test('a Deep Analysis without credit is rejected and returns to draft', async () => {
  const user = await signInUser(server);
  const draft = await prepareDraft(user, { mode: 'deep' });

  const response = await submitDraft(user, draft);

  expect(response).toMatchObject({ status: 402, body: { code: 'insufficient_credit' } });
  expect((await getInvestigation(user, draft.id)).status).toBe('draft');
});

test('a run in progress reserves the last credit without charging it', async () => {
  installPausedModel(server);
  const user = await signInUser(server, { creditCount: 1 });
  await submitDraft(user, await prepareDraft(user, { mode: 'deep' })).expect(200);

  const response = await submitDraft(user, await prepareDraft(user, { mode: 'deep' }));

  expect(response).toMatchObject({ status: 402, body: { code: 'balance_reserved' } });
  expect((await getProfile(user)).creditBalance).toBe(1);
});

test('a Quick Scan in progress reserves no credit', async () => {
  installPausedModel(server);
  const user = await signInUser(server, { creditCount: 1 });
  await submitDraft(user, await prepareDraft(user)).expect(200);

  const response = await submitDraft(user, await prepareDraft(user, { mode: 'deep' }));

  expect(response.body.status).toBe('processing');
});

test.each(['quick', 'deep'])('a failed %s run is free', async (mode) => {
  installStubModel(server, { evidence_observations: [{ isGeological: false }] });
  const user = await signInUser(server, { creditCount: 1 });

  const investigation = await runInvestigation(user, { mode });

  expect(investigation).toMatchObject({
    status: 'failed',
    failureCode: 'unusable_evidence',
    result: null,
  });
  expect(await getProfile(user)).toMatchObject({ creditBalance: 1, quickScansRemaining: 5 });
});

test('Retry after a failure completes and uses the one credit', async () => {
  installStubModel(server, { evidence_interpretation: ['not JSON', 'not JSON'] });
  const user = await signInUser(server, { creditCount: 1 });
  const draft = await prepareDraft(user, { mode: 'deep' });
  await submitDraft(user, draft).expect(200);
  expect((await waitForRun(user, draft.id)).status).toBe('failed');

  await submitDraft(user, draft).expect(200);

  expect(await waitForRun(user, draft.id)).toMatchObject({ status: 'complete', failureCode: null });
  expect((await getProfile(user)).creditBalance).toBe(0);
});

test.each(['quick', 'deep'])('deleting during a %s run charges nothing', async (mode) => {
  const model = installPausedModel(server);
  const user = await signInUser(server, { creditCount: 1 });
  const draft = await prepareDraft(user, { mode });
  await submitDraft(user, draft).expect(200);
  await model.waitForRequest();

  await user.api.delete(`/investigations/${draft.id}`).expect(204);
  await model.resumeModel();

  expect(await getProfile(user)).toMatchObject({ creditBalance: 1, quickScansRemaining: 5 });
});

test.each([
  ['quick', { quickScansRemaining: 4 }],
  ['deep', { creditBalance: 0 }],
])('deleting a complete %s investigation refunds nothing', async (mode, expectedProfile) => {
  const user = await signInUser(server, { creditCount: 1 });
  const { id } = await runInvestigation(user, { mode });

  await user.api.delete(`/investigations/${id}`).expect(204);

  expect(await getProfile(user)).toMatchObject(expectedProfile);
});
