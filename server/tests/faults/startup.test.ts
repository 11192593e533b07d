import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/databaseSetup.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { spawnServerProcess } from '../support/serverProcess.js';
import { createTestDeployment } from '../support/testDeployment.js';

let deployment: Awaited<ReturnType<typeof createTestDeployment>>;

beforeEach(async () => {
  deployment = await createTestDeployment();
});

/** Asserts that the process exits with status 1 after printing one line, and returns the line. */
async function readStartupFailure(variables = {}, entryPath?: string) {
  const server = spawnServerProcess({ ...deployment.environment, ...variables }, entryPath);
  onTestFinished(async () => void (await server.stopProcess('SIGKILL')));
  expect(await server.exitCode).toBe(1);
  const lines = server.getOutput().trimEnd().split('\n');
  expect(lines).toEqual([expect.any(String)]);
  return lines[0];
}

test('the production entry point names a missing DATABASE_URL', async () => {
  expect(await readStartupFailure({ DATABASE_URL: '' }, 'src/main.ts')).toBe(
    'DATABASE_URL is not set. Correct the environment or .env, as docs/operations.md describes.',
  );
});

test.each([
  ['VISION_MODEL_URL', '', /^VISION_MODEL_URL is not set/],
  ['PORT', 'http', /^PORT is invalid/],
  ['ANALYSIS_TIMEOUT_MS', '9999999999', /^ANALYSIS_TIMEOUT_MS is invalid/],
])('names %s when it is "%s"', async (name, value, expectedPattern) => {
  expect(await readStartupFailure({ [name]: value })).toMatch(expectedPattern);
});

test('says to start an unreachable database', async () => {
  const proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
  proxy.startOutage();

  expect(await readStartupFailure({ DATABASE_URL: proxy.url })).toMatch(
    /^Cannot connect to PostgreSQL at 127.0.0.1:\d+ \(.+\): start it, or set DATABASE_URL/,
  );
});

test('says to correct rejected credentials, without printing the password', async () => {
  // An unknown role is also rejected by a server that trusts local connections.
  const url = new URL(deployment.environment.DATABASE_URL);
  url.username = 'handlens_unknown_role';
  url.password = 'incorrect-secret';

  const line = await readStartupFailure({ DATABASE_URL: url.href });

  expect(line).toMatch(/set DATABASE_URL with a valid user and password/);
  expect(line).not.toContain('incorrect-secret');
});

test('names a database that does not exist', async () => {
  const url = replaceDatabaseName(deployment.environment.DATABASE_URL, 'handlens_test_absent');

  expect(await readStartupFailure({ DATABASE_URL: url })).toMatch(
    /handlens_test_absent.*check DATABASE_URL/,
  );
});

test.each([
  ['has never been migrated', 'DROP TABLE schema_migrations'],
  ['lacks one migration', "DELETE FROM schema_migrations WHERE name = '0002_investigations'"],
])('says to migrate a database that %s', async (_name, statement) => {
  await deployment.pool.query(statement);

  expect(await readStartupFailure()).toMatch(
    /^The database lacks migration \w+: run "npm run migrate"\.$/,
  );
});

test('says to change PORT when the port is in use', async () => {
  const { port } = await deployment.startProcess();

  expect(await readStartupFailure({ PORT: String(port) })).toMatch(
    /^Cannot listen on port \d+ \(.*EADDRINUSE.*\): set PORT to a free port\.$/,
  );
});

test('says to change an IMAGE_DIRECTORY that cannot be written', async () => {
  const filePath = path.join(deployment.environment.IMAGE_DIRECTORY, 'regular-file');
  await writeFile(filePath, '');

  expect(await readStartupFailure({ IMAGE_DIRECTORY: filePath })).toMatch(
    /set IMAGE_DIRECTORY to a writable directory/,
  );
});
