import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createChatCompletionsModel,
  readVisionModelConfig,
} from '../../src/model/chatCompletionsModel.js';
import { buildCompletion } from '../support/cannedModelServer.js';
import {
  respondWithChoice,
  respondWithStatus,
  startChatCompletionsMock,
} from '../support/chatCompletionsMock.js';
import { startLoopbackServer } from '../support/loopback.js';

const mock = await startChatCompletionsMock();
const CHOICE = { message: { content: '{}' } };

function requestOutput(variables = {}) {
  const config = readVisionModelConfig({ ...mock.environment, ...variables });
  return createChatCompletionsModel(config).generateOutput(
    {
      systemPrompt: '',
      images: [Buffer.from('JPEG')],
      taskPrompt: '',
      outputName: 'follow_up_answer',
      outputJsonSchema: {},
    },
    new AbortController().signal,
  );
}

test('an image is sent as a base64 data URL', async () => {
  mock.enqueueResponses(respondWithChoice(CHOICE));

  await requestOutput();

  expect(mock.requests[0].body.messages[1].content[1].image_url.url).toBe(
    'data:image/jpeg;base64,SlBFRw==',
  );
});

test.each([
  [
    { prompt_tokens: 900, completion_tokens: 40 },
    { inputTokens: 900, outputTokens: 40 },
  ],
  [{ total_tokens: 940 }, null],
  [undefined, null],
])('usage %j is returned as %j', async (usage, expectedUsage) => {
  mock.enqueueResponses((_request, response) =>
    response.json({ ...buildCompletion(CHOICE), usage }),
  );

  expect(await requestOutput()).toEqual({ text: '{}', usage: expectedUsage });
});

test('VISION_MODEL_EXTRA_FIELDS is added to the request body', async () => {
  mock.enqueueResponses(respondWithChoice(CHOICE));

  await requestOutput({ VISION_MODEL_EXTRA_FIELDS: '{"reasoning_effort":"low"}' });

  expect(mock.requests[0].body).toMatchObject({ model: 'mock-vision-1', reasoning_effort: 'low' });
});

test.each(['reasoning_effort=low', '["low"]', '{"stream":true}', '{"response_format":null}'])(
  'VISION_MODEL_EXTRA_FIELDS %s is a configuration error',
  (value) => {
    const environment = { ...mock.environment, VISION_MODEL_EXTRA_FIELDS: value };

    expect(() => readVisionModelConfig(environment)).toThrow(
      'VISION_MODEL_EXTRA_FIELDS is invalid',
    );
  },
);

test("Gemini's content filter is model_refused", async () => {
  mock.enqueueResponses(respondWithChoice({ finish_reason: 'content_filter: PROHIBITED_CONTENT' }));

  await expect(requestOutput()).rejects.toMatchObject({ code: 'model_refused' });
});

test.each([
  [
    'a wrong key',
    respondWithStatus(401, {}, { code: 'invalid_api_key', param: null, message: 'Key: sk-1' }),
    'HTTP 401, code invalid_api_key',
  ],
  [
    'a wrong model name',
    respondWithStatus(404, {}, { code: null, type: 'not_found_error' }),
    'HTTP 404, type not_found_error',
  ],
  [
    'an overflowed context',
    respondWithStatus(
      400,
      {},
      { code: 'context_length_exceeded', type: 'invalid_request_error', param: 'messages[1]' },
    ),
    'HTTP 400, code context_length_exceeded, type invalid_request_error, param messages[1]',
  ],
  [
    "Gemini's error array",
    (_request, response) =>
      response.status(400).json([{ error: { code: 400, status: 'INVALID_ARGUMENT' } }]),
    'HTTP 400, code 400, status INVALID_ARGUMENT',
  ],
  [
    'an error at the top level of the body',
    (_request, response) =>
      response.status(400).json({ message: 'Invalid model', type: 'invalid_model', code: '1500' }),
    'HTTP 400, code 1500, type invalid_model',
  ],
  [
    'an error in a 200 response',
    respondWithStatus(200, {}, { code: 502, message: 'private' }),
    'HTTP 200, code 502',
  ],
  [
    'an error in a choice',
    respondWithChoice({ finish_reason: 'error', error: { code: 502, message: 'private' } }),
    'HTTP 200, code 502',
  ],
  ['free text in param', respondWithStatus(400, {}, { param: 'my private note' }), 'HTTP 400'],
  ['an HTML error page', (_request, response) => response.status(502).send('<p>'), 'HTTP 502'],
  ['malformed JSON', (_request, response) => response.type('json').send('private'), 'SyntaxError'],
])('the error for %s names its cause and no free text', async (_name, response, expectedCause) => {
  mock.enqueueResponses(response);

  await expect(requestOutput()).rejects.toMatchObject({
    code: 'model_unavailable',
    message: `The model request failed with ${expectedCause}.`,
  });
});

test('the error for a refused connection names ECONNREFUSED', async () => {
  const { url, stopServer } = await startLoopbackServer(() => {});
  stopServer();

  await expect(requestOutput({ VISION_MODEL_URL: url })).rejects.toThrow('ECONNREFUSED');
});

test.each([
  ['7', 7000],
  ['0.5', 500],
  ['Sat, 09 Jan 2027 12:00:30 GMT', 30_000],
  ['Sat, 09 Jan 2027 11:00:00 GMT', 0],
  ['soon', 0],
])('Retry-After "%s" is a delay of %i ms', async (header, retryAfterMs) => {
  vi.setSystemTime('2027-01-09T12:00:00Z');
  onTestFinished(() => void vi.useRealTimers());
  mock.enqueueResponses(respondWithStatus(503, { 'Retry-After': header }));

  await expect(requestOutput()).rejects.toMatchObject({ retryAfterMs });
});
