import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

/** When a stop was captured. A record has these fields, so it can be passed as it is. */
export interface CaptureTime {
  capturedAt: string;
  /** Minutes east of UTC. Null when unknown, which means the phone's time zone. */
  utcOffsetMinutes: number | null;
}

function getLocalTime({ capturedAt, utcOffsetMinutes }: CaptureTime): Dayjs {
  const time = dayjs(capturedAt);
  return utcOffsetMinutes === null ? time : time.utcOffset(utcOffsetMinutes);
}

export function getCurrentCaptureTime(): CaptureTime {
  return { capturedAt: dayjs().toISOString(), utcOffsetMinutes: getPhoneOffset(dayjs()) };
}

/** Adding 0 turns the -0 that Day.js returns for UTC into 0. */
function getPhoneOffset(time: Dayjs): number {
  return time.utcOffset() + 0;
}

/**
 * Returns the time at which a clock at `utcOffsetMinutes` showed `clockTime`, which is like
 * "2027-01-05T09:00". A null offset is replaced by the phone's offset at that time.
 */
export function createCaptureTime(clockTime: string, utcOffsetMinutes: number | null): CaptureTime {
  const offsetMinutes = utcOffsetMinutes ?? getPhoneOffset(dayjs(clockTime));
  return {
    capturedAt: dayjs.utc(clockTime).subtract(offsetMinutes, 'minute').toISOString(),
    utcOffsetMinutes: offsetMinutes,
  };
}

/** Returns "2027-01-05", which sorts and compares as text. */
export function getCaptureDay(time: CaptureTime): string {
  return getLocalTime(time).format('YYYY-MM-DD');
}

/** Returns "09:00". */
export function formatCaptureClock(time: CaptureTime): string {
  return getLocalTime(time).format('HH:mm');
}

/** Returns "5 Jan 2027, 09:00". */
export function formatCaptureTime(time: CaptureTime): string {
  return getLocalTime(time).format('D MMM YYYY, HH:mm');
}

/** Returns "5 Jan, 09:00", with the year when it is not the current one. */
export function formatShortCaptureTime(time: CaptureTime): string {
  const localTime = getLocalTime(time);
  return localTime.year() === dayjs().year()
    ? localTime.format('D MMM, HH:mm')
    : formatCaptureTime(time);
}

/** Returns "2027-01-05T09:00:00+12:00". */
export function formatIsoCaptureTime(time: CaptureTime): string {
  return getLocalTime(time).format('YYYY-MM-DDTHH:mm:ssZ');
}

export function getUtcOffset(time: CaptureTime): number {
  return time.utcOffsetMinutes ?? getPhoneOffset(dayjs(time.capturedAt));
}

/** Returns "UTC", "UTC+12" or "UTC−3:30". */
export function formatUtcOffset(time: CaptureTime): string {
  const offsetMinutes = getUtcOffset(time);
  if (offsetMinutes === 0) return 'UTC';
  const duration = dayjs.utc(0).add(Math.abs(offsetMinutes), 'minute');
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${duration.format(duration.minute() ? 'H:mm' : 'H')}`;
}
