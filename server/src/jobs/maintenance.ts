import { deleteRetainedScanUsage, formatIsoWeek } from '../accounts/scanQuota.js';
import { deleteExpiredSessions } from '../accounts/sessions.js';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { deleteExpiredRateLimits } from '../http/rateLimits.js';
import { deleteStaleDrafts } from '../investigations/queries.js';
import { failExpiredFollowUps } from '../runs/followUpQueries.js';
import { deleteExpiredModelUses } from '../runs/modelUseQueries.js';
import { failExpiredRuns } from '../runs/runQueries.js';

const DEADLINE_INTERVAL_MS = 1000;
const RETENTION_INTERVAL_MS = 10 * 60 * 1000;

type MaintenanceTask = (database: Database, now: Date) => Promise<void>;
type StopTimer = () => Promise<void>;

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await deleteStaleDrafts(database, now);
  await deleteExpiredSessions(database, now);
  await deleteRetainedScanUsage(database, formatIsoWeek(now));
  await deleteExpiredRateLimits(database, now);
  await deleteExpiredModelUses(database, now);
}

/** Runs `task` every `intervalMs`, skipping a tick while the previous execution is in progress. */
function startTimer(
  dependencies: Dependencies,
  task: MaintenanceTask,
  intervalMs: number,
): StopTimer {
  const { pool, logger } = dependencies;
  let execution: Promise<void> | undefined;
  const timer = setInterval(() => {
    execution ??= task(pool, dependencies.getCurrentTime())
      .catch((error: unknown) => logger.error({ error, task: task.name }, 'maintenance failed'))
      .finally(() => (execution = undefined));
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await execution;
  };
}

/** Deadlines are enforced by timers, not jobs: a killed worker keeps its job locked for hours. */
export function startMaintenanceTimers(dependencies: Dependencies): StopTimer {
  const stopFunctions = [
    startTimer(dependencies, failExpiredRuns, DEADLINE_INTERVAL_MS),
    startTimer(dependencies, failExpiredFollowUps, DEADLINE_INTERVAL_MS),
    startTimer(dependencies, deleteExpiredRows, RETENTION_INTERVAL_MS),
  ];
  return async () => {
    await Promise.all(stopFunctions.map((stopTimer) => stopTimer()));
  };
}
