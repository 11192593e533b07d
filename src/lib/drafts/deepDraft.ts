import { randomUUID } from 'expo-crypto';
import type { HazardNotice, Investigation } from '../api/generated/types.gen';
import { isGeneratedTitle } from '../investigations/titles';
import type { ImageCache } from '../photos/imageCache';
import type { DraftPhoto } from './draft';
import type { DraftStore } from './draftStore';

/** With this notice, nothing may invite another photo. */
export function findOrdnanceNotice(record: Investigation | undefined): HazardNotice | undefined {
  return record?.hazardNotices.find(({ hazard }) => hazard === 'possible_ordnance');
}

/** Opens a new Deep draft with the record's fields and photos. The server copies the rest. */
export async function openDeepDraft(
  draftStore: DraftStore,
  imageCache: ImageCache,
  record: Investigation,
): Promise<void> {
  const { title, evidenceType, note, lat, lon, accuracyMeters } = record;
  const time = { capturedAt: record.capturedAt, utcOffsetMinutes: record.utcOffsetMinutes };
  const draft = draftStore.createDraft();

  // The scanned photo goes first: the findings are about it, and so is a result for mixed subjects.
  const isScanned = ({ id }: { id: string }): boolean => record.analyzedImageIds.includes(id);
  const images = [...record.images].sort(
    (first, second) => Number(isScanned(second)) - Number(isScanned(first)),
  );
  const photos: DraftPhoto[] = [];
  for (const image of images) {
    const id = randomUUID();
    const uri = await imageCache.getPhotoUri(image, 'full');
    const draftPath = await draftStore.storePhoto(draft.id, id, uri);
    const { width, height } = image;
    photos.push({ id, draftPath, width, height, addedAt: draft.createdAt, time, position: null });
  }

  await draftStore.openDraft({
    ...draft,
    sourceInvestigationId: record.id,
    title: isGeneratedTitle(title) ? '' : title,
    evidenceType,
    mode: 'deep',
    note: note ?? '',
    photos,
    time: { ...time, photoId: null },
    location: lat === null || lon === null ? null : { lat, lon, accuracyMeters, photoId: null },
    isLocationChosen: true,
    geoUnits: record.mapContexts.map((mapContext) => ({ ...mapContext, id: mapContext.geoUnitId })),
  });
}
