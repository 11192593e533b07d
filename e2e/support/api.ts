import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { queryDatabase } from './database';
import { expect, type TestUser } from './fixtures';
import { getPhotoPath } from './photos';

export async function grantConsent(user: TestUser) {
  const { modelProviderName, consentVersion } = await (await user.api.get('/account')).json();
  await user.api.patch('/account', {
    data: { hasAiConsent: true, modelProviderName, consentVersion },
  });
}

/** Buys the pack of 3 and spends the surplus. */
export async function setCreditBalance(user: TestUser, creditBalance: 1 | 2 | 3) {
  await user.api.post('/store/verify', {
    data: { platform: 'ios', packId: 'credits_3', receipt: randomUUID() },
  });
  await queryDatabase(
    `INSERT INTO credit_ledger (user_id, delta, reason)
     SELECT $1, -1, 'deep_used' FROM generate_series(1, $2::integer)`,
    [user.id, 3 - creditBalance],
  );
}

export async function getInvestigation(user: TestUser, id: string) {
  return (await user.api.get(`/investigations/${id}`)).json();
}

export async function listRecords({ api }: TestUser) {
  const versions: { id: string }[] = await (await api.get('/investigations/versions')).json();
  return Promise.all(
    versions.map(async ({ id }) => (await api.get(`/investigations/${id}`)).json()),
  );
}

async function uploadDraft(user: TestUser, { photoNames = ['granite'], ...fields } = {}) {
  const id = randomUUID();
  await user.api.post('/investigations', {
    data: { id, title: 'Quarry block', evidenceType: 'rock', mode: 'quick', ...fields },
  });
  const imageIds = [];
  for (const name of photoNames) {
    const multipart = { id: randomUUID(), file: createReadStream(getPhotoPath(name)) };
    await user.api.post(`/investigations/${id}/images`, { multipart });
    imageIds.push(multipart.id);
  }
  return { id, imageIds };
}

/** Saves a record without an analysis, and returns it. */
export async function saveInvestigation(user: TestUser, fields = {}) {
  const { id, imageIds } = await uploadDraft(user, fields);
  return (await user.api.post(`/investigations/${id}/save`, { data: { imageIds } })).json();
}

/** Creates, uploads and submits. Returns the investigation once it has completed or failed. */
export async function runInvestigation(user: TestUser, fields = {}) {
  await grantConsent(user);
  const { id, imageIds } = await uploadDraft(user, fields);
  await user.api.post(`/investigations/${id}/submit`, { data: { runId: randomUUID(), imageIds } });
  await expect.poll(async () => (await getInvestigation(user, id)).status).not.toBe('processing');
  return getInvestigation(user, id);
}
