import type { Express } from 'express';
import { afterAll } from 'vitest';
import { startLoopbackServer } from './loopback.js';

/** Serves `app` on a free loopback port until the test file ends, and returns its URL. */
export async function startMockHttpServer(app: Express) {
  const { url, stopServer } = await startLoopbackServer(app);
  afterAll(stopServer);
  return url;
}
