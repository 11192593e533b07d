import { randomUUID } from 'node:crypto';
import { readDatabaseUrl, readImageDirectory, type Environment } from '../config.js';
import { connectPool, type Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { processImage } from '../images/imageProcessing.js';
import { createFileImageStore, type ImageStore } from '../images/imageStore.js';
import { createLogger } from '../logger.js';

export type ContentStorage = Pick<Dependencies, 'pool' | 'imageStore'>;

export async function openContentStorage(environment: Environment): Promise<ContentStorage> {
  return {
    imageStore: await createFileImageStore(readImageDirectory(environment)),
    pool: await connectPool(readDatabaseUrl(environment), createLogger()),
  };
}

/** Returns the storage key, which is random so that it discloses no answer. */
export async function storeChallengeImage(
  database: Database,
  imageStore: ImageStore,
  { file, credit }: { file: Buffer; credit: string },
): Promise<string> {
  const { files, width, height } = await processImage(file);
  const storageKey = `${randomUUID()}.jpg`;
  await imageStore.saveImage(storageKey, files);
  await database.query(
    'INSERT INTO challenge_images (storage_key, credit, width, height) VALUES ($1, $2, $3, $4)',
    [storageKey, credit, width, height],
  );
  return storageKey;
}
