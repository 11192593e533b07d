import type { NextFunction, Request, Response } from 'express';
import { HttpError } from './httpError.js';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export class FileTooLargeError extends HttpError {
  constructor() {
    super(413, 'image_too_large', `file exceeds 15 MB (${MAX_FILE_BYTES} bytes).`);
  }
}

/** Rejects at once a body that no route accepts. The body parsers would first read all of it. */
export function checkContentLength(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  const contentLength = Number(request.headers['content-length'] ?? 0);
  if (contentLength <= MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) return next();
  if (request.is('multipart')) throw new FileTooLargeError();
  throw new HttpError(413, 'body_too_large', `Content-Length ${contentLength} is too large.`);
}
