import { once } from 'node:events';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { buildCannedOutput } from '../../dev/fakeVisionModel.js';
import { startLoopbackServer } from './loopback.js';

export function buildCompletion(choice: object) {
  return { choices: [{ finish_reason: 'stop', ...choice }] };
}

/** Builds a completion that holds the canned output for the request, with `fields` replaced. */
export function buildCannedCompletion({ body }: Request, fields = {}) {
  const [systemMessage, userMessage] = body.messages;
  const output = buildCannedOutput({
    systemPrompt: systemMessage.content,
    images: userMessage.content.filter((part: { type: string }) => part.type === 'image_url'),
    taskPrompt: userMessage.content.at(-1).text,
    outputName: body.response_format.json_schema.name,
    outputJsonSchema: body.response_format.json_schema.schema,
  });
  return buildCompletion({ message: { content: JSON.stringify({ ...output, ...fields }) } });
}

export type CannedModelServer = Awaited<ReturnType<typeof startCannedModelServer>>;

/** Starts a loopback Chat Completions server. It sends valid output unless `middleware` responds. */
export async function startCannedModelServer(...middleware: RequestHandler[]) {
  async function sendCannedCompletion(request: Request, response: Response) {
    model.requestCount += 1;
    const completion = buildCannedCompletion(request);
    // Frees the images, because a load benchmark has 100 requests waiting at once.
    request.body = undefined;
    await model.waitBeforeResponse();
    response.json(completion);
  }

  const app = express().use(express.json({ limit: '100mb' }));
  app.post('/v1/chat/completions', ...middleware, sendCannedCompletion);
  const { url, stopServer } = await startLoopbackServer(app);

  const model = {
    environment: {
      VISION_MODEL_URL: `${url}/v1`,
      VISION_MODEL_NAME: 'mock-vision-1',
      VISION_MODEL_PROVIDER_NAME: 'Mock Provider',
    },
    requestCount: 0,
    waitBeforeResponse: () => Promise.resolve(),
    /** Holds every response until the returned function is called. */
    suspendResponses() {
      const controller = new AbortController();
      const resumption = once(controller.signal, 'abort');
      model.waitBeforeResponse = async () => void (await resumption);
      return () => controller.abort();
    },
    stopServer,
  };
  return model;
}
