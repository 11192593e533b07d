import dayjs from 'dayjs';
import type { EntryFields } from './entries';

/** Days as captured, such as "2027-01-05". Both ends are included. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** Returns the shortest range that holds all of `entries`, or today when there are none. */
export function getDayRange(entries: EntryFields[]): DayRange {
  const days = entries.map(({ captureDay }) => captureDay).sort();
  const firstDay = days[0] ?? dayjs().format('YYYY-MM-DD');
  return { firstDay, lastDay: days.at(-1) ?? firstDay };
}

export function isInDayRange(
  { captureDay }: EntryFields,
  { firstDay, lastDay }: DayRange,
): boolean {
  return captureDay >= firstDay && captureDay <= lastDay;
}

/** Returns "9 Jan 2027", "5 Jan – 9 Jan 2027" or "28 Dec 2026 – 9 Jan 2027". */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const lastDate = dayjs(lastDay).format('D MMM YYYY');
  if (firstDay === lastDay) return lastDate;
  const isSameYear = dayjs(firstDay).isSame(lastDay, 'year');
  return `${dayjs(firstDay).format(isSameYear ? 'D MMM' : 'D MMM YYYY')} – ${lastDate}`;
}

/** Returns the heading above `entry`, or null if `previousEntry` was captured on the same day. */
export function getDayHeading(
  { captureDay }: EntryFields,
  previousEntry: EntryFields | undefined,
  today: string,
): string | null {
  if (captureDay === previousEntry?.captureDay) return null;
  if (captureDay === today) return 'Today';
  const date = dayjs(captureDay);
  if (date.add(1, 'day').isSame(today, 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY');
}
