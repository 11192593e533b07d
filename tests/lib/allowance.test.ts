import { countAvailableRuns, formatResetDate } from '@/src/lib/allowance';
import { buildProfile, NOW } from '../support/builders';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

test.each([
  ['2027-01-10T23:59:59.999Z', 0],
  ['2027-01-11T00:00:00.000Z', 5],
])('at %s a stored profile without scans has %i', (time, expectedCount) => {
  jest.setSystemTime(new Date(time));

  expect(countAvailableRuns(buildProfile({ quickScansRemaining: 0 }), 'quick')).toBe(expectedCount);
});

test('the reset date is the Monday in UTC', () => {
  const profile = buildProfile({ quickScansResetAt: '2027-01-10T17:00:00-07:00' });

  expect(formatResetDate(profile)).toBe('Mon 11 Jan');
});
