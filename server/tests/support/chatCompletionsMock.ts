import express, { type Request, type RequestHandler } from 'express';
import { beforeEach } from 'vitest';
import { buildCannedOutput } from '../../dev/fakeVisionModel.js';
import { readVisionModelConfig } from '../../src/analysis/chatCompletionsModel.js';
import { startMockHttpServer } from './mockHttpServer.js';

export function replyWithChoice(choice: object): RequestHandler {
  return (_request, response) => response.json({ choices: [{ finish_reason: 'stop', ...choice }] });
}

/** Replies with the canned output for the request, with `fields` replaced. */
export function replyWithOutput(fields = {}): RequestHandler {
  return (request, response, next) => {
    const [systemMessage, userMessage] = request.body.messages;
    const output = buildCannedOutput({
      outputName: request.body.response_format.json_schema.name,
      systemPrompt: systemMessage.content,
      images: userMessage.content.filter(({ type }) => type === 'image_url'),
    });
    const content = JSON.stringify({ ...output, ...fields });
    replyWithChoice({ message: { content } })(request, response, next);
  };
}

/** Answers with the handlers given to enqueueReplies, in order, then with valid output. */
export async function startChatCompletionsMock() {
  const requests: Request[] = [];
  const replies: RequestHandler[] = [];
  beforeEach(() => {
    requests.length = 0;
    replies.length = 0;
  });

  const app = express().use(express.json({ limit: '10mb' }));
  app.post('/v1/chat/completions', (request, response, next) => {
    requests.push(request);
    return (replies.shift() ?? replyWithOutput())(request, response, next);
  });
  const environment = {
    VISION_MODEL_URL: `${await startMockHttpServer(app)}/v1`,
    VISION_MODEL_NAME: 'mock-vision-1',
    VISION_MODEL_PROVIDER_NAME: 'Mock Provider',
  };
  return {
    environment,
    modelConfig: readVisionModelConfig(environment),
    requests,
    enqueueReplies: (...handlers: RequestHandler[]) => replies.push(...handlers),
  };
}
