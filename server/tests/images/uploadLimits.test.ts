import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createInvestigation, prepareDraft, uploadImage } from '../support/investigations.js';
import { startPartialRequest } from '../support/partialRequest.js';
import { insertRecords } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let id: string;
beforeEach(async () => {
  user = await signInUser(server);
  ({ id } = await prepareDraft(user, { imageCount: 0 }));
});

/** Sends the headers of a 15 MB upload, and none of its body. */
function startUpload(investigationId: string) {
  return startPartialRequest(`${server.url}/investigations/${investigationId}/images`, {
    Authorization: `Bearer ${user.sessionToken}`,
    'Content-Type': 'multipart/form-data; boundary=b',
    'Content-Length': 15_000_000,
  });
}

/** Starts 11 uploads, and returns once the server has rejected one of them. */
async function overfillUploadQueue() {
  const uploads = await Promise.all(Array.from({ length: 11 }, () => startUpload(id)));
  return { uploads, rejection: await Promise.race(uploads.map(({ outcome }) => outcome)) };
}

/** Adds `imageCount` images to each record of the user. */
function insertImages(imageCount: number) {
  return server.pool.query(
    `INSERT INTO evidence_images
       (investigation_id, id, storage_key, width, height, sort_order, is_blurred)
     SELECT id, gen_random_uuid(), gen_random_uuid(), 1, 1, 1, false
     FROM investigations, generate_series(1, $2) WHERE user_id = $1`,
    [user.id, imageCount],
  );
}

describe('before the body is read', () => {
  test('an upload to a missing record is rejected', async () => {
    expect((await (await startUpload(randomUUID())).outcome).status).toBe(404);
  });

  test('an upload to another user’s record is rejected', async () => {
    const otherDraft = await prepareDraft(await signInUser(server), { imageCount: 0 });

    expect((await (await startUpload(otherDraft.id)).outcome).status).toBe(404);
  });

  test('an upload beyond the hourly limit is rejected', async () => {
    await uploadImage(user, id).expect(200);
    await server.pool.query('UPDATE rate_limits SET points = 1000 WHERE key = $1', [
      `upload:${user.id}`,
    ]);

    const { outcome } = await startUpload(id);

    expect(await outcome).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  test('the 11th simultaneous upload of an account is rejected', async () => {
    const { rejection } = await overfillUploadQueue();

    expect(rejection).toMatchObject({ status: 429, body: { code: 'upload_busy' } });
  });
});

describe('with a full upload queue', () => {
  test('a rejection has Retry-After', async () => {
    await overfillUploadQueue();

    expect((await uploadImage(user, id).expect(429)).headers['retry-after']).toBe('2');
  });

  test('another account can upload', async () => {
    await overfillUploadQueue();

    expect((await prepareDraft(await signInUser(server))).imageIds).toHaveLength(1);
  });

  test('active and waiting uploads release their slots when they disconnect', async () => {
    const { uploads } = await overfillUploadQueue();

    for (const { request } of uploads) request.destroy();

    await expect.poll(async () => (await uploadImage(user, id)).status).toBe(200);
  });
});

describe('a draft whose photos were replaced many times', () => {
  test('rejects a 31st image', async () => {
    await insertImages(29);
    await uploadImage(user, id).expect(200);

    expect(await uploadImage(user, id)).toMatchObject({
      status: 409,
      body: { code: 'draft_image_limit' },
    });
  });

  test.each([
    [24, 24],
    [25, 0],
  ])('with %i images keeps %i after a repeated create', async (imageCount, expectedCount) => {
    await insertImages(imageCount);

    expect((await createInvestigation(user, { id })).body.images).toHaveLength(expectedCount);
  });
});

test('an account holds 10,000 images', async () => {
  await insertRecords(server, user.id, 3332, new Date());
  await insertImages(3);
  const draft = await prepareDraft(user);

  expect(await uploadImage(user, draft.id)).toMatchObject({
    status: 409,
    body: { code: 'account_image_limit' },
  });
});
