import { expect, test } from 'vitest';
import { profileSchema } from '../../src/accounts/schemas.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';

const server = await startTestServer();

test('the profile matches the published schema', async () => {
  const profile = await getProfile(await signInUser(server));

  expect(profileSchema.parse(profile)).toEqual(profile);
});

test('changing the display name trims it and leaves the consent unchanged', async () => {
  const user = await signInUser(server);

  await user.api.patch('/account').send({ displayName: '  Inge Lehmann ' }).expect(200);

  expect(await getProfile(user)).toMatchObject({ displayName: 'Inge Lehmann', hasAiConsent: true });
});

test.each([
  ['the stored name', 'Mary Anning', 200],
  ['another name', 'Marie Tharp', 409],
])(
  'a new display name that expects %s, "%s", gets %i',
  async (_description, expectedDisplayName, status) => {
    const user = await signInUser(server);
    await user.api.patch('/account').send({ displayName: 'Mary Anning' });

    const response = await user.api
      .patch('/account')
      .send({ displayName: 'Inge Lehmann', expectedDisplayName });

    expect(response.status).toBe(status);
  },
);

test.each([
  ['is blank', '  '],
  ['has 81 characters', 'a'.repeat(81)],
  ['has a NUL character', 'a\0b'],
])('a display name that %s is rejected', async (_description, displayName) => {
  const user = await signInUser(server);

  const response = await user.api.patch('/account').send({ displayName }).expect(400);

  expect(response.body.message).toMatch(/^displayName: /);
});

test('a request cannot set the credit balance', async () => {
  const user = await signInUser(server);

  await user.api.patch('/account').send({ creditBalance: 99 });

  expect((await getProfile(user)).creditBalance).toBe(0);
});
