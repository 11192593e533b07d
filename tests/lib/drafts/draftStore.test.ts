import AsyncStorage from '@react-native-async-storage/async-storage';
import { addPhoto } from '@/src/lib/drafts/draftEdits';
import { buildDraft, NOW, USER_ID } from '../../support/builders';
import { buildQueuedDraft, createUploadContext, launchSession } from '../../support/uploadContext';
import { simulateFullDisk } from '../../support/storageFaults';

const DRAFT_ID = '22222222-2222-4222-8222-222222222222';
const PHOTO_ID = '33333333-3333-4333-8333-333333333333';

async function launchWithStoredDraft() {
  const context = await createUploadContext({ isOnline: false });
  const session = await launchSession(context);
  const emptyDraft = buildDraft({ id: DRAFT_ID, photoCount: 0 });
  const draftPath = await session.draftStore.storePhoto(DRAFT_ID, PHOTO_ID, 'file:///picked.jpg');
  const draft = addPhoto(emptyDraft, {
    id: PHOTO_ID,
    draftPath,
    addedAt: NOW,
    time: null,
    position: null,
  });
  await session.draftStore.saveDraft(draft);
  return {
    ...session,
    context,
    draft,
    draftPath,
    listPaths: () => [...context.services.photoStorage.paths],
  };
}

test('a queued photo shows and uploads after the app directory moves and the cache is cleared', async () => {
  const { context, draft, draftPath, draftStore } = await launchWithStoredDraft();
  await draftStore.saveDraft(buildQueuedDraft(draft));
  const { photoStorage, photoCache } = context.services;
  photoStorage.findPhotoUri = async (path) =>
    photoStorage.paths.has(path) ? `file:///moved/${path}` : null;
  photoCache.paths.clear();

  const { imageCache } = await launchSession(context);
  expect(await imageCache.getPhotoUri({ draftPath }, 'full')).toBe(
    `file:///moved/${USER_ID}/drafts/${PHOTO_ID}.jpg`,
  );

  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(context.serverData.records).toMatchObject([{ images: [{ id: PHOTO_ID }] }]);
});

test('a save on a full disk rejects, and the stored draft is unchanged', async () => {
  const { draft, draftStore, listDrafts } = await launchWithStoredDraft();
  simulateFullDisk();

  await expect(draftStore.saveDraft({ ...draft, note: 'Unsaved' })).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(listDrafts()).toMatchObject([{ note: '' }]);
});

test.each([
  ['truncated JSON', '{"title":"Stop 1","photos":['],
  ['an unknown shape', '{"title":"Stop 1"}'],
])('a draft with %s is counted, and kept with its photos', async (_name, json) => {
  const { context, draftPath, listPaths } = await launchWithStoredDraft();
  const key = `handlens/v1/${USER_ID}/drafts/${DRAFT_ID}`;
  await AsyncStorage.setItem(key, json);

  const { draftStore } = await launchSession(context);

  expect(draftStore.state.getState().unreadableCount).toBe(1);
  expect(await AsyncStorage.getItem(key)).toBe(json);
  expect(listPaths()).toEqual([draftPath]);
});

test('a photo that never reached its draft is deleted at the next launch', async () => {
  const { context, draftPath, draftStore, listPaths } = await launchWithStoredDraft();
  await draftStore.storePhoto(DRAFT_ID, 'photo-2', 'file:///picked.jpg');
  await draftStore.storePhoto('unsaved-draft', 'photo-3', 'file:///picked.jpg');

  await launchSession(context);

  expect(listPaths()).toEqual([draftPath]);
});

test('removing a photo from a draft deletes its file', async () => {
  const { draft, draftStore, listPaths } = await launchWithStoredDraft();

  await draftStore.saveDraft({ ...draft, photos: [] });

  expect(listPaths()).toEqual([]);
});

test('photos that could not be deleted with their draft are deleted at the next launch', async () => {
  const { context, draft, draftStore, listPaths } = await launchWithStoredDraft();
  jest
    .spyOn(context.services.photoStorage, 'deletePhoto')
    .mockRejectedValueOnce(new Error('EBUSY'));
  await draftStore.discardDraft(draft.id);

  await launchSession(context);

  expect(listPaths()).toEqual([]);
});

test('a photo that is removed only from the working copy keeps its file', async () => {
  const { draft, draftPath, draftStore, listPaths } = await launchWithStoredDraft();

  await draftStore.saveOpenDraft({ ...draft, photos: [] });
  await draftStore.closeOpenDraft();

  expect(listPaths()).toEqual([draftPath]);
});

test('opening a stale copy of a draft opens the stored version', async () => {
  const { draftStore, draft } = await launchWithStoredDraft();
  await draftStore.compareAndSwap(draft, { ...draft, hasStartedUpload: true });

  await draftStore.openDraft(draft);

  expect(draftStore.state.getState().openDraft?.hasStartedUpload).toBe(true);
});
