import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DraftDetail } from '@/src/components/capture/DraftDetail';
import { MissingRecord } from '@/src/components/result/MissingRecord';
import { RecordDetail } from '@/src/components/result/RecordDetail';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { FIELDBOOK_QUERY_KEY, useFieldbookEntry } from '@/src/lib/queries/fieldbook';
import { PROFILE_QUERY_KEY } from '@/src/lib/queries/profile';

export default function InvestigationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useFieldbookEntry(id);
  const [wasStored] = useState(entry !== undefined);
  useRefreshOnFocus(FIELDBOOK_QUERY_KEY, PROFILE_QUERY_KEY);

  if (!entry) return <MissingRecord isDeleted={wasStored} />;
  if (entry.kind === 'draft') return <DraftDetail draft={entry.draft} />;
  return <RecordDetail key={id} record={entry.record} />;
}
