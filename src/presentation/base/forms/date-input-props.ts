import type { LocalDate } from '@domain/calendar/local-date';

export interface DateInputProps {
  /** The accessible name. */
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate | null) => void;
}
