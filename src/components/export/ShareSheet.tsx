import type { ReactElement } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { createRecordEntry } from '@/src/lib/fieldbook/entries';
import type { FormatOption } from './FormatPicker';
import { FormatSheet } from './FormatSheet';

const FORMAT_OPTIONS: FormatOption[] = [
  { format: 'pdf', title: 'Page (PDF)', description: 'Photos, results, findings and notes' },
  { format: 'text', title: 'Short text', description: 'For a message' },
];

interface Props {
  record: Investigation;
  onClose: () => void;
}

export function ShareSheet({ record, onClose }: Props): ReactElement {
  return (
    <FormatSheet
      title="Share investigation"
      entries={[createRecordEntry(record)]}
      formatOptions={FORMAT_OPTIONS}
      actionLabel="Share a copy"
      includesLocationByDefault={false}
      isIncomplete={false}
      onClose={onClose}
    />
  );
}
