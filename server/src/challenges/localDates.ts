// A local date is a "YYYY-MM-DD" string, so string comparison orders it chronologically.

import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { LocalZone } from './schemas.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Returns the offset in minutes of a name such as "GMT+05:30", and 0 for any other name. */
function parseUtcOffset(timeZone: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/.exec(timeZone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function getLocalDate(time: Date, { timeZone, utcOffsetMinutes }: LocalZone): string {
  if (isKnownTimeZone(timeZone)) return dayjs(time).tz(timeZone).format(DATE_FORMAT);
  const offsetMinutes = utcOffsetMinutes ?? parseUtcOffset(timeZone);
  return dayjs.utc(time).add(offsetMinutes, 'minute').format(DATE_FORMAT);
}

export function getPreviousDate(date: string): string {
  return dayjs.utc(date).subtract(1, 'day').format(DATE_FORMAT);
}
