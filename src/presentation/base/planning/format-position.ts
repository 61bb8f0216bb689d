import type { LocalDate } from '@domain/calendar/local-date';
import type { PlanPosition } from '@domain/plan/edit-plan';
import { formatDate, formatNearDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';

/** Returns text such as "Tuesday dinner, Jan 12". */
export function formatPosition({ date, slot }: PlanPosition, today: LocalDate): string {
  return strings.plan.describePosition(formatDate(date, 'weekday'), slot, formatNearDate(date, today));
}
