import type { FailureCode } from './schemas.js';

/** An expected way for a run or follow-up to fail. */
export class AnalysisError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
  }
}

/** The message is sent to the model with the retry. */
export class InvalidOutputError extends AnalysisError {
  constructor(message: string) {
    super('invalid_output', message);
  }
}

/** `deadlineSignal` is checked first, because each library throws its own class when aborted. */
export function getFailureCode(error: unknown, deadlineSignal: AbortSignal): FailureCode {
  if (deadlineSignal.aborted) return 'timeout';
  return error instanceof AnalysisError ? error.code : 'internal_error';
}
