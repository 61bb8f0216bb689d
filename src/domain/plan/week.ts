import type { Day } from 'date-fns';
import { startOfWeek } from 'date-fns/startOfWeek';
import times from 'lodash/times';
import { addDaysToDate, parseLocalDate, toLocalDate, type LocalDate } from '@domain/calendar/local-date';

const DAYS_PER_WEEK = 7;

/** Returns the dates of the week that contains `date`. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function listWeekDates(date: LocalDate, firstWeekday: Day): LocalDate[] {
  const firstDate = toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: firstWeekday }));
  return times(DAYS_PER_WEEK, (dayIndex) => addDaysToDate(firstDate, dayIndex));
}

export function addWeeksToDate(date: LocalDate, weekCount: number): LocalDate {
  return addDaysToDate(date, weekCount * DAYS_PER_WEEK);
}
