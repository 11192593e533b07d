import { noop, QueryObserver, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount, type Account } from '@/src/context/AccountContext';
import type { Investigation } from '../api/generated/types.gen';
import { AppError, getErrorCode, type AppErrorCode } from '../appError';
import { createRecordEntry, sortNewestFirst, type FieldbookEntry } from '../fieldbook/entries';
import { createDraftEntry, listEntries } from '../fieldbook/entryList';
import { fetchRecords, syncRecords } from '../fieldbook/fieldbookSync';
import { hasPendingFollowUp } from '../investigations/followUps';
import { getRetryInterval } from '../queryClient';

/** The prefix of the sync and the poll. Both write to the record store, which screens read. */
export const FIELDBOOK_QUERY_KEY = ['fieldbook'];

const POLL_INTERVAL_MS = 1000;

interface SyncStatus {
  /** True until the first sync since launch has ended. */
  isSyncing: boolean;
  /** Why the latest sync or poll failed; "unreachable" while a sync waits for a connection. */
  syncErrorCode: AppErrorCode | null;
  /** Records that the server lists and the phone lacks or cannot parse. It is 0 during a sync. */
  missingCount: number;
  /** False only once the phone is known to have every record. */
  isIncomplete: boolean;
  syncNow: () => Promise<void>;
}

function listPendingIds({ records }: { records: ReadonlyMap<string, Investigation> }): string[] {
  return [...records.values()]
    .filter((record) => record.status === 'processing' || hasPendingFollowUp(record))
    .map(({ id }) => id);
}

/** `initialData` makes an error last until a fetch succeeds, so a notice is steady during retries. */
function getSyncQuery(account: Account): UseQueryOptions<string[]> {
  return {
    queryKey: [...FIELDBOOK_QUERY_KEY, 'sync'],
    queryFn: ({ signal }) => syncRecords(account, signal),
    networkMode: 'online',
    initialData: [],
    initialDataUpdatedAt: 0,
  };
}

function getPollQuery(account: Account, pendingIds: string[]): UseQueryOptions<null> {
  return {
    queryKey: [...FIELDBOOK_QUERY_KEY, 'poll', pendingIds],
    async queryFn() {
      if ((await fetchRecords(account, pendingIds)).length === 0) return null;
      throw new AppError('unexpected', 'A pending record failed validation.');
    },
    enabled: pendingIds.length > 0,
    networkMode: 'online',
    initialData: null,
    staleTime: POLL_INTERVAL_MS,
    gcTime: 0,
    refetchInterval: (query) => getRetryInterval(query) || POLL_INTERVAL_MS,
  };
}

/** Keeps the records in sync, and polls pending runs and follow-ups. Returns a stop function. */
export function watchFieldbook(account: Account): () => void {
  const { queryClient, fieldbookStore } = account;
  const pendingIds = listPendingIds(fieldbookStore.state.getState());
  const poll = new QueryObserver(queryClient, getPollQuery(account, pendingIds));
  const stopFunctions = [
    new QueryObserver(queryClient, getSyncQuery(account)).subscribe(noop),
    poll.subscribe(noop),
    fieldbookStore.state.subscribe((state) =>
      poll.setOptions(getPollQuery(account, listPendingIds(state))),
    ),
  ];
  return () => stopFunctions.forEach((stopWatching) => stopWatching());
}

/** Replaces a sync in flight. Never rejects: `useSyncStatus` reports a failure. */
export function syncFieldbook({ queryClient }: Account): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FIELDBOOK_QUERY_KEY });
}

export function useSyncStatus(): SyncStatus {
  const account = useAccount();
  const { state } = account.fieldbookStore;
  const pendingIds = useStore(state, useShallow(listPendingIds));
  const sync = useQuery({ ...getSyncQuery(account), enabled: false });
  const unreadableIds = new Set(sync.data);
  const missingCount = useStore(
    state,
    ({ listing, records }) =>
      listing?.versions.filter(({ id }) => !records.has(id) || unreadableIds.has(id)).length,
  );
  const poll = useQuery({ ...getPollQuery(account, pendingIds), enabled: false });
  const error = sync.error ?? poll.error;
  const isLoading = sync.isFetching && !sync.error;
  return {
    isSyncing: isLoading && sync.dataUpdatedAt === 0,
    syncErrorCode: sync.isPaused ? 'unreachable' : error && getErrorCode(error),
    missingCount: isLoading ? 0 : (missingCount ?? 0),
    isIncomplete: missingCount !== 0,
    syncNow: () => syncFieldbook(account),
  };
}

/** Returns drafts and records together, newest first by `timeField`. */
export function useFieldbookEntries(timeField: 'capturedAt' | 'createdAt'): FieldbookEntry[] {
  const { draftStore, fieldbookStore } = useAccount();
  const drafts = useStore(draftStore.state, (state) => state.drafts);
  const records = useStore(fieldbookStore.state, (state) => state.records);
  return useMemo(
    () => sortNewestFirst(listEntries(drafts, records), timeField),
    [drafts, records, timeField],
  );
}

/** Returns the record with `id`, or its draft until the server has accepted it. */
export function useFieldbookEntry(id: string): FieldbookEntry | undefined {
  const { draftStore, fieldbookStore } = useAccount();
  const record = useStore(fieldbookStore.state, ({ records }) => records.get(id));
  const draft = useStore(draftStore.state, ({ drafts }) => drafts.get(id));
  if (record) return createRecordEntry(record);
  return draft && createDraftEntry(draft);
}
