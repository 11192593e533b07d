import { beforeEach, describe, expect, test } from 'vitest';
import { getInvestigation } from '../support/investigations.js';
import { addTag, createSavedRecord, updateInvestigation } from '../support/recordEdits.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let id: string;
beforeEach(async () => {
  user = await signInUser(server);
  ({ id } = await createSavedRecord(user));
});

async function addTags(...tags: string[]) {
  for (const tag of tags) await addTag(user, id, tag).expect(200);
  return getInvestigation(user, id);
}

function removeTag(tag: string) {
  return user.api.delete(`/investigations/${id}/tags`).query({ tag }).expect(200);
}

test('tags that two phones add simultaneously are both kept', async () => {
  await Promise.all([addTag(user, id, 'scree'), addTag(user, id, 'tufa')]);

  expect((await getInvestigation(user, id)).tags.sort()).toEqual(['scree', 'tufa']);
});

test('a rename keeps the tags', async () => {
  await addTags('scree');

  const { body } = await updateInvestigation(user, id, { title: 'North bank' });

  expect(body).toMatchObject({ title: 'North bank', tags: ['scree'] });
});

test('tags are trimmed, and duplicates that differ in case or normalization are merged', async () => {
  const { tags } = await addTags(' Éboulis', 'éboulis ', 'E\u0301boulis', 'Day 1');

  expect(tags).toEqual(['Éboulis', 'Day 1']);
});

describe.each(['NULL', '{a,b}', 'say "x"', 'a\\b', 'a&b=1+1 #/?%'])('the tag %s', (tag) => {
  test('stays text', async () => {
    expect((await addTags(tag)).tags).toEqual([tag]);
  });

  test('is removed without the others', async () => {
    await addTags('scree', tag, 'tufa');

    expect((await removeTag(tag)).body.tags).toEqual(['scree', 'tufa']);
  });
});

test('a removal ignores case', async () => {
  await addTags('Éboulis');

  expect((await removeTag('éboulis')).body.tags).toEqual([]);
});

test('removing a missing tag changes nothing', async () => {
  const investigation = await addTags('scree');

  expect((await removeTag('tufa')).body).toEqual(investigation);
});

describe('with 20 tags', () => {
  beforeEach(async () => {
    await addTags(...Array.from({ length: 20 }, (_, index) => `tag ${index}`));
  });

  test('a duplicate is accepted', async () => {
    expect((await addTag(user, id, 'TAG 0')).body.tags).toHaveLength(20);
  });

  test('a 21st tag is rejected', async () => {
    expect(await addTag(user, id, 'extra')).toMatchObject({
      status: 409,
      body: { code: 'tag_limit' },
    });
  });
});
