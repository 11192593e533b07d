import type { ReactElement } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { createRecordEntry } from '@/src/lib/fieldbook/entries';
import { Sheet } from '../ui/Sheet';
import { ExportForm } from './ExportForm';
import type { FormatOption } from './FormatPicker';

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
    <Sheet title="Share this record" onClose={onClose}>
      <ExportForm
        entries={[createRecordEntry(record)]}
        formatOptions={FORMAT_OPTIONS}
        actionLabel="Share record"
        includesLocationByDefault={false}
        isIncomplete={false}
        onShared={onClose}
      />
    </Sheet>
  );
}
