import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import sharp from 'sharp';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { signInUser } from '../support/users.js';
import { startChallengeServer } from './fixtures.js';

const IMAGE_PATH = 'content/illustrations/granite.jpg';

const server = await startChallengeServer();

function runAddImageCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/addChallengeImage.ts', ...commandArguments],
    { env: { DATABASE_URL: server.databaseUrl, IMAGE_DIRECTORY: server.imageDirectory } },
  );
}

test.each([
  ['full', 1200],
  ['thumbnail', 400],
])('any signed-in user can read an added image at size %s', async (size, width) => {
  const { stdout } = await runAddImageCommand(IMAGE_PATH, 'Illustration');
  const user = await signInUser(server);

  const { body } = await user.api.get(`/images/${stdout.trim()}`).query({ size }).expect(200);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width });
});

test('a challenge image requires a session', async () => {
  expect((await supertest(server.url).get(`/images/${server.imageKey}`)).status).toBe(401);
});

test.each([
  ['no credit', [IMAGE_PATH], /^Usage: /],
  ['an unquoted credit', [IMAGE_PATH, 'A.', 'Rivera'], /^Usage: /],
  ['a missing file', ['missing.jpg', 'Credit'], /^Cannot read missing.jpg: ENOENT/],
  [
    'a text file',
    ['package.json', 'Credit'],
    /^Cannot add package.json: file is not a JPEG or PNG/,
  ],
])('the add-image command rejects %s', async (_description, commandArguments, expectedMessage) => {
  await expect(runAddImageCommand(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(expectedMessage),
  });
});
