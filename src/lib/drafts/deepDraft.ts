import { randomUUID } from 'expo-crypto';
import type { Investigation } from '../api/generated/types.gen';
import type { ImageCache } from '../photos/imageCache';
import { createEmptyDraft, type DraftPhoto } from './draft';
import type { DraftStore } from './draftStore';

/** Stores a new Deep draft with the record's photos, note and location, and returns its ID. */
export async function createDeepDraft(
  draftStore: DraftStore,
  imageCache: ImageCache,
  record: Investigation,
): Promise<string> {
  const { title, evidenceType, note, lat, lon, capturedAt } = record;
  const draft = createEmptyDraft('deep');

  const photos: DraftPhoto[] = [];
  for (const image of record.images) {
    const id = randomUUID();
    const uri = await imageCache.getPhotoUri(image, 'full');
    const draftPath = await draftStore.storePhoto(draft.id, id, uri);
    photos.push({ id, draftPath, capturedAt, position: null });
  }

  await draftStore.saveDraft({
    ...draft,
    title,
    evidenceType,
    note: note ?? '',
    photos,
    location:
      lat === null || lon === null ? null : { lat, lon, accuracyMeters: null, photoId: null },
    geoUnits: record.mapContexts.map((mapContext) => ({ ...mapContext, id: mapContext.geoUnitId })),
  });
  return draft.id;
}
