import { addDaysToDate, type LocalDate } from '@domain/calendar/local-date';

export const USE_SOON_DAYS = 3;

interface DatedItem {
  bestBefore: LocalDate | null;
}

export function isExpired({ bestBefore }: DatedItem, today: LocalDate): boolean {
  return bestBefore !== null && bestBefore < today;
}

/** Returns the items that are still good but expire within USE_SOON_DAYS, the most urgent first. */
export function listUseSoonItems<Item extends DatedItem>(items: readonly Item[], today: LocalDate): Item[] {
  const lastDate = addDaysToDate(today, USE_SOON_DAYS);
  return items
    .filter(({ bestBefore }) => bestBefore !== null && bestBefore >= today && bestBefore <= lastDate)
    .sort((a, b) => String(a.bestBefore).localeCompare(String(b.bestBefore)));
}
