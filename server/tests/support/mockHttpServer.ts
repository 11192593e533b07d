import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { afterAll } from 'vitest';

/** Serves `app` on a free loopback port until the test file ends, and returns its URL. */
export async function startMockHttpServer(app: Express) {
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  afterAll(() => {
    httpServer.close().closeAllConnections();
  });
  return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
}
