import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';
import type { Database } from '../database/pool.js';
import { countUsedScans } from './scanUsageQueries.js';

dayjs.extend(utc);
dayjs.extend(isoWeek);

export const QUICK_SCAN_LIMIT = 5;

/** Returns the UTC ISO week with its week-year, such as "2026-W53" for 2027-01-01. */
export function formatIsoWeek(time: Date): string {
  const date = dayjs.utc(time);
  return `${date.isoWeekYear()}-W${String(date.isoWeek()).padStart(2, '0')}`;
}

/** Returns the next Monday, 00:00 UTC. */
export function getQuotaResetTime(now: Date): Date {
  return dayjs.utc(now).startOf('isoWeek').add(1, 'week').toDate();
}

export async function countRemainingScans(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const usedCount = await countUsedScans(database, userId, formatIsoWeek(now));
  return Math.max(0, QUICK_SCAN_LIMIT - usedCount);
}
