import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Investigation } from '../api/generated/types.gen';
import { versionListingSchema, type VersionListing } from '../api/investigations';
import { logBackgroundError } from '../appError';
import { deleteValue, readValue, readValues, writeValue } from '../keyValueStorage';
import type { ImageCache } from '../photos/imageCache';
import type { RetryScheduler } from '../retryScheduler';
import { createWriteLock } from '../writeLock';
import { storedRecordSchema } from './recordMigration';

type RecordMap = ReadonlyMap<string, Investigation>;

interface FieldbookState {
  /** Changes before the write, so that a full disk does not hide a result. */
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
  /**
   * `snapshot` is `records` as it was when the request was sent. A record that has not changed since
   * takes the server's copy, even of a lower version, as after a restored backup. One that has
   * changed takes only a higher version, because the response may be the older of the two.
   */
  saveRecords(records: Investigation[], snapshot?: RecordMap): Promise<void>;
  deleteRecords(ids: string[]): Promise<void>;
  saveListing(listing: VersionListing): Promise<void>;
  waitForWrites(): Promise<void>;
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

export async function loadFieldbookStore(
  userId: string,
  imageCache: ImageCache,
  retryScheduler: RetryScheduler,
): Promise<FieldbookStore> {
  const directory = `${userId}/cache/records`;
  const listingKey = `${userId}/cache/listing`;
  const { runWrite, waitForWrites, closeWrites } = createWriteLock();
  const dirtyIds = new Set<string>();

  const { values } = await readValues(directory, storedRecordSchema);
  const storedListing = await readValue(listingKey, versionListingSchema);
  const state = createStore<FieldbookState>(() => ({
    records: new Map(values.map((record) => [record.id, record])),
    listing: storedListing,
    hasFailedWrite: false,
  }));

  function isUpdate(record: Investigation, snapshot?: RecordMap): boolean {
    const storedRecord = state.getState().records.get(record.id);
    if (storedRecord === snapshot?.get(record.id)) return !isSameVersion(storedRecord, record);
    return storedRecord !== undefined && record.version > storedRecord.version;
  }

  async function flushRecord(id: string): Promise<void> {
    const record = state.getState().records.get(id);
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
    const records = new Map(state.getState().records);
    for (const record of updatedRecords) {
      dirtyIds.add(record.id);
      records.set(record.id, record);
    }
    state.setState({ records });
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

    const records = new Map(state.getState().records);
    const images = ids.flatMap((id) => records.get(id)?.images ?? []);
    for (const id of ids) {
      dirtyIds.add(id);
      records.delete(id);
    }
    state.setState({ records });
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
    waitForWrites,
    closeWrites,
  };
}
