import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { logBackgroundError } from '../appError';
import { deleteValue, readValue, writeValue } from '../keyValueStorage';
import { createWriteLock } from '../writeLock';

const requestIdsByIntentSchema = z.record(z.string(), z.string());

/** The IDs of runs, follow-ups and reassessments that the server may already have accepted. */
export interface RequestIdStore {
  /**
   * Returns the same ID for the same `intent`, also after a restart, until it is released or is one
   * of `failedIds`.
   */
  reserveRequestId(recordId: string, intent: string, failedIds: string[]): Promise<string>;
  /** Never rejects. */
  releaseRequestIds(recordId: string): Promise<void>;
  closeWrites(): Promise<void>;
}

export function createRequestIdStore(userId: string): RequestIdStore {
  const directory = `${userId}/cache/request-ids`;
  const { runWrite, closeWrites } = createWriteLock();
  return {
    reserveRequestId: (recordId, intent, failedIds) =>
      runWrite(async () => {
        const key = `${directory}/${recordId}`;
        const requestIds = await readValue(key, requestIdsByIntentSchema);
        const reservedId = requestIds?.[intent];
        const requestId = reservedId && !failedIds.includes(reservedId) ? reservedId : randomUUID();
        await writeValue(key, { ...requestIds, [intent]: requestId });
        return requestId;
      }),
    releaseRequestIds: (recordId) =>
      deleteValue(`${directory}/${recordId}`).catch(logBackgroundError),
    closeWrites,
  };
}
