import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Investigation } from '../api/generated/types.gen';
import { zInvestigation } from '../api/generated/zod.gen';
import { deleteValue, readValues, writeValue } from '../keyValueStorage';
import { createMutex } from '../mutex';
import type { ImageCache } from '../photos/imageCache';

interface FieldbookState {
  records: ReadonlyMap<string, Investigation>;
}

/** The phone's copy of every submitted investigation, under one storage key each. */
export interface FieldbookStore {
  state: StoreApi<FieldbookState>;
  /** Ignores a record that was deleted, or whose version is not newer than the cached one. */
  saveRecords(records: Investigation[]): Promise<void>;
  deleteRecords(ids: string[]): Promise<void>;
}

export async function loadFieldbookStore(
  userId: string,
  imageCache: ImageCache,
): Promise<FieldbookStore> {
  const directory = `${userId}/cache/records`;
  const runExclusive = createMutex();
  // A reply that was in flight during a deletion must not bring the record back.
  const deletedIds = new Set<string>();

  const { values } = await readValues(directory, zInvestigation);
  const state = createStore<FieldbookState>(() => ({
    records: new Map(values.map((record) => [record.id, record])),
  }));

  function isNewer({ id, version }: Investigation): boolean {
    return !deletedIds.has(id) && version > (state.getState().records.get(id)?.version ?? 0);
  }

  async function saveRecords(receivedRecords: Investigation[]): Promise<void> {
    const newerRecords = receivedRecords.filter(isNewer);
    if (newerRecords.length === 0) return;
    // The state changes first, so that a full disk does not hide a result.
    const records = new Map(state.getState().records);
    for (const record of newerRecords) records.set(record.id, record);
    state.setState({ records });
    await Promise.all(
      newerRecords.map((record) => writeValue(`${directory}/${record.id}`, record)),
    );
  }

  async function deleteRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const records = new Map(state.getState().records);
    const images = ids.flatMap((id) => records.get(id)?.images ?? []);
    for (const id of ids) {
      deletedIds.add(id);
      records.delete(id);
    }
    state.setState({ records });
    await Promise.all(ids.map((id) => deleteValue(`${directory}/${id}`)));
    await Promise.all(images.map(({ storageKey }) => imageCache.deleteImage(storageKey)));
  }

  return {
    state,
    saveRecords: (records) => runExclusive(() => saveRecords(records)),
    deleteRecords: (ids) => runExclusive(() => deleteRecords(ids)),
  };
}
