import { beforeEach, expect, test } from 'vitest';
import { readServerConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { createChatCompletionsModel } from '../../src/model/chatCompletionsModel.js';
import {
  respondWithOutput,
  respondWithStatus,
  startChatCompletionsMock,
} from '../support/chatCompletionsMock.js';
import { prepareDraft, runInvestigation, submitDraft } from '../support/investigations.js';
import { installPausedModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

let logEntries = [];
const mock = await startChatCompletionsMock();
const server = await startTestServer({
  config: readServerConfig({ PORT: '0', WORKER_CONCURRENCY: '1' }),
  logger: createLogger({ write: (line) => void logEntries.push(JSON.parse(line)) }),
  visionModel: createChatCompletionsModel(mock.modelConfig),
});

let user: TestUser;
beforeEach(async () => {
  logEntries = [];
  user = await signInUser(server);
});

function listErrorEntries() {
  return logEntries.filter(({ level }) => level >= 50);
}

test("a wrong key is logged at error level with the provider's code", async () => {
  mock.enqueueResponses(respondWithStatus(401, {}, { code: 'invalid_api_key' }));

  await runInvestigation(user);

  expect(listErrorEntries()).toMatchObject([
    {
      failureCode: 'model_unavailable',
      error: { message: 'The model request failed with HTTP 401, code invalid_api_key.' },
    },
  ]);
});

test.each([
  ['a 503 whose retry succeeds', respondWithStatus(503)],
  ['an unusable photo', respondWithOutput({ isGeological: false })],
])('%s is not logged at error level', async (_name, response) => {
  mock.enqueueResponses(response);

  await runInvestigation(user);

  expect(listErrorEntries()).toEqual([]);
});

test('model_busy is not logged at error level', async () => {
  installPausedModel(server);
  await submitDraft(user, await prepareDraft(user)).expect(200);

  await submitDraft(user, await prepareDraft(user)).expect(503);

  expect(listErrorEntries()).toEqual([]);
});
