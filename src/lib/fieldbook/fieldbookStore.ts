import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Investigation } from '../api/generated/types.gen';
import { versionListingSchema, type VersionListing } from '../api/investigations';
import { logBackgroundError } from '../appError';
import { deleteValue, readValue, readValues, writeValue } from '../keyValueStorage';
import type { ImageCache } from '../photos/imageCache';
import { createWriteLock } from '../writeLock';
import { storedRecordSchema } from './recordMigration';

interface FieldbookState {
  /** Changes before the write, so that a full disk does not hide a result. */
  records: ReadonlyMap<string, Investigation>;
  /** True while storage is behind `records`. */
  hasFailedWrite: boolean;
}

/**
 * The phone's copy of every submitted investigation, under one storage key each. The server has
 * committed each change already, so a failed write sets `hasFailedWrite` instead of rejecting.
 */
export interface FieldbookStore {
  state: StoreApi<FieldbookState>;
  /** Ignores a record that was deleted, or whose version is not newer than the cached one. */
  saveRecords(records: Investigation[]): Promise<void>;
  deleteRecords(ids: string[]): Promise<void>;
  /** Repeats the writes that failed. */
  flushChanges(): Promise<void>;
  /** The server's last list of versions, which a 304 confirms. */
  getListing(): VersionListing | undefined;
  saveListing(listing: VersionListing): Promise<void>;
  closeWrites(): Promise<void>;
}

export async function loadFieldbookStore(
  userId: string,
  imageCache: ImageCache,
): Promise<FieldbookStore> {
  const directory = `${userId}/cache/records`;
  const listingKey = `${userId}/cache/listing`;
  const { runWrite, closeWrites } = createWriteLock();
  // A response that was in flight during a deletion must not bring the record back.
  const deletedIds = new Set<string>();
  const dirtyIds = new Set<string>();

  const { values } = await readValues(directory, storedRecordSchema);
  let listing = await readValue(listingKey, versionListingSchema);
  const state = createStore<FieldbookState>(() => ({
    records: new Map(values.map((record) => [record.id, record])),
    hasFailedWrite: false,
  }));

  function isNewer({ id, version }: Investigation): boolean {
    return !deletedIds.has(id) && version > (state.getState().records.get(id)?.version ?? 0);
  }

  async function flushRecord(id: string): Promise<void> {
    const record = state.getState().records.get(id);
    const key = `${directory}/${id}`;
    await (record ? writeValue(key, record) : deleteValue(key));
    dirtyIds.delete(id);
  }

  async function flushChanges(): Promise<void> {
    await Promise.all([...dirtyIds].map((id) => flushRecord(id).catch(logBackgroundError)));
    const hasFailedWrite = dirtyIds.size > 0;
    if (hasFailedWrite !== state.getState().hasFailedWrite) state.setState({ hasFailedWrite });
  }

  async function saveRecords(receivedRecords: Investigation[]): Promise<void> {
    const newerRecords = receivedRecords.filter(isNewer);
    if (newerRecords.length === 0) return;
    const records = new Map(state.getState().records);
    for (const record of newerRecords) {
      dirtyIds.add(record.id);
      records.set(record.id, record);
    }
    state.setState({ records });
    await flushChanges();
  }

  async function deleteRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const records = new Map(state.getState().records);
    const images = ids.flatMap((id) => records.get(id)?.images ?? []);
    for (const id of ids) {
      deletedIds.add(id);
      dirtyIds.add(id);
      records.delete(id);
    }
    state.setState({ records });
    // The files go first: an interruption then leaves a record for the next sync to delete.
    await Promise.all(
      images.map(({ storageKey }) => imageCache.deleteImage(storageKey).catch(logBackgroundError)),
    );
    await flushChanges();
  }

  return {
    state,
    saveRecords: (records) => runWrite(() => saveRecords(records)),
    deleteRecords: (ids) => runWrite(() => deleteRecords(ids)),
    flushChanges: () => runWrite(flushChanges),
    getListing: () => listing,
    saveListing: (newListing) =>
      runWrite(() => {
        listing = newListing;
        // A lost listing costs only one full response after the next launch.
        return writeValue(listingKey, newListing).catch(logBackgroundError);
      }),
    closeWrites,
  };
}
