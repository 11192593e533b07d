import timers from 'node:timers/promises';
import pLimit from 'p-limit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { addRetries } from '../../src/model/retries.js';
import { TransientModelError } from '../../src/model/visionModel.js';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  // Vitest fakes only the global timers.
  vi.spyOn(timers, 'setTimeout').mockImplementation(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
  );
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** Returns when each request is sent, in ms, if all fail with `error` until a 60 s deadline. */
async function listRequestTimes(error: Error, randomValue = 0) {
  vi.spyOn(Math, 'random').mockReturnValue(randomValue);
  const requestTimes: number[] = [];
  async function generateOutput() {
    requestTimes.push(Date.now());
    throw error;
  }
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 60_000);

  const output = addRetries({ generateOutput }, 60_000).generateOutput({}, controller.signal);
  await Promise.all([expect(output).rejects.toThrow(), vi.runAllTimersAsync()]);
  return requestTimes;
}

test('a 503 is retried four times with exponential backoff', async () => {
  const requestTimes = await listRequestTimes(new TransientModelError('', 503));

  expect(requestTimes).toEqual([0, 250, 750, 1750, 3750]);
});

test('jitter lengthens each delay by a random factor', async () => {
  const requestTimes = await listRequestTimes(new TransientModelError('', 503), 0.5);

  expect(requestTimes).toEqual([0, 375, 1125, 2625, 5625]);
});

test('a 429 is retried with capped backoff until the deadline', async () => {
  const requestTimes = await listRequestTimes(new TransientModelError('', 429));

  expect(requestTimes).toEqual([0, 250, 750, 1750, 3750, 7750, 15_750, 30_750, 45_750]);
});

test('Retry-After precedes the backoff', async () => {
  const requestTimes = await listRequestTimes(new TransientModelError('', 429, 20_000));

  expect(requestTimes).toEqual([0, 20_250, 40_750]);
});

test('100 runs meet their deadline on a model that answers 429 above 4 parallel requests', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const runInSlot = pLimit(4);
  async function generateOutput() {
    if (runInSlot.activeCount < 4) return runInSlot(() => timers.setTimeout(5000));
    await timers.setTimeout(20);
    throw new TransientModelError('', 429);
  }
  async function executeRun() {
    const model = addRetries({ generateOutput }, 120_000);
    await model.generateOutput({}, new AbortController().signal);
    await model.generateOutput({}, new AbortController().signal);
  }
  const runInWorker = pLimit(16);

  // By default 16 runs execute, and 16 more wait.
  const durationsMs = pLimit(32).map(Array(100).keys(), async () => {
    const admissionTime = Date.now();
    await runInWorker(executeRun);
    return Date.now() - admissionTime;
  });
  await vi.runAllTimersAsync();

  expect((await durationsMs).filter((durationMs) => durationMs > 120_000)).toEqual([]);
});

test('requests run in parallel again 30 s after a 429', async () => {
  const generateOutput = vi.fn(() => timers.setTimeout(5000));
  generateOutput.mockRejectedValueOnce(new TransientModelError('', 429));
  const sendRequest = () => addRetries({ generateOutput }, 120_000).generateOutput({});
  await Promise.all([sendRequest(), vi.advanceTimersByTimeAsync(30_000)]);

  await Promise.all([sendRequest(), sendRequest(), sendRequest(), vi.runAllTimersAsync()]);

  expect(Date.now()).toBe(35_000);
});
