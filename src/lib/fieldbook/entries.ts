import type { AnalysisMode, EvidenceType, Investigation } from '../api/generated/types.gen';
import { getCaptureTime, getDraftTitle, type Draft } from '../drafts/draft';
import type { CaptureTime } from '../investigations/captureTime';
import type { PhotoReference } from '../photos/imageCache';

interface EntryFields extends CaptureTime {
  id: string;
  title: string;
  evidenceType: EvidenceType;
  mode: AnalysisMode;
  createdAt: string;
  photos: PhotoReference[];
}

export type DraftEntry = EntryFields & { kind: 'draft'; draft: Draft };
export type RecordEntry = EntryFields & { kind: 'record'; record: Investigation };

/** A row of the Fieldbook: a draft on this phone, or a submitted record. */
export type FieldbookEntry = DraftEntry | RecordEntry;

export function createDraftEntry(draft: Draft): DraftEntry {
  const { id, evidenceType, mode, createdAt, photos } = draft;
  const title = getDraftTitle(draft);
  const time = getCaptureTime(draft);
  return { kind: 'draft', draft, id, title, evidenceType, mode, ...time, createdAt, photos };
}

export function createRecordEntry(record: Investigation): RecordEntry {
  return { ...record, kind: 'record', record, photos: record.images };
}

/** A record replaces its draft, which the queue may not have deleted yet. */
export function listEntries(
  drafts: ReadonlyMap<string, Draft>,
  records: ReadonlyMap<string, Investigation>,
): FieldbookEntry[] {
  const unsubmittedDrafts = [...drafts.values()].filter(({ id }) => !records.has(id));
  return [
    ...unsubmittedDrafts.map(createDraftEntry),
    ...[...records.values()].map(createRecordEntry),
  ];
}

export function sortNewestFirst(
  entries: FieldbookEntry[],
  timeField: 'capturedAt' | 'createdAt',
): FieldbookEntry[] {
  return entries
    .map((entry) => ({ entry, time: Date.parse(entry[timeField]) }))
    .sort((first, second) => second.time - first.time)
    .map(({ entry }) => entry);
}
