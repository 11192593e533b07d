import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Investigation } from '../api/generated/types.gen';
import { versionListingSchema, type VersionListing } from '../api/investigations';
import { logBackgroundError } from '../appError';
import { deleteValue, readValue, readValues, writeValue } from '../keyValueStorage';
import type { ImageCache } from '../photos/imageCache';
import type { RetryScheduler } from '../retryScheduler';
import { createWriteLock } from '../writeLock';
import {
  applyQueuedFinding,
  getStepKey,
  queuedFindingSchema,
  type QueuedFinding,
} from './queuedFindings';
import { storedRecordSchema } from './recordMigration';

type RecordMap = ReadonlyMap<string, Investigation>;

interface FieldbookState {
  /** Changes before the write, so that a full disk does not hide a result. */
  serverRecords: RecordMap;
  /** Changes after the write, because the phone has the only copy. */
  queuedFindings: QueuedFinding[];
  /** What screens and exports read: `serverRecords` with `queuedFindings` applied. */
  records: RecordMap;
  /** The server's last list of versions, which a 304 confirms. */
  listing: VersionListing | undefined;
  /** True while storage is behind `serverRecords`. */
  hasFailedWrite: boolean;
}

/**
 * The phone's copy of every record, under one storage key each. The server has committed each
 * change already, so a failed write sets `hasFailedWrite` and is retried, instead of rejecting.
 */
export interface FieldbookStore {
  state: StoreApi<FieldbookState>;
  /**
   * `snapshot` is `serverRecords` when the request was sent. A record that has not changed since
   * takes the server's copy, even of a lower version, as after a restored backup. One that has
   * changed takes only a higher version, because the response may be the older of the two.
   */
  saveRecords(records: Investigation[], snapshot?: RecordMap): Promise<void>;
  /** Also erases their queued findings and request IDs. */
  deleteRecords(ids: string[]): Promise<void>;
  saveListing(listing: VersionListing): Promise<void>;
  /** Replaces what is queued for the same step. Rejects if it cannot be stored. */
  queueFinding(queued: QueuedFinding): Promise<void>;
  /** Does nothing if `queued` has been replaced. */
  dequeueFinding(queued: QueuedFinding): Promise<void>;
  /** Returns the same ID for the same `intent`, also after a restart, until it is released. */
  reserveRequestId(recordId: string, intent: string): Promise<string>;
  releaseRequestIds(recordId: string): Promise<void>;
  closeWrites(): Promise<void>;
}

/** A record that is restored from a backup and then edited can repeat a version number. */
export function isSameVersion(
  record: Investigation | undefined,
  { version, updatedAt }: VersionListing['versions'][number],
): boolean {
  if (record?.version !== version) return false;
  return updatedAt === undefined || Date.parse(updatedAt) === Date.parse(record.updatedAt);
}

function combineRecords(
  serverRecords: RecordMap,
  queuedFindings: QueuedFinding[],
): Pick<FieldbookState, 'serverRecords' | 'queuedFindings' | 'records'> {
  const records = new Map(serverRecords);
  for (const queued of queuedFindings) {
    const record = records.get(queued.recordId);
    if (record) records.set(record.id, applyQueuedFinding(record, queued));
  }
  return { serverRecords, queuedFindings, records };
}

export async function loadFieldbookStore(
  userId: string,
  imageCache: ImageCache,
  retryScheduler: RetryScheduler,
): Promise<FieldbookStore> {
  const directory = `${userId}/cache/records`;
  const listingKey = `${userId}/cache/listing`;
  const requestDirectory = `${userId}/cache/request-ids`;
  // Outside the cache, which sign-out erases.
  const findingDirectory = `${userId}/findings`;
  const { runWrite, closeWrites } = createWriteLock();
  const dirtyIds = new Set<string>();

  const { values } = await readValues(directory, storedRecordSchema);
  const storedFindings = await readValues(findingDirectory, queuedFindingSchema);
  const storedListing = await readValue(listingKey, versionListingSchema);
  const state = createStore<FieldbookState>(() => ({
    ...combineRecords(new Map(values.map((record) => [record.id, record])), storedFindings.values),
    listing: storedListing,
    hasFailedWrite: false,
  }));

  function isUpdate(record: Investigation, snapshot?: RecordMap): boolean {
    const storedRecord = state.getState().serverRecords.get(record.id);
    if (storedRecord === snapshot?.get(record.id)) return !isSameVersion(storedRecord, record);
    return storedRecord !== undefined && record.version > storedRecord.version;
  }

  async function flushRecord(id: string): Promise<void> {
    const record = state.getState().serverRecords.get(id);
    const key = `${directory}/${id}`;
    await (record ? writeValue(key, record) : deleteValue(key));
    dirtyIds.delete(id);
  }

  /** Rejects with the first failure, after every write has ended. */
  async function flushChanges(): Promise<void> {
    const writes = [...dirtyIds].map(flushRecord);
    await Promise.allSettled(writes);
    state.setState({ hasFailedWrite: dirtyIds.size > 0 });
    await Promise.all(writes);
  }

  async function saveRecords(received: Investigation[], snapshot?: RecordMap): Promise<void> {
    const updatedRecords = received.filter((record) => isUpdate(record, snapshot));
    if (updatedRecords.length === 0) return;
    const records = new Map(state.getState().serverRecords);
    for (const record of updatedRecords) {
      dirtyIds.add(record.id);
      records.set(record.id, record);
    }
    state.setState(combineRecords(records, state.getState().queuedFindings));
    await flushChanges().catch(logBackgroundError);
  }

  /** A lost listing costs only one full response after the next launch. */
  function saveListing(listing: VersionListing): Promise<void> {
    state.setState({ listing });
    return writeValue(listingKey, listing).catch(logBackgroundError);
  }

  async function queueFinding(queued: QueuedFinding): Promise<void> {
    await writeValue(`${findingDirectory}/${getStepKey(queued)}`, queued);
    const { serverRecords, queuedFindings } = state.getState();
    const others = queuedFindings.filter((other) => getStepKey(other) !== getStepKey(queued));
    state.setState(combineRecords(serverRecords, [...others, queued]));
  }

  async function dequeueFinding(queued: QueuedFinding): Promise<void> {
    const { serverRecords, queuedFindings } = state.getState();
    if (!queuedFindings.includes(queued)) return;
    await deleteValue(`${findingDirectory}/${getStepKey(queued)}`);
    const others = queuedFindings.filter((other) => other !== queued);
    state.setState(combineRecords(serverRecords, others));
  }

  async function reserveRequestId(recordId: string, intent: string): Promise<string> {
    const key = `${requestDirectory}/${recordId}`;
    const requestIds = await readValue(key, z.record(z.string(), z.string()));
    const requestId = requestIds?.[intent] ?? randomUUID();
    await writeValue(key, { ...requestIds, [intent]: requestId });
    return requestId;
  }

  function releaseRequestIds(recordId: string): Promise<void> {
    return deleteValue(`${requestDirectory}/${recordId}`).catch(logBackgroundError);
  }

  async function deleteRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const listedVersions = state.getState().listing?.versions ?? [];
    const versions = listedVersions.filter(({ id }) => !ids.includes(id));
    if (versions.length < listedVersions.length) await saveListing({ versions });

    const records = new Map(state.getState().serverRecords);
    const images = ids.flatMap((id) => records.get(id)?.images ?? []);
    for (const id of ids) {
      dirtyIds.add(id);
      records.delete(id);
    }
    state.setState(combineRecords(records, state.getState().queuedFindings));
    for (const queued of state.getState().queuedFindings) {
      if (ids.includes(queued.recordId)) await dequeueFinding(queued).catch(logBackgroundError);
    }
    await Promise.all(ids.map(releaseRequestIds));
    // The files go first: an interruption then leaves a record for the next sync to delete.
    await Promise.all(
      images.map(({ storageKey }) => imageCache.deleteImage(storageKey).catch(logBackgroundError)),
    );
    await flushChanges().catch(logBackgroundError);
  }

  const flush = { key: 'records', isLocal: true, send: () => runWrite(flushChanges) };
  retryScheduler.addQueue(state, () => (state.getState().hasFailedWrite ? [flush] : []));

  return {
    state,
    saveRecords: (records, snapshot) => runWrite(() => saveRecords(records, snapshot)),
    deleteRecords: (ids) => runWrite(() => deleteRecords(ids)),
    saveListing: (listing) => runWrite(() => saveListing(listing)),
    queueFinding: (queued) => runWrite(() => queueFinding(queued)),
    dequeueFinding: (queued) => runWrite(() => dequeueFinding(queued)),
    reserveRequestId: (recordId, intent) => runWrite(() => reserveRequestId(recordId, intent)),
    releaseRequestIds,
    closeWrites,
  };
}
