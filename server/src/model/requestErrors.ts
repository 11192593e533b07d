import { APIConnectionError, APIError } from 'openai';
import { z } from 'zod';
import { ModelError, TransientModelError } from './visionModel.js';

/** Any other value is left out, as the provider's message is, because it can quote the request. */
const identifierSchema = z
  .union([z.number(), z.string().regex(/^[\w.[\]-]{1,80}$/)])
  .optional()
  .catch(undefined);

const providerErrorSchema = z
  .object({
    code: identifierSchema,
    type: identifierSchema,
    param: identifierSchema,
    /** Gemini's equivalent of `type`. */
    status: identifierSchema,
  })
  .catch({});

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

function convertStatusError({ status, headers, error }: APIError<number, Headers>): ModelError {
  const providerError = providerErrorSchema.parse(error);
  const details = Object.entries(providerError)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `, ${name} ${value}`);
  const message = `The model request failed with HTTP ${status}${details.join('')}.`;
  const isRateLimit = status === 429 && providerError.code !== 'insufficient_quota';
  return isRateLimit || status === 408 || status >= 500
    ? new TransientModelError(message, status, parseRetryAfterMs(headers.get('retry-after') ?? ''))
    : new ModelError('model_unavailable', message);
}

/** Converts what the SDK throws for a request that was not aborted. */
export function convertRequestError(error: Error): ModelError {
  if (error.cause instanceof ModelError) return error.cause;
  const message = `The model request failed with ${getCauseCode(error)}.`;
  if (error instanceof APIConnectionError) return new TransientModelError(message);
  if (error instanceof APIError) return convertStatusError(error as APIError<number, Headers>);
  return new ModelError('model_unavailable', message);
}
