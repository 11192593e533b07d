import { useAccount } from '@/src/context/AccountContext';
import { isLocked } from '@/src/lib/drafts/draft';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { useIsOnline } from '@/src/lib/queryClient';
import { useRecordActions } from '../lib/queries/recordActions';

interface EntryActions {
  canEdit: boolean;
  renameEntry: (title: string, expectedTitle: string) => Promise<void>;
  deleteEntry: (onDeleted: () => void) => Promise<void>;
}

/** Changes a draft on the phone, and a record on the server. */
export function useEntryActions(entry: FieldbookEntry): EntryActions {
  const { draftStore } = useAccount();
  const { updateText, deleteRecord } = useRecordActions(entry.id);
  const isOnline = useIsOnline();

  if (entry.kind === 'record') {
    return {
      canEdit: isOnline,
      renameEntry: (title, expectedTitle) => updateText('title', title, expectedTitle),
      deleteEntry: deleteRecord,
    };
  }
  return {
    canEdit: !isLocked(entry.draft),
    renameEntry: (title) => draftStore.updateDraft(entry.id, (draft) => ({ ...draft, title })),
    deleteEntry: (onDeleted) => draftStore.discardDraft(entry.id).then(onDeleted),
  };
}
