import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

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

/** Adding 0 turns the -0 that Day.js returns for UTC into 0. */
function getPhoneOffset(time: Dayjs): number {
  return time.utcOffset() + 0;
}

/** Returns `timestamp` with the offset that the phone's time zone has at that time. */
export function createPhoneTime(timestamp: string): CaptureTime {
  return { capturedAt: timestamp, utcOffsetMinutes: getPhoneOffset(dayjs(timestamp)) };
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

export function isInFuture({ capturedAt }: CaptureTime): boolean {
  return dayjs(capturedAt).isAfter(dayjs());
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

/** Returns "UTC", "UTC+12" or "UTC−3:30". */
export function formatUtcOffset(time: CaptureTime): string {
  const offsetMinutes = getLocalTime(time).utcOffset();
  if (offsetMinutes === 0) return 'UTC';
  const duration = dayjs.utc(0).add(Math.abs(offsetMinutes), 'minute');
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${duration.format(duration.minute() ? 'H:mm' : 'H')}`;
}

/** Reads "+12:00", "+1200", "-7" or what formatUtcOffset returns. Null for any other text. */
export function parseUtcOffset(text: string): number | null {
  const compactText = text.replace(/\s/g, '').replace(/^(UTC|GMT)$/i, '0');
  const match = /^(?:UTC|GMT)?([-−–+]?)(\d\d?)(?::?([0-5]\d))?$/i.exec(compactText);
  if (!match) return null;
  const [, sign, hours, minutes = 0] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (magnitude > MAX_UTC_OFFSET_MINUTES) return null;
  return sign && sign !== '+' ? 0 - magnitude : magnitude;
}
