import type { Dependencies } from '../dependencies.js';
import { listImages } from '../images/queries.js';
import type { Evidence } from '../analysis/pipeline.js';

export async function loadEvidenceImages(
  { pool, imageStore }: Dependencies,
  investigationId: string,
): Promise<Evidence['images']> {
  const images = await listImages(pool, investigationId);
  return Promise.all(
    images.map(async ({ id, storageKey, isBlurred }) => ({
      id,
      jpeg: await imageStore.readImage(storageKey, 'full'),
      isBlurred,
    })),
  );
}
