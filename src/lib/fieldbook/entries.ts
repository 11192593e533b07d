import type { AnalysisMode, EvidenceType, Investigation } from '../api/generated/types.gen';
import { getCaptureTime, getDraftTitle, type Draft } from '../drafts/draft';
import type { PhotoReference } from '../photos/imageCache';

interface EntryFields {
  id: string;
  title: string;
  evidenceType: EvidenceType;
  mode: AnalysisMode;
  capturedAt: string;
  createdAt: string;
  photos: PhotoReference[];
}

/** A line of the Fieldbook: a draft on this phone, or a submitted record. */
export type FieldbookEntry = EntryFields &
  ({ kind: 'draft'; draft: Draft } | { kind: 'record'; record: Investigation });

export function createDraftEntry(draft: Draft): FieldbookEntry {
  const { id, evidenceType, mode, createdAt, photos } = draft;
  const title = getDraftTitle(draft);
  const capturedAt = getCaptureTime(draft);
  return { kind: 'draft', draft, id, title, evidenceType, mode, capturedAt, createdAt, photos };
}

export function createRecordEntry(record: Investigation): FieldbookEntry {
  const { id, title, evidenceType, mode, capturedAt, createdAt, images: photos } = record;
  return { kind: 'record', record, id, title, evidenceType, mode, capturedAt, createdAt, photos };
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
