import { formatDayRange, getDayHeading } from '@/src/lib/fieldbook/days';
import { createRecordEntry, sortNewestFirst } from '@/src/lib/fieldbook/entries';
import { buildRecord } from '../../support/builders';

test.each([
  ['2027-01-09T00:00:00', 'Today'],
  ['2027-01-08T23:59:00', 'Yesterday'],
  ['2027-01-07T12:00:00', 'Thursday 7 January'],
  ['2026-12-31T12:00:00', 'Thursday 31 December 2026'],
])('on 9 January 2027, the local time %s is headed "%s"', (capturedAt, expectedHeading) => {
  const entry = createRecordEntry(buildRecord({ capturedAt }));

  expect(getDayHeading(entry, undefined, '2027-01-09')).toBe(expectedHeading);
});

test('stops on either side of the date line are ordered by their day as captured', () => {
  const entries = [
    { capturedAt: '2027-01-05T20:00:00Z', utcOffsetMinutes: 720 },
    { capturedAt: '2027-01-06T02:00:00Z', utcOffsetMinutes: -600 },
  ].map((time) => createRecordEntry(buildRecord(time)));

  expect(sortNewestFirst(entries, 'capturedAt').map(({ captureDay }) => captureDay)).toEqual([
    '2027-01-06',
    '2027-01-05',
  ]);
});

test.each([
  ['2027-01-09', '9 Jan 2027'],
  ['2027-01-05', '5 Jan – 9 Jan 2027'],
  ['2026-12-28', '28 Dec 2026 – 9 Jan 2027'],
])('the range from %s to 2027-01-09 is formatted as "%s"', (firstDay, expectedText) => {
  expect(formatDayRange({ firstDay, lastDay: '2027-01-09' })).toBe(expectedText);
});

test('of two entries with one capture time, the later created is first', () => {
  const entries = [
    buildRecord({ title: 'Quick', createdAt: '2027-01-05T10:00:00.000Z' }),
    buildRecord({ title: 'Deep', createdAt: '2027-01-05T11:00:00.000Z' }),
  ].map(createRecordEntry);

  expect(sortNewestFirst(entries, 'capturedAt').map(({ title }) => title)).toEqual([
    'Deep',
    'Quick',
  ]);
});
