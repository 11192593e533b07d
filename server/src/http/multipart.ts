import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { FileTooLargeError, MAX_FILE_BYTES } from './bodyLimits.js';
import { HttpError } from './httpError.js';

/** A phone that loses its signal never closes the connection, and its upload holds a slot. */
const IDLE_TIMEOUT_MS = 30_000;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024 } }).single(
    'file',
  ),
);

/** Returns the text fields, and the content of the `file` part as a Buffer. */
export async function readMultipartBody(request: Request, response: Response): Promise<unknown> {
  // multer would wait for ever on a connection that closed while the request was queued.
  if (request.destroyed) throw new HttpError(400, 'invalid_request', 'The connection is closed.');

  request.setTimeout(IDLE_TIMEOUT_MS);
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new FileTooLargeError();
    }
    // The file is buffered in memory, so every other failure comes from the request itself.
    throw new HttpError(400, 'invalid_request', `Invalid multipart body (${String(error)}).`);
  } finally {
    request.setTimeout(0);
  }
  return { ...(request.body as object), file: request.file?.buffer };
}
