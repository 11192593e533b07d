import { queueSave } from '@/src/lib/drafts/draftTransitions';
import { buildDraft } from '../../support/builders';
import { createErrorResponse, hangRequest } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import {
  buildQueuedDraft,
  buildQueuedStops,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

const NO_ALLOWANCE = { hasAiConsent: false, quickScansRemaining: 0, creditBalance: 0 };

test.each([0, 1, 6])(
  'Save only with %i photos needs no consent, scan or credit',
  async (photoCount) => {
    const drafts = [queueSave(buildDraft({ photoCount }))];

    const { listRecords } = await launchSession(
      await createUploadContext({ drafts, profile: NO_ALLOWANCE }),
    );

    expect(listRecords()).toMatchObject([{ status: 'draft', images: { length: photoCount } }]);
  },
);

test('a draft is locked while its save has no response', async () => {
  const context = await createUploadContext({ drafts: [queueSave(buildDraft())] });
  context.api.setHandler(UPLOAD_ROUTES.save, hangRequest);

  const { listDrafts } = await launchSession(context);

  expect(listDrafts()).toMatchObject([{ status: { kind: 'locked' } }]);
});

test('of 25 queued scans with 5 left, 5 are analysed and 20 are saved with their photos', async () => {
  const context = await createUploadContext({
    drafts: buildQueuedStops(25),
    profile: { quickScansRemaining: 5 },
  });

  await launchSession(context);

  expect(context.serverData.records).toMatchObject([
    ...Array(5).fill({ status: 'complete' }),
    ...Array(20).fill({ status: 'draft', images: { length: 1 } }),
  ]);
});

test.each([
  ['credit', { creditBalance: 0 }],
  ['consent', { hasAiConsent: false }],
])('a submit that is rejected for lack of %s is saved', async (_requirement, profile) => {
  const context = await createUploadContext({
    drafts: [buildQueuedDraft({ mode: 'deep' })],
    profile,
  });

  const { listRecords } = await launchSession(context);

  expect(listRecords()).toMatchObject([{ status: 'draft' }]);
});

test('a restart between a rejected submit and its save spends no new credit', async () => {
  const context = await createUploadContext({
    drafts: [buildQueuedDraft({ mode: 'deep' })],
    profile: { creditBalance: 0 },
  });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.save, hangRequest);
  await launchSession(context);

  context.serverData.profile.creditBalance = 3;
  const { listRecords } = await launchSession(context);

  expect(listRecords()).toMatchObject([{ status: 'draft' }]);
});

describe('a Quick Scan with several photos', () => {
  test('it analyses the chosen photo, and the record keeps the others', async () => {
    const draft = buildQueuedDraft({ photoCount: 3 });

    const { listRecords } = await launchSession(await createUploadContext({ drafts: [draft] }));

    expect(listRecords()).toMatchObject([
      { analyzedImageIds: [draft.photos[2].id], images: { length: 3 } },
    ]);
  });

  test('its submit is retried although a sync has fetched the saved record', async () => {
    const context = await createUploadContext({ drafts: [buildQueuedDraft({ photoCount: 2 })] });
    context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, () =>
      createErrorResponse(503, 'model_busy', 5),
    );
    const { syncRecords, listRecords } = await launchSession(context);
    await syncRecords();

    await jest.advanceTimersByTimeAsync(5000);

    expect(listRecords()).toMatchObject([{ status: 'complete' }]);
  });
});
