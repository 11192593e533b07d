import type { Request, RequestHandler } from 'express';
import { afterAll, beforeEach } from 'vitest';
import { readVisionModelConfig } from '../../src/model/chatCompletionsModel.js';
import {
  buildCannedCompletion,
  buildCompletion,
  startCannedModelServer,
} from './cannedModelServer.js';

export function respondWithChoice(choice: object): RequestHandler {
  return (_request, response) => response.json(buildCompletion(choice));
}

export function respondWithOutput(fields = {}): RequestHandler {
  return (request, response) => response.json(buildCannedCompletion(request, fields));
}

export function respondWithStatus(status: number, headers = {}, error = {}): RequestHandler {
  return (_request, response) => response.status(status).set(headers).json({ error });
}

/** Starts a canned model server that records each test's requests and sends queued responses first. */
export async function startChatCompletionsMock() {
  const requests: Pick<Request, 'headers' | 'body'>[] = [];
  const responses: RequestHandler[] = [];
  beforeEach(() => {
    requests.length = 0;
    responses.length = 0;
  });

  const { environment, stopServer } = await startCannedModelServer((request, response, next) => {
    requests.push({ headers: request.headers, body: request.body });
    const sendResponse = responses.shift();
    return sendResponse ? sendResponse(request, response, next) : next();
  });
  afterAll(stopServer);

  return {
    environment,
    modelConfig: readVisionModelConfig(environment),
    requests,
    enqueueResponses: (...handlers: RequestHandler[]) => responses.push(...handlers),
  };
}
