import {
  formatCoordinates,
  formatCount,
  formatDate,
  formatInitials,
  formatList,
} from '@/src/lib/formatting';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1200, '1,200 photos'],
])('the count %i is "%s"', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

test.each([
  [[1], '1'],
  [[1, 2], '1 and 2'],
  [[1, 2, 3], '1, 2 and 3'],
])('the list %j is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  ['2027-01-08T23:59:00Z', '8 Jan'],
  ['2026-01-09T09:38:00Z', '9 Jan 2026'],
])('on 9 January 2027, %s is "%s"', (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:38:00Z') });

  expect(formatDate(timestamp)).toBe(expected);
});

test.each([
  [{ lat: 39.66541, lon: -105.20568 }, '39.6654° N, 105.2057° W'],
  [{ lat: -25.3, lon: 131 }, '25.3000° S, 131.0000° E'],
])('the position %j is "%s"', (coordinates, expected) => {
  expect(formatCoordinates(coordinates)).toBe(expected);
});

test.each([
  ['Mary', 'M'],
  ['élie de beaumont', 'ÉB'],
  ['🪨 Hound', '🪨H'],
])('the initials of "%s" are "%s"', (displayName, expected) => {
  expect(formatInitials(displayName)).toBe(expected);
});
