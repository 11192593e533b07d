import type { DevicePosition } from '@/src/services/location';
import type { AnalysisMode, EvidenceType, Investigation } from '../api/generated/types.gen';
import type { Draft } from '../drafts/draft';
import { getCaptureDay, type CaptureTime } from '../investigations/captureTime';
import { summarizeRecord, type RecordSummary } from '../investigations/summary';
import { getHeadline, type Headline } from '../investigations/titles';
import type { PhotoReference } from '../photos/imageCache';

export interface EntryFields extends CaptureTime {
  id: string;
  title: string;
  headline: Headline;
  summary: RecordSummary | null;
  evidenceType: EvidenceType;
  /** Null for a stop that is saved without an analysis. */
  mode: AnalysisMode | null;
  note: string | null;
  position: DevicePosition | null;
  captureDay: string;
  createdAt: string;
  photos: (PhotoReference & { id: string })[];
}

export type DraftEntry = EntryFields & { kind: 'draft'; draft: Draft };
export type RecordEntry = EntryFields & { kind: 'record'; record: Investigation };

/** A row of the Fieldbook: a draft on this phone, or a record in the account. */
export type FieldbookEntry = DraftEntry | RecordEntry;

export function createRecordEntry(record: Investigation): RecordEntry {
  const { lat, lon, accuracyMeters } = record;
  const summary = summarizeRecord(record);
  return {
    ...record,
    kind: 'record',
    record,
    headline: getHeadline(record.title, summary),
    summary,
    mode: record.status === 'draft' ? null : record.mode,
    position: lat === null || lon === null ? null : { lat, lon, accuracyMeters },
    captureDay: getCaptureDay(record),
    photos: record.images,
  };
}

/** By "capturedAt", the day as captured decides first, so that a day in two time zones stays whole. */
export function sortNewestFirst(
  entries: FieldbookEntry[],
  timeField: 'capturedAt' | 'createdAt',
): FieldbookEntry[] {
  return entries
    .map((entry) => ({
      entry,
      day: timeField === 'capturedAt' ? Date.parse(entry.captureDay) : 0,
      time: Date.parse(entry[timeField]),
      // A Deep Analysis has the capture time of the Quick Scan that it came from.
      creationTime: Date.parse(entry.createdAt),
    }))
    .sort(
      (first, second) =>
        second.day - first.day ||
        second.time - first.time ||
        second.creationTime - first.creationTime,
    )
    .map(({ entry }) => entry);
}

/** Returns the first analysed photo, which is the one that the entry's name is for. */
export function getCoverPhoto(entry: FieldbookEntry): PhotoReference | undefined {
  const analyzedId = entry.kind === 'record' && entry.record.analyzedImageIds[0];
  return entry.photos.find(({ id }) => id === analyzedId) ?? entry.photos[0];
}
