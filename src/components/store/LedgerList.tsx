import { useState, type ReactElement } from 'react';
import type { LedgerEntry } from '@/src/lib/api/generated/types.gen';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListCard';
import { TextButton } from '../ui/TextButton';
import { LedgerRow } from './LedgerRow';

const PAGE_SIZE = 20;

interface Props {
  entries: LedgerEntry[];
}

export function LedgerList({ entries }: Props): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        color="textMuted"
        title="No history yet"
        message="Packs you buy and credits you use will be listed here."
      />
    );
  }
  return (
    <ListCard>
      {entries.slice(0, rowCount).map((entry) => (
        <LedgerRow key={entry.id} entry={entry} />
      ))}
      {entries.length > rowCount && (
        <TextButton label="Show older entries" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </ListCard>
  );
}
