import {
  createCaptureTime,
  createPhoneTime,
  formatCaptureClock,
  formatCaptureTime,
  formatIsoCaptureTime,
  formatShortCaptureTime,
  formatUtcOffset,
  getCaptureDay,
  parseUtcOffset,
} from '@/src/lib/investigations/captureTime';

const MORNING = { capturedAt: '2027-01-04T21:00:00Z', utcOffsetMinutes: 720 };
const NIGHT = { capturedAt: '2027-01-05T11:30:00Z', utcOffsetMinutes: 720 };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T09:38:00Z') }));

test('the clock time is the one at the capture offset', () => {
  expect([MORNING, NIGHT].map(formatCaptureClock)).toEqual(['09:00', '23:30']);
});

test('the day is the one at the capture offset', () => {
  expect([MORNING, NIGHT].map(getCaptureDay)).toEqual(['2027-01-05', '2027-01-05']);
});

test('a null offset selects the time zone of the phone', () => {
  expect(formatCaptureTime({ ...MORNING, utcOffsetMinutes: null })).toBe('4 Jan 2027, 21:00');
});

test.each([
  [720, '2027-01-05T09:00:00+12:00'],
  [-210, '2027-01-04T17:30:00-03:30'],
  [0, '2027-01-04T21:00:00+00:00'],
  [null, '2027-01-04T21:00:00+00:00'],
])('the ISO time at offset %s is %s', (utcOffsetMinutes, expected) => {
  expect(formatIsoCaptureTime({ ...MORNING, utcOffsetMinutes })).toBe(expected);
});

test.each([
  ['2026-12-31T12:30:00Z', '1 Jan, 00:30'],
  ['2026-12-31T11:30:00Z', '31 Dec 2026, 23:30'],
])('the short format of %s at UTC+12 is "%s"', (capturedAt, expected) => {
  expect(formatShortCaptureTime({ capturedAt, utcOffsetMinutes: 720 })).toBe(expected);
});

test.each([
  [0, 'UTC'],
  [720, 'UTC+12'],
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('the offset %i is "%s"', (utcOffsetMinutes, expected) => {
  expect(formatUtcOffset({ ...MORNING, utcOffsetMinutes })).toBe(expected);
});

test.each([
  ['UTC', 0],
  ['+12:00', 720],
  ['+1200', 720],
  ['utc +5:45', 345],
  ['UTC−3:30', -210],
  ['-7', -420],
  ['+15', null],
  ['5.5', null],
  ['', null],
])('the offset text "%s" is %s minutes', (text, expected) => {
  expect(parseUtcOffset(text)).toBe(expected);
});

test('a clock time is converted at the given offset', () => {
  expect(createCaptureTime('2027-01-05T09:00', 720)).toEqual({
    capturedAt: '2027-01-04T21:00:00.000Z',
    utcOffsetMinutes: 720,
  });
});

describe('on a phone at UTC−7', () => {
  beforeEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(420));
  afterEach(() => jest.restoreAllMocks());

  test('a timestamp gets the offset of the phone', () => {
    expect(createPhoneTime('2027-01-09T09:38:00.000Z')).toEqual({
      capturedAt: '2027-01-09T09:38:00.000Z',
      utcOffsetMinutes: -420,
    });
  });

  test('a clock time without an offset is kept as written', () => {
    expect(formatIsoCaptureTime(createCaptureTime('2027-01-05T09:00', null))).toBe(
      '2027-01-05T09:00:00-07:00',
    );
  });
});
