import { describe, expect, test } from 'vitest';
import { prepareDraft, submitDraft } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, sendAgreement, signInUser, withdrawConsent } from '../support/users.js';

const CONSENT_OUTDATED = { status: 409, body: { code: 'consent_outdated' } };

const server = await startTestServer();

test('an agreement that predates a withdrawal is rejected', async () => {
  const user = await signInUser(server, { hasAiConsent: false });
  const shownProfile = await getProfile(user);
  await withdrawConsent(user);

  expect(await sendAgreement(user, shownProfile)).toMatchObject(CONSENT_OUTDATED);
});

test('an agreement that follows a withdrawal is accepted', async () => {
  const user = await signInUser(server);
  const { body: shownProfile } = await withdrawConsent(user);

  expect((await sendAgreement(user, shownProfile)).body.hasAiConsent).toBe(true);
});

test('a repeated agreement is accepted', async () => {
  const user = await signInUser(server, { hasAiConsent: false });
  const shownProfile = await getProfile(user);
  await sendAgreement(user, shownProfile);

  expect((await sendAgreement(user, shownProfile)).body.hasAiConsent).toBe(true);
});

test('an agreement that names no provider gets consent_required', async () => {
  const user = await signInUser(server, { hasAiConsent: false });

  const response = await user.api.patch('/account').send({ hasAiConsent: true });

  expect(response).toMatchObject({ status: 403, body: { code: 'consent_required' } });
});

describe('after the operator changes the provider', () => {
  async function signInBeforeChange() {
    const user = await signInUser(server);
    const shownProfile = await getProfile(user);
    const { dependencies } = server;
    dependencies.visionModel = { ...dependencies.visionModel, providerName: 'Another Provider' };
    return { user, shownProfile };
  }

  test('the profile has no consent', async () => {
    const { user } = await signInBeforeChange();

    expect((await getProfile(user)).hasAiConsent).toBe(false);
  });

  test('a submit gets consent_required', async () => {
    const { user } = await signInBeforeChange();

    expect((await submitDraft(user, await prepareDraft(user))).body.code).toBe('consent_required');
  });

  test('an agreement to the earlier provider is rejected', async () => {
    const { user, shownProfile } = await signInBeforeChange();

    expect(await sendAgreement(user, shownProfile)).toMatchObject(CONSENT_OUTDATED);
  });
});
