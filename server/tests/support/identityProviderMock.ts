import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import express from 'express';
import { exportJWK, SignJWT } from 'jose';
import supertest from 'supertest';
import { beforeEach } from 'vitest';
import { startMockHttpServer } from './mockHttpServer.js';
import type { TestServer } from './testServer.js';

const PROVIDER_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.handlens.mobile' },
  google: { iss: 'https://accounts.google.com', aud: 'web-client-id' },
};

const providerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const appleClientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export function buildClaims(provider: string, claims = {}) {
  const exp = Math.floor(Date.now() / 1000) + 600;
  return { ...PROVIDER_CLAIMS[provider], sub: randomUUID(), exp, ...claims };
}

export function signIdentityToken(provider: string, claims = {}, key = providerKeys.privateKey) {
  return new SignJWT(buildClaims(provider, claims))
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(key);
}

export function requestSession(server: TestServer, body: object) {
  return supertest(server.url).post('/auth/session').send(body);
}

/** Requests a session with a correctly signed token that carries `claims`. */
export async function signInWithClaims(
  server: TestServer,
  provider: string,
  claims = {},
  fields = {},
) {
  const identityToken = await signIdentityToken(provider, claims);
  return requestSession(server, { provider, identityToken, ...fields });
}

/** Serves the key set of both providers, and Apple's token and revocation endpoints. */
export async function startIdentityProviderMock() {
  const tokenForms: Record<string, string>[] = [];
  const revocationForms: Record<string, string>[] = [];
  const failingPaths = new Set<string>();
  beforeEach(() => {
    tokenForms.length = 0;
    revocationForms.length = 0;
    failingPaths.clear();
  });

  const keys = [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'key-1' }];
  const app = express().use(express.urlencoded());
  app.use((request, response, next) =>
    failingPaths.delete(request.path) ? response.sendStatus(503) : next(),
  );
  app.get('/auth/keys', (_request, response) => response.json({ keys }));
  app.post('/auth/token', (request, response) => {
    tokenForms.push(request.body);
    response.json({ refresh_token: `refresh-for-${request.body.code}` });
  });
  app.post('/auth/revoke', (request, response) => {
    revocationForms.push(request.body);
    response.end();
  });
  const baseUrl = await startMockHttpServer(app);

  const identityConfig = {
    apple: {
      baseUrl,
      bundleId: PROVIDER_CLAIMS.apple.aud,
      teamId: 'TEAM123456',
      keyId: 'KEY1234567',
      privateKey: appleClientKeys.privateKey,
      tokenEncryptionKey: randomBytes(32),
    },
    google: { jwksUrl: `${baseUrl}/auth/keys`, webClientId: PROVIDER_CLAIMS.google.aud },
  };
  return {
    identityConfig,
    tokenForms,
    revocationForms,
    failNextRequest: (path: string) => failingPaths.add(path),
  };
}
