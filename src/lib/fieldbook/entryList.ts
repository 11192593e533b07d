import type { Investigation } from '../api/generated/types.gen';
import { getCaptureTime, getDraftTitle, isSaveOnly, type Draft } from '../drafts/draft';
import { getCaptureDay } from '../investigations/captureTime';
import { getHeadline } from '../investigations/titles';
import {
  createRecordEntry,
  type DraftEntry,
  type FieldbookEntry,
  type RecordEntry,
} from './entries';

/** An unchanged record keeps its entry, so it is not ranked, indexed or rendered again. */
const recordEntries = new WeakMap<Investigation, RecordEntry>();

export function createDraftEntry(draft: Draft): DraftEntry {
  const title = getDraftTitle(draft);
  const time = getCaptureTime(draft);
  return {
    ...draft,
    ...time,
    kind: 'draft',
    draft,
    title,
    headline: getHeadline(title, null),
    summary: null,
    mode: isSaveOnly(draft) ? null : draft.mode,
    position: draft.location,
    captureDay: getCaptureDay(time),
  };
}

function getRecordEntry(record: Investigation): RecordEntry {
  const entry = recordEntries.get(record) ?? createRecordEntry(record);
  recordEntries.set(record, entry);
  return entry;
}

/** A record replaces its draft, which uploadQueue.ts may not have deleted or copied yet. */
export function listEntries(
  drafts: ReadonlyMap<string, Draft>,
  records: ReadonlyMap<string, Investigation>,
): FieldbookEntry[] {
  const unsubmittedDrafts = [...drafts.values()].filter(({ id }) => !records.has(id));
  return [...unsubmittedDrafts.map(createDraftEntry), ...[...records.values()].map(getRecordEntry)];
}
