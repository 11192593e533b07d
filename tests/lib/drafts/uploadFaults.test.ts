import { deleteInvestigation } from '@/src/lib/api/investigations';
import {
  createErrorResponse,
  FakeResponse,
  hangRequest,
  loseResponse,
} from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import {
  buildQueuedDraft,
  buildQueuedStops,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

test('twelve drafts survive a kill during a hung upload, and are sent afterwards', async () => {
  const context = await createUploadContext({
    drafts: buildQueuedStops(12).map((draft) => ({ ...draft, mode: 'deep' })),
    profile: { creditBalance: 12 },
  });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.upload, hangRequest);
  await launchSession(context);
  context.setOnline(false);

  const { listDrafts, listRecords } = await launchSession(context);
  expect(listDrafts()).toHaveLength(12);

  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(listRecords()).toHaveLength(12);
});

test('a hung upload times out after two minutes, and is resumed after the next draft', async () => {
  const context = await createUploadContext({ drafts: buildQueuedStops(2) });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.upload, hangRequest);
  await launchSession(context);

  await jest.advanceTimersByTimeAsync(122_000);

  expect(context.serverData.records).toMatchObject([{ title: 'Stop 2' }, { title: 'Stop 1' }]);
});

test.each(['create', 'upload', 'submit'] as const)(
  'a lost %s response gives one investigation, one upload of each image and one charge',
  async (step) => {
    const context = await createUploadContext({
      drafts: [buildQueuedDraft({ mode: 'deep', photoCount: 2 })],
      profile: { creditBalance: 2 },
    });
    context.api.interceptRouteOnce(UPLOAD_ROUTES[step], loseResponse);
    const { listDrafts } = await launchSession(context);

    await jest.advanceTimersByTimeAsync(2000);

    expect(context.serverData.records).toHaveLength(1);
    expect(context.api.listRequests(UPLOAD_ROUTES.upload)).toHaveLength(2);
    expect(context.serverData.profile.creditBalance).toBe(1);
    expect(listDrafts()).toEqual([]);
  },
);

test('after a 500 on image 2 of 3, only the missing images are sent before the submit', async () => {
  const draft = buildQueuedDraft({ mode: 'deep', photoCount: 3 });
  const context = await createUploadContext({ drafts: [draft] });
  let uploadCount = 0;
  context.api.interceptRoute(UPLOAD_ROUTES.upload, (commitRequest) =>
    ++uploadCount === 2 ? createErrorResponse(500, 'internal_error') : commitRequest(),
  );
  await launchSession(context);

  await jest.advanceTimersByTimeAsync(2000);

  const [first, second, third] = draft.photos.map(({ id }) => id);
  const steps = context.api
    .listRequests('POST /investigations/:id/:action')
    .map(({ route, body }) => (route.endsWith('/submit') ? 'submit' : body.getAll('id')[0]));
  expect(steps).toEqual([first, second, second, third, 'submit']);
});

test('a draft that the server rejects stays with its reason, and the next is sent', async () => {
  const context = await createUploadContext({ drafts: buildQueuedStops(2) });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.upload, () =>
    createErrorResponse(400, 'invalid_image'),
  );

  const { listDrafts, listRecords } = await launchSession(context);

  expect(listDrafts()).toMatchObject([
    { title: 'Stop 1', status: { kind: 'rejected', errorCode: 'invalid_image' } },
  ]);
  expect(listRecords()).toMatchObject([{ title: 'Stop 2' }]);
});

test('a draft whose photo file is gone is unqueued with that reason', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  context.services.photoStorage.paths.clear();

  const { listDrafts } = await launchSession(context);

  expect(listDrafts()).toMatchObject([
    { status: { kind: 'rejected', errorCode: 'photo_missing' } },
  ]);
});

test.each([
  ['balance_reserved', createErrorResponse(402, 'balance_reserved')],
  ['a 503', createErrorResponse(503, 'internal_error')],
  ['a captive portal’s 200', new FakeResponse(200, '<html>Log in</html>')],
  ['a captive portal’s 403', new FakeResponse(403, '<html>Log in</html>')],
])('a submit answered with %s is tried again', async (_name, response) => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, () => response);
  const { listRecords } = await launchSession(context);

  await jest.advanceTimersByTimeAsync(2000);

  expect(listRecords()).toHaveLength(1);
});

test('a 429 is tried again only after its Retry-After', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  const body = { code: 'rate_limited', message: 'Limit reached.' };
  context.api.interceptRouteOnce(
    UPLOAD_ROUTES.submit,
    () => new FakeResponse(429, body, { 'retry-after': '600' }),
  );
  const { listRecords } = await launchSession(context);

  await jest.advanceTimersByTimeAsync(599_000);
  expect(listRecords()).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(1000);
  expect(listRecords()).toHaveLength(1);
});

test.each([
  ['submit', 503, 'model_busy'],
  ['submit', 429, 'rate_limited'],
  ['submit', 429, 'uncharged_run_limit'],
  ['upload', 429, 'upload_busy'],
  ['upload', 409, 'draft_image_limit'],
  ['submit', 409, 'images_missing'],
] as const)(
  'a %s answered with %i %s stays queued and unlocked until its retry',
  async (step, status, code) => {
    const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
    context.api.interceptRouteOnce(UPLOAD_ROUTES[step], () => createErrorResponse(status, code, 5));
    const { listDrafts, listRecords } = await launchSession(context);
    expect(listDrafts()).toMatchObject([{ status: { kind: 'queued' } }]);

    await jest.advanceTimersByTimeAsync(5000);

    expect(listRecords()).toMatchObject([{ status: 'complete' }]);
  },
);

describe('50 queued runs while the model is busy', () => {
  async function launchWithBusyModel() {
    const context = await createUploadContext({
      drafts: buildQueuedStops(50),
      profile: { quickScansRemaining: 50 },
    });
    context.api.setHandler(UPLOAD_ROUTES.submit, () => createErrorResponse(503, 'model_busy', 5));
    await launchSession(context);
    return context;
  }

  test('every photo is uploaded', async () => {
    const { api } = await launchWithBusyModel();

    expect(api.listRequests(UPLOAD_ROUTES.upload)).toHaveLength(50);
  });

  test('only one submit is repeated', async () => {
    const { api } = await launchWithBusyModel();

    await jest.advanceTimersByTimeAsync(5000);

    expect(api.listRequests(UPLOAD_ROUTES.submit).length).toBe(51);
  });

  test('all are submitted once the model is free', async () => {
    const { api, serverData } = await launchWithBusyModel();

    api.restoreRoute(UPLOAD_ROUTES.submit);
    await jest.advanceTimersByTimeAsync(5000);

    expect(serverData.records).toHaveLength(50);
  });
});

test('a long Retry-After of one draft does not delay the next', async () => {
  const context = await createUploadContext({ drafts: buildQueuedStops(2) });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, () =>
    createErrorResponse(429, 'uncharged_run_limit', 86_400),
  );

  const { listRecords } = await launchSession(context);

  expect(listRecords()).toMatchObject([{ title: 'Stop 2' }]);
});

test('a record deleted after its submit response was lost is not submitted again', async () => {
  const draft = buildQueuedDraft();
  const context = await createUploadContext({ drafts: [draft] });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, loseResponse);
  const { api, fieldbookStore, syncRecords } = await launchSession(context);
  await syncRecords();

  await deleteInvestigation(api, draft.id);
  await fieldbookStore.deleteRecords([draft.id]);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(context.serverData.records).toHaveLength(0);
});

test('an accepted draft is deleted although the disk has no room to keep its photo', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  context.services.photoStorage.copyPhoto.mockRejectedValue(new Error('ENOSPC'));

  const { listDrafts, listRecords } = await launchSession(context);

  expect(listDrafts()).toEqual([]);
  expect(listRecords()).toHaveLength(1);
});
