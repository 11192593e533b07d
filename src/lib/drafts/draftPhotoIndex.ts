import { z } from 'zod';
import type { PhotoStorage } from '@/src/services/photoStorage';
import { deleteValue, readValues, writeValue } from '../keyValueStorage';

// A photo's file and its draft are separate writes, and the process can end between them. The
// index lists every file that may exist, so that the next launch can delete the unreferenced ones.

const indexEntrySchema = z.object({
  photoId: z.string(),
  draftId: z.string(),
  draftPath: z.string(),
});
type IndexEntry = z.infer<typeof indexEntrySchema>;

function getIndexDirectory(userId: string): string {
  return `${userId}/draft-photos`;
}

export function indexPhoto(userId: string, entry: IndexEntry): Promise<void> {
  return writeValue(`${getIndexDirectory(userId)}/${entry.photoId}`, entry);
}

export async function deleteUnreferencedPhotos(
  userId: string,
  photoStorage: PhotoStorage,
  isReferenced: (entry: IndexEntry) => boolean,
): Promise<void> {
  const { values } = await readValues(getIndexDirectory(userId), indexEntrySchema);
  for (const { photoId, draftPath } of values.filter((entry) => !isReferenced(entry))) {
    await photoStorage.deletePhoto(draftPath);
    await deleteValue(`${getIndexDirectory(userId)}/${photoId}`);
  }
}
