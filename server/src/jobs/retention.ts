import { deleteExpiredSessions } from '../accounts/sessionQueries.js';
import { formatIsoWeek } from '../accounts/scanQuota.js';
import { deleteRetainedScanUsage } from '../accounts/scanUsageQueries.js';
import type { Database } from '../database/pool.js';
import { deleteExpiredRateLimits } from '../http/rateLimits.js';
import { deleteStaleDrafts } from '../investigations/queries.js';
import { deleteExpiredModelUses } from '../runs/modelUseQueries.js';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await deleteStaleDrafts(database, now);
  await deleteExpiredSessions(database, now);
  await deleteRetainedScanUsage(database, formatIsoWeek(now));
  await deleteExpiredRateLimits(database, now);
  await deleteExpiredModelUses(database, now);
}
