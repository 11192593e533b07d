import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addObservation, runInvestigation } from '../support/investigations.js';
import { listImageFiles } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let investigation;
let url: string;
beforeEach(async () => {
  user = await signInUser(server);
  investigation = await runInvestigation(user);
  url = `/investigations/${investigation.id}`;
});

describe('title and tags', () => {
  const twentyTags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);

  test('a rename keeps the tags', async () => {
    await user.api.patch(url).send({ tags: ['scree'] });

    const { body } = await user.api.patch(url).send({ title: 'North bank' });

    expect(body).toMatchObject({ title: 'North bank', tags: ['scree'] });
  });

  test('tags are trimmed, and duplicates that differ in case are merged', async () => {
    const { body } = await user.api.patch(url).send({ tags: [' Éboulis', 'éboulis ', 'Day 1'] });

    expect(body.tags).toEqual(['Éboulis', 'Day 1']);
  });

  test('tags with array syntax stay text', async () => {
    const tags = ['NULL', '{a,b}', 'say "x"', 'a\\b'];

    expect((await user.api.patch(url).send({ tags })).body.tags).toEqual(tags);
  });

  test('an empty list removes the tags', async () => {
    await user.api.patch(url).send({ tags: ['scree'] });

    expect((await user.api.patch(url).send({ tags: [] })).body.tags).toEqual([]);
  });

  test('the limit of 20 tags applies after merging', async () => {
    const { body } = await user.api.patch(url).send({ tags: [...twentyTags, 'TAG 0'] });

    expect(body.tags).toEqual(twentyTags);
  });

  test('a 21st tag is rejected', async () => {
    const response = await user.api
      .patch(url)
      .send({ tags: [...twentyTags, 'extra'] })
      .expect(400);

    expect(response.body.message).toMatch(/^tags: .*20/);
  });
});

describe('observation notes', () => {
  test('notes are listed oldest first, and their wording is not checked', async () => {
    await addObservation(user, investigation.id, { text: 'Probably granite.' });

    const { body } = await addObservation(user, investigation.id, { text: 'Heavy.' });

    expect(body.userObservations).toMatchObject([
      { text: 'Probably granite.', verificationStepIndex: null },
      { text: 'Heavy.', verificationStepIndex: null },
    ]);
  });

  test('an edit keeps the verification step', async () => {
    const id = randomUUID();
    await addObservation(user, investigation.id, { id, verificationStepIndex: 1 });

    const { body } = await user.api
      .patch(`${url}/observations/${id}`)
      .send({ text: 'No scratch.' });

    expect(body.userObservations).toMatchObject([
      { text: 'No scratch.', verificationStepIndex: 1 },
    ]);
  });

  test('a verification step that the result lacks is rejected', async () => {
    const response = await addObservation(user, investigation.id, {
      verificationStepIndex: 2,
    }).expect(400);

    expect(response.body.message).toBe('verificationStepIndex is 2; the result has 2 steps.');
  });

  test('deleting a note keeps the others', async () => {
    const id = randomUUID();
    await addObservation(user, investigation.id, { id });
    await addObservation(user, investigation.id, { text: 'Kept.' });

    const { body } = await user.api.delete(`${url}/observations/${id}`);

    expect(body.userObservations).toMatchObject([{ text: 'Kept.' }]);
  });

  test('deleting a missing note changes nothing', async () => {
    expect((await user.api.delete(`${url}/observations/${randomUUID()}`)).body).toEqual(
      investigation,
    );
  });

  test('editing a missing note gives 404', async () => {
    const response = await user.api
      .patch(`${url}/observations/${randomUUID()}`)
      .send({ text: 'Edited.' });

    expect(response.status).toBe(404);
  });
});

describe('deletion', () => {
  test('a deleted investigation and its image give 404', async () => {
    await user.api.delete(url).expect(204);

    expect((await user.api.get(url)).status).toBe(404);
    expect((await user.api.get(`/images/${investigation.images[0].storageKey}`)).status).toBe(404);
  });

  test('the image files are removed', async () => {
    await user.api.delete(url).expect(204);

    await expect.poll(() => listImageFiles(server, investigation.images[0].storageKey)).toEqual([]);
  });
});
