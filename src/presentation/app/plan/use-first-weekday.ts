import type { Day } from 'date-fns';
import { useCalendars, Weekday } from 'expo-localization';

/** Returns the first day of the week in the device's settings: 0 for Sunday, 1 for Monday. */
export function useFirstWeekday(): Day {
  const [calendar] = useCalendars();
  return ((calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day;
}
