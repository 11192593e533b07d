import { logBackgroundError } from '../appError';

interface TaskLoop {
  /** `hasWork` and `getDelayMs` are evaluated again when one of these changes. */
  stores: { subscribe(listener: () => void): () => void }[];
  hasWork(): boolean;
  /** `runCount` is the number of runs since `hasWork` was last false. */
  getDelayMs(runCount: number): number;
  runTask(): Promise<unknown>;
}

/** Repeats `runTask`, one run at a time, while there is work. Returns a stop function. */
export function startTaskLoop({ stores, hasWork, getDelayMs, runTask }: TaskLoop): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayStartTime: number | undefined;
  let runCount = 0;
  let isRunning = false;
  let isStopped = false;

  async function executeRun(): Promise<void> {
    isRunning = true;
    await runTask().catch(logBackgroundError);
    isRunning = false;
    runCount += 1;
    delayStartTime = undefined;
    scheduleRun();
  }

  function scheduleRun(): void {
    clearTimeout(timer);
    if (isRunning || isStopped) return;
    if (hasWork()) {
      delayStartTime ??= Date.now();
      const remainingMs = delayStartTime + getDelayMs(runCount) - Date.now();
      timer = setTimeout(executeRun, Math.max(remainingMs, 0));
    } else {
      runCount = 0;
      delayStartTime = undefined;
    }
  }

  const unsubscribeFunctions = stores.map((store) => store.subscribe(scheduleRun));
  scheduleRun();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
