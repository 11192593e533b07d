import { networkInterfaces } from 'node:os';
import cors from 'cors';
import type { RequestHandler } from 'express';

/**
 * Allows only the browser preview on this machine. The development server signs in any token, so
 * any other page that the developer opens must not be able to call it.
 */
export function createPreviewCors(previewPort: string): RequestHandler {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((entry) => (entry?.family === 'IPv4' ? [entry.address] : []));
  return cors({
    origin: ['localhost', ...addresses].map((host) => `http://${host}:${previewPort}`),
    exposedHeaders: ['ETag', 'Retry-After'],
    maxAge: 3600,
  });
}
