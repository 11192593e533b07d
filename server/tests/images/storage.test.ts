import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createFileImageStore } from '../../src/images/imageStore.js';
import { deleteExpiredRows } from '../../src/jobs/maintenance.js';
import { createLogger } from '../../src/logger.js';
import { createSolidImage } from '../support/images.js';
import {
  getInvestigation,
  prepareDraft,
  submitDraft,
  uploadImage,
  waitForRun,
} from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

let logEntries = [];
const logger = createLogger({ write: (line) => logEntries.push(JSON.parse(line)) });
const server = await startTestServer({ logger });
let user: TestUser;
let imageDirectory: string;

beforeEach(async () => {
  logEntries = [];
  user = await signInUser(server);
  imageDirectory = await mkdtemp(path.join(server.imageDirectory, 'test-'));
  server.dependencies.imageStore = await createFileImageStore(imageDirectory);
});

async function listImageFiles() {
  const filePaths = await readdir(imageDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.endsWith('.jpg')).sort();
}

function runAfterFileWrite(operation) {
  const { imageStore } = server.dependencies;
  const { saveImage } = imageStore;
  imageStore.saveImage = async (storageKey, files) => {
    await saveImage(storageKey, files);
    await operation();
  };
}

/** Adds a foreign key that no image satisfies. IMMEDIATE fails the insert, DEFERRED the commit. */
async function rejectImageRows(checkTime: 'IMMEDIATE' | 'DEFERRED') {
  await server.pool.query(
    `ALTER TABLE evidence_images ADD CONSTRAINT injected_fault FOREIGN KEY (storage_key)
     REFERENCES challenge_images DEFERRABLE INITIALLY ${checkTime} NOT VALID`,
  );
  onTestFinished(async () => {
    await server.pool.query('ALTER TABLE evidence_images DROP CONSTRAINT injected_fault');
  });
}

async function runScheduledJobs() {
  const selectJobIds = 'SELECT id FROM graphile_worker.jobs';
  await server.pool.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY(${selectJobIds}), run_at => now())`,
  );
  await expect.poll(async () => (await server.pool.query(selectJobIds)).rows).toEqual([]);
}

test('a repeated upload returns the first image and changes nothing', async () => {
  const { id, imageIds } = await prepareDraft(user);
  const initialRecord = await getInvestigation(user, id);
  const file = await createSolidImage(50, 50).jpeg().toBuffer();

  const { body } = await uploadImage(user, id, { id: imageIds[0], file }).expect(200);

  expect([body]).toEqual(initialRecord.images);
  expect(await getInvestigation(user, id)).toEqual(initialRecord);
  expect(await listImageFiles()).toHaveLength(2);
});

test('simultaneous uploads of one image ID store one image', async () => {
  const { id } = await prepareDraft(user, { imageCount: 0 });
  const imageId = randomUUID();

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => uploadImage(user, id, { id: imageId }).expect(200)),
  );

  const { images } = await getInvestigation(user, id);
  const { storageKey } = images[0];
  expect(responses.map(({ body }) => [body])).toEqual(Array(8).fill(images));
  expect(await listImageFiles()).toEqual([`full/${storageKey}`, `thumbnail/${storageKey}`]);
});

test('simultaneous uploads of six images get distinct orders', async () => {
  const { id } = await prepareDraft(user, { imageCount: 0, mode: 'deep' });

  await Promise.all(Array.from({ length: 6 }, () => uploadImage(user, id).expect(200)));

  const { images } = await getInvestigation(user, id);
  expect(images.map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('an upload whose investigation is deleted meanwhile leaves no file', async () => {
  const { id } = await prepareDraft(user, { imageCount: 0 });
  runAfterFileWrite(() => user.api.delete(`/investigations/${id}`).expect(204));

  await uploadImage(user, id).expect(404);

  expect(await listImageFiles()).toEqual([]);
});

describe('when the disk fills during an upload', () => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await prepareDraft(user, { imageCount: 0 }));
    runAfterFileWrite(() =>
      Promise.reject(Object.assign(new Error('no space'), { code: 'ENOSPC' })),
    );
    await uploadImage(user, id).expect(500);
  });

  test('no row remains', async () => {
    expect((await getInvestigation(user, id)).images).toEqual([]);
  });

  test('no file remains', async () => {
    expect(await listImageFiles()).toEqual([]);
  });

  test('the cause is logged at error level', () => {
    expect(logEntries.filter(({ level }) => level === 50)).toMatchObject([
      { error: { code: 'ENOSPC' } },
    ]);
  });
});

test('an upload whose insert fails leaves no file', async () => {
  const { id } = await prepareDraft(user, { imageCount: 0 });
  await rejectImageRows('IMMEDIATE');

  await uploadImage(user, id).expect(500);

  expect(await listImageFiles()).toEqual([]);
});

test('a scheduled job removes the files of an upload whose commit fails', async () => {
  const { id } = await prepareDraft(user, { imageCount: 0 });
  await rejectImageRows('DEFERRED');
  await uploadImage(user, id).expect(500);

  await runScheduledJobs();

  expect(await listImageFiles()).toEqual([]);
});

test('no scheduled job removes the files of a stored upload', async () => {
  await prepareDraft(user);

  await runScheduledJobs();

  expect(await listImageFiles()).toHaveLength(2);
});

test.each([
  ['its investigation is deleted', (id) => user.api.delete(`/investigations/${id}`).expect(204)],
  ['its account is deleted', () => user.api.delete('/account').expect(200)],
  [
    'its draft expires',
    () => deleteExpiredRows(server.pool, new Date(Date.now() + 8 * 86_400_000)),
  ],
])('the files of an image are removed when %s', async (_name, deleteRecord) => {
  const { id } = await prepareDraft(user);
  expect(await listImageFiles()).toHaveLength(2);

  await deleteRecord(id);

  await expect.poll(listImageFiles).toEqual([]);
});

test('a submit removes the files of the images that it does not list', async () => {
  const { id, imageIds } = await prepareDraft(user, { imageCount: 3 });

  await submitDraft(user, { id, imageIds: [imageIds[1]] }).expect(200);

  const [{ storageKey }] = (await waitForRun(user, id)).images;
  await expect.poll(listImageFiles).toEqual([`full/${storageKey}`, `thumbnail/${storageKey}`]);
});
