import * as fc from 'fast-check';
import { formatCoordinates } from '@/src/lib/formatting';
import { parseCoordinates } from '@/src/lib/investigations/typedCoordinates';

test.each([
  '50.625, -115.25',
  '50.625,-115.25',
  '+50.625 -115.25',
  '(50.625, -115.25)',
  '50,625 -115,25',
  '50,625, -115,25',
  '50,625; −115,25',
  '50,625,–115,25',
  '\u202A50.625,\u00A0-115.25\u202C\n',
  '５０．６２５，－１１５．２５',
  '50.6250° N, 115.2500° W',
  '50.625n 115.25w',
  '50.625N115.25W',
  'N50.625 W115.25',
  '50.625 115.25 W',
  '115.25 W, 50.625 N',
  `50°37'30"N 115°15'00"W`,
  '50º 37’ 30” N, 115º 15’ 0” W',
  `50°37′30″N / 115°15'00''W`,
  `50°37'30,0"N 115°15'00,0"W`,
  `N 50° 37.5' W 115° 15'`,
  `50°37'30"N 115.25°W`,
  '50 37 30 N 115 15 0 W',
  '50:37:30, -115:15:00',
  '50.625° N, -115.25° W',
  'Lat 50.625, Long -115.25',
  'lat: 50.625 lon: -115.25',
  'Lat. 50.625 N Long. 115.25 W',
  'Longitude -115.25, Latitude 50.625',
  '50.625 North 115.25 West',
  '50d37m30sN 115d15m0sW',
  '50d 37.5m N, 115d 15m W',
  '50.625, -115.25.',
  '50.625, -115.25,',
])('%j is 50.625, -115.25', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 50.625, lon: -115.25 });
});

test.each([
  ['50.30, 115.15', { lat: 50.3, lon: 115.15 }],
  ['46,5 8,2', { lat: 46.5, lon: 8.2 }],
  ['50, -115', { lat: 50, lon: -115 }],
  ['0, 36.1', { lat: 0, lon: 36.1 }],
  [`-0°30', -0°15'`, { lat: -0.5, lon: -0.25 }],
  ['33.45 S 18.4 E', { lat: -33.45, lon: 18.4 }],
  ['-33.9° S, 151.2° E', { lat: -33.9, lon: 151.2 }],
  ['lng=8.2, lat=46.5', { lat: 46.5, lon: 8.2 }],
  ['33d52m30sS 18d30mE', { lat: -33.875, lon: 18.5 }],
  ['-90, 180', { lat: -90, lon: 180 }],
])('%j is %j', (text, expected) => {
  expect(parseCoordinates(text)).toEqual(expected);
});

test.each([
  ['one number', '50.625'],
  ['one number with a decimal comma', '50,62'],
  ['one angle', '50 37 30 N'],
  ['three numbers', '50.625, -115.25, 1500'],
  ['two readings of a comma', '50,5,10'],
  ['two readings of a hemisphere', '50.6 S 15.2'],
  ['a sign and a hemisphere', '-50.625 N, 115.25 E'],
  ['a plus sign and a southern hemisphere', '+33.9 S, 18.4 E'],
  ['a label of the other axis', 'Lat 8.2 E, Long 46.5 N'],
  ['both labels before the numbers', 'Long/Lat 8.2, 46.5'],
  ['an S that is seconds or south', '50d37m30s, 15d15m0sE'],
  ['one number and a trailing comma', '50,62,'],
  ['two latitudes', '50.625 N, 15.25 S'],
  ['a latitude out of range', '115.25, 50.625'],
  ['a longitude out of range', '50.625, 181'],
  ['61 minutes', `50°61'N 115°15'W`],
  ['a fraction before the minutes', `50.5°30'N 115°15'W`],
  ['a letter that is east in German and west in French', '46.5 N 8.2 O'],
  ['a UTM reference', '11U 623456 5609123'],
  ['a long paste', '1 '.repeat(50_000)],
])('text with %s is rejected', (_description, text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('a formatted position is read back unchanged', () => {
  const buildDegrees = (limit: number) =>
    fc.integer({ min: -limit * 10_000, max: limit * 10_000 }).map((value) => value / 10_000);

  fc.assert(
    fc.property(buildDegrees(90), buildDegrees(180), (lat, lon) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({ lat, lon });
    }),
    { seed: 20270109 },
  );
});
