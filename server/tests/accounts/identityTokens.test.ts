import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { createIdentityVerifier } from '../../src/accounts/identityVerifier.js';
import {
  buildClaims,
  requestSession,
  signIdentityToken,
  signInWithClaims,
  startIdentityProviderMock,
} from '../support/identityProviderMock.js';
import { startTestServer } from '../support/testServer.js';

const INVALID_TOKEN_RESPONSE = { status: 401, body: { code: 'invalid_identity_token' } };

const mock = await startIdentityProviderMock();
const server = await startTestServer({
  identityVerifier: createIdentityVerifier(mock.identityConfig),
});
const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

describe.each(['apple', 'google'])('%s', (provider) => {
  test('a valid token signs in', async () => {
    const response = await signInWithClaims(server, provider, { sub: '001' });

    expect(response.body.profile).toMatchObject({ provider, authSubject: `${provider}:001` });
  });

  test.each([
    ['has expired', { exp: 1_700_000_000 }],
    ['has no expiry', { exp: undefined }],
    ['has no subject', { sub: undefined }],
    ['has another issuer', { iss: 'https://issuer.example' }],
    ['has another audience', { aud: 'app.example.other' }],
  ])('a token that %s is rejected', async (_description, claims) => {
    expect(await signInWithClaims(server, provider, claims)).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  test.each([
    ['is signed with another key', () => signIdentityToken(provider, {}, otherKey)],
    [
      'names an unknown key',
      () =>
        new SignJWT(buildClaims(provider))
          .setProtectedHeader({ alg: 'RS256', kid: 'key-2' })
          .sign(otherKey),
    ],
    [
      'uses HS256',
      () =>
        new SignJWT(buildClaims(provider))
          .setProtectedHeader({ alg: 'HS256' })
          .sign(randomBytes(32)),
    ],
    ['is unsigned', () => new UnsecuredJWT(buildClaims(provider)).encode()],
    ['is a development login', () => 'user:mary'],
  ])('a token that %s is rejected', async (_description, createToken) => {
    const response = await requestSession(server, { provider, identityToken: await createToken() });

    expect(response).toMatchObject(INVALID_TOKEN_RESPONSE);
  });
});

test('Google’s issuer is accepted without its scheme', async () => {
  const response = await signInWithClaims(server, 'google', { iss: 'accounts.google.com' });

  expect(response.status).toBe(200);
});

test('a Google token is rejected as an Apple token', async () => {
  const identityToken = await signIdentityToken('google');

  expect(await requestSession(server, { provider: 'apple', identityToken })).toMatchObject(
    INVALID_TOKEN_RESPONSE,
  );
});

test('a provider that is not configured is rejected', async () => {
  server.dependencies.identityVerifier = createIdentityVerifier({
    apple: mock.identityConfig.apple,
  });

  expect(await signInWithClaims(server, 'google')).toMatchObject(INVALID_TOKEN_RESPONSE);
});

test('an unavailable key set gives 503, not 401', async () => {
  server.dependencies.identityVerifier = createIdentityVerifier(mock.identityConfig);
  mock.failNextRequest('/auth/keys');

  expect(await signInWithClaims(server, 'apple')).toMatchObject({
    status: 503,
    body: { code: 'identity_provider_unavailable' },
  });
});
