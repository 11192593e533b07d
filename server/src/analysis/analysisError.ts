import { ModelError } from '../model/visionModel.js';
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

/** `deadlineSignal` is checked first, because each library throws its own class when aborted. */
export function getFailureCode(error: unknown, deadlineSignal: AbortSignal): FailureCode {
  if (deadlineSignal.aborted) return 'timeout';
  return error instanceof AnalysisError || error instanceof ModelError
    ? error.code
    : 'internal_error';
}
