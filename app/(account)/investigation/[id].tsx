import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DraftDetail } from '@/src/components/capture/DraftDetail';
import { EntryOverlays, type EntryOverlay } from '@/src/components/result/EntryOverlays';
import { MissingRecord } from '@/src/components/result/MissingRecord';
import { RecordDetail } from '@/src/components/result/RecordDetail';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { FIELDBOOK_QUERY_KEY, useFieldbookEntry } from '@/src/lib/queries/fieldbook';

export default function InvestigationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useFieldbookEntry(id);
  const [overlay, setOverlay] = useState<EntryOverlay | null>(null);
  useRefreshOnFocus(FIELDBOOK_QUERY_KEY);
  if (!entry) return <MissingRecord />;
  if (entry.kind === 'draft') return <DraftDetail draft={entry.draft} />;

  return (
    <>
      <RecordDetail entry={entry} onOpenOverlay={setOverlay} />
      <EntryOverlays entry={entry} overlay={overlay} onChange={setOverlay} />
    </>
  );
}
