import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import {
  listInvestigations,
  listInvestigationVersions,
  MAX_BATCH_SIZE,
} from '../api/investigations';
import { getErrorCode, logBackgroundError } from '../appError';
import { createMutex } from '../mutex';
import type { FieldbookStore } from './fieldbookStore';

interface SyncState {
  /** False until the first attempt since launch has ended. */
  hasAttempted: boolean;
  /** Set when the latest attempt failed. */
  errorCode: string | null;
}

export interface FieldbookSync {
  state: StoreApi<SyncState>;
  /** Never rejects: a failure is reported in `state`. */
  syncRecords(): Promise<void>;
  /** Treats a failed attempt as not made. */
  clearError(): void;
}

/** Fetches `ids` into the store, and deletes those that the server no longer has. */
export async function fetchRecords(
  api: ApiClient,
  fieldbookStore: FieldbookStore,
  ids: string[],
): Promise<void> {
  for (let start = 0; start < ids.length; start += MAX_BATCH_SIZE) {
    const batchIds = ids.slice(start, start + MAX_BATCH_SIZE);
    const records = await listInvestigations(api, batchIds);
    await fieldbookStore.saveRecords(records);
    await fieldbookStore.deleteRecords(
      batchIds.filter((id) => !records.some((record) => record.id === id)),
    );
  }
}

export function createFieldbookSync(api: ApiClient, fieldbookStore: FieldbookStore): FieldbookSync {
  const state = createStore<SyncState>(() => ({ hasAttempted: false, errorCode: null }));
  const runExclusive = createMutex();

  async function applyServerChanges(): Promise<void> {
    // Read before the request: a record that is cached meanwhile can be missing from the response.
    const cachedRecords = fieldbookStore.state.getState().records;
    const knownListing = fieldbookStore.getListing();
    const listing = await listInvestigationVersions(api, knownListing);
    if (listing !== knownListing) await fieldbookStore.saveListing(listing);

    // Compared after a 304 too, because the cache can change while the server's list does not.
    const listedIds = new Set(listing.versions.map(({ id }) => id));
    await fieldbookStore.deleteRecords(
      [...cachedRecords.keys()].filter((id) => !listedIds.has(id)),
    );
    const changedIds = listing.versions
      .filter(({ id, version }) => version > (cachedRecords.get(id)?.version ?? 0))
      .map(({ id }) => id);
    await fetchRecords(api, fieldbookStore, changedIds);
  }

  async function syncRecords(): Promise<void> {
    try {
      await runExclusive(applyServerChanges);
      state.setState({ hasAttempted: true, errorCode: null });
    } catch (error) {
      state.setState({ hasAttempted: true, errorCode: getErrorCode(error) });
      logBackgroundError(error);
    }
  }

  function clearError(): void {
    if (state.getState().errorCode !== null) state.setState(state.getInitialState());
  }

  return { state, syncRecords, clearError };
}
