import type { Investigation } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import { addGeoUnit } from '@/src/lib/fieldbook/attachments';
import { buildDraft, buildImage, buildRecord } from '../../support/builders';
import { delayResponse } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import { buildMapContext, DAKOTA_GROUP } from '../../support/geoUnits';
import { restoreWrites, simulateFullDisk } from '../../support/storageFaults';
import {
  buildQueuedDraft,
  createDeferred,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

const LOCATION = { lat: 40, lon: -105, accuracyMeters: null, photoId: null };
const TIME = { capturedAt: '2027-01-08T12:00:00+01:00', utcOffsetMinutes: 60, photoId: null };
const { geoUnits } = addGeoUnit(buildDraft(), DAKOTA_GROUP);

/** The server has a record with the ID, the title and the first photo of `draft`. */
function createRecordContext(draft: Draft, fields: Partial<Investigation> = {}) {
  const images = [buildImage({ id: draft.photos[0].id })];
  const record = buildRecord({ id: draft.id, title: draft.title, images, ...fields });
  return createUploadContext({ drafts: [draft], records: [record] });
}

describe.each([
  ['a queued', buildQueuedDraft],
  ['an unfinished', buildDraft],
])('%s draft whose ID has become a record', (_name, buildRestoredDraft) => {
  test('is deleted if the record has all its content', async () => {
    const draft = buildRestoredDraft({
      location: LOCATION,
      isLocationChosen: true,
      time: TIME,
      geoUnits,
    });
    const context = await createRecordContext(draft, {
      lat: 40,
      lon: -105,
      capturedAt: '2027-01-08T11:00:00.000Z',
      mapContexts: [buildMapContext(DAKOTA_GROUP)],
    });

    const { listDrafts } = await launchSession(context);

    expect(listDrafts()).toEqual([]);
  });

  test.each([
    ['an automatic location', { location: LOCATION }],
    ['the time of a photo', { time: { ...TIME, photoId: 'photo-1' } }],
  ])('is deleted if only %s differs', async (_description, fields) => {
    const context = await createRecordContext(buildRestoredDraft(fields));

    const { listDrafts } = await launchSession(context);

    expect(listDrafts()).toEqual([]);
  });

  test.each([
    ['position', { location: LOCATION, isLocationChosen: true }],
    ['time', { time: TIME }],
    ['map unit', { geoUnits }],
  ])('keeps an unsent %s in an unfinished copy', async (_description, fields) => {
    const draft = buildRestoredDraft(fields);

    const { listDrafts } = await launchSession(await createRecordContext(draft));

    expect(listDrafts()).toMatchObject([{ ...fields, status: { kind: 'unfinished' } }]);
    expect(listDrafts()[0].id).not.toBe(draft.id);
  });
});

test('a rejected draft whose ID has become a record is deleted with its photo file', async () => {
  const draft = buildDraft({ status: { kind: 'rejected', errorCode: 'record_limit' } });
  const context = await createRecordContext(draft);

  await launchSession(context);

  expect(context.services.photoStorage.paths).not.toContain(draft.photos[0].draftPath);
});

test('a draft whose ID has become a record is copied only after its form closes', async () => {
  const draft = buildDraft({ photoCount: 2 });
  const context = await createRecordContext(draft);
  context.setOnline(false);
  const { draftStore, listDrafts } = await launchSession(context);
  await draftStore.openDraft(draft);
  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(listDrafts()).toEqual([draft]);

  await draftStore.closeOpenDraft();
  await jest.advanceTimersByTimeAsync(0);

  expect(listDrafts()).toMatchObject([{ id: expect.not.stringMatching(draft.id) }]);
});

test('a copy that a full disk prevented is made once storage is free, even offline', async () => {
  const draft = buildDraft({ photoCount: 2 });
  const context = await createRecordContext(draft);
  simulateFullDisk();
  const { listDrafts } = await launchSession(context);
  context.setOnline(false);

  restoreWrites();
  await jest.advanceTimersByTimeAsync(2000);

  expect(listDrafts()).toMatchObject([{ id: expect.not.stringMatching(draft.id) }]);
});

describe('a queued draft whose ID has been deleted', () => {
  async function createDeletedIdContext() {
    const draft = buildQueuedDraft({ photoCount: 2 });
    const context = await createUploadContext({ drafts: [draft] });
    context.serverData.deletedIds.add(draft.id);
    return { ...context, draft };
  }

  test('becomes an unfinished copy with its photo files', async () => {
    const context = await createDeletedIdContext();

    const { listDrafts } = await launchSession(context);

    expect(listDrafts()).toMatchObject([
      { id: expect.not.stringMatching(context.draft.id), status: { kind: 'unfinished' } },
    ]);
    expect(context.services.photoStorage.paths.size).toBe(2);
  });

  test('is not copied if the user discards it before the response', async () => {
    const context = await createDeletedIdContext();
    const delivery = createDeferred();
    context.api.interceptRouteOnce(UPLOAD_ROUTES.create, delayResponse(delivery.promise));
    const { draftStore, listDrafts } = await launchSession(context);
    await draftStore.discardDraft(context.draft.id);

    delivery.resolve();
    await jest.advanceTimersByTimeAsync(0);

    expect(listDrafts()).toEqual([]);
  });
});
