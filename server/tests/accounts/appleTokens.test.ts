import { randomUUID } from 'node:crypto';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createIdentityVerifier } from '../../src/accounts/identityVerifier.js';
import {
  appleClientKeys,
  signInWithClaims,
  startIdentityProviderMock,
} from '../support/identityProviderMock.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';

const mock = await startIdentityProviderMock();
const server = await startTestServer({
  identityVerifier: createIdentityVerifier(mock.identityConfig),
});

function signInWithCode(claims = {}) {
  return signInWithClaims(server, 'apple', claims, { authorizationCode: 'code-1' });
}

async function deleteAccount(signInResponse) {
  const response = await supertest(server.url)
    .delete('/account')
    .auth(signInResponse.body.sessionToken, { type: 'bearer' })
    .expect(200);
  await waitForEmptyJobQueue(server);
  return response.body;
}

test('sign-in exchanges the authorization code', async () => {
  await signInWithCode();

  expect(mock.tokenForms).toMatchObject([
    { client_id: 'app.handlens.mobile', grant_type: 'authorization_code', code: 'code-1' },
  ]);
});

test('the client secret is an ES256 token for the team and bundle', async () => {
  await signInWithCode();

  expect(
    await jwtVerify(mock.tokenForms[0].client_secret, appleClientKeys.publicKey),
  ).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: 'app.handlens.mobile', aud: 'https://appleid.apple.com' },
  });
});

test('the refresh token is stored encrypted', async () => {
  const { body } = await signInWithCode();

  const { rows } = await server.pool.query('SELECT * FROM profiles WHERE id = $1', [
    body.profile.id,
  ]);

  expect(decodeProtectedHeader(rows[0].encrypted_apple_refresh_token)).toEqual({
    alg: 'dir',
    enc: 'A256GCM',
  });
});

test('an account with a refresh token needs no manual revocation', async () => {
  expect(await deleteAccount(await signInWithCode())).toEqual({ requiresManualRevocation: false });
});

test('deleting the account revokes the refresh token', async () => {
  await deleteAccount(await signInWithCode());

  expect(mock.revocationForms).toEqual([
    {
      client_id: 'app.handlens.mobile',
      client_secret: expect.any(String),
      token: 'refresh-for-code-1',
      token_type_hint: 'refresh_token',
    },
  ]);
});

test('a later sign-in without a code keeps the refresh token', async () => {
  const sub = randomUUID();
  await signInWithCode({ sub });

  await deleteAccount(await signInWithClaims(server, 'apple', { sub }));

  expect(mock.revocationForms).toMatchObject([{ token: 'refresh-for-code-1' }]);
});

test('a failed revocation is retried', async () => {
  mock.failNextRequest('/auth/revoke');

  await deleteAccount(await signInWithCode());

  expect(mock.revocationForms).toMatchObject([{ token: 'refresh-for-code-1' }]);
});

test('after a failed exchange the account works, and deletion asks for manual revocation', async () => {
  mock.failNextRequest('/auth/token');

  expect(await deleteAccount(await signInWithCode())).toEqual({ requiresManualRevocation: true });
});

test('a Google account needs no revocation', async () => {
  const deletion = await deleteAccount(await signInWithClaims(server, 'google'));

  expect(deletion).toEqual({ requiresManualRevocation: false });
  expect(mock.revocationForms).toEqual([]);
});
