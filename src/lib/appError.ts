/** An expected failure. `code` selects the text that the user sees; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** A rejection handler for writes to the phone's storage. */
export function throwStorageError(cause: unknown): never {
  throw new AppError('storage_failed', `Storage write failed: ${String(cause)}`, { cause });
}

/** A rejection handler for background work that is retried and has no screen to report to. */
export function logBackgroundError(error: unknown): void {
  if (error instanceof AppError) console.info(`Background task failed: ${error.code}`);
  else console.error(error);
}
