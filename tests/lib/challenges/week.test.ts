import { listWeekDays } from '@/src/lib/challenges/week';

test('a Sunday ends its week, which can span two years', () => {
  expect(
    listWeekDays({ date: '2027-01-03', completedDates: ['2026-12-28', '2027-01-01'] }),
  ).toEqual([
    { name: 'Monday', isToday: false, isCompleted: true },
    { name: 'Tuesday', isToday: false, isCompleted: false },
    { name: 'Wednesday', isToday: false, isCompleted: false },
    { name: 'Thursday', isToday: false, isCompleted: false },
    { name: 'Friday', isToday: false, isCompleted: true },
    { name: 'Saturday', isToday: false, isCompleted: false },
    { name: 'Sunday', isToday: true, isCompleted: false },
  ]);
});

test('a Monday starts its week', () => {
  expect(listWeekDays({ date: '2027-01-04', completedDates: ['2027-01-04'] })[0]).toEqual({
    name: 'Monday',
    isToday: true,
    isCompleted: true,
  });
});
