import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { FileTooLargeError, MAX_FILE_BYTES } from './bodyLimits.js';
import { HttpError } from './httpError.js';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024 } }).single(
    'file',
  ),
);

/** Returns the text fields, and the content of the `file` part as a Buffer. */
export async function readMultipartBody(request: Request, response: Response): Promise<unknown> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new FileTooLargeError();
    }
    // The file is buffered in memory, so every other failure comes from the request itself.
    throw new HttpError(400, 'invalid_request', `Invalid multipart body (${String(error)}).`);
  }
  return { ...(request.body as object), file: request.file?.buffer };
}
