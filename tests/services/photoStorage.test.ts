import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createFilePhotoStorage } from '@/src/services/photoStorage';

const JPEG_BYTES = [0xff, 0xd8, 0xff];
const PHOTO_PATH = 'user/drafts/1/a.jpg';

function createStorage() {
  const directoryName = randomUUID();
  const rootDirectory = new Directory(Paths.document, directoryName);
  return {
    storage: createFilePhotoStorage(rootDirectory),
    photoUri: `file:///mock/document/${directoryName}/${PHOTO_PATH}`,
  };
}

async function createStorageWithPhoto() {
  const { storage, photoUri } = createStorage();
  await storage.writePhoto(Uint8Array.from(JPEG_BYTES).buffer, PHOTO_PATH);
  return { storage, photoUri };
}

test('a written photo is found under the root directory', async () => {
  const { storage, photoUri } = await createStorageWithPhoto();

  expect(await storage.findPhotoUri(PHOTO_PATH)).toBe(photoUri);
  expect([...(await new File(photoUri).bytes())]).toEqual(JPEG_BYTES);
});

test('a copied photo outlives its source', async () => {
  const { storage, photoUri } = createStorage();
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('photo');

  await storage.copyPhoto(source.uri, PHOTO_PATH);
  source.delete();

  expect(await new File(photoUri).text()).toBe('photo');
});

test('an interrupted write leaves no photo', async () => {
  const { storage } = createStorage();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.create();
    throw new Error('ENOSPC');
  });

  await expect(storage.writePhoto(new ArrayBuffer(3), PHOTO_PATH)).rejects.toThrow('ENOSPC');

  expect(await storage.findPhotoUri(PHOTO_PATH)).toBeNull();
});

test('the upload part refers to the file by its URI', async () => {
  const { storage, photoUri } = await createStorageWithPhoto();
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');

  await storage.appendUploadPart(formData, PHOTO_PATH);

  expect(append).toHaveBeenCalledWith('file', { uri: photoUri, name: 'a.jpg', type: 'image/jpeg' });
});

test('a deleted photo is not found', async () => {
  const { storage } = await createStorageWithPhoto();

  await storage.deletePhoto(PHOTO_PATH);

  expect(await storage.findPhotoUri(PHOTO_PATH)).toBeNull();
});

test('deleting a directory deletes the photos below it', async () => {
  const { storage } = await createStorageWithPhoto();

  await storage.deleteDirectory('user/drafts');

  expect(await storage.findPhotoUri(PHOTO_PATH)).toBeNull();
});

test('deleting what does not exist succeeds', async () => {
  const { storage } = createStorage();

  await expect(storage.deletePhoto(PHOTO_PATH)).resolves.toBeUndefined();
  await expect(storage.deleteDirectory('user')).resolves.toBeUndefined();
});
