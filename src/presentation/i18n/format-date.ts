import type { LocalDate } from '@domain/calendar/local-date';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  full: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter is slow, and lists format a date per row.
const formatters = new Map<DateStyle, Intl.DateTimeFormat>();

/** Formats in the device's locale. */
export function formatDate(date: LocalDate, style: DateStyle): string {
  // A formatter keeps the time zone that it was constructed in, so a cached one must not use the device's.
  const formatter =
    formatters.get(style) ?? new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatters.set(style, formatter);
  return formatter.format(new Date(`${date}T00:00:00Z`));
}

/** Leaves out the year when it is the current one. */
export function formatNearDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}
