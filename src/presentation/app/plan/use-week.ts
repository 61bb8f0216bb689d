import { useMemo, useState } from 'react';
import type { LocalDate } from '@domain/calendar/local-date';
import { addWeeksToDate, listWeekDates } from '@domain/plan/week';
import { formatDate, formatNearDate } from '@presentation/i18n/format-date';
import { useFirstWeekday } from './use-first-weekday';

export interface Week {
  /** The number of weeks after the current one. Negative for a past week. */
  offset: number;
  dates: readonly LocalDate[];
  /** The date range, such as "Jan 4 – Jan 10". */
  label: string;
}

/** Returns the displayed week, and the function that sets its offset. */
export function useWeek(today: LocalDate): [Week, (offset: number) => void] {
  const firstWeekday = useFirstWeekday();
  const [offset, setOffset] = useState(0);

  const week = useMemo(() => {
    const dates = listWeekDates(addWeeksToDate(today, offset), firstWeekday);
    const firstDate = dates[0] ?? today;
    const lastDate = dates[dates.length - 1] ?? today;
    return { offset, dates, label: `${formatDate(firstDate, 'short')} – ${formatNearDate(lastDate, today)}` };
  }, [today, offset, firstWeekday]);

  return [week, setOffset];
}
