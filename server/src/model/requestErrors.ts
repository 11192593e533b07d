import { APIConnectionError, APIError } from 'openai';
import { z } from 'zod';
import { ModelError, TransientModelError } from './visionModel.js';

/** Any other value is left out, as the provider's message is, because it can quote the request. */
const identifierSchema = z
  .union([z.number(), z.string().regex(/^[\w.[\]-]{1,80}$/)])
  .optional()
  .catch(undefined);

const providerErrorSchema = z.object({
  code: identifierSchema,
  type: identifierSchema,
  param: identifierSchema,
  /** Gemini's equivalent of `type`. */
  status: identifierSchema,
});

const errorFieldSchema = z.object({ error: providerErrorSchema }).transform(({ error }) => error);

/** Servers put the error in an `error` field, wrap that in an array, or send it at the top level. */
const errorBodySchema = z
  .union([
    errorFieldSchema,
    z.tuple([errorFieldSchema]).transform(([error]) => error),
    providerErrorSchema,
  ])
  .catch({});

/** A gateway that has already sent HTTP 200 gives the real status, if any, as the error's code. */
const embeddedStatusSchema = z.coerce.number().min(400).max(599).catch(500);

/** Retry-After holds seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number {
  const delayMs = /^[\d.]+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

/** Returns the code of the innermost cause, such as ECONNREFUSED, or else its class. */
function getCauseCode(error: Error): string {
  if (error.cause instanceof Error) return getCauseCode(error.cause);
  return 'code' in error && typeof error.code === 'string' ? error.code : error.constructor.name;
}

export function convertErrorBody(httpStatus: number, body: unknown, retryAfterMs = 0): ModelError {
  const providerError = errorBodySchema.parse(body);
  const details = Object.entries(providerError)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `, ${name} ${value}`);
  const message = `The model request failed with HTTP ${httpStatus}${details.join('')}.`;

  const { code } = providerError;
  if (code === 'content_filter') return new ModelError('model_refused', message);
  const status = httpStatus === 200 ? embeddedStatusSchema.parse(code) : httpStatus;
  const isTransient = status === 408 || status === 429 || status >= 500;
  return isTransient && code !== 'insufficient_quota'
    ? new TransientModelError(message, status, retryAfterMs)
    : new ModelError('model_unavailable', message);
}

function convertStatusError({ status, headers, error }: APIError<number, Headers>): ModelError {
  return convertErrorBody(status, error, parseRetryAfterMs(headers.get('retry-after') ?? ''));
}

/** Converts what the SDK throws for a request that was not aborted. */
export function convertRequestError(error: Error): ModelError {
  if (error.cause instanceof ModelError) return error.cause;
  const message = `The model request failed with ${getCauseCode(error)}.`;
  if (error instanceof APIConnectionError) return new TransientModelError(message);
  if (error instanceof APIError) return convertStatusError(error as APIError<number, Headers>);
  return new ModelError('model_unavailable', message);
}
