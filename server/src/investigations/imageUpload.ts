import { randomUUID } from 'node:crypto';
import type { Database } from '../database/pool.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import { lockInvestigation } from './queries.js';
import { processImage } from '../images/imageProcessing.js';
import { findImage, insertImage } from '../images/queries.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { evidenceImageSchema, imageUploadSchema, type EvidenceImage } from '../images/schemas.js';

const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxCount: 1000, windowSeconds: 3600 };

interface ImageUpload {
  userId: string;
  investigationId: string;
  imageId: string;
  file: Buffer;
}

/** Returns the image if `upload` is a repeat. Throws if the investigation accepts no new image. */
async function findRepeatedUpload(
  database: Database,
  { userId, investigationId, imageId }: ImageUpload,
): Promise<EvidenceImage | undefined> {
  const { isPermanent } = await lockInvestigation(database, userId, investigationId);
  const image = await findImage(database, investigationId, imageId);
  if (!image && isPermanent) {
    const message = `Investigation ${investigationId} is submitted and accepts no new image.`;
    throw new HttpError(409, 'already_submitted', message);
  }
  return image;
}

export async function storeUploadedImage(
  { pool, imageStore }: Dependencies,
  upload: ImageUpload,
): Promise<EvidenceImage> {
  const repeatedImage = await findRepeatedUpload(pool, upload);
  if (repeatedImage) return repeatedImage;
  await consumeRateLimit(pool, UPLOAD_LIMIT, upload.userId);

  // The files are written before the row, so that a row never refers to a missing file.
  const { files, ...measurements } = await processImage(upload.file);
  const storageKey = `${randomUUID()}.jpg`;
  await imageStore.saveImage(storageKey, files);

  const { imageId: id, investigationId } = upload;
  try {
    // Checked again under the lock: a repeat, submit or deletion may have committed meanwhile.
    const image = await runTransaction(
      pool,
      async (transaction) =>
        (await findRepeatedUpload(transaction, upload)) ??
        insertImage(transaction, { id, investigationId, storageKey, ...measurements }),
    );
    if (image.storageKey !== storageKey) await imageStore.deleteImage(storageKey);
    return image;
  } catch (error) {
    // After any other error the commit may have succeeded, so the files must stay.
    if (error instanceof HttpError) await imageStore.deleteImage(storageKey);
    throw error;
  }
}

export const imageUploadRoute = defineRoute(
  {
    operationId: 'uploadImage',
    summary: 'Store a JPEG or PNG of at most 15 MB and 64 megapixels',
    method: 'post',
    path: '/investigations/:id/images',
    params: idParamsSchema,
    body: imageUploadSchema,
    bodyContentType: 'multipart/form-data',
    response: evidenceImageSchema,
    errors: {
      400: '`invalid_request`, `invalid_image`',
      409: '`already_submitted`',
      413: '`image_too_large`',
      415: '`unsupported_image_format`',
      429: '`rate_limited`',
    },
  },
  ({ userId, params, body }, dependencies) =>
    storeUploadedImage(dependencies, {
      userId,
      investigationId: params.id,
      imageId: body.id,
      file: body.file,
    }),
);
