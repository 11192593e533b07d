import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import { AppError } from '../appError';
import { zErrorBody } from './generated/zod.gen';

/** A newer server can send a `code` that this app does not know. */
const errorBodySchema = zErrorBody.extend({ code: z.string() });

/** The API answered with `{code, message}`. */
export class ApiError extends AppError {
  constructor(
    code: string,
    message: string,
    readonly status: number,
    readonly body: unknown,
    readonly retryAfterMs: number,
  ) {
    super(code, message);
  }
}

/** No valid answer came from the API, so the request may or may not have taken effect. */
export class UnreachableError extends AppError {
  constructor(message: string, options?: ErrorOptions) {
    super('unreachable', message, options);
  }
}

/** A response without the API's error body comes from a proxy or a captive portal. */
export function createResponseError({ status, data, headers }: AxiosResponse<unknown>): AppError {
  const body = errorBodySchema.safeParse(data).data;
  if (!body) return new UnreachableError(`Status ${status} came without an API error body.`);
  const retryAfterMs = Number(headers['retry-after']) * 1000 || 0;
  return new ApiError(body.code, body.message, status, data, retryAfterMs);
}
