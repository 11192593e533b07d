import type { Request, RequestHandler } from 'express';
import { afterAll, beforeEach } from 'vitest';
import { readVisionModelConfig } from '../../src/analysis/chatCompletionsModel.js';
import {
  buildCannedCompletion,
  buildCompletion,
  startCannedModelServer,
} from './cannedModelServer.js';

export function replyWithChoice(choice: object): RequestHandler {
  return (_request, response) => response.json(buildCompletion(choice));
}

export function replyWithOutput(fields = {}): RequestHandler {
  return (request, response) => response.json(buildCannedCompletion(request, fields));
}

/** Starts a canned model server that records each test's requests and sends queued replies first. */
export async function startChatCompletionsMock() {
  const requests: Pick<Request, 'headers' | 'body'>[] = [];
  const replies: RequestHandler[] = [];
  beforeEach(() => {
    requests.length = 0;
    replies.length = 0;
  });

  const { environment, stopServer } = await startCannedModelServer((request, response, next) => {
    requests.push({ headers: request.headers, body: request.body });
    const sendReply = replies.shift();
    return sendReply ? sendReply(request, response, next) : next();
  });
  afterAll(stopServer);

  return {
    environment,
    modelConfig: readVisionModelConfig(environment),
    requests,
    enqueueReplies: (...handlers: RequestHandler[]) => replies.push(...handlers),
  };
}
