import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Investigation } from '../api/generated/types.gen';
import { getReceivedJson, versionListingSchema, type VersionListing } from '../api/investigations';
import { logBackgroundError } from '../appError';
import { deleteValue, readValue, readValues, writeValue } from '../keyValueStorage';
import type { ImageCache } from '../photos/imageCache';
import type { RetryScheduler } from '../retryScheduler';
import { createWriteLock } from '../writeLock';
import { applyQueuedFinding, type FindingStore } from './queuedFindings';
import { storedRecordSchema } from './recordMigration';
import type { RequestIdStore } from './requestIdStore';

type RecordMap = ReadonlyMap<string, Investigation>;

interface FieldbookState {
  /** The server's records, with the queued findings applied. */
  records: RecordMap;
  /** The server's last list of versions, which a 304 confirms. */
  listing: VersionListing | undefined;
  /** True while storage is behind `records`. */
  hasFailedWrite: boolean;
}

/**
 * The phone's copy of every record, under one storage key each. The server has committed each
 * change already, so a failed write sets `hasFailedWrite` and is retried, instead of rejecting.
 */
export interface FieldbookStore {
  state: StoreApi<FieldbookState>;
  /** Returns a counter of the changes since launch. */
  getRevision(): number;
  /**
   * `requestRevision` is the revision when the request was sent. A record that has not changed since
   * takes the server's copy, even of a lower version, as after a restored backup. Otherwise the
   * response may be stale: it replaces only a lower version, and restores no deleted record.
   */
  saveRecords(records: Investigation[], requestRevision: number): Promise<void>;
  /** Also deletes their images, queued findings and request IDs. */
  deleteRecords(ids: string[]): Promise<void>;
  saveListing(listing: VersionListing): Promise<void>;
  closeWrites(): Promise<void>;
}

interface StoreDependencies {
  findingStore: FindingStore;
  imageCache: ImageCache;
  requestIdStore: RequestIdStore;
  retryScheduler: RetryScheduler;
}

/** A record that is restored from a backup and then edited can repeat a version number. */
export function isSameVersion(
  record: Investigation | undefined,
  { version, updatedAt }: VersionListing['versions'][number],
): boolean {
  if (record?.version !== version) return false;
  return updatedAt === undefined || Date.parse(updatedAt) === Date.parse(record.updatedAt);
}

export async function loadFieldbookStore(
  userId: string,
  { findingStore, imageCache, requestIdStore, retryScheduler }: StoreDependencies,
): Promise<FieldbookStore> {
  const directory = `${userId}/cache/records`;
  const listingKey = `${userId}/cache/listing`;
  const { runWrite, closeWrites } = createWriteLock();
  const dirtyIds = new Set<string>();
  const revisionsById = new Map<string, number>();
  let revision = 0;

  const { values } = await readValues(directory, storedRecordSchema);
  const serverRecords = new Map(values.map((record) => [record.id, record]));
  const storedListing = await readValue(listingKey, versionListingSchema);
  const state = createStore<FieldbookState>(() => ({
    records: combineRecords(),
    listing: storedListing,
    hasFailedWrite: false,
  }));

  function combineRecords(): RecordMap {
    const records = new Map(serverRecords);
    for (const queued of findingStore.state.getState().findings) {
      const record = records.get(queued.recordId);
      if (record) records.set(record.id, applyQueuedFinding(record, queued));
    }
    return records;
  }

  function publishRecords(): void {
    state.setState({ records: combineRecords() });
  }

  function markChanged(id: string): void {
    revision += 1;
    revisionsById.set(id, revision);
    dirtyIds.add(id);
  }

  function isUpdate(record: Investigation, requestRevision: number): boolean {
    const storedRecord = serverRecords.get(record.id);
    const hasChanged = (revisionsById.get(record.id) ?? 0) > requestRevision;
    if (!hasChanged) return !isSameVersion(storedRecord, record);
    return storedRecord !== undefined && record.version > storedRecord.version;
  }

  async function flushRecord(id: string): Promise<void> {
    const record = serverRecords.get(id);
    const key = `${directory}/${id}`;
    await (record ? writeValue(key, getReceivedJson(record)) : deleteValue(key));
    dirtyIds.delete(id);
  }

  /** Rejects with the first failure, after every write has ended. */
  async function flushChanges(): Promise<void> {
    const writes = [...dirtyIds].map(flushRecord);
    await Promise.allSettled(writes);
    state.setState({ hasFailedWrite: dirtyIds.size > 0 });
    await Promise.all(writes);
  }

  async function saveRecords(records: Investigation[], requestRevision: number): Promise<void> {
    const updatedRecords = records.filter((record) => isUpdate(record, requestRevision));
    if (updatedRecords.length === 0) return;
    for (const record of updatedRecords) {
      serverRecords.set(record.id, record);
      markChanged(record.id);
    }
    publishRecords();
    await flushChanges().catch(logBackgroundError);
  }

  /** A lost listing costs only one full response after the next launch. */
  function saveListing(listing: VersionListing): Promise<void> {
    state.setState({ listing });
    return writeValue(listingKey, listing).catch(logBackgroundError);
  }

  async function deleteRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const listedVersions = state.getState().listing?.versions ?? [];
    const versions = listedVersions.filter(({ id }) => !ids.includes(id));
    if (versions.length < listedVersions.length) await saveListing({ versions });

    const images = ids.flatMap((id) => serverRecords.get(id)?.images ?? []);
    for (const id of ids) {
      serverRecords.delete(id);
      markChanged(id);
    }
    publishRecords();
    // The record's key goes last: an interruption then leaves a record for the next sync to delete.
    const deletions = [
      findingStore.deleteFindings(({ recordId }) => ids.includes(recordId)),
      ...ids.map(requestIdStore.releaseRequestIds),
      ...images.map(({ storageKey }) => imageCache.deleteImage(storageKey)),
    ];
    await Promise.all(deletions.map((deletion) => deletion.catch(logBackgroundError)));
    await flushChanges().catch(logBackgroundError);
  }

  findingStore.state.subscribe(publishRecords);
  const flush = { key: 'records', isLocal: true, sendWrite: () => runWrite(flushChanges) };
  retryScheduler.addQueue(state, () => (state.getState().hasFailedWrite ? [flush] : []));

  return {
    state,
    getRevision: () => revision,
    saveRecords: (records, requestRevision) =>
      runWrite(() => saveRecords(records, requestRevision)),
    deleteRecords: (ids) => runWrite(() => deleteRecords(ids)),
    saveListing: (listing) => runWrite(() => saveListing(listing)),
    closeWrites,
  };
}
