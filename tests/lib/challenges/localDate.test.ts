import { focusManager } from '@tanstack/react-query';
import { getLocalDate, watchLocalDate } from '@/src/lib/challenges/localDate';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function recordDates() {
  jest.useFakeTimers({ now: new Date('2027-01-09T23:59:00') });
  const dates: string[] = [];
  const unsubscribe = watchLocalDate(() => dates.push(getLocalDate()));
  return { dates, unsubscribe };
}

test('the listener is called at each local midnight', () => {
  const { dates } = recordDates();
  jest.advanceTimersByTime(MINUTE_MS + DAY_MS);
  expect(dates).toEqual(['2027-01-10', '2027-01-11']);
});

test('returning to the foreground reports a date that changed while timers were suspended', () => {
  const { dates } = recordDates();
  focusManager.setFocused(false);
  jest.setSystemTime(new Date('2027-01-12T08:00:00'));
  focusManager.setFocused(true);
  expect(dates.at(-1)).toBe('2027-01-12');
});

test('the listener is not called after unsubscribing', () => {
  const { dates, unsubscribe } = recordDates();
  unsubscribe();
  focusManager.setFocused(false);
  jest.advanceTimersByTime(DAY_MS);
  expect(dates).toEqual([]);
});
