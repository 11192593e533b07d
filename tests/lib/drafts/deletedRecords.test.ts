import { createErrorResponse } from '../../support/fakeApi';
import { buildQueuedDraft, createFieldContext, launchSession } from '../../support/fieldSession';

test('a submitted draft whose record was deleted on another phone is removed', async () => {
  const context = await createFieldContext({ drafts: [buildQueuedDraft()] });
  context.api.setHandler('POST /investigations', () =>
    createErrorResponse(410, 'investigation_deleted'),
  );

  const { listDrafts } = await launchSession(context);

  expect(listDrafts()).toEqual([]);
});
