import type { Day } from 'date-fns';

const ISO_MONDAY = 1;
const ISO_SUNDAY = 7;

/**
 * Returns the first day of the week in the browser's locale: 0 for Sunday, 1 for Monday.
 * expo-localization is not used, because on the web it returns ISO numbers instead of its Weekday values.
 */
export function useFirstWeekday(): Day {
  // Not every browser implements getWeekInfo().
  const locale: Partial<Intl.Locale> = new Intl.Locale(navigator.language);
  const isoWeekday = locale.getWeekInfo?.().firstDay ?? ISO_MONDAY;
  return (isoWeekday === ISO_SUNDAY ? 0 : isoWeekday) as Day;
}
