import type { Dependencies } from '../dependencies.js';

export function computeDeadline({ config, getCurrentTime }: Dependencies): Date {
  return new Date(getCurrentTime().getTime() + config.analysisTimeoutMs);
}

export function createDeadlineSignal(deadlineAt: Date, now: Date): AbortSignal {
  const remainingMs = deadlineAt.getTime() - now.getTime();
  return remainingMs > 0 ? AbortSignal.timeout(remainingMs) : AbortSignal.abort();
}
