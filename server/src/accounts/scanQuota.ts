import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';
import type { Database } from '../database/pool.js';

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
  const { rows } = await database.query<{ quickUsed: number }>(
    'SELECT quick_used AS "quickUsed" FROM scan_usage WHERE user_id = $1 AND iso_week = $2',
    [userId, formatIsoWeek(now)],
  );
  return Math.max(0, QUICK_SCAN_LIMIT - (rows[0]?.quickUsed ?? 0));
}

export async function incrementScanUsage(
  transaction: Database,
  userId: string,
  isoWeek: string,
): Promise<void> {
  await transaction.query(
    `INSERT INTO scan_usage (user_id, iso_week, quick_used) VALUES ($1, $2, 1)
     ON CONFLICT (user_id, iso_week) DO UPDATE SET quick_used = scan_usage.quick_used + 1`,
    [userId, isoWeek],
  );
}

/** Copies the count of `isoWeek` to a row that survives the deletion of the account. */
export async function retainScanUsage(
  transaction: Database,
  userId: string,
  authSubject: string,
  isoWeek: string,
): Promise<void> {
  await transaction.query(
    `INSERT INTO deleted_account_scan_usage (auth_subject_hash, iso_week, quick_used)
     SELECT sha256(convert_to($2, 'UTF8')), iso_week, quick_used
     FROM scan_usage WHERE user_id = $1 AND iso_week = $3`,
    [userId, authSubject, isoWeek],
  );
}

/** Moves a count kept by retainScanUsage to the new profile of the same `authSubject`. */
export async function restoreScanUsage(
  transaction: Database,
  userId: string,
  authSubject: string,
): Promise<void> {
  await transaction.query(
    `WITH retained AS (
       DELETE FROM deleted_account_scan_usage
       WHERE auth_subject_hash = sha256(convert_to($2, 'UTF8'))
       RETURNING iso_week, quick_used
     )
     INSERT INTO scan_usage (user_id, iso_week, quick_used)
     SELECT $1, iso_week, quick_used FROM retained`,
    [userId, authSubject],
  );
}

export async function deleteRetainedScanUsage(
  database: Database,
  currentIsoWeek: string,
): Promise<void> {
  await database.query('DELETE FROM deleted_account_scan_usage WHERE iso_week < $1', [
    currentIsoWeek,
  ]);
}
