import { summarizeRecord } from '@/src/lib/investigations/summary';
import { getHeadline, isGeneratedTitle, shortenTitle } from '@/src/lib/investigations/titles';
import { buildTestedRecord } from '../../support/resultBuilders';

const SUMMARY = summarizeRecord(buildTestedRecord({ choices: { 0: 2, 1: 1 } }));

test.each(['Rock, 9 Jan, 09:38', 'Field note, 31 Dec 2026, 23:59'])(
  '"%s" is generated',
  (title) => {
    expect(isGeneratedTitle(title)).toBe(true);
  },
);

test.each(['Rock', 'Stop 3, 9 Jan, 09:38', 'Rock, 9 Jan, 09:38, by the ford'])(
  '"%s" is not generated',
  (title) => {
    expect(isGeneratedTitle(title)).toBe(false);
  },
);

test('a typed title leads, and the name follows it', () => {
  expect(getHeadline('Beach pebble', SUMMARY)).toEqual({
    title: 'Beach pebble',
    subtitle: 'Chert · your tests favour this',
  });
});

test('the name replaces a generated title', () => {
  expect(getHeadline('Rock, 9 Jan, 09:38', SUMMARY)).toEqual({
    title: 'Chert',
    subtitle: 'Your tests favour this',
  });
});

test('a generated title stays while the record has no name', () => {
  expect(getHeadline('Rock, 9 Jan, 09:38', null)).toEqual({
    title: 'Rock, 9 Jan, 09:38',
    subtitle: null,
  });
});

test.each([
  ['Stop 6, by the bridge', 'Stop 6, by the bridge'],
  ['Grès d’Annot onlap above the old railway cutting, stop 14', 'Grès d’Annot… stop 14'],
  ['🪨'.repeat(40), `${'🪨'.repeat(16)}… ${'🪨'.repeat(16)}`],
])('"%s" is shortened to "%s"', (title, expectedTitle) => {
  expect(shortenTitle(title, 34)).toBe(expectedTitle);
});
