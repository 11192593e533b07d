import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import {
  createDraftEntry,
  createRecordEntry,
  type FieldbookEntry,
} from '@/src/lib/fieldbook/entries';

/** Returns the record with `id`, or its draft until the server has accepted it. */
export function useFieldbookEntry(id: string): FieldbookEntry | undefined {
  const { draftStore, fieldbookStore } = useAccount();
  const record = useStore(fieldbookStore.state, ({ records }) => records.get(id));
  const draft = useStore(draftStore.state, ({ drafts }) => drafts.get(id));
  if (record) return createRecordEntry(record);
  return draft && createDraftEntry(draft);
}
