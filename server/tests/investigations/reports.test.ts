import { beforeEach, describe, expect, test } from 'vitest';
import { runFollowUp, runInvestigation } from '../support/investigations.js';
import { sendReport, setFinding } from '../support/recordEdits.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let investigation;
let id: string;
beforeEach(async () => {
  installStubModel(server, { follow_up_answer: [{ answer: 'No bands are visible.' }] });
  user = await signInUser(server, { creditCount: 2 });
  investigation = await runInvestigation(user, { mode: 'deep' });
  ({ id } = investigation);
});

async function listReports() {
  return (await server.pool.query('SELECT * FROM output_reports WHERE user_id = $1', [user.id]))
    .rows;
}

test('a report keeps the model’s text after its record is deleted', async () => {
  await runFollowUp(user, id);
  await sendReport(user, id, 'Offensive.').expect(204);

  await user.api.delete(`/investigations/${id}`).expect(204);

  expect(await listReports()).toMatchObject([
    {
      reason: 'Offensive.',
      results: [{ primary: { label: 'Granite' } }],
      answers: ['No bands are visible.'],
    },
  ]);
});

test('a report copies no note, finding or question of the user', async () => {
  await setFinding(user, investigation, 0, { kind: 'other', text: 'Private' });
  const derived = await runInvestigation(user, {
    mode: 'deep',
    note: 'Private',
    sourceInvestigationId: id,
  });
  await runFollowUp(user, derived.id, { question: 'Private' });

  await sendReport(user, derived.id).expect(204);

  expect(JSON.stringify(await listReports())).not.toContain('Private');
});

test('a report is deleted with its account', async () => {
  await sendReport(user, id).expect(204);
  await user.api.delete(`/investigations/${id}`).expect(204);

  await user.api.delete('/account').expect(200);

  await expect.poll(listReports).toEqual([]);
});

test('a repeated report is stored once', async () => {
  await sendReport(user, id).expect(204);
  await sendReport(user, id).expect(204);

  expect(await listReports()).toMatchObject([{ investigation_id: id, reason: 'Wrong.' }]);
});

test('a report with the same reason gains a later answer', async () => {
  await sendReport(user, id).expect(204);
  await runFollowUp(user, id);

  await sendReport(user, id).expect(204);

  expect(await listReports()).toMatchObject([{ answers: ['No bands are visible.'] }]);
});

describe('with 500 reports', () => {
  beforeEach(async () => {
    await server.pool.query(
      `INSERT INTO output_reports (user_id, investigation_id, reason, results, answers)
       SELECT $1, gen_random_uuid(), 'Wrong.', '[]', '{}' FROM generate_series(1, 499)`,
      [user.id],
    );
    await sendReport(user, id).expect(204);
  });

  test('another report is rejected and not stored', async () => {
    const response = await sendReport(user, id, 'Offensive.');

    expect(response).toMatchObject({ status: 409, body: { code: 'report_limit' } });
    expect(await listReports()).toHaveLength(500);
  });

  test('a repeated report is accepted', async () => {
    expect((await sendReport(user, id)).status).toBe(204);
  });
});
