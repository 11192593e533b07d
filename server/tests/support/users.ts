import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { creditProfile } from '../../dev/creditProfile.js';
import type { TestServer } from './testServer.js';

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

/** Signs in a new account. `api` is a supertest agent that sends its bearer token. */
export async function signInUser(
  server: Pick<TestServer, 'url' | 'pool'>,
  { name = String(randomUUID()), creditCount = 0, hasAiConsent = true } = {},
) {
  const { body } = await supertest(server.url)
    .post('/auth/session')
    .send({ provider: 'apple', identityToken: `user:${name}` })
    .expect(200);
  const api = supertest.agent(server.url).set('Authorization', `Bearer ${body.sessionToken}`);
  if (hasAiConsent) await sendAgreement({ api }, body.profile).expect(200);
  if (creditCount > 0) await creditProfile(server.pool, body.profile.id, creditCount);
  return { id: body.profile.id, sessionToken: body.sessionToken, api };
}

export async function getProfile(user: TestUser) {
  return (await user.api.get('/account').expect(200)).body;
}

/** Agrees as a phone that shows `profile` does. */
export function sendAgreement({ api }, { modelProviderName, consentVersion }) {
  return api.patch('/account').send({ hasAiConsent: true, modelProviderName, consentVersion });
}

export function withdrawConsent(user: TestUser) {
  return user.api.patch('/account').send({ hasAiConsent: false }).expect(200);
}
