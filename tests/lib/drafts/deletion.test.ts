import { lockDraft } from '@/src/lib/drafts/draftTransitions';
import { createRecordActions } from '@/src/lib/queries/recordActions';
import { buildDraft, buildRecord } from '../../support/builders';
import { createErrorResponse, delayResponse, loseResponse } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import {
  buildQueuedDraft,
  createDeferred,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

const DELETE_ROUTE = 'DELETE /investigations/:id';

async function launchWithRejectedUpload() {
  const draft = buildQueuedDraft();
  const context = await createUploadContext({ drafts: [draft] });
  context.api.setHandler(UPLOAD_ROUTES.upload, () => createErrorResponse(400, 'invalid_image'));
  return { ...(await launchSession(context)), draft, context };
}

test('a submitted draft whose record was deleted on another phone is removed', async () => {
  const context = await createUploadContext({ drafts: [lockDraft(buildQueuedDraft())] });
  context.api.setHandler(UPLOAD_ROUTES.create, () =>
    createErrorResponse(410, 'investigation_deleted'),
  );

  const { listDrafts } = await launchSession(context);

  expect(listDrafts()).toEqual([]);
});

test('discarding a rejected draft deletes its copy on the server', async () => {
  const { draft, context, draftStore } = await launchWithRejectedUpload();
  expect(context.serverData.uploads).toHaveLength(1);

  await draftStore.discardDraft(draft.id);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.serverData.uploads).toEqual([]);
});

test('discarding a draft keeps the record that it became on another phone', async () => {
  const { draft, context, draftStore } = await launchWithRejectedUpload();
  context.serverData.records.push(buildRecord({ id: draft.id }));

  await draftStore.discardDraft(draft.id);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.serverData.records).toHaveLength(1);
});

test('a deletion made offline is sent after a restart', async () => {
  const { draft, context, draftStore } = await launchWithRejectedUpload();
  context.setOnline(false);
  await draftStore.discardDraft(draft.id);
  await launchSession(context);

  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.serverData.uploads).toEqual([]);
});

test('a deletion whose response is lost ends at the 404 of its repeat', async () => {
  const { draft, context, draftStore } = await launchWithRejectedUpload();
  context.api.interceptRouteOnce(DELETE_ROUTE, loseResponse);

  await draftStore.discardDraft(draft.id);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(context.api.listRequests(DELETE_ROUTE)).toHaveLength(2);
});

test('discarding a draft that never left the phone sends no request', async () => {
  const draft = buildDraft();
  const context = await createUploadContext({ drafts: [draft] });
  const { draftStore } = await launchSession(context);

  await draftStore.discardDraft(draft.id);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.api.listRequests(DELETE_ROUTE)).toEqual([]);
});

describe('a saved record whose draft waits to submit it', () => {
  async function launchWithSavedDraft() {
    const draft = buildQueuedDraft({ photoCount: 2 });
    const context = await createUploadContext({ drafts: [draft] });
    context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, () =>
      createErrorResponse(503, 'model_busy', 5),
    );
    const session = await launchSession(context);
    return { ...session, draft, context, actions: createRecordActions(session, draft.id) };
  }

  test('deleting the record deletes the draft', async () => {
    const { actions, listDrafts } = await launchWithSavedDraft();

    await actions.deleteRecord(jest.fn());

    expect(listDrafts()).toEqual([]);
  });

  test('a submit response that arrives after the deletion is ignored', async () => {
    const { context, actions, listRecords } = await launchWithSavedDraft();
    const delivery = createDeferred();
    context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, delayResponse(delivery.promise));
    await jest.advanceTimersByTimeAsync(5000);

    await actions.deleteRecord(jest.fn());
    delivery.resolve();
    await jest.advanceTimersByTimeAsync(0);

    expect(listRecords()).toEqual([]);
  });

  test('a deletion on another phone deletes the draft at its next attempt', async () => {
    const { draft, context, listDrafts } = await launchWithSavedDraft();
    context.serverData.records = [];
    context.serverData.deletedIds.add(draft.id);

    await jest.advanceTimersByTimeAsync(5000);

    expect(listDrafts()).toEqual([]);
  });

  test('the draft is uploaded again if a restored backup lacks the record', async () => {
    const { context, syncRecords, listRecords } = await launchWithSavedDraft();
    context.serverData.records = [];

    await syncRecords();
    await jest.advanceTimersByTimeAsync(5000);

    expect(listRecords()).toMatchObject([{ status: 'complete', images: { length: 2 } }]);
  });
});
