import { useState, type ReactElement } from 'react';
import { getDayRange, isInDayRange, type DayRange } from '@/src/lib/fieldbook/days';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { formatCount } from '@/src/lib/formatting';
import { Notice } from '../ui/Notice';
import { DayRangeField } from './DayRangeField';
import type { FormatOption } from './FormatPicker';
import { FormatSheet } from './FormatSheet';

const FORMAT_OPTIONS: FormatOption[] = [
  { format: 'pdf', title: 'Notebook (PDF)', description: 'Photos, results, findings and notes' },
  { format: 'csv', title: 'Table (CSV)', description: 'For a spreadsheet' },
  { format: 'geojson', title: 'Map layer (GeoJSON)', description: 'For QGIS or ArcGIS' },
];

interface Props {
  /** What the search and the filters show. */
  entries: FieldbookEntry[];
  /** True when the account has records that this phone does not. */
  isIncomplete: boolean;
  onClose: () => void;
}

export function ExportSheet({ entries, isIncomplete, onClose }: Props): ReactElement {
  const [chosenRange, setChosenRange] = useState<DayRange>();
  const range = chosenRange ?? getDayRange(entries);
  const entriesInRange = entries.filter((entry) => isInDayRange(entry, range));
  return (
    <FormatSheet
      title={`Export ${formatCount(entriesInRange.length, 'record')}`}
      entries={entriesInRange}
      formatOptions={FORMAT_OPTIONS}
      actionLabel="Export"
      includesLocationByDefault
      isIncomplete={isIncomplete}
      onClose={onClose}
    >
      {isIncomplete && (
        <Notice
          tone="offline"
          message="This phone hasn’t finished syncing, so the file may be missing records."
        />
      )}
      <DayRangeField range={range} onChange={setChosenRange} />
      {entriesInRange.length === 0 && (
        <Notice tone="info" message="There are no records on these days. Widen the dates." />
      )}
    </FormatSheet>
  );
}
