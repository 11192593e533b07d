import { z } from 'zod';
import { errorCodeSchema, type ErrorCode } from '../errorCodes.js';

export const errorBodySchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorBody' });

/** A rejection that the client receives as `{code, message}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  getBody(): z.infer<typeof errorBodySchema> {
    return { code: this.code, message: this.message };
  }
}

/** Also used for another user's resource, so that its existence is not disclosed. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `${resourceName} ${id} was not found.`);
  }
}
