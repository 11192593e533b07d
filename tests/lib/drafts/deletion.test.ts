import { buildDraft } from '../../support/builders';
import { createErrorResponse, loseResponse } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import { buildQueuedDraft, createUploadContext, launchSession } from '../../support/uploadContext';

const DELETE_ROUTE = 'DELETE /investigations/:id';

async function launchWithRejectedUpload() {
  const draft = buildQueuedDraft();
  const context = await createUploadContext({ drafts: [draft] });
  context.api.setHandler(UPLOAD_ROUTES.upload, () => createErrorResponse(400, 'invalid_image'));
  return { ...(await launchSession(context)), draft, context };
}

test('a submitted draft whose record was deleted on another phone is removed', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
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

test('deleting a saved record deletes the draft that waits to submit it', async () => {
  const draft = buildQueuedDraft({ photoCount: 2 });
  const context = await createUploadContext({ drafts: [draft] });
  context.api.setHandler(UPLOAD_ROUTES.submit, () =>
    createErrorResponse(429, 'rate_limited', 3600),
  );
  const { fieldbookStore, listDrafts } = await launchSession(context);

  await fieldbookStore.deleteRecords([draft.id]);
  await jest.advanceTimersByTimeAsync(0);

  expect(listDrafts()).toEqual([]);
});
