import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { createRecordActions } from '@/src/lib/queries/recordActions';
import {
  buildFollowUp,
  buildRecord,
  buildResult,
  buildUserObservation,
} from '../../support/builders';
import { loseResponse } from '../../support/fakeApi';
import { updateServerRecord, UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import type { TestContext } from '../../support/testContext';
import { createUploadContext, launchSession } from '../../support/uploadContext';

const UPDATE_ROUTE = 'PATCH /investigations/:id';
const FOLLOW_UP_ROUTE = 'POST /investigations/:id/followups';
const REASSESSMENT_ROUTE = 'POST /investigations/:id/reassessments';

async function launchWithRecord(fields: Partial<Investigation> = {}) {
  const record = buildRecord({ mode: 'deep', ...fields });
  const context = await createUploadContext({ records: [record] });
  const session = await launchSession(context);
  return { ...session, context, record, actions: createRecordActions(session, record.id) };
}

/** The server commits the request, and neither its response nor the refetch reaches the phone. */
async function sendDuringOutage(
  { api }: TestContext,
  route: string,
  sendRequest: () => Promise<void>,
) {
  api.interceptRouteOnce(route, (commitRequest) => {
    api.isReachable = false;
    loseResponse(commitRequest);
  });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable' });
  await jest.advanceTimersByTimeAsync(0);
  api.isReachable = true;
}

describe('after an edit on another phone', () => {
  test('adding a tag keeps the other tag', async () => {
    const { context, actions, listRecords } = await launchWithRecord();
    updateServerRecord(context, { tags: ['tufa'] });

    await actions.addTag('day 2');

    expect(listRecords()).toMatchObject([{ tags: ['tufa', 'day 2'] }]);
  });

  test('removing a tag keeps the other tag', async () => {
    const { context, actions, listRecords } = await launchWithRecord({ tags: ['a/b'] });
    updateServerRecord(context, { tags: ['a/b', 'tufa'] });

    await actions.removeTag('a/b');

    expect(listRecords()).toMatchObject([{ tags: ['tufa'] }]);
  });

  test.each(['title', 'determination', 'note'] as const)(
    'a stale edit of the %s is a conflict that fetches the other text',
    async (field) => {
      const { context, actions, listRecords } = await launchWithRecord({ [field]: 'Old' });
      updateServerRecord(context, { [field]: 'Theirs' });

      await expect(actions.updateText(field, 'Mine', 'Old')).rejects.toMatchObject({
        code: 'edit_conflict',
      });
      expect(listRecords()).toMatchObject([{ [field]: 'Theirs' }]);
    },
  );

  test('a stale edit of the position is a conflict', async () => {
    const { context, actions } = await launchWithRecord();
    updateServerRecord(context, { lat: 1, lon: 2 });

    await expect(
      actions.updateRecord({ lat: 3, lon: 4 }, { lat: null, lon: null }),
    ).rejects.toMatchObject({ code: 'edit_conflict' });
  });

  test('a stale edit of an observation note is a conflict', async () => {
    const note = buildUserObservation({ text: 'Old' });
    const { context, actions } = await launchWithRecord({ userObservations: [note] });
    updateServerRecord(context, { userObservations: [{ ...note, text: 'Theirs' }] });

    await expect(
      actions.saveObservation({ id: note.id, text: 'Mine' }, 'Old'),
    ).rejects.toMatchObject({ code: 'edit_conflict' });
  });

  test('deleting an observation note whose text has changed is a conflict', async () => {
    const note = buildUserObservation({ text: 'Old' });
    const { context, actions, listRecords } = await launchWithRecord({ userObservations: [note] });
    updateServerRecord(context, { userObservations: [{ ...note, text: 'Theirs' }] });

    await expect(actions.deleteObservation(note.id, 'Old')).rejects.toMatchObject({
      code: 'edit_conflict',
    });
    expect(listRecords()).toMatchObject([{ userObservations: [{ text: 'Theirs' }] }]);
  });

  test('an edit of a different field succeeds', async () => {
    const { context, actions, listRecords } = await launchWithRecord();
    updateServerRecord(context, { title: 'Theirs' });

    await actions.updateText('determination', 'Tufa', '');

    expect(listRecords()).toMatchObject([{ title: 'Theirs', determination: 'Tufa' }]);
  });
});

test('an empty text clears the determination', async () => {
  const { actions, listRecords } = await launchWithRecord({ determination: 'Tufa' });

  await actions.updateText('determination', '', 'Tufa');

  expect(listRecords()).toMatchObject([{ determination: null }]);
});

test('editing a record that another phone deleted removes it', async () => {
  const { context, actions, listRecords } = await launchWithRecord();
  context.serverData.records = [];

  await expect(actions.addTag('tufa')).rejects.toMatchObject({ code: 'investigation_deleted' });
  expect(listRecords()).toEqual([]);
});

test('an edit shows although a restored backup has lowered the version', async () => {
  const { record, actions, listRecords } = await launchWithRecord({ version: 9 });
  record.version = 3;

  await actions.addTag('tufa');

  expect(listRecords()).toMatchObject([{ version: 4, tags: ['tufa'] }]);
});

describe('after a lost response', () => {
  const FAILED_RUN = { status: 'failed', result: null, failureCode: 'timeout' } as const;
  const failedFollowUp = buildFollowUp({ status: 'failed', answer: null, question: 'Why?' });

  test('an edit is fetched', async () => {
    const { context, actions, listRecords } = await launchWithRecord();
    context.api.interceptRouteOnce(UPDATE_ROUTE, loseResponse);

    await Promise.allSettled([actions.updateText('note', 'Dips east.', '')]);

    expect(listRecords()).toMatchObject([{ note: 'Dips east.' }]);
  });

  test('an edit succeeds if the server can be reached', async () => {
    const { context, actions } = await launchWithRecord();
    context.api.interceptRouteOnce(UPDATE_ROUTE, loseResponse);

    await expect(actions.updateText('note', 'Dips east.', '')).resolves.toBeUndefined();
  });

  test('a deletion completes', async () => {
    const { context, actions, listRecords } = await launchWithRecord();
    context.api.interceptRouteOnce('DELETE /investigations/:id', loseResponse);
    const onDeleted = jest.fn();

    await actions.deleteRecord(onDeleted);

    expect(onDeleted).toHaveBeenCalledTimes(1);
    expect(listRecords()).toEqual([]);
  });

  test('the result of a retried run arrives without a tap', async () => {
    const { context, record, actions, listRecords } = await launchWithRecord(FAILED_RUN);
    await sendDuringOutage(context, UPLOAD_ROUTES.submit, () =>
      actions.startRun({ imageIds: record.analyzedImageIds }),
    );

    await jest.advanceTimersByTimeAsync(2000);

    expect(listRecords()).toMatchObject([{ status: 'complete' }]);
  });

  test('a second retry of a run repeats the runId', async () => {
    const { context, record, actions } = await launchWithRecord(FAILED_RUN);
    const options = { imageIds: record.analyzedImageIds };
    await sendDuringOutage(context, UPLOAD_ROUTES.submit, () => actions.startRun(options));

    await actions.startRun(options);

    const [first, second] = context.api.listRequests(UPLOAD_ROUTES.submit);
    expect(second.body.runId).toBe(first.body.runId);
  });

  test('a follow-up succeeds if the fetched record has it', async () => {
    const { context, actions, listRecords } = await launchWithRecord();
    context.api.interceptRouteOnce(FOLLOW_UP_ROUTE, loseResponse);

    await actions.askFollowUp('Why?');

    expect(listRecords()).toMatchObject([{ followUps: [{ question: 'Why?' }] }]);
  });

  test('a second retry of a follow-up asks once', async () => {
    const { context, actions } = await launchWithRecord({ followUps: [failedFollowUp] });
    await sendDuringOutage(context, FOLLOW_UP_ROUTE, () => actions.askFollowUp('Why?'));

    await actions.askFollowUp('Why?');

    expect(context.serverData.acceptedRequests.size).toBe(1);
  });

  test('a retried follow-up that a sync shows as answered is not asked again', async () => {
    const { context, record, actions, syncRecords } = await launchWithRecord({
      followUps: [failedFollowUp],
    });
    await sendDuringOutage(context, FOLLOW_UP_ROUTE, () => actions.askFollowUp('Why?'));
    updateServerRecord(context, { followUps: [{ ...record.followUps[0], status: 'answered' }] });
    await syncRecords();

    await actions.askFollowUp('Why?');

    expect(context.serverData.acceptedRequests.size).toBe(1);
  });

  test('a follow-up that is resent after a restart asks once', async () => {
    const { context, record, actions } = await launchWithRecord();
    await sendDuringOutage(context, FOLLOW_UP_ROUTE, () => actions.askFollowUp('Why?'));

    await createRecordActions(await launchSession(context), record.id).askFollowUp('Why?');

    expect(context.serverData.acceptedRequests.size).toBe(1);
  });

  test('a follow-up that is then known to have failed is retried under a new ID', async () => {
    const { context, record, actions, syncRecords } = await launchWithRecord();
    await sendDuringOutage(context, FOLLOW_UP_ROUTE, () => actions.askFollowUp('Why?'));
    updateServerRecord(context, { followUps: [{ ...record.followUps[0], status: 'failed' }] });
    await syncRecords();

    await actions.askFollowUp('Why?');

    expect(context.serverData.acceptedRequests.size).toBe(2);
  });

  test('a second request for a reassessment uses one follow-up', async () => {
    const { context, actions } = await launchWithRecord();
    await sendDuringOutage(context, REASSESSMENT_ROUTE, actions.requestReassessment);

    await actions.requestReassessment();

    expect(context.serverData.acceptedRequests.size).toBe(1);
  });

  test('the result of that reassessment can be reassessed', async () => {
    const { context, record, actions, syncRecords } = await launchWithRecord();
    await sendDuringOutage(context, REASSESSMENT_ROUTE, actions.requestReassessment);
    const followUps = [buildFollowUp({ ...record.followUps[0], status: 'answered' })];
    updateServerRecord(context, { followUps, result: buildResult() });
    await syncRecords();

    await actions.requestReassessment();

    expect(context.serverData.acceptedRequests.size).toBe(2);
  });
});

test('an answered question can be asked again', async () => {
  const { context, record, actions } = await launchWithRecord();
  await actions.askFollowUp('Why?');
  updateServerRecord(context, { followUps: [{ ...record.followUps[0], status: 'answered' }] });

  await actions.askFollowUp('Why?');

  expect(context.serverData.acceptedRequests.size).toBe(2);
});
