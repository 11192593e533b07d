import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DraftDetail } from '@/src/components/result/DraftDetail';
import { EntryOverlays, type EntryOverlay } from '@/src/components/result/EntryOverlays';
import { MissingRecord } from '@/src/components/result/MissingRecord';
import { RecordDetail } from '@/src/components/result/RecordDetail';
import { useFieldbookEntry } from '@/src/hooks/useFieldbookEntry';

export default function InvestigationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useFieldbookEntry(id);
  const [overlay, setOverlay] = useState<EntryOverlay | null>(null);
  if (!entry) return <MissingRecord />;

  return (
    <>
      {entry.kind === 'draft' ? (
        <DraftDetail entry={entry} onOpenOverlay={setOverlay} />
      ) : (
        <RecordDetail entry={entry} onOpenOverlay={setOverlay} />
      )}
      <EntryOverlays entry={entry} overlay={overlay} onChange={setOverlay} />
    </>
  );
}
