import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildCannedOutput } from '../../dev/fakeVisionModel.js';

function buildCompletion(requestBody: Buffer) {
  const { messages, response_format: format } = JSON.parse(requestBody.toString('latin1'));
  const output = buildCannedOutput({
    systemPrompt: messages[0].content,
    images: messages[1].content.filter((part: { type: string }) => part.type === 'image_url'),
    taskPrompt: messages[1].content.at(-1).text,
    outputName: format.json_schema.name,
    outputJsonSchema: format.json_schema.schema,
  });
  return { choices: [{ finish_reason: 'stop', message: { content: JSON.stringify(output) } }] };
}

export type CannedModelServer = Awaited<ReturnType<typeof startCannedModelServer>>;

/** Starts a loopback Chat Completions server that answers every request with valid output. */
export async function startCannedModelServer() {
  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const chunks = await request.toArray();
    model.requestCount += 1;
    const replyPermission = model.waitBeforeReply();
    const completion = buildCompletion(Buffer.concat(chunks.splice(0)));
    await replyPermission;
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(completion));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const model = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requestCount: 0,
    waitBeforeReply: () => Promise.resolve(),
    /** Holds every reply until the returned function is called. */
    suspendReplies() {
      const controller = new AbortController();
      const resumption = once(controller.signal, 'abort');
      model.waitBeforeReply = async () => void (await resumption);
      return () => controller.abort();
    },
    stopServer: () => server.close().closeAllConnections(),
  };
  return model;
}
