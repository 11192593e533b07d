import timers from 'node:timers/promises';
import pLimit from 'p-limit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let addRetries: typeof import('../../src/model/retries.js').addRetries;
let TransientModelError: typeof import('../../src/model/visionModel.js').TransientModelError;

beforeEach(async () => {
  // Gives each test its own instance of the module's request limiter.
  vi.resetModules();
  ({ addRetries } = await import('../../src/model/retries.js'));
  ({ TransientModelError } = await import('../../src/model/visionModel.js'));

  vi.useFakeTimers({ now: 0 });
  // Vitest fakes only the global timers.
  vi.spyOn(timers, 'setTimeout').mockImplementation(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
  );
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** Fails every request with `error`, under a 60 s deadline. Times are in ms. */
async function runFailingCall(error: Error, randomValue = 0) {
  vi.spyOn(Math, 'random').mockReturnValue(randomValue);
  const requestTimes: number[] = [];
  async function generateOutput() {
    requestTimes.push(Date.now());
    throw error;
  }
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 60_000);

  const outcome = addRetries({ generateOutput }, 60_000)
    .generateOutput({}, controller.signal)
    .then(
      () => expect.unreachable(),
      (failure: Error) => ({ requestTimes, failure, failureTime: Date.now() }),
    );
  await vi.runAllTimersAsync();
  return outcome;
}

test('a 503 is retried four times with exponential backoff', async () => {
  const { requestTimes } = await runFailingCall(new TransientModelError('', 503));

  expect(requestTimes).toEqual([0, 250, 750, 1750, 3750]);
});

test('jitter lengthens each delay by a random factor', async () => {
  const { requestTimes } = await runFailingCall(new TransientModelError('', 503), 0.5);

  expect(requestTimes).toEqual([0, 375, 1125, 2625, 5625]);
});

test('a 429 is retried with capped backoff until the deadline', async () => {
  const { requestTimes } = await runFailingCall(new TransientModelError('', 429));

  expect(requestTimes).toEqual([0, 250, 750, 1750, 3750, 7750, 15_750, 30_750, 45_750]);
});

test('Retry-After precedes the backoff', async () => {
  const { requestTimes } = await runFailingCall(new TransientModelError('', 429, 20_000));

  expect(requestTimes).toEqual([0, 20_250, 40_750]);
});

test('a Retry-After that is longer than the remaining time fails at once', async () => {
  const { failureTime } = await runFailingCall(new TransientModelError('', 503, 40_000));

  expect(failureTime).toBe(40_250);
});

test('the remaining time excludes the time of earlier calls', async () => {
  const generateOutput = vi
    .fn()
    .mockRejectedValue(new TransientModelError('HTTP 503', 503, 20_000));
  const model = addRetries({ generateOutput }, 60_000);
  vi.advanceTimersByTime(50_000);

  await expect(model.generateOutput({}, new AbortController().signal)).rejects.toThrow('HTTP 503');
});

test("a call that is retried until the deadline rejects with the provider's error", async () => {
  const outcome = await runFailingCall(new TransientModelError('HTTP 429, code overloaded', 429));

  expect(outcome).toMatchObject({
    failure: { message: 'HTTP 429, code overloaded' },
    failureTime: 60_000,
  });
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

test.each([
  ['one at a time after a 429 beside 1 other request', 1, 10_000, 15_000],
  ['in parallel again 30 s after a 429', 1, 30_000, 5000],
  ['in parallel after a 429 beside no other request', 0, 10_000, 5000],
])('three 5 s requests run %s', async (_name, otherRequestCount, delayMs, expectedDurationMs) => {
  const generateOutput = vi.fn(() => timers.setTimeout(5000));
  generateOutput.mockImplementationOnce(async () => {
    await timers.setTimeout(20);
    throw new TransientModelError('', 429);
  });
  const model = addRetries({ generateOutput }, 120_000);
  const sendRequests = (requestCount: number) =>
    Promise.all(
      Array.from({ length: requestCount }, () =>
        model.generateOutput({}, new AbortController().signal),
      ),
    );
  await Promise.all([
    sendRequests(1 + otherRequestCount),
    vi.advanceTimersByTimeAsync(20 + delayMs),
  ]);

  const startTime = Date.now();
  const durationMs = sendRequests(3).then(() => Date.now() - startTime);
  await vi.runAllTimersAsync();

  expect(await durationMs).toBe(expectedDurationMs);
});
