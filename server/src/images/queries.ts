import { getSingleRow, type Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { MAX_IMAGE_COUNT, type EvidenceImage } from './schemas.js';

export const EVIDENCE_IMAGE_COLUMNS = `id, investigation_id AS "investigationId",
  storage_key AS "storageKey", width, height, sort_order AS "order"`;

interface ImageRow {
  id: string;
  storageKey: string;
  isBlurred: boolean;
}

interface ImageCounts {
  accountCount: number;
  investigationCount: number;
}

export async function findImage(
  database: Database,
  investigationId: string,
  imageId: string,
): Promise<EvidenceImage | undefined> {
  const { rows } = await database.query<EvidenceImage>(
    `SELECT ${EVIDENCE_IMAGE_COLUMNS} FROM evidence_images WHERE investigation_id = $1 AND id = $2`,
    [investigationId, imageId],
  );
  return rows[0];
}

export async function listImages(database: Database, investigationId: string): Promise<ImageRow[]> {
  const { rows } = await database.query<ImageRow>(
    `SELECT id, storage_key AS "storageKey", is_blurred AS "isBlurred"
     FROM evidence_images WHERE investigation_id = $1 ORDER BY sort_order`,
    [investigationId],
  );
  return rows;
}

export async function requireStoredImages(
  database: Database,
  investigationId: string,
  imageIds: string[],
): Promise<void> {
  const storedIds = (await listImages(database, investigationId)).map(({ id }) => id);
  const missingIds = imageIds.filter((id) => !storedIds.includes(id));
  if (missingIds.length > 0) {
    throw new HttpError(409, 'images_missing', `Images not uploaded: ${missingIds.join(', ')}.`);
  }
}

export async function countImages(
  database: Database,
  userId: string,
  investigationId: string,
): Promise<ImageCounts> {
  return getSingleRow(
    await database.query<ImageCounts>(
      `SELECT count(*)::integer AS "accountCount",
         count(*) FILTER (WHERE investigation_id = $2)::integer AS "investigationCount"
       FROM evidence_images JOIN investigations ON investigations.id = investigation_id
       WHERE user_id = $1`,
      [userId, investigationId],
    ),
  );
}

/** Deletes the files of `storageKey` in an hour, unless cancelFileDeletion commits first. */
export async function scheduleFileDeletion(database: Database, storageKey: string): Promise<void> {
  await database.query(
    `SELECT graphile_worker.add_job('delete_image', $1,
       job_key => $2, run_at => now() + interval '1 hour')`,
    [{ storageKey }, storageKey],
  );
}

export async function cancelFileDeletion(transaction: Database, storageKey: string): Promise<void> {
  await transaction.query('SELECT graphile_worker.remove_job($1)', [storageKey]);
}

/** The order is provisional: an edited draft can hold replaced images until it is submitted. */
export async function insertImage(
  transaction: Database,
  image: Omit<EvidenceImage, 'order'> & { isBlurred: boolean },
): Promise<EvidenceImage> {
  const { investigationId, id, storageKey, width, height, isBlurred } = image;
  return getSingleRow(
    await transaction.query<EvidenceImage>(
      `INSERT INTO evidence_images
         (investigation_id, id, storage_key, width, height, is_blurred, sort_order)
       SELECT $1, $2, $3, $4, $5, $6, least(count(*) + 1, ${MAX_IMAGE_COUNT})
       FROM evidence_images WHERE investigation_id = $1
       RETURNING ${EVIDENCE_IMAGE_COLUMNS}`,
      [investigationId, id, storageKey, width, height, isBlurred],
    ),
  );
}

/** Orders the images as in `imageIds` and deletes the others. */
export async function replaceImageList(
  transaction: Database,
  investigationId: string,
  imageIds: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM evidence_images WHERE investigation_id = $1 AND id <> ALL($2)',
    [investigationId, imageIds],
  );
  await transaction.query(
    'UPDATE evidence_images SET sort_order = array_position($2, id) WHERE investigation_id = $1',
    [investigationId, imageIds],
  );
}

/** True for the user's own photos, and for the images of challenges. */
export async function canReadImage(
  database: Database,
  userId: string,
  storageKey: string,
): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM evidence_images JOIN investigations ON investigations.id = investigation_id
     WHERE storage_key = $1 AND user_id = $2
     UNION ALL
     SELECT FROM challenge_images WHERE storage_key = $1`,
    [storageKey, userId],
  );
  return rows.length > 0;
}
