import { formatCoordinates, formatCount } from '../../formatting';
import { formatCaptureTime } from '../../investigations/captureTime';
import { DISCLAIMER } from '../../investigations/labels';
import { formatDayRange, getDayRange } from '../days';
import { formatCaptureDetails, formatPosition, type ExportRecord } from './exportRecord';
import { buildMarkup, type Content } from './markup';
import { renderFigures } from './pdfFigure';
import type { PdfPhotos } from './pdfPhotos';
import { renderAnalysis, renderOverview } from './pdfSections';
import { buildStyleSheet, type PdfFonts } from './pdfStyles';

const LOGO = buildMarkup`<svg class="logo" viewBox="0 0 96 96">
  <path fill="#D4AF37" fill-rule="evenodd" d="M78.4 31.2 90.6 77A11 11 0 0 1 77 90.6L31.2 78.4A38 38 0 1 1 78.4 31.2ZM42 11a31 31 0 1 0 0 62 31 31 0 0 0 0-62Zm36.5 63a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9Z"/>
  <clipPath id="lens"><circle cx="42" cy="42" r="27"/></clipPath>
  <g clip-path="url(#lens)" fill="none" stroke-width="7">
    <path stroke="#4DA3FF" d="M8 38C22 38 26 24 38 24S56 38 76 36"/>
    <path stroke="#55555A" d="M8 51C22 51 26 37 38 37S56 51 76 49"/>
    <path stroke="#D4AF37" d="M8 64C22 64 26 50 38 50S56 64 76 62"/>
  </g>
</svg>`;

export interface Notebook {
  /** Oldest first. */
  records: ExportRecord[];
  /** The name of the file, without an extension. */
  name: string;
  authorName: string;
  /** True when the account has records that this phone does not. */
  isIncomplete: boolean;
}

function renderContents({ records, authorName, isIncomplete }: Notebook): Content {
  const rows = records.map((record, index) => {
    const { title, subtitle } = record.headline;
    return buildMarkup`<tr>
      <td class="mono muted">${index + 1}</td>
      <td><a href="#${record.id}"><b>${title}</b></a>${subtitle && buildMarkup`<p class="muted small">${subtitle}</p>`}</td>
      <td>${formatCaptureTime(record)}</td>
      <td class="mono">${record.position && formatCoordinates(record.position)}</td>
    </tr>`;
  });
  const hasPositions = records.some(({ position }) => position);
  return buildMarkup`<article class="page contents">
    <header>
      ${LOGO}<h1>Fieldbook</h1>
      <p class="muted"><bdi>${authorName}</bdi> · ${formatDayRange(getDayRange(records))} · ${formatCount(records.length, 'record')}</p>
    </header>
    ${isIncomplete && buildMarkup`<p class="notice">Records may be missing: the phone had not finished syncing.</p>`}
    <section><table>
      <thead><tr><th style="width: 6%">No.</th><th>Record</th><th style="width: 20%">Local time</th><th style="width: ${hasPositions ? 26 : 0}%">${hasPositions && 'Position (WGS 84)'}</th></tr></thead>
      ${rows}
    </table></section>
    <footer>Sections headed “your” are the author’s own work; those headed “by the AI model” are not. ${DISCLAIMER}</footer>
  </article>`;
}

/** `number` is null in a document of one record, which has no first page for the disclaimer. */
function renderRecord(record: ExportRecord, number: number | null, photos: PdfPhotos): Content {
  const { result, position, hazardNotices } = record;
  const { title, subtitle } = record.headline;
  const details = [
    number && `No. ${number}`,
    title !== record.title && subtitle,
    formatCaptureDetails(record),
  ];
  const [leadFigure, ...otherFigures] = renderFigures(record, photos);
  return buildMarkup`<article id="${record.id}" class="${result && 'page'}">
    <header>
      ${LOGO}<h1>${title}</h1>
      <p class="muted">${details.filter(Boolean).join(' · ')}${position && buildMarkup` · <span class="mono">${formatPosition(position)}</span>`}</p>
    </header>
    ${hazardNotices.map((notice) => buildMarkup`<p class="notice hazard"><b>${notice.title}.</b> ${notice.message}</p>`)}
    <div class="lead">${leadFigure}${renderOverview(record)}</div>
    <div class="other-photos">${otherFigures}</div>
    ${result && renderAnalysis(result, record)}
    ${(result || number === null) && buildMarkup`<footer>${DISCLAIMER}${result && ` AI model: ${result.modelName}.`}</footer>`}
  </article>`;
}

export function buildPdfHtml(notebook: Notebook, photos: PdfPhotos, fonts: PdfFonts): string {
  const { records, name } = notebook;
  const hasContents = records.length > 1;
  return buildMarkup`<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${name}</title>
    <style>${{ html: buildStyleSheet(fonts) }}</style>
  </head>
  <body>
    ${hasContents && renderContents(notebook)}
    ${records.map((record, index) => renderRecord(record, hasContents ? index + 1 : null, photos))}
  </body>
</html>`.html;
}
