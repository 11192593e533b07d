import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Sends only the headers of a POST, on a keep-alive connection, and waits until they are read. */
export async function startPartialRequest(url: string, headers: Record<string, string | number>) {
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const request = createRequest(url, {
    method: 'POST',
    agent,
    headers: { ...headers, Expect: '100-continue' },
  });
  const outcome = once(request, 'response').then(
    async ([response]) => ({ status: response.statusCode, body: await json(response) }),
    (error) => ({ errorCode: error.code }),
  );
  await once(request, 'continue');
  return { request, outcome };
}
