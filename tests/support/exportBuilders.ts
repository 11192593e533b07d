import type { Investigation } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import { createRecordEntry } from '@/src/lib/fieldbook/entries';
import { createDraftEntry } from '@/src/lib/fieldbook/entryList';
import { createNotebook } from '@/src/lib/fieldbook/export/exporter';
import { buildMapContext, DAKOTA_GROUP } from './geoUnits';
import { buildTestedRecord } from './resultBuilders';

export const SPECIAL_TEXT = `<script>alert("a", 'b');</script>\nSecond line 🪨`;

/** A record with a value in every exported field. Its tests favour Chert over Limestone. */
export function buildFullRecord(fields: Parameters<typeof buildTestedRecord>[0] = {}) {
  return buildTestedRecord({
    title: 'Beach pebble',
    capturedAt: '2027-01-04T21:00:00.000Z',
    utcOffsetMinutes: 720,
    lat: 50.625,
    lon: -115.25,
    accuracyMeters: 6,
    note: 'Loose on the shore.',
    tags: ['float', 'thesis'],
    determination: 'Oolitic chert',
    choices: { 0: 2, 1: 1 },
    mapContexts: [buildMapContext(DAKOTA_GROUP)],
    hazardNotices: [{ hazard: 'unstable_face', title: 'Unstable face', message: 'Stay back.' }],
    ...fields,
  });
}

export function buildNotebook(sources: (Investigation | Draft)[], options = {}) {
  return createNotebook(
    sources.map((source) =>
      'images' in source ? createRecordEntry(source) : createDraftEntry(source),
    ),
    { includesLocation: true, authorName: 'Mary Anning', isIncomplete: false, ...options },
  );
}
