import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import type { TodayChallenge } from '../api/generated/types.gen';
import { LOCAL_DATE_FORMAT } from './localDate';

dayjs.extend(isoWeek);

const DAYS_PER_WEEK = 7;

export interface WeekDay {
  name: string;
  isToday: boolean;
  isCompleted: boolean;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDays({
  date,
  completedDates,
}: Pick<TodayChallenge, 'date' | 'completedDates'>): WeekDay[] {
  const monday = dayjs(date).startOf('isoWeek');
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const day = monday.add(dayIndex, 'day');
    const dayDate = day.format(LOCAL_DATE_FORMAT);
    return {
      name: day.format('dddd'),
      isToday: dayDate === date,
      isCompleted: completedDates.includes(dayDate),
    };
  });
}
