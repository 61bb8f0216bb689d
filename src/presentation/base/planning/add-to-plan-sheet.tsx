import times from 'lodash/times';
import { useState, type ReactElement } from 'react';
import { addDaysToDate, type LocalDate } from '@domain/calendar/local-date';
import type { PlanPosition } from '@domain/plan/edit-plan';
import { MEAL_SLOTS, type MealSlot, type Recipe } from '@domain/recipe/recipe';
import { DateInput } from '@presentation/base/forms/date-input';
import { Field } from '@presentation/base/forms/field';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { useToday } from '@presentation/base/hooks/use-today';
import { Sheet } from '@presentation/base/layout/sheet';
import { Button } from '@presentation/base/widgets/button';
import { RowCard } from '@presentation/base/widgets/card';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { strings } from '@presentation/i18n/strings';
import { DayOption } from './day-option';
import { formatPosition } from './format-position';
import { usePlanEditor } from './use-plan-editor';

const UPCOMING_DAY_COUNT = 7;

interface AddToPlanSheetProps {
  /** The unscaled recipe. It is stored with the plan entry if it is not stored yet. */
  recipe: Recipe;
  servings: number;
  onClose: () => void;
}

export function AddToPlanSheet({ recipe, servings, onClose }: AddToPlanSheetProps): ReactElement {
  const today = useToday();
  const planEditor = usePlanEditor();
  const [slot, setSlot] = useState<MealSlot>(recipe.mealType === 'any' ? 'dinner' : recipe.mealType);
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const upcomingDates = times(UPCOMING_DAY_COUNT, (dayOffset) => addDaysToDate(today, dayOffset));

  const addRecipe = useSingleFlight(async (position: PlanPosition) => {
    if (await planEditor.setRecipe(position, recipe, servings)) onClose();
  });

  return (
    <Sheet
      title={strings.plan.addToPlan.title}
      onClose={onClose}
      header={
        <SegmentedControl
          label={strings.plan.addToPlan.slot}
          options={MEAL_SLOTS}
          optionLabels={strings.terms.mealTypes}
          value={slot}
          onChange={setSlot}
        />
      }
      footer={
        pickedDate !== null && (
          <Button
            label={strings.plan.addToPlan.describeSubmit(formatPosition({ date: pickedDate, slot }, today))}
            onPress={() => addRecipe({ date: pickedDate, slot })}
          />
        )
      }
    >
      {/* First, because on iOS the calendar expands below the field and must stay in view. */}
      <Field label={strings.plan.addToPlan.anyDate}>
        <DateInput label={strings.plan.addToPlan.anyDate} value={pickedDate} onChange={setPickedDate} />
      </Field>
      <Field label={strings.plan.addToPlan.upcomingDays}>
        <RowCard>
          {upcomingDates.map((date) => (
            <DayOption
              key={date}
              position={{ date, slot }}
              today={today}
              recipeId={recipe.id}
              onSelect={addRecipe}
            />
          ))}
        </RowCard>
      </Field>
    </Sheet>
  );
}
