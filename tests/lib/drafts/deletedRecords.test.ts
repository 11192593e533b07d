import { createErrorResponse } from '../../support/fakeApi';
import { buildQueuedDraft, createUploadContext, launchSession } from '../../support/uploadContext';

test('a submitted draft whose record was deleted on another phone is removed', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  context.api.setHandler('POST /investigations', () =>
    createErrorResponse(410, 'investigation_deleted'),
  );

  const { listDrafts } = await launchSession(context);

  expect(listDrafts()).toEqual([]);
});
