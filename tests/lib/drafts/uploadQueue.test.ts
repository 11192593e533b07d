import { unqueueDraft } from '@/src/lib/drafts/draftTransitions';
import { buildDraft, buildImage, buildRecord, NOW, USER_ID } from '../../support/builders';
import { throwNetworkError } from '../../support/fakeApi';
import { buildTestedRecord } from '../../support/resultBuilders';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import {
  buildQueuedDraft,
  buildQueuedStops,
  createDeferred,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

/** Launches with one queued draft, whose request for `step` is held until `resumeStep`. */
async function launchWithPausedStep(step: keyof typeof UPLOAD_ROUTES) {
  const draft = buildQueuedDraft({ title: 'Stop 1' });
  const context = await createUploadContext({ drafts: [draft] });
  const deferred = createDeferred();
  context.api.interceptRouteOnce(UPLOAD_ROUTES[step], (commitRequest) =>
    deferred.promise.then(commitRequest),
  );
  async function resumeStep() {
    deferred.resolve();
    await jest.advanceTimersByTimeAsync(0);
  }
  return { draft, context, session: await launchSession(context), resumeStep };
}

test('drafts are sent oldest first', async () => {
  const context = await createUploadContext({ drafts: buildQueuedStops(3).reverse() });

  await launchSession(context);

  expect(context.serverData.records.map(({ title }) => title)).toEqual([
    'Stop 1',
    'Stop 2',
    'Stop 3',
  ]);
});

test('the full-size photo is on the phone after its upload and a cleared cache', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  const { imageCache, listRecords } = await launchSession(context);

  context.services.photoCache.paths.clear();

  const [image] = listRecords()[0].images;
  expect(await imageCache.findPhotoUri(image, 'full')).toBe(
    `file:///documents/${USER_ID}/images/originals/${image.storageKey}`,
  );
});

test('the full-size photo is deleted with its record', async () => {
  const draft = buildQueuedDraft();
  const context = await createUploadContext({ drafts: [draft] });
  const { fieldbookStore } = await launchSession(context);

  await fieldbookStore.deleteRecords([draft.id]);
  await jest.advanceTimersByTimeAsync(0);

  expect([...context.services.photoStorage.paths]).toEqual([]);
});

test('a credit bought after a rejection is not spent without a tap', async () => {
  const context = await createUploadContext({
    drafts: [buildQueuedDraft({ mode: 'deep' })],
    profile: { creditBalance: 0 },
  });
  await launchSession(context);

  context.serverData.profile.creditBalance = 3;
  await launchSession(context);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(context.serverData.profile.creditBalance).toBe(3);
});

test('a draft saved while the queue is sending is kept, and the other is sent', async () => {
  const { context, session, resumeStep } = await launchWithPausedStep('upload');

  await Promise.all([session.draftStore.saveDraft(buildDraft({ title: 'Stop 2' })), resumeStep()]);

  const { listDrafts, listRecords } = await launchSession(context);
  expect(listRecords()).toMatchObject([{ title: 'Stop 1' }]);
  expect(listDrafts()).toMatchObject([{ title: 'Stop 2' }]);
});

test('a draft edited during its upload is submitted with the edit', async () => {
  const { draft, context, session, resumeStep } = await launchWithPausedStep('upload');

  await session.draftStore.saveDraft({ ...draft, note: 'Dips 40° east.' });
  await resumeStep();

  expect(context.serverData.records).toMatchObject([{ note: 'Dips 40° east.' }]);
});

test('a draft unqueued during its upload is not submitted', async () => {
  const { draft, context, session, resumeStep } = await launchWithPausedStep('upload');

  await session.draftStore.updateDraft(draft.id, unqueueDraft);
  await resumeStep();

  expect(context.api.listRequests(UPLOAD_ROUTES.submit)).toEqual([]);
});

test('a draft deleted during its upload is not submitted', async () => {
  const { draft, context, session, resumeStep } = await launchWithPausedStep('upload');

  await session.draftStore.discardDraft(draft.id);
  await resumeStep();

  expect(context.api.listRequests(UPLOAD_ROUTES.submit)).toEqual([]);
});

test.each(['create', 'upload'] as const)(
  'a draft deleted during its %s is deleted on the server',
  async (step) => {
    const { draft, context, session, resumeStep } = await launchWithPausedStep(step);

    await session.draftStore.discardDraft(draft.id);
    await resumeStep();

    expect(context.serverData.uploads).toEqual([]);
  },
);

test('a draft cannot be edited while its submit has no response', async () => {
  const { draft, session } = await launchWithPausedStep('submit');

  await expect(session.draftStore.saveDraft(draft)).rejects.toMatchObject({ code: 'draft_locked' });
});

test('a form that is still open cannot save a draft that has been accepted', async () => {
  const { draft, session, resumeStep } = await launchWithPausedStep('submit');
  await resumeStep();

  await expect(session.draftStore.saveDraft(draft)).rejects.toMatchObject({ code: 'draft_locked' });
});

test('a queued draft is not sent while it is open in the form', async () => {
  const draft = buildQueuedDraft();
  const context = await createUploadContext({ drafts: [draft], isOnline: false });
  const { draftStore } = await launchSession(context);
  await draftStore.openDraft(draft);

  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(context.api.listRequests(UPLOAD_ROUTES.create)).toEqual([]);
});

test('a derived draft is created only after the queued findings of its source are sent', async () => {
  const findingRoute = 'PUT /investigations/:id/results/:resultId/findings/:stepIndex';
  const source = buildTestedRecord({ choices: {} });
  const drafts = [buildQueuedDraft({ mode: 'deep', sourceInvestigationId: source.id })];
  const context = await createUploadContext({ drafts, records: [source] });
  context.api.setHandler(UPLOAD_ROUTES.create, throwNetworkError);
  const { findingStore } = await launchSession(context);
  context.api.setHandler(findingRoute, throwNetworkError);
  await findingStore.queueFinding({
    recordId: source.id,
    resultId: source.result!.id,
    stepIndex: 0,
    request: { kind: 'unclear' },
    createdAt: NOW,
  });
  context.api.restoreRoute(UPLOAD_ROUTES.create);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(context.serverData.records).toHaveLength(1);

  context.api.restoreRoute(findingRoute);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(context.serverData.records).toHaveLength(2);
});

describe('a draft from a phone backup, which another phone has submitted since', () => {
  /** The record has the title "Stop 1", no note and the draft's first photo. */
  async function launchWithRestoredDraft(fields: Parameters<typeof buildDraft>[0]) {
    const draft = buildQueuedDraft({ title: 'Stop 1', note: '', ...fields });
    const images = [buildImage({ id: draft.photos[0].id })];
    const record = buildRecord({ id: draft.id, title: 'Stop 1', note: null, images });
    return launchSession(await createUploadContext({ drafts: [draft], records: [record] }));
  }

  test('it is deleted if the record has all of it', async () => {
    const { listDrafts } = await launchWithRestoredDraft({});

    expect(listDrafts()).toEqual([]);
  });

  test.each([{ note: 'Dips 40° east.' }, { title: 'Stop 1a' }])(
    'its edit %j is kept in an unfinished draft',
    async (fields) => {
      const { listDrafts } = await launchWithRestoredDraft(fields);

      expect(listDrafts()).toMatchObject([{ ...fields, status: { kind: 'unfinished' } }]);
    },
  );

  test('the file of its added photo is kept', async () => {
    const { imageCache, listDrafts } = await launchWithRestoredDraft({ photoCount: 2 });

    expect(await imageCache.findPhotoUri(listDrafts()[0].photos[1], 'full')).not.toBeNull();
  });
});
