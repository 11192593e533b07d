import { getErrorCode } from './appError';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Record<string, string> = {
  unreachable: 'Handlens can’t be reached. Check your connection and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  rate_limited: 'You have reached the limit for this hour. Try again later.',
  not_found: 'This no longer exists. It may have been deleted on another phone.',
  observation_deleted:
    'This note was deleted on another phone. Save again to add it as a new note.',
  storage_failed: 'This could not be saved on your phone. Free up some storage and try again.',

  quota_exhausted: 'You have no free Quick Scans left this week.',
  insufficient_credit: 'A Deep Analysis needs 1 credit, and you had none.',
  balance_reserved: 'Your last scan or credit is in use. Try again when that analysis ends.',
  consent_required: 'AI analysis is turned off for your account.',
  follow_up_limit: 'You have reached the limit of 5 follow-ups.',
  follow_up_pending: 'Wait for the answer to your last question.',
  draft_locked: 'This has been sent, so it can’t be changed until Handlens confirms it.',

  camera_denied: 'Handlens can’t use the camera. Allow it in Settings, or use your library.',
  image_too_large: 'This photo is larger than 15 MB. Choose a smaller one.',
  unsupported_image_format: 'This format is not supported. Choose a JPEG, PNG or HEIC photo.',
  invalid_image: 'This photo could not be read. Choose another one.',
  conversion_failed:
    'This photo could not be prepared. Try another copy as a JPEG, or free up some storage.',
  too_many_photos: 'An investigation holds up to 6 photos, so this one was not added.',
  photo_missing: 'A photo is no longer on this phone. Remove it, or add it again.',

  location_denied: 'Handlens can’t use your location. You can allow it in Settings.',
  location_disabled: 'Location services are off. Turn them on in Settings.',
  location_unavailable: 'Your position could not be found. Move into the open and try again.',
};

export function describeErrorCode(code: string): string {
  return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE;
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
