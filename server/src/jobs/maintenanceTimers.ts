import { failExpiredFollowUps } from '../runs/followUpQueries.js';
import { failExpiredRuns } from '../runs/runQueries.js';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { deleteExpiredRows } from './retention.js';

const DEADLINE_INTERVAL_MS = 1000;
const RETENTION_INTERVAL_MS = 10 * 60 * 1000;

type MaintenanceTask = (database: Database, now: Date) => Promise<void>;
type StopTimer = () => Promise<void>;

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
