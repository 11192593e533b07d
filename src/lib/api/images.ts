import { AppError } from '../appError';
import type { ApiClient } from './client';
import type { EvidenceImage } from './generated/types.gen';
import { zEvidenceImage } from './generated/zod.gen';

/** Enough for a 1 MB photo at 70 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

export type ImageSize = 'full' | 'thumbnail';

/** `formData` has the parts "id" and "file". `onProgress` receives a fraction from 0 to 1. */
export function uploadImage(
  api: ApiClient,
  investigationId: string,
  formData: FormData,
  onProgress: (fraction: number) => void,
): Promise<EvidenceImage> {
  return api.requestJson(zEvidenceImage, {
    method: 'POST',
    url: `/investigations/${investigationId}/images`,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}

export async function downloadImage(
  api: ApiClient,
  storageKey: string,
  size: ImageSize,
): Promise<ArrayBuffer> {
  const { data, headers } = await api.sendRequest({
    url: `/images/${encodeURIComponent(storageKey)}`,
    params: { size },
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  if (headers['content-type'] !== 'image/jpeg') {
    throw new AppError(
      'unreachable',
      `Expected image/jpeg, received ${String(headers['content-type'])}.`,
    );
  }
  return data as ArrayBuffer;
}
