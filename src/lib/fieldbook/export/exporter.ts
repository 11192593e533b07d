import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import type { Sharing } from '@/src/services/sharing';
import { getDayRange } from '../days';
import { sortNewestFirst, type FieldbookEntry } from '../entries';
import { createExportRecord, type ExportRecord } from './exportRecord';
import { buildPdfHtml, type Notebook } from './pdfDocument';
import type { PdfPhotos } from './pdfPhotos';
import { A4_PAGE } from './pdfStyles';
import { buildShortText } from './shortText';
import { buildCsv, buildGeoJson } from './tables';

/** In characters. File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 50;

export const PDF_FONT_ASSETS = {
  regular: Geist_400Regular,
  semibold: Geist_600SemiBold,
  mono: GeistMono_400Regular,
};

export type ExportFormat = 'pdf' | 'csv' | 'geojson' | 'text';

interface NotebookOptions extends Pick<Notebook, 'authorName' | 'isIncomplete'> {
  includesLocation: boolean;
}

function getNotebookTitle(records: ExportRecord[]): string {
  const [record] = records;
  if (record && records.length === 1) return record.headline.title;
  const { firstDay, lastDay } = getDayRange(records);
  return firstDay === lastDay ? `Fieldbook ${firstDay}` : `Fieldbook ${firstDay} to ${lastDay}`;
}

/** Keeps only the characters that every file system and URI accepts. */
function sanitizeFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? ['Fieldbook'];
  return [...words.join(' ')].slice(0, MAX_FILE_NAME_LENGTH).join('').trimEnd();
}

export function createNotebook(
  entries: FieldbookEntry[],
  { includesLocation, authorName, isIncomplete }: NotebookOptions,
): Notebook {
  const records = sortNewestFirst(entries, 'capturedAt')
    .reverse()
    .map((entry) => createExportRecord(entry, includesLocation));
  const name = sanitizeFileName(getNotebookTitle(records));
  return { records, authorName, isIncomplete, name: isIncomplete ? `${name} incomplete` : name };
}

/** Only the PDF reads `photos`. */
export async function shareNotebook(
  sharing: Sharing,
  format: ExportFormat,
  notebook: Notebook,
  photos: PdfPhotos,
): Promise<void> {
  const { name, records } = notebook;
  switch (format) {
    case 'csv':
      return sharing.shareFile(`${name}.csv`, buildCsv(records), 'text/csv');
    case 'geojson':
      return sharing.shareFile(`${name}.geojson`, buildGeoJson(records), 'application/geo+json');
    case 'text':
      return sharing.shareText(records.map(buildShortText).join('\n\n'));
    case 'pdf': {
      const html = buildPdfHtml(notebook, photos, {
        regular: await sharing.encodeFont(PDF_FONT_ASSETS.regular),
        semibold: await sharing.encodeFont(PDF_FONT_ASSETS.semibold),
        mono: await sharing.encodeFont(PDF_FONT_ASSETS.mono),
      });
      return sharing.sharePdf(`${name}.pdf`, html, A4_PAGE);
    }
  }
}
