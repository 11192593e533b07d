import { randomUUID } from 'node:crypto';
import { lockProfile } from '../accounts/profileQueries.js';
import { idParamsSchema } from '../commonSchemas.js';
import { runTransaction, type Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { consumeRateLimit, createConcurrencyLimit, type RateLimit } from '../http/rateLimits.js';
import { defineUploadRoute } from '../http/route.js';
import { processImage } from '../images/imageProcessing.js';
import {
  cancelFileDeletion,
  countImages,
  findImage,
  insertImage,
  scheduleFileDeletion,
} from '../images/queries.js';
import {
  evidenceImageSchema,
  imageUploadSchema,
  MAX_DRAFT_IMAGE_COUNT,
  type EvidenceImage,
} from '../images/schemas.js';
import { lockInvestigation } from './queries.js';

const MAX_ACCOUNT_IMAGE_COUNT = 10_000;
const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxCount: 1000, windowSeconds: 3600 };

/** An account gets fewer slots than processImage has, so it never takes all of them. */
const limitAccountUploads = createConcurrencyLimit({
  maxActiveCount: 2,
  maxWaitingCount: 8,
  errorCode: 'upload_busy',
});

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
  if (image) return image;

  if (isPermanent) {
    const message = `Investigation ${investigationId} is submitted or saved, and accepts no new image.`;
    throw new HttpError(409, 'already_submitted', message);
  }
  const { accountCount, investigationCount } = await countImages(database, userId, investigationId);
  if (investigationCount >= MAX_DRAFT_IMAGE_COUNT) {
    const message = `A draft holds at most ${MAX_DRAFT_IMAGE_COUNT} images; creating it again drops them.`;
    throw new HttpError(409, 'draft_image_limit', message);
  }
  if (accountCount >= MAX_ACCOUNT_IMAGE_COUNT) {
    const message = `An account holds at most ${MAX_ACCOUNT_IMAGE_COUNT} images.`;
    throw new HttpError(409, 'account_image_limit', message);
  }
  return undefined;
}

/**
 * Writes the files before the row, so that a row never refers to a missing file. After a crash or a
 * failed commit the row may or may not exist; the scheduled deletion remains only if it does not.
 */
export async function storeUploadedImage(
  { pool, imageStore }: Dependencies,
  upload: ImageUpload,
): Promise<EvidenceImage> {
  const repeatedImage = await findRepeatedUpload(pool, upload);
  if (repeatedImage) return repeatedImage;

  const { files, ...measurements } = await processImage(upload.file);
  const { userId, investigationId, imageId: id } = upload;
  const storageKey = `${randomUUID()}.jpg`;
  let insertedImage: EvidenceImage | undefined;

  await scheduleFileDeletion(pool, storageKey);
  try {
    await imageStore.saveImage(storageKey, files);
    return await runTransaction(pool, async (transaction) => {
      // Checked again under the locks: a repeat, submit or deletion may have committed meanwhile.
      await lockProfile(transaction, userId);
      const concurrentImage = await findRepeatedUpload(transaction, upload);
      if (concurrentImage) return concurrentImage;

      await cancelFileDeletion(transaction, storageKey);
      insertedImage = await insertImage(transaction, {
        id,
        investigationId,
        storageKey,
        ...measurements,
      });
      return insertedImage;
    });
  } finally {
    if (!insertedImage) await imageStore.deleteImage(storageKey);
  }
}

export const imageUploadRoute = defineUploadRoute(
  {
    operationId: 'uploadImage',
    summary: 'Store a JPEG or PNG of at most 15 MB and 64 megapixels',
    method: 'post',
    path: '/investigations/:id/images',
    params: idParamsSchema,
    body: imageUploadSchema,
    response: evidenceImageSchema,
    errors: {
      400: '`invalid_request`, `invalid_image`',
      409: '`already_submitted`, `draft_image_limit`, `account_image_limit`',
      413: '`image_too_large`',
      415: '`unsupported_image_format`',
      422: '`image_too_narrow`',
      429: '`rate_limited`, `upload_busy`',
    },
  },
  async ({ userId, params: { id: investigationId }, readBody }, dependencies) => {
    // Outside a transaction, this only checks ownership.
    await lockInvestigation(dependencies.pool, userId, investigationId);
    return limitAccountUploads(userId, async () => {
      await consumeRateLimit(dependencies.pool, UPLOAD_LIMIT, userId);
      const { id: imageId, file } = await readBody();
      return storeUploadedImage(dependencies, { userId, investigationId, imageId, file });
    });
  },
);
