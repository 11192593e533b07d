import type { Database } from '../database/pool.js';

export async function countUsedScans(
  database: Database,
  userId: string,
  isoWeek: string,
): Promise<number> {
  const { rows } = await database.query<{ quickUsed: number }>(
    'SELECT quick_used AS "quickUsed" FROM scan_usage WHERE user_id = $1 AND iso_week = $2',
    [userId, isoWeek],
  );
  return rows[0]?.quickUsed ?? 0;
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
