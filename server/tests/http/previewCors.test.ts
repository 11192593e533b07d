import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createPreviewCors } from '../../dev/previewCors.js';

async function getAllowedOrigin(origin: string) {
  const app = express().use(createPreviewCors('8081'));
  const { headers } = await supertest(app).options('/auth/session').set('Origin', origin);
  return headers['access-control-allow-origin'];
}

test.each(['http://localhost:8081', 'http://127.0.0.1:8081'])('allows %s', async (origin) => {
  expect(await getAllowedOrigin(origin)).toBe(origin);
});

test.each(['https://example.com', 'http://example.com:8081', 'http://localhost:8082', 'null'])(
  'does not allow %s',
  async (origin) => {
    expect(await getAllowedOrigin(origin)).toBeUndefined();
  },
);
