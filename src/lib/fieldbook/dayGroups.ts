import dayjs from 'dayjs';
import type { FieldbookEntry } from './entries';

function formatDay(timestamp: string, today: string): string {
  const date = dayjs(timestamp);
  if (date.isSame(today, 'day')) return 'Today';
  if (date.isSame(dayjs(today).subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY');
}

/** Returns the heading above `entry`, or null if `previousEntry` is from the same local day. */
export function getDayHeading(
  entry: FieldbookEntry,
  previousEntry: FieldbookEntry | undefined,
  today: string,
): string | null {
  const isSameDay =
    previousEntry && dayjs(entry.capturedAt).isSame(previousEntry.capturedAt, 'day');
  return isSameDay ? null : formatDay(entry.capturedAt, today);
}
