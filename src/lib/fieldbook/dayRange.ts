import dayjs from 'dayjs';
import { getCaptureDay, type CaptureTime } from '../investigations/captureTime';

/** Days as captured, such as "2027-01-05". Both ends are included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** Returns the shortest range that holds all of `times`, or today when there are none. */
export function getDayRange(times: CaptureTime[]): DayRange {
  const days = times.map(getCaptureDay).sort();
  const firstDay = days[0] ?? dayjs().format('YYYY-MM-DD');
  return { firstDay, lastDay: days.at(-1) ?? firstDay };
}

export function isInDayRange(time: CaptureTime, { firstDay, lastDay }: DayRange): boolean {
  const day = getCaptureDay(time);
  return day >= firstDay && day <= lastDay;
}

/** Returns "9 Jan 2027", "5 Jan – 9 Jan 2027" or "28 Dec 2026 – 9 Jan 2027". */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const lastDate = dayjs(lastDay).format('D MMM YYYY');
  if (firstDay === lastDay) return lastDate;
  const isSameYear = dayjs(firstDay).isSame(lastDay, 'year');
  return `${dayjs(firstDay).format(isSameYear ? 'D MMM' : 'D MMM YYYY')} – ${lastDate}`;
}
