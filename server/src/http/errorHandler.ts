import { Writable } from 'node:stream';
import type { NextFunction, Request, Response } from 'express';
import { HttpError, NotFoundError } from './httpError.js';

/** Express and its body parser mark a malformed request with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    (error instanceof URIError || 'expose' in error) &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isRequestError(error)) {
    const code = error.status === 413 ? 'body_too_large' : 'invalid_request';
    return new HttpError(error.status, code, error.message);
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

/**
 * Some clients read the response only once they have sent the whole body. Node would discard it at
 * full speed, which starves other requests in a flood, so this takes one chunk an event-loop turn.
 */
function discardBody(request: Request): void {
  request.pipe(new Writable({ write: (_chunk, _encoding, callback) => setImmediate(callback) }));
}

export function handleUnknownRoute(request: Request): never {
  throw new NotFoundError('Route', `${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  const httpError = convertToHttpError(error);
  // A 5xx with Retry-After sheds load by design, and needs no alert.
  const isFault = httpError.status >= 500 && !httpError.headers['Retry-After'];
  if (isFault) request.log.error({ error }, 'request failed');
  if (!request.complete) discardBody(request);
  response.status(httpError.status).set(httpError.headers).json(httpError.getBody());
}
