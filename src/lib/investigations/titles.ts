import type { EvidenceType } from '../api/generated/types.gen';
import { formatShortCaptureTime, type CaptureTime } from './captureTime';
import { EVIDENCE_LABELS } from './labels';
import type { RecordSummary } from './summary';

/** Matches "Rock, 9 Jan, 10:20" and "Field note, 9 Jan 2026, 10:20". */
const GENERATED_TITLE = new RegExp(
  `^(${Object.values(EVIDENCE_LABELS).join('|')}), \\d{1,2} [A-Z][a-z]{2}( \\d{4})?, \\d{2}:\\d{2}$`,
);

export interface Headline {
  title: string;
  /** Says whose name the record has, and the name unless `title` is it. Null without a name. */
  subtitle: string | null;
}

export function generateTitle(evidenceType: EvidenceType, time: CaptureTime): string {
  return `${EVIDENCE_LABELS[evidenceType]}, ${formatShortCaptureTime(time)}`;
}

export function isGeneratedTitle(title: string): boolean {
  return GENERATED_TITLE.test(title);
}

/** A title that the user typed leads; a generated one gives way to the record's name. */
export function getHeadline(title: string, summary: RecordSummary | null): Headline {
  if (!summary) return { title, subtitle: null };
  return isGeneratedTitle(title)
    ? { title: summary.name, subtitle: summary.caption }
    : { title, subtitle: `${summary.name} · ${summary.caption.toLowerCase()}` };
}

/** Removes the middle of a title longer than `maxLength`, because stops often differ only at the end. */
export function shortenTitle(title: string, maxLength: number): string {
  const characters = [...title];
  if (characters.length <= maxLength) return title;
  const halfLength = Math.floor((maxLength - 1) / 2);
  const start = characters.slice(0, halfLength).join('');
  const end = characters.slice(-halfLength).join('');
  return `${start.replace(/ \S{0,8}$/, '')}… ${end.replace(/^\S{0,8} /, '')}`;
}
