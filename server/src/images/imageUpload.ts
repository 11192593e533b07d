import { randomUUID } from 'node:crypto';
import type { Database } from '../database/pool.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { lockInvestigation } from '../investigations/queries.js';
import { processImage } from './imageProcessing.js';
import { findImage, insertImage } from './queries.js';
import type { EvidenceImage } from './schemas.js';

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
  const { isSubmitted } = await lockInvestigation(database, userId, investigationId);
  const image = await findImage(database, investigationId, imageId);
  if (!image && isSubmitted) {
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
  await consumeRateLimit(pool, 'upload', upload.userId);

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
