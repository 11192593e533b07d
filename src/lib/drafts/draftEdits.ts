import { randomUUID } from 'expo-crypto';
import type { Draft, DraftLocation, DraftPhoto } from './draft';

function findPhotoLocation(photos: DraftPhoto[]): DraftLocation | null {
  const photo = photos.find(({ position }) => position !== null);
  return photo?.position ? { ...photo.position, accuracyMeters: null, photoId: photo.id } : null;
}

/**
 * A second photo makes the draft a Deep Analysis. A draft without a location takes the photo's own
 * position, never the phone's.
 */
export function addPhoto(draft: Draft, photo: DraftPhoto): Draft {
  return {
    ...draft,
    photos: [...draft.photos, photo],
    mode: draft.photos.length > 0 ? 'deep' : draft.mode,
    location: draft.location ?? findPhotoLocation([photo]),
  };
}

/** Keeps the photos that match `predicate`. A position leaves with the photo that gave it. */
export function filterPhotos(draft: Draft, predicate: (photo: DraftPhoto) => boolean): Draft {
  const photos = draft.photos.filter(predicate);
  const sourceId = draft.location?.photoId;
  const isSourceRemoved = sourceId && !photos.some(({ id }) => id === sourceId);
  return {
    ...draft,
    photos,
    location: isSourceRemoved ? findPhotoLocation(photos) : draft.location,
  };
}

export function queueDraft(draft: Draft): Draft {
  const queueEntry = { runId: randomUUID(), isSubmitUnanswered: false };
  return { ...draft, queueEntry, refusalCode: null };
}

export function unqueueDraft(draft: Draft): Draft {
  return { ...draft, queueEntry: null };
}

export function removeGeoUnit(draft: Draft, geoUnitId: string): Draft {
  return { ...draft, geoUnits: draft.geoUnits.filter(({ id }) => id !== geoUnitId) };
}
