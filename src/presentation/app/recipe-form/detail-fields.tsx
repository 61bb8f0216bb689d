import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { APPLIANCES } from '@domain/profile/profile';
import { MEAL_TYPES } from '@domain/recipe/recipe';
import { ChipMultiSelect } from '@presentation/base/forms/chip-select';
import { Field } from '@presentation/base/forms/field';
import { FormTextField } from '@presentation/base/forms/form-text-field';
import { SPACE } from '@presentation/base/theme/tokens';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { strings } from '@presentation/i18n/strings';
import { ScrollAnchor } from './scroll-anchor';
import type { FieldScroller } from './use-field-scroll';
import type { RecipeForm } from './use-recipe-form';

export function DetailFields({
  form: { control },
  scroller,
}: {
  form: RecipeForm;
  scroller: FieldScroller;
}): ReactElement {
  const { recipeForm, terms } = strings;
  return (
    <>
      <ScrollAnchor names={['title']} scroller={scroller}>
        <FormTextField
          control={control}
          name="title"
          label={recipeForm.title}
          placeholder={recipeForm.titlePlaceholder}
          errorMessages={recipeForm.titleErrors}
          enterKeyHint="done"
        />
      </ScrollAnchor>
      <ScrollAnchor names={['minutes', 'servings']} scroller={scroller}>
        <View style={styles.numbers}>
          <FormTextField
            control={control}
            name="minutes"
            label={recipeForm.minutes}
            placeholder={recipeForm.minutesPlaceholder}
            errorMessages={recipeForm.minutesErrors}
            icon="time-outline"
            inputMode="numeric"
            fieldStyle={styles.number}
          />
          <FormTextField
            control={control}
            name="servings"
            label={recipeForm.servings}
            errorMessages={recipeForm.servingsErrors}
            icon="people-outline"
            inputMode="numeric"
            fieldStyle={styles.number}
          />
        </View>
      </ScrollAnchor>
      <Field label={recipeForm.mealType}>
        <Controller
          control={control}
          name="mealType"
          render={({ field }) => (
            <SegmentedControl
              label={recipeForm.mealType}
              options={MEAL_TYPES}
              optionLabels={recipeForm.mealTypes}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Field label={recipeForm.appliances}>
        <Controller
          control={control}
          name="appliances"
          render={({ field }) => (
            <ChipMultiSelect
              label={recipeForm.appliances}
              options={APPLIANCES}
              getOptionLabel={(appliance) => terms.appliances[appliance]}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', gap: SPACE.md },
  number: { flex: 1 },
});
