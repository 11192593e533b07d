import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createIdentityVerifier } from '../../src/accounts/identityVerifier.js';
import { signInWithClaims, startIdentityProviderMock } from '../support/identityProviderMock.js';
import { startTestServer } from '../support/testServer.js';

const { identityConfig } = await startIdentityProviderMock();
const server = await startTestServer({ identityVerifier: createIdentityVerifier(identityConfig) });

async function signInProfile(provider: string, claims = {}, fields = {}) {
  const response = await signInWithClaims(server, provider, claims, fields);
  expect(response.status).toBe(200);
  return response.body.profile;
}

test('a new profile has five scans, no credits and no consent', async () => {
  expect(await signInProfile('apple')).toMatchObject({
    email: null,
    displayName: 'Field Geologist',
    quickScansRemaining: 5,
    creditBalance: 0,
    hasAiConsent: false,
  });
});

test('simultaneous first sign-ins share one profile', async () => {
  const sub = randomUUID();

  const profiles = await Promise.all(
    Array.from({ length: 5 }, () => signInProfile('apple', { sub })),
  );

  expect(new Set(profiles.map(({ id }) => id)).size).toBe(1);
});

test('providers never share a profile, even with the same subject and e-mail', async () => {
  const claims = { sub: randomUUID(), email: 'mary@example.com' };

  const appleProfile = await signInProfile('apple', claims);
  const googleProfile = await signInProfile('google', claims);

  expect(googleProfile.id).not.toBe(appleProfile.id);
});

test('a later sign-in without a name or e-mail keeps the stored ones', async () => {
  const sub = randomUUID();
  await signInProfile('apple', { sub, email: 'mary@example.com' }, { displayName: 'Mary Anning' });

  const profile = await signInProfile('apple', { sub }, { displayName: '' });

  expect(profile).toMatchObject({ displayName: 'Mary Anning', email: 'mary@example.com' });
});

test('a name that arrives with a later sign-in replaces the default', async () => {
  const sub = randomUUID();
  await signInProfile('apple', { sub });

  const profile = await signInProfile('apple', { sub }, { displayName: 'Mary Anning' });

  expect(profile.displayName).toBe('Mary Anning');
});

test('a later sign-in keeps a name that the user edited', async () => {
  const claims = { sub: randomUUID(), name: 'Mary Anning' };
  const { body } = await signInWithClaims(server, 'google', claims);
  await supertest(server.url)
    .patch('/account')
    .auth(body.sessionToken, { type: 'bearer' })
    .send({ displayName: 'Mary' });

  expect((await signInProfile('google', claims)).displayName).toBe('Mary');
});

test('a name over 80 characters is truncated instead of blocking sign-in', async () => {
  const profile = await signInProfile('google', { name: 'é'.repeat(81) });

  expect(profile.displayName).toBe('é'.repeat(80));
});

test.each([
  [true, 'mary@example.com'],
  ['true', 'mary@example.com'],
  [false, null],
  ['false', null],
])('email_verified %j stores the e-mail as %j', async (isVerified, expectedEmail) => {
  const claims = { email: 'mary@example.com', email_verified: isVerified };

  expect((await signInProfile('apple', claims)).email).toBe(expectedEmail);
});
