import { readExifPosition, readExifTime } from '@/src/lib/photos/exif';

describe('readExifPosition', () => {
  test.each([
    ['iOS, north and east', [47.6, 'N', 8.5, 'E'], { lat: 47.6, lon: 8.5 }],
    ['iOS, south and west', [33.4, 'S', 70.1, 'W'], { lat: -33.4, lon: -70.1 }],
    ['Android, south and west', [-33.4, 'S', -70.1, 'W'], { lat: -33.4, lon: -70.1 }],
    ['signed, without a hemisphere', [-33.4, undefined, -70.1], { lat: -33.4, lon: -70.1 }],
    ['on the equator', [0, 'N', 36.1, 'E'], { lat: 0, lon: 36.1 }],
    ['0, 0', [0, 'S', 0, 'W'], null],
    ['out of range', [91, 'N', 8.5, 'E'], null],
    ['a latitude alone', [47.6, 'N'], null],
    ['not a number', [NaN, 'N', '8.5', 'E'], null],
  ])(
    '%s',
    (_description, [GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef], expected) => {
      const exif = { GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef };

      expect(readExifPosition(exif)).toEqual(expected);
    },
  );
});

describe('readExifTime', () => {
  test.each([
    ['2020:05:04 18:39:11', '+10:00', '2020-05-04T08:39:11.000Z'],
    ['2020:05:04 18:39:11', undefined, '2020-05-04T18:39:11.000Z'],
    ['2020:05:04 18:39:11', '   :  ', '2020-05-04T18:39:11.000Z'],
    ['2016:06:27 15:29:42.041-04:00', undefined, '2016-06-27T19:29:42.000Z'],
    ['0000:00:00 00:00:00', undefined, null],
    ['2020:00:00 00:00:00', undefined, null],
    ['2021:02:30 12:00:00', undefined, null],
    [undefined, undefined, null],
  ])('%s with the offset %s is %s', (DateTimeOriginal, OffsetTimeOriginal, expected) => {
    expect(readExifTime({ DateTimeOriginal, OffsetTimeOriginal })).toBe(expected);
  });
});
