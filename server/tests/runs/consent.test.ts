import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  prepareDraft,
  runInvestigation,
  submitDraft,
  submitFollowUp,
  waitForRun,
} from '../support/investigations.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, sendAgreement, signInUser } from '../support/users.js';

const CONSENT_REQUIRED = { status: 403, body: { code: 'consent_required' } };

const server = await startTestServer();

test('without consent, nothing reaches the model', async () => {
  const model = installStubModel(server);
  const user = await signInUser(server, { hasAiConsent: false });

  const response = await submitDraft(user, await prepareDraft(user));
  await waitForEmptyJobQueue(server);

  expect(response).toMatchObject(CONSENT_REQUIRED);
  expect(model.requests).toEqual([]);
});

test('a rejected runId starts a run once consent is given', async () => {
  const user = await signInUser(server, { hasAiConsent: false });
  const draft = await prepareDraft(user);
  const runId = randomUUID();
  await submitDraft(user, draft, runId).expect(403);

  await sendAgreement(user, await getProfile(user));
  await submitDraft(user, draft, runId).expect(200);

  expect((await waitForRun(user, draft.id)).status).toBe('complete');
});

test('withdrawing consent stops follow-ups', async () => {
  const user = await signInUser(server, { creditCount: 1 });
  const { id } = await runInvestigation(user, { mode: 'deep' });

  await user.api.patch('/account').send({ hasAiConsent: false });

  expect(await submitFollowUp(user, id)).toMatchObject(CONSENT_REQUIRED);
});
