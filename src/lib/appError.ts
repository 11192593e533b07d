import { CancelledError } from '@tanstack/react-query';
import type { ErrorCode } from './api/generated/types.gen';

/** "unreachable": no valid response arrived, so the request may or may not have taken effect. */
type PhoneErrorCode =
  | 'unexpected'
  | 'unreachable'
  | 'session_closed'
  | 'storage_failed'
  | 'draft_locked'
  | 'observation_deleted'
  | 'camera_denied'
  | 'conversion_failed'
  | 'too_many_photos'
  | 'photo_missing'
  | 'pdf_too_large'
  | 'location_not_granted'
  | 'location_denied'
  | 'location_disabled'
  | 'location_unavailable'
  | 'billing_unavailable'
  | 'checkout_failed'
  | 'pack_unfinished';

export type AppErrorCode = ErrorCode | PhoneErrorCode;

const RETRYABLE_CODES: AppErrorCode[] = [
  'unauthorized',
  'balance_reserved',
  'draft_image_limit',
  'images_missing',
];

/** An expected failure. `code` selects the text that the user sees; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The API responded with `{code, message}`. */
export class ApiError extends AppError {
  constructor(
    code: AppErrorCode,
    message: string,
    readonly status: number,
    readonly body: unknown,
    readonly retryAfterMs: number,
  ) {
    super(code, message);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** True when the request certainly had no effect. Any other 5xx may follow a commit. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status < 500 || error.code === 'model_busy');
}

/** True when the same request may succeed later. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return getErrorCode(error) !== 'photo_missing';
  return error.status >= 500 || error.status === 429 || RETRYABLE_CODES.includes(error.code);
}

/** A rejection handler for writes to the phone's storage. */
export function throwStorageError(cause: unknown): never {
  throw new AppError('storage_failed', `Storage write failed: ${String(cause)}`, { cause });
}

/** A rejection handler for background work that is retried and has no screen to report to. */
export function logBackgroundError(error: unknown): void {
  if (error instanceof AppError) console.info(`Background task failed: ${error.code}`);
  else if (error instanceof CancelledError) console.info('Background task was cancelled.');
  else console.error(error);
}
