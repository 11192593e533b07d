import { useState, type ReactElement, type ReactNode } from 'react';
import { getErrorCode } from '@/src/lib/appError';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { createNotebook, type ExportFormat } from '@/src/lib/fieldbook/export/exporter';
import { MAX_PDF_PHOTO_COUNT } from '@/src/lib/fieldbook/export/pdfPhotos';
import { useProfile } from '@/src/lib/queries/profile';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { ExportProgress } from './ExportProgress';
import { FormatPicker, type FormatOption } from './FormatPicker';
import { useExport } from './useExport';

interface Props {
  title: string;
  entries: FieldbookEntry[];
  formatOptions: FormatOption[];
  actionLabel: string;
  includesLocationByDefault: boolean;
  isIncomplete: boolean;
  onClose: () => void;
  /** Shown above the formats. */
  children?: ReactNode;
}

/** Asks for a format and whether to include locations, then exports `entries` and closes. */
export function FormatSheet({
  title,
  entries,
  formatOptions,
  actionLabel,
  includesLocationByDefault,
  isIncomplete,
  onClose,
  children,
}: Props): ReactElement {
  const authorName = useProfile().displayName;
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [includesLocation, setIncludesLocation] = useState(includesLocationByDefault);
  const { state, startExport, cancelExport } = useExport(onClose);
  if (state.status !== 'idle' && state.status !== 'failed') {
    return (
      <Sheet title={title} onClose={onClose}>
        <ExportProgress state={state} onCancel={cancelExport} />
      </Sheet>
    );
  }

  const photoCount = entries.flatMap(({ photos }) => photos).length;
  const hasTooManyPhotos = format === 'pdf' && photoCount > MAX_PDF_PHOTO_COUNT;
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <FormatPicker options={formatOptions} selectedFormat={format} onSelect={setFormat} />
      <SwitchRow
        label={entries.length === 1 ? 'Include location' : 'Include locations'}
        description={
          includesLocation
            ? `Anyone you send it to can find ${entries.length === 1 ? 'this place' : 'these places'}.`
            : 'Positions and map units are left out.'
        }
        isOn={includesLocation}
        onChange={setIncludesLocation}
      />
      {hasTooManyPhotos && (
        <Notice
          tone="error"
          message={`A PDF holds up to ${MAX_PDF_PHOTO_COUNT} photos, and these records have ${photoCount}. Narrow the dates or the search.`}
        />
      )}
      {state.status === 'failed' && (
        <ErrorNotice title="Nothing was shared" errorCode={getErrorCode(state.error)} />
      )}
      <Button
        label={actionLabel}
        icon="share-outline"
        isDisabled={entries.length === 0 || hasTooManyPhotos}
        onPress={() =>
          startExport(
            format,
            createNotebook(entries, { includesLocation, authorName, isIncomplete }),
          )
        }
      />
    </Sheet>
  );
}
