import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { getDayHeading } from '@/src/lib/fieldbook/dayGroups';
import { createDraftEntry, createRecordEntry } from '@/src/lib/fieldbook/entries';
import { buildSearchIndex, EMPTY_FILTER, searchEntries } from '@/src/lib/fieldbook/search';
import { buildDraft, buildRecord, NOW } from '../../support/builders';

function searchRecord(fields: Partial<Investigation>, query: string) {
  const index = buildSearchIndex([createRecordEntry(buildRecord(fields))]);
  return searchEntries(index, { ...EMPTY_FILTER, query });
}

test.each([
  ['Grès d’Annot', "gres d'annot"],
  ["Gres d'Annot", 'GRÈS D’ANNOT'],
  ['Gre\u0300s', 'grès'],
  ['Sør-Trøndelag', 'sor trondelag'],
  ['Þingvellir', 'thingvellir'],
  ['Łysa Góra', 'lysa gora'],
  ['Weißjura', 'weissjura'],
  ['İznik, Kırşehir', 'iznik kirsehir'],
  ['CaCO₃ vein', 'caco3'],
  ['Cross bedded', 'cross-bedded'],
  ['84–87 m', '84-87'],
  ['花崗岩の露頭', '花崗岩'],
  ['Canyon wall, stop 4', '  stop   canyon '],
  ['Sample (b)?', '(b)?'],
])('the title "%s" is found by "%s"', (title, query) => {
  expect(searchRecord({ title }, query)).toHaveLength(1);
});

test.each([
  ['note', { note: 'Below the footbridge' }, 'footbridge'],
  ['tags', { tags: ['float', 'thesis'] }, 'thesis'],
  ['best fit', {}, 'granite'],
  [
    'observation notes',
    {
      userObservations: [
        {
          id: '1',
          investigationId: '1',
          text: 'No fizz',
          verificationStepIndex: 0,
          createdAt: NOW,
        },
      ],
    },
    'fizz',
  ],
])('a record is found by its %s', (_field, fields, query) => {
  expect(searchRecord(fields, query)).toHaveLength(1);
});

test.each([
  ['only one of two words', 'quarry basalt'],
  ['an alternative', 'syenite'],
  ['a regular expression', '.*'],
])('a record is not found by %s', (_name, query) => {
  expect(searchRecord({ title: 'Quarry block' }, query)).toEqual([]);
});

test('a draft is found by its note', () => {
  const index = buildSearchIndex([createDraftEntry(buildDraft({ note: 'Veins by the bridge' }))]);

  expect(searchEntries(index, { ...EMPTY_FILTER, query: 'veins' })).toHaveLength(1);
});

test.each([
  ['2027-01-09T00:00:00', 'Today'],
  ['2027-01-08T23:59:00', 'Yesterday'],
  ['2027-01-07T12:00:00', 'Thursday 7 January'],
  ['2026-12-31T12:00:00', 'Thursday 31 December 2026'],
])('on 9 January 2027, the local time %s is headed "%s"', (capturedAt, expectedHeading) => {
  const entry = createRecordEntry(buildRecord({ capturedAt }));

  expect(getDayHeading(entry, undefined, '2027-01-09')).toBe(expectedHeading);
});
