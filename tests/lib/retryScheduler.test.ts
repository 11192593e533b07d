import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { ApiError, AppError } from '@/src/lib/appError';
import { createRetryScheduler } from '@/src/lib/retryScheduler';
import { hangRequest } from '../support/fakeApi';

const UNREACHABLE = new AppError('unreachable', 'No response.');
const RETRY_AFTER_ONE_MINUTE = new ApiError('rate_limited', 'Limit reached.', 429, {}, 60_000);

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  onlineManager.setOnline(true);
});

/** Starts a queue of one write that always fails with `error`. */
async function startFailingQueue(error: Error) {
  const controller = new AbortController();
  const scheduler = createRetryScheduler(controller.signal);
  const attemptSeconds: number[] = [];
  const write = {
    key: 'write',
    async sendWrite() {
      attemptSeconds.push(Date.now() / 1000);
      throw error;
    },
  };
  const sendNow = scheduler.addQueue(
    createStore(() => null),
    () => [write],
  );
  scheduler.retryNow();
  await jest.advanceTimersByTimeAsync(1000);
  return { controller, scheduler, attemptSeconds, sendNow: () => sendNow(write) };
}

test('the delay doubles from 2 seconds up to 30 seconds', async () => {
  const { attemptSeconds } = await startFailingQueue(UNREACHABLE);

  await jest.advanceTimersByTimeAsync(90_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

test('retryNow ends a backoff', async () => {
  const { scheduler, attemptSeconds } = await startFailingQueue(UNREACHABLE);

  scheduler.retryNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptSeconds).toEqual([0, 1]);
});

test('retryNow does not shorten a Retry-After', async () => {
  const { scheduler, attemptSeconds } = await startFailingQueue(RETRY_AFTER_ONE_MINUTE);

  scheduler.retryNow();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptSeconds).toEqual([0, 60]);
});

test('during a Retry-After, sendNow rejects without an attempt', async () => {
  const { sendNow, attemptSeconds } = await startFailingQueue(RETRY_AFTER_ONE_MINUTE);

  await expect(sendNow()).rejects.toMatchObject({ code: 'rate_limited' });
  expect(attemptSeconds).toEqual([0]);
});

test('nothing is attempted offline', async () => {
  onlineManager.setOnline(false);

  const { attemptSeconds } = await startFailingQueue(UNREACHABLE);

  expect(attemptSeconds).toEqual([]);
});

test('nothing is attempted after the signal aborts', async () => {
  const { controller, attemptSeconds } = await startFailingQueue(UNREACHABLE);

  controller.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptSeconds).toEqual([0]);
});

test('a hung write does not block another queue', async () => {
  const { scheduler, attemptSeconds } = await startFailingQueue(UNREACHABLE);
  const store = createStore(() => 0);
  scheduler.addQueue(store, () => [{ key: 'hung', sendWrite: hangRequest }]);

  store.setState(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(attemptSeconds).toEqual([0, 2]);
});
