/** A failed model request. The message is logged, so it never holds text of the user's. */
export class ModelError extends Error {
  constructor(
    readonly code: 'model_unavailable' | 'model_refused' | 'invalid_output',
    message: string,
  ) {
    super(message);
  }
}

/** The message is sent to the model with the retry. */
export class InvalidOutputError extends ModelError {
  constructor(message: string) {
    super('invalid_output', message);
  }
}

/** A failure after which the same request can succeed. `status` is absent without a response. */
export class TransientModelError extends ModelError {
  constructor(
    message: string,
    readonly status?: number,
    readonly retryAfterMs = 0,
  ) {
    super('model_unavailable', message);
  }
}
