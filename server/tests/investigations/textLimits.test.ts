import { beforeEach, describe, expect, test } from 'vitest';
import {
  addObservation,
  createInvestigation,
  runInvestigation,
  submitFollowUp,
} from '../support/investigations.js';
import { addTag, sendReport, setFinding, updateInvestigation } from '../support/recordEdits.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let id: string;
let result;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
  ({ id, result } = await runInvestigation(user, { mode: 'deep' }));
});

describe.each([
  ['title', 80, (title) => createInvestigation(user, { title })],
  ['note', 1000, (note) => createInvestigation(user, { note })],
  ['note', 1000, (note) => updateInvestigation(user, id, { note })],
  ['determination', 80, (determination) => updateInvestigation(user, id, { determination })],
  ['tag', 40, (tag) => addTag(user, id, tag)],
  ['text', 500, (text) => setFinding(user, { id, result }, 0, { kind: 'other', text })],
  ['text', 2000, (text) => addObservation(user, id, { text })],
  ['question', 500, (question) => submitFollowUp(user, id, { question })],
  ['reason', 500, (reason) => sendReport(user, id, reason)],
])('%s, limited to %i characters', (fieldName, maxLength, sendText) => {
  test('a character outside the Basic Multilingual Plane counts as one', async () => {
    expect((await sendText('🪨'.repeat(maxLength))).ok).toBe(true);
  });

  test('one character more is rejected with the limit', async () => {
    const response = await sendText('a'.repeat(maxLength + 1)).expect(400);

    expect(response.body.message).toMatch(new RegExp(`^${fieldName}: .*${maxLength}`));
  });

  test('a NUL character is rejected', async () => {
    const response = await sendText('a\0b').expect(400);

    expect(response.body.message).toBe(`${fieldName}: must not contain a NUL character`);
  });

  test('a lone surrogate is rejected', async () => {
    const response = await sendText('a\ud83e').expect(400);

    expect(response.body.message).toBe(`${fieldName}: must not contain a lone surrogate`);
  });
});

test('quotes, markup, line breaks and other scripts are stored as typed', async () => {
  const note = `Dip 30° → "N"; O'Hara's <b>花崗岩</b> 100% \\ $1\nصخر`;

  expect((await createInvestigation(user, { note })).body.note).toBe(note);
});
