import type { DevicePosition } from '@/src/services/location';
import { createPhoneTime, type CaptureTime } from '../investigations/captureTime';
import { getCaptureTime, type Draft, type DraftPhoto } from './draft';

const RECENT_INTERVAL_MS = 10 * 60_000;

function isRecent(timestamp: string, referenceTime = Date.now()): boolean {
  return Math.abs(referenceTime - Date.parse(timestamp)) < RECENT_INTERVAL_MS;
}

/** Fills in the time and the location that `draft` lacks. */
function applyPhotoMetadata(draft: Draft, photo: DraftPhoto): Draft {
  const time = draft.time ?? {
    ...(photo.time ?? createPhoneTime(photo.addedAt)),
    photoId: photo.id,
  };
  if (draft.isLocationChosen) return { ...draft, time };
  const photoLocation = photo.position && {
    ...photo.position,
    accuracyMeters: null,
    photoId: photo.id,
  };
  // An automatic location is from when the form opened, so it does not fit a photo of another time.
  const isLocationStale = !draft.time && !isRecent(time.capturedAt, Date.parse(draft.createdAt));
  return {
    ...draft,
    time,
    location: isLocationStale ? photoLocation : (draft.location ?? photoLocation),
  };
}

export function addPhoto(draft: Draft, photo: DraftPhoto): Draft {
  return applyPhotoMetadata({ ...draft, photos: [...draft.photos, photo] }, photo);
}

/**
 * The stop keeps its time and location. Only a photo that is removed right after it was added, and
 * so was picked by mistake, takes the ones that it supplied with it.
 */
export function removePhoto(draft: Draft, { id, addedAt }: DraftPhoto): Draft {
  const photos = draft.photos.filter((photo) => photo.id !== id);
  if (!isRecent(addedAt)) return { ...draft, photos };
  return photos.reduce(applyPhotoMetadata, {
    ...draft,
    photos,
    time: draft.time?.photoId === id ? null : draft.time,
    location: draft.location?.photoId === id ? null : draft.location,
  });
}

export function setTime(draft: Draft, time: CaptureTime): Draft {
  return { ...draft, time: { ...time, photoId: null } };
}

export function setLocation(draft: Draft, position: DevicePosition | null): Draft {
  return { ...draft, location: position && { ...position, photoId: null }, isLocationChosen: true };
}

/** The phone's position may be added unasked only to a stop that is being captured now. */
export function acceptsAutomaticLocation(draft: Draft): boolean {
  return !draft.isLocationChosen && !draft.location && isRecent(getCaptureTime(draft).capturedAt);
}

export function removeGeoUnit(draft: Draft, geoUnitId: string): Draft {
  return { ...draft, geoUnits: draft.geoUnits.filter(({ id }) => id !== geoUnitId) };
}
