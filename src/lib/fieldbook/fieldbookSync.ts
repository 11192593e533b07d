import type { ApiClient } from '../api/client';
import type { Investigation } from '../api/generated/types.gen';
import {
  listInvestigations,
  listInvestigationVersions,
  MAX_BATCH_SIZE,
} from '../api/investigations';
import { isSameVersion, type FieldbookStore } from './fieldbookStore';

export interface SyncDependencies {
  api: ApiClient;
  fieldbookStore: FieldbookStore;
}

/** Sends a request, and stores the record in its response. */
export async function storeResponse(
  { fieldbookStore }: SyncDependencies,
  sendRequest: () => Promise<Investigation>,
): Promise<void> {
  const revision = fieldbookStore.getRevision();
  await fieldbookStore.saveRecords([await sendRequest()], revision);
}

/**
 * Fetches `ids` into the store, and deletes those that the server no longer has. Resolves to the
 * IDs of the records that could not be parsed, which stay as they were.
 */
export async function fetchRecords(
  { api, fieldbookStore }: SyncDependencies,
  ids: string[],
  signal?: AbortSignal,
): Promise<string[]> {
  const unreadableIds: string[] = [];
  for (let start = 0; start < ids.length && !signal?.aborted; start += MAX_BATCH_SIZE) {
    const batchIds = ids.slice(start, start + MAX_BATCH_SIZE);
    const revision = fieldbookStore.getRevision();
    const { records, existingIds } = await listInvestigations(api, batchIds);
    await fieldbookStore.saveRecords(records, revision);
    await fieldbookStore.deleteRecords(batchIds.filter((id) => !existingIds.includes(id)));
    unreadableIds.push(...existingIds.filter((id) => !records.some((record) => record.id === id)));
  }
  return unreadableIds;
}

/** Makes the store match the server. Resolves as `fetchRecords` does. */
export async function syncRecords(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<string[]> {
  const { api, fieldbookStore } = dependencies;
  // Read before the request: a record that is stored meanwhile can be missing from the response.
  const { records: snapshot, listing: knownListing } = fieldbookStore.state.getState();
  const listing = await listInvestigationVersions(api, knownListing);
  // The sync that replaced this one may have stored a newer listing.
  if (signal.aborted) return [];
  if (listing !== knownListing) await fieldbookStore.saveListing(listing);

  // Compared after a 304 too, because the store can change while the server's list does not.
  const listedIds = new Set(listing.versions.map(({ id }) => id));
  await fieldbookStore.deleteRecords([...snapshot.keys()].filter((id) => !listedIds.has(id)));
  const { records } = fieldbookStore.state.getState();
  const changedIds = listing.versions
    .filter((listed) => !isSameVersion(records.get(listed.id), listed))
    .map(({ id }) => id);
  return fetchRecords(dependencies, changedIds, signal);
}
