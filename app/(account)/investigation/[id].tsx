import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DraftDetail } from '@/src/components/result/DraftDetail';
import { MissingRecord } from '@/src/components/result/MissingRecord';
import { RecordDetail } from '@/src/components/result/RecordDetail';
import { useInvestigation } from '@/src/hooks/useInvestigation';

export default function InvestigationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, draft } = useInvestigation(id);
  if (record) return <RecordDetail record={record} />;
  if (draft) return <DraftDetail draft={draft} />;
  return <MissingRecord />;
}
