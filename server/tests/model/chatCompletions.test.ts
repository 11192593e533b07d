import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createChatCompletionsModel } from '../../src/model/chatCompletionsModel.js';
import {
  respondWithChoice,
  respondWithOutput,
  respondWithStatus,
  startChatCompletionsMock,
} from '../support/chatCompletionsMock.js';
import { runFollowUp, runInvestigation } from '../support/investigations.js';
import { setServerTime, waitForEmptyJobQueue } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser, type TestUser } from '../support/users.js';

// Removes the backoff delays, which retries.test.ts checks with fake timers.
vi.mock(import('p-retry'), async (importOriginal) => {
  const { default: pRetry } = await importOriginal();
  return { default: (input, options) => pRetry(input, { ...options, minTimeout: 0 }) };
});

const mock = await startChatCompletionsMock();
const server = await startTestServer({ visionModel: createChatCompletionsModel(mock.modelConfig) });

const respondWithProse = respondWithChoice({ message: { content: 'This is a granite.' } });
const respondWithTruncation = respondWithChoice({
  finish_reason: 'length',
  message: { content: '{"is' },
});

const respondWithErrorChoice = respondWithChoice({
  finish_reason: 'error',
  message: { content: '' },
});
const respondWith50Megabytes = respondWithChoice({ message: { content: 'a'.repeat(50_000_000) } });

/** The subset of JSON Schema that the requests keep to, since model servers differ beyond it. */
const portableNodeSchema = z.lazy(() =>
  z.union([
    z.strictObject({ type: z.enum(['boolean', 'number', 'null']) }),
    z.strictObject({
      type: z.literal('string'),
      enum: z.array(z.string()).optional(),
      description: z.string().optional(),
    }),
    z.strictObject({ type: z.literal('array'), items: portableNodeSchema }),
    z.strictObject({ anyOf: z.array(portableNodeSchema) }),
    portableObjectSchema,
  ]),
);
const portableObjectSchema = z
  .strictObject({
    type: z.literal('object'),
    properties: z.record(z.string(), portableNodeSchema),
    required: z.array(z.string()),
    additionalProperties: z.literal(false),
  })
  .refine(({ properties, required }) => Object.keys(properties).join() === required.join());

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
});

test('valid output completes the run in two calls, under the configured name', async () => {
  const { result } = await runInvestigation(user);

  expect(mock.requests.map(({ body }) => body.model)).toEqual(['mock-vision-1', 'mock-vision-1']);
  expect(result.modelName).toBe('mock-vision-1');
});

test('the profile names the configured provider', async () => {
  expect((await getProfile(user)).modelProviderName).toBe('Mock Provider');
});

test.each([
  ['evidence_observations', 0],
  ['evidence_interpretation', 1],
  ['follow_up_answer', 2],
])('the %s schema is strict and in the portable subset', async (name, requestIndex) => {
  await runFollowUp(user, (await runInvestigation(user, { mode: 'deep' })).id);

  const responseFormat = mock.requests[requestIndex].body.response_format;

  expect(responseFormat).toMatchObject({
    type: 'json_schema',
    json_schema: { name, strict: true },
  });
  expect(portableObjectSchema.safeParse(responseFormat.json_schema.schema).error).toBeUndefined();
});

test.each([
  [undefined, undefined],
  ['test-key', 'Bearer test-key'],
])('apiKey %s sends Authorization %s', async (apiKey, expectedHeader) => {
  server.dependencies.visionModel = createChatCompletionsModel({ ...mock.modelConfig, apiKey });

  await runInvestigation(user);

  expect(mock.requests[0].headers.authorization).toBe(expectedHeader);
});

test.each([
  ['prose', respondWithProse, 'not valid JSON'],
  ['empty content', respondWithChoice({ message: { content: null } }), 'not valid JSON'],
  ['a schema violation', respondWithOutput({ hazards: ['bears'] }), 'hazards[0]'],
  ['truncated output', respondWithTruncation, 'truncated'],
])('%s is retried with the error named', async (_description, response, expectedError) => {
  mock.enqueueResponses(response);

  const investigation = await runInvestigation(user);

  expect(investigation.status).toBe('complete');
  expect(mock.requests[1].body.messages[1].content.at(-1).text).toContain(expectedError);
});

test.each([
  ['a 408', respondWithStatus(408)],
  ['a 429 without Retry-After', respondWithStatus(429)],
  ['a 500', respondWithStatus(500)],
  ['a 503', respondWithStatus(503)],
  ['a 200 with error code 502', respondWithStatus(200, {}, { code: 502 })],
  ['a 200 with a textual error code', respondWithStatus(200, {}, { code: 'server_error' })],
  ['finish_reason "error"', respondWithErrorChoice],
  ['a choice with an error', respondWithChoice({ error: { code: 502 }, message: { content: '' } })],
  ['a connection reset', (request) => request.socket.resetAndDestroy()],
  [
    'a connection closed inside the body',
    (request, response) => response.type('json').write('{"choices":', () => request.socket.end()),
  ],
])('%s is retried, and the run completes', async (_description, response) => {
  mock.enqueueResponses(response);

  expect((await runInvestigation(user)).status).toBe('complete');
  expect(mock.requests).toHaveLength(3);
});

test('a 429 is retried without using the retry for invalid output', async () => {
  const respondWithRateLimit = respondWithStatus(429, { 'Retry-After': '1' });
  mock.enqueueResponses(respondWithRateLimit, respondWithProse);

  expect((await runInvestigation(user)).status).toBe('complete');
  expect(mock.requests).toHaveLength(4);
});

test.each([
  ['invalid observations twice', 'invalid_output', [respondWithProse, respondWithProse]],
  [
    'an invalid interpretation twice',
    'invalid_output',
    [respondWithOutput(), respondWithProse, respondWithProse],
  ],
  [
    'a lone surrogate twice',
    'invalid_output',
    [respondWithOutput(), ...Array(2).fill(respondWithOutput({ limitations: ['Cut \ud83d'] }))],
  ],
  ['truncation twice', 'invalid_output', [respondWithTruncation, respondWithTruncation]],
  [
    'a refusal message',
    'model_refused',
    [respondWithChoice({ message: { refusal: 'I cannot help.' } })],
  ],
  [
    'a content filter',
    'model_refused',
    [respondWithChoice({ finish_reason: 'content_filter', message: {} })],
  ],
  [
    'a content filter without a message',
    'model_refused',
    [respondWithChoice({ finish_reason: 'content_filter' })],
  ],
  [
    'a 400 with code content_filter',
    'model_refused',
    [respondWithStatus(400, {}, { code: 'content_filter' })],
  ],
  ['finish_reason "error" five times', 'model_unavailable', Array(5).fill(respondWithErrorChoice)],
  ['a 200 with error code 401', 'model_unavailable', [respondWithStatus(200, {}, { code: 401 })]],
  ['a choice without a message', 'model_unavailable', [respondWithChoice({})]],
  ['a null body', 'model_unavailable', [(_request, response) => response.json(null)]],
  [
    'a redirect',
    'model_unavailable',
    [respondWithStatus(307, { Location: '/v1/chat/completions' })],
  ],
  ['a 500 five times', 'model_unavailable', Array(5).fill(respondWithStatus(500))],
  ['a 50 MB response twice', 'invalid_output', [respondWith50Megabytes, respondWith50Megabytes]],
  [
    'a Retry-After beyond the deadline',
    'model_unavailable',
    [respondWithStatus(429, { 'Retry-After': '3600' })],
  ],
  [
    'a Retry-After beyond 2^31 ms',
    'model_unavailable',
    [respondWithStatus(429, { 'Retry-After': '99999999999' })],
  ],
  ['a 401', 'model_unavailable', [respondWithStatus(401)]],
  [
    'an exhausted quota',
    'model_unavailable',
    [respondWithStatus(429, {}, { code: 'insufficient_quota' })],
  ],
  ['an HTML page', 'model_unavailable', [(_request, response) => response.send('<p>Log in</p>')]],
])('%s fails the run with %s, uncharged', async (_description, failureCode, responses) => {
  mock.enqueueResponses(...responses);

  const investigation = await runInvestigation(user, { mode: 'deep' });

  expect(investigation).toMatchObject({ status: 'failed', failureCode, result: null });
  expect(mock.requests).toHaveLength(responses.length);
  expect((await getProfile(user)).creditBalance).toBe(1);
});

test.each([
  ['a hang before the headers', () => {}],
  ['a hang inside the body', (_request, response) => response.type('json').write('{"choices":')],
])('%s ends the run and its job at the deadline', async (_description, response) => {
  server.dependencies.config = { ...server.dependencies.config, analysisTimeoutMs: 500 };
  mock.enqueueResponses(response);

  const investigation = await runInvestigation(user);
  await waitForEmptyJobQueue(server);

  expect(investigation).toMatchObject({ status: 'failed', failureCode: 'timeout' });
});

test('a valid response after the deadline is discarded, uncharged', async () => {
  mock.enqueueResponses(respondWithOutput(), (request, response, next) => {
    setServerTime(server, Date.now() + 120_000);
    respondWithOutput()(request, response, next);
  });

  const investigation = await runInvestigation(user, { mode: 'deep' });
  await waitForEmptyJobQueue(server);

  expect(investigation).toMatchObject({ status: 'failed', failureCode: 'timeout', result: null });
  expect((await getProfile(user)).creditBalance).toBe(1);
});
