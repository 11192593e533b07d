import { Platform } from 'react-native';
import { getErrorCode, type AppErrorCode } from './appError';

/** "none": the message says what to do, and no button can do it. */
export type RecoveryAction = 'retry' | 'settings' | 'store' | 'consent' | 'none';

interface ErrorDescription {
  /** Never says that nothing happened, unless the code proves it. */
  message: string;
  action: RecoveryAction;
  /** The status line of a draft that this error delays or rejects. */
  summary?: string;
}

const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';

function defineError(action: RecoveryAction, message: string, summary?: string): ErrorDescription {
  return { action, message, summary };
}

export const ERRORS: Record<AppErrorCode, ErrorDescription> = {
  unexpected: defineError('retry', 'Something went wrong. Please try again.'),
  unreachable: defineError(
    'retry',
    'Handlens can’t be reached. Check your connection and try again.',
    'Waiting for a connection',
  ),
  internal_error: defineError('retry', 'Something went wrong on our side. Please try again.'),
  invalid_request: defineError(
    'none',
    'Handlens could not accept this. Check it, or update the app.',
  ),
  body_too_large: defineError('none', 'This is too large to send. Make it shorter and try again.'),
  not_found: defineError(
    'none',
    'This no longer exists. It may have been deleted on another phone.',
  ),
  rate_limited: defineError(
    'none',
    'You have reached the limit for this hour. Try again later.',
    'Waiting for the hourly limit',
  ),
  storage_failed: defineError(
    'retry',
    'This could not be saved on your phone. Free up some storage and try again.',
    'Waiting for free storage',
  ),
  pdf_too_large: defineError(
    'none',
    'This is too much for one PDF. Narrow the dates or the search.',
  ),

  unauthorized: defineError('none', 'Your session has ended. Sign in again.'),
  session_closed: defineError('none', 'You have been signed out. Sign in again.'),
  account_deleted: defineError('none', 'This account has been deleted.'),
  invalid_identity_token: defineError('retry', 'Your sign-in could not be confirmed. Try again.'),
  identity_provider_unavailable: defineError('retry', 'Sign-in is unavailable. Try again shortly.'),
  consent_required: defineError('consent', 'AI analysis is turned off for your account.'),
  consent_outdated: defineError(
    'consent',
    'The terms of AI analysis have changed. Please read them again.',
  ),

  investigation_deleted: defineError('none', 'This investigation has been deleted.'),
  already_submitted: defineError(
    'none',
    'This has already been submitted. It is in your Fieldbook.',
  ),
  draft_locked: defineError(
    'none',
    'This has been sent, so it can’t be changed until Handlens confirms it.',
  ),
  edit_conflict: defineError(
    'none',
    'This was changed on another phone. Check it, then try again.',
  ),
  observation_deleted: defineError(
    'none',
    'This note was deleted on another phone. Save again to add it as a new note.',
  ),
  draft_limit: defineError(
    'none',
    'Your account has too many unfinished uploads. Finish or delete some drafts first.',
    'Too many unfinished uploads',
  ),
  record_limit: defineError(
    'none',
    'Your Fieldbook is full. Export and delete investigations that you no longer need.',
    'Your Fieldbook is full',
  ),
  tag_limit: defineError('none', 'An investigation holds up to 20 tags. Remove one first.'),
  note_limit: defineError('none', 'This investigation can’t hold more notes. Edit or delete one.'),
  report_limit: defineError(
    'none',
    'You have sent as many reports as we can take. Thank you for them.',
  ),

  camera_denied: defineError(
    'settings',
    'Handlens can’t use the camera. Allow it in Settings, or use your library.',
  ),
  invalid_image: defineError(
    'none',
    'This photo could not be read. Choose another one.',
    'A photo can’t be read',
  ),
  image_too_large: defineError(
    'none',
    'This photo is larger than 15 MB. Choose a smaller one.',
    'A photo is too large',
  ),
  image_too_narrow: defineError(
    'none',
    'This photo is too long and narrow to keep its detail. Crop it into shorter parts first.',
    'A photo needs cropping',
  ),
  unsupported_image_format: defineError(
    'none',
    'This format is not supported. Choose a JPEG, PNG or HEIC photo.',
  ),
  conversion_failed: defineError(
    'none',
    'This photo could not be prepared. Try another copy as a JPEG, or free up some storage.',
  ),
  too_many_photos: defineError(
    'none',
    'An investigation holds up to 6 photos, so this one was not added.',
  ),
  photo_missing: defineError(
    'none',
    'A photo is no longer on this phone. Remove it, or add it again.',
    'A photo is missing',
  ),
  images_missing: defineError('retry', 'Not all of the photos arrived. Please try again.'),
  draft_image_limit: defineError('retry', 'The upload has to start again. Please try again.'),
  account_image_limit: defineError(
    'none',
    'Your account can’t hold more photos. Export and delete some investigations to make room.',
    'Your account is full',
  ),
  upload_busy: defineError(
    'retry',
    'Your other photos are still uploading. Try again in a moment.',
    'Waiting for other uploads',
  ),

  quota_exhausted: defineError('none', 'You have no free Quick Scans left this week.'),
  insufficient_credit: defineError('store', 'A Deep Analysis needs 1 credit, and you had none.'),
  balance_reserved: defineError(
    'retry',
    'Your last scan or credit is in use. Try again when that analysis ends.',
    'Waiting for another analysis',
  ),
  model_busy: defineError(
    'retry',
    'The AI model is busy. Nothing was used, so try again in a moment.',
    'Waiting for the AI model',
  ),
  uncharged_run_limit: defineError(
    'none',
    'Too many of today’s analyses ended without a result. Try again tomorrow.',
    'Waiting for the daily limit',
  ),
  follow_up_limit: defineError('none', 'You have reached the limit of 5 follow-ups.'),
  follow_up_pending: defineError('none', 'Wait for the answer to your last question.'),
  follow_up_unavailable: defineError('none', 'Follow-ups need a finished Deep Analysis.'),

  location_not_granted: defineError('retry', 'Handlens needs your permission to add a location.'),
  location_denied: defineError(
    'settings',
    'Handlens can’t use your location. You can allow it in Settings.',
  ),
  location_disabled: defineError('retry', 'Location services are off. Turn them on in Settings.'),
  location_unavailable: defineError(
    'retry',
    'Your position could not be found. Move into the open and try again.',
  ),
  geo_unit_not_found: defineError(
    'none',
    'This map has been updated. Move the map to reload it, then try again.',
  ),
  map_context_limit: defineError(
    'none',
    'An investigation holds up to 50 map units. Remove one first.',
  ),

  billing_unavailable: defineError(
    'retry',
    `Handlens can’t connect to ${STORE_NAME}. Check that you are signed in there and that purchases are allowed on this phone.`,
  ),
  checkout_failed: defineError(
    'retry',
    `Check your payment method in ${STORE_NAME} and try again. If you were charged, tap Restore.`,
  ),
  pack_unfinished: defineError(
    'none',
    'An earlier purchase of this pack had not been completed, so you were not charged again.',
  ),
  account_mismatch: defineError(
    'none',
    'A purchase on this phone belongs to another Handlens account. Sign in with that account to get its credits.',
  ),
  store_unavailable: defineError(
    'none',
    `Handlens got no answer from ${STORE_NAME}, and will try again shortly.`,
  ),
  duplicate_purchase: defineError('none', 'The credits of this purchase have already been added.'),
  purchase_pending: defineError('none', 'A payment is still waiting for approval.'),
  purchase_refunded: defineError('none', 'A purchase on this phone was refunded or cancelled.'),
  sandbox_limit: defineError('none', 'Test purchases can add at most 200 credits to an account.'),
  invalid_receipt: defineError(
    'none',
    `A purchase could not be confirmed. Tap Restore to try again, or ask ${STORE_NAME} for a refund.`,
  ),
  unknown_product: defineError(
    'none',
    `A purchase is not one of our credit packs. Ask ${STORE_NAME} for a refund.`,
  ),

  no_challenge: defineError('none', 'There is no challenge today.'),
  challenge_changed: defineError(
    'none',
    'This question was updated while you were answering, so nothing was scored. Please answer it again.',
  ),
};

function isErrorCode(code: string): code is AppErrorCode {
  return Object.hasOwn(ERRORS, code);
}

/** A code that only a newer server knows becomes "unexpected". */
export function parseErrorCode(code: string): AppErrorCode {
  return isErrorCode(code) ? code : 'unexpected';
}

export function describeErrorCode(code: AppErrorCode): string {
  return ERRORS[code].message;
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
