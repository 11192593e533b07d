import { CONFIDENCE_LABELS, DISCLAIMER, MAP_CONTEXT_BANNER } from '../../investigations/labels';
import { summarizeResult } from '../../investigations/summary';
import { isGeneratedTitle } from '../../investigations/titles';
import {
  formatCaptureDetails,
  formatPosition,
  listFindingTexts,
  listHazardTexts,
  listNoteTexts,
  type ExportRecord,
} from './exportRecord';

function joinTexts(texts: (string | null)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

function formatSection(heading: string, lines: (string | null)[]): string {
  const body = joinTexts(lines, '\n');
  return body && `${heading}\n${body}`;
}

function formatInterpretation(record: ExportRecord): string | null {
  if (!record.result) return null;
  const { heading, name, confidence, detail, referral } = summarizeResult(record.result, record);
  const confidenceText = confidence && `(${CONFIDENCE_LABELS[confidence]} confidence)`;
  return formatSection('INTERPRETATION', [
    joinTexts([`${heading}:`, name, confidenceText], ' '),
    detail,
    referral,
    `AI model: ${record.result.modelName}`,
  ]);
}

/** Notes may be long or describe the site, so only a record that has nothing else shares them. */
export function buildShortText(record: ExportRecord): string {
  const { title, position, mapUnits } = record;
  const header = [
    isGeneratedTitle(title) ? null : title,
    formatCaptureDetails(record),
    position && formatPosition(position),
  ];
  const sections = [
    joinTexts(header, '\n'),
    formatSection('WARNING', listHazardTexts(record)),
    formatSection('YOUR DETERMINATION', [record.determination]),
    formatInterpretation(record) ?? formatSection('YOUR NOTES', listNoteTexts(record)),
    formatSection('YOUR FINDINGS', listFindingTexts(record)),
    formatSection(
      MAP_CONTEXT_BANNER,
      mapUnits.map(({ name }) => name),
    ),
    DISCLAIMER,
  ];
  return joinTexts(sections, '\n\n');
}
