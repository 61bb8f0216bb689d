import type { ReactElement } from 'react';
import { addDaysToDate, type LocalDate } from '@domain/calendar/local-date';
import { findFood } from '@domain/food/find-food';
import { DateInput } from '@presentation/base/forms/date-input';
import { Field } from '@presentation/base/forms/field';
import { useToday } from '@presentation/base/hooks/use-today';
import { Chip, ChipRow } from '@presentation/base/widgets/chip';
import { formatNearDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';

interface BestBeforeFieldProps {
  foodName: string;
  value: LocalDate | null;
  onChange: (date: LocalDate | null) => void;
}

/** Offers the food's typical date as a chip, and never sets it by itself. */
export function BestBeforeField({ foodName, value, onChange }: BestBeforeFieldProps): ReactElement {
  const today = useToday();
  const shelfLifeDays = findFood(foodName)?.shelfLifeDays;
  const typicalDate = shelfLifeDays ? addDaysToDate(today, shelfLifeDays) : null;

  return (
    <Field label={strings.item.bestBefore}>
      <DateInput label={strings.item.bestBefore} value={value} onChange={onChange} />
      <ChipRow>
        {typicalDate !== null && typicalDate !== value && (
          <Chip
            label={strings.item.describeTypicalDate(formatNearDate(typicalDate, today))}
            icon="time-outline"
            onPress={() => onChange(typicalDate)}
          />
        )}
        {value !== null && <Chip label={strings.item.noDate} icon="close" onPress={() => onChange(null)} />}
      </ChipRow>
    </Field>
  );
}
