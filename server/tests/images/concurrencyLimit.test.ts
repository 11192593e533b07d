import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { limitConcurrency } from '../../src/images/concurrencyLimit.js';

test('runs at most maxConcurrency calls at once', async () => {
  let activeCount = 0;
  const countActiveCalls = limitConcurrency(2, async () => {
    const initialCount = ++activeCount;
    await setImmediate();
    activeCount -= 1;
    return initialCount;
  });

  const activeCounts = await Promise.all(Array.from({ length: 5 }, countActiveCalls));

  expect(activeCounts).toEqual([1, 2, 2, 2, 2]);
});

test('starts the next call after a rejection', async () => {
  const parseJson = limitConcurrency(1, async (text: string) => JSON.parse(text));

  const results = await Promise.allSettled(['{', '7'].map(parseJson));

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 7 }]);
});
