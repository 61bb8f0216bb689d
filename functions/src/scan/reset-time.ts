import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { startOfDay } from 'date-fns/startOfDay';

/** Shorter than any calendar day, and long enough that a change of time zone gains no extra reset. */
const MIN_RESET_INTERVAL_MS = hoursToMilliseconds(20);

/** An unknown `timeZone` resolves to UTC: a device's zone database can be newer than the server's. */
function resolveTimeZone(timeZone: string | null): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: timeZone ?? 'UTC' }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

/** Returns the first midnight in `timeZone` after `now` that is at least 20 hours after `previousResetTime`. */
export function computeResetTime(
  now: number,
  timeZone: string | null,
  previousResetTime: number | null,
): number {
  const earliestTime = Math.max(now + 1, (previousResetTime ?? 0) + MIN_RESET_INTERVAL_MS);
  const earliestDate = new TZDate(earliestTime, resolveTimeZone(timeZone));
  const isMidnight = startOfDay(earliestDate).getTime() === earliestTime;
  return isMidnight ? earliestTime : startOfDay(addDays(earliestDate, 1)).getTime();
}
