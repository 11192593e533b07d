import { createMutex } from '@/src/lib/mutex';

test('an operation starts after the previous one has ended', async () => {
  const runExclusive = createMutex();
  const events: string[] = [];
  async function recordOperation(name: string) {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  }

  await Promise.all(['a', 'b'].map((name) => runExclusive(() => recordOperation(name))));

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a rejection reaches only its own caller', async () => {
  const runExclusive = createMutex();

  const first = runExclusive(() => Promise.reject(new Error('Write failed.')));
  const second = runExclusive(async () => 'written');

  await expect(first).rejects.toThrow('Write failed.');
  await expect(second).resolves.toBe('written');
});
