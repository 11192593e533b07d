// A local date is a "YYYY-MM-DD" string, so string comparison orders it chronologically.

import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export function getLocalDate(time: Date, timeZone: string): string {
  return dayjs(time).tz(timeZone).format(DATE_FORMAT);
}

export function getPreviousDate(date: string): string {
  return dayjs.utc(date).subtract(1, 'day').format(DATE_FORMAT);
}
