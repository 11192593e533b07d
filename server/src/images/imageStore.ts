import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError } from '../config.js';
import type { ImageSize } from './schemas.js';

const IMAGE_SIZES: ImageSize[] = ['full', 'thumbnail'];

export type ImageFiles = Record<ImageSize, Buffer>;

export interface ImageStore {
  saveImage(storageKey: string, files: ImageFiles): Promise<void>;
  readImage(storageKey: string, size: ImageSize): Promise<Buffer>;
  /** Succeeds when the image is already absent. */
  deleteImage(storageKey: string): Promise<void>;
}

async function prepareDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(
      `Cannot store images (${String(error)}): set IMAGE_DIRECTORY to a writable directory.`,
      { cause: error },
    );
  }
}

/** Stores each image as `<imageDirectory>/<size>/<storageKey>`. */
export async function createFileImageStore(imageDirectory: string): Promise<ImageStore> {
  for (const size of IMAGE_SIZES) await prepareDirectory(path.join(imageDirectory, size));

  function getFilePath(storageKey: string, size: ImageSize): string {
    return path.join(imageDirectory, size, path.basename(storageKey));
  }

  return {
    async saveImage(storageKey, files) {
      // In sequence, so that no write is still running after a failure. Flushed, because the
      // response tells the phone that the photo is safe.
      for (const size of IMAGE_SIZES) {
        await writeFile(getFilePath(storageKey, size), files[size], { flush: true });
      }
    },
    readImage: (storageKey, size) => readFile(getFilePath(storageKey, size)),
    async deleteImage(storageKey) {
      await Promise.all(
        IMAGE_SIZES.map((size) => rm(getFilePath(storageKey, size), { force: true })),
      );
    },
  };
}
