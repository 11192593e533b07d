import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { listEntries, sortNewestFirst, type FieldbookEntry } from '@/src/lib/fieldbook/entries';

interface FieldbookEntries {
  entries: FieldbookEntry[];
  /** True until the first sync since launch has ended. */
  isSyncing: boolean;
  syncErrorCode: string | null;
}

/** Returns drafts and records together, newest first by `timeField`. */
export function useFieldbookEntries(timeField: 'capturedAt' | 'createdAt'): FieldbookEntries {
  const { draftStore, fieldbookStore, fieldbookSync } = useAccount();
  const drafts = useStore(draftStore.state, (state) => state.drafts);
  const records = useStore(fieldbookStore.state, (state) => state.records);
  const { hasAttempted, errorCode } = useStore(fieldbookSync.state);
  const entries = useMemo(
    () => sortNewestFirst(listEntries(drafts, records), timeField),
    [drafts, records, timeField],
  );
  return { entries, isSyncing: !hasAttempted, syncErrorCode: errorCode };
}
