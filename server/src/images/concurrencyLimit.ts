/** Wraps `task` so that calls beyond `maxConcurrency` wait, in FIFO order. */
export function limitConcurrency<Input, Result>(
  maxConcurrency: number,
  task: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const resumeCallbacks: (() => void)[] = [];
  let pendingCount = 0;

  return async (input) => {
    pendingCount += 1;
    if (pendingCount > maxConcurrency) {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    }
    try {
      return await task(input);
    } finally {
      pendingCount -= 1;
      resumeCallbacks.shift()?.();
    }
  };
}
