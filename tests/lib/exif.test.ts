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
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T09:38:00Z') }));

  test.each([
    ['2020:05:04 18:39:11', '+10:00', '2020-05-04T08:39:11.000Z', 600],
    ['2020:05:04 18:39:11', '+1200', '2020-05-04T06:39:11.000Z', 720],
    ['2020:05:04 18:39:11', undefined, '2020-05-04T18:39:11.000Z', 0],
    ['2020:05:04 18:39:11', '   :  ', '2020-05-04T18:39:11.000Z', 0],
    ['2016:06:27 15:29:42.041-04:00', undefined, '2016-06-27T19:29:42.000Z', -240],
  ])(
    '%s with the offset %s is %s',
    (DateTimeOriginal, OffsetTimeOriginal, capturedAt, utcOffsetMinutes) => {
      expect(readExifTime({ DateTimeOriginal, OffsetTimeOriginal })).toEqual({
        capturedAt,
        utcOffsetMinutes,
      });
    },
  );

  test.each([
    '0000:00:00 00:00:00',
    '2020:00:00 00:00:00',
    '2021:02:30 12:00:00',
    '2038:01:19 03:14:07',
    undefined,
  ])('%s is no date', (DateTimeOriginal) => {
    expect(readExifTime({ DateTimeOriginal })).toBeNull();
  });

  test.each([
    {
      DateTimeDigitized: '2026:12:05 14:30:00',
      OffsetTimeDigitized: '-03:00',
      DateTime: '2026:12:24 08:00:00',
    },
    { DateTime: '2026:12:05 14:30:00', OffsetTime: '-03:00' },
  ])('an all-zero original date falls back to %j', (otherTags) => {
    expect(readExifTime({ DateTimeOriginal: '0000:00:00 00:00:00', ...otherTags })).toEqual({
      capturedAt: '2026-12-05T17:30:00.000Z',
      utcOffsetMinutes: -180,
    });
  });

  test('a clock time without an offset that an eastern time zone has reached is kept', () => {
    expect(readExifTime({ DateTimeOriginal: '2027:01:09 21:00:00' })).toEqual({
      capturedAt: '2027-01-09T21:00:00.000Z',
      utcOffsetMinutes: 0,
    });
  });
});
