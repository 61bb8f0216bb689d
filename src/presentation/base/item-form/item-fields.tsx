import type { ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatUnit } from '@domain/amount/format-amount';
import { UNITS } from '@domain/amount/unit';
import { LOCATIONS } from '@domain/inventory/location';
import { parseNameWithAmount } from '@domain/inventory/typed-food';
import { ChipSelect } from '@presentation/base/forms/chip-select';
import { Field } from '@presentation/base/forms/field';
import { FormTextField } from '@presentation/base/forms/form-text-field';
import { QUANTITY_KEYBOARD_TYPE } from '@presentation/base/forms/quantity-keyboard';
import { FoodSuggestions } from '@presentation/base/quick-add/food-suggestions';
import { SPACE } from '@presentation/base/theme/tokens';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { strings } from '@presentation/i18n/strings';
import { BestBeforeField } from './best-before-field';
import { moveAmountFromName, USER_EDIT } from './form-actions';
import type { ItemForm } from './use-item-form';

/** The fields of one food, shared by adding, editing and reviewing. */
export function ItemFields({ form }: { form: ItemForm }): ReactElement {
  const { control, setValue, setFocus } = form;
  const [name, unit, location] = useWatch({ control, name: ['name', 'unit', 'location'] });
  const { dirtyFields } = useFormState({ control });

  function selectName(selectedName: string): void {
    moveAmountFromName(form);
    setValue('name', selectedName, USER_EDIT);
    setFocus('quantity');
  }

  return (
    <View style={styles.fields}>
      <View style={styles.name}>
        <FormTextField
          control={control}
          name="name"
          label={strings.item.name}
          placeholder={strings.item.namePlaceholder}
          errorMessages={strings.errors.name}
          autoCapitalize="none"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('quantity')}
          onBlur={() => moveAmountFromName(form)}
        />
        {dirtyFields.name && (
          <FoodSuggestions
            query={parseNameWithAmount(name)?.name ?? name}
            describeAction={strings.item.describeUseName}
            onSelect={selectName}
          />
        )}
      </View>
      <FormTextField
        control={control}
        name="quantity"
        label={strings.item.quantity}
        placeholder={strings.item.quantityPlaceholder}
        errorMessages={{ ...strings.errors.quantity, overflow: strings.item.merge.overflow }}
        keyboardType={QUANTITY_KEYBOARD_TYPE}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Field label={strings.item.unit}>
        <ChipSelect
          label={strings.item.unit}
          options={UNITS}
          getOptionLabel={formatUnit}
          value={unit}
          onChange={(option) => setValue('unit', option, USER_EDIT)}
        />
      </Field>
      <Field label={strings.item.location}>
        <SegmentedControl
          label={strings.item.location}
          options={LOCATIONS}
          optionLabels={strings.terms.locations}
          value={location}
          onChange={(option) => setValue('location', option, USER_EDIT)}
        />
      </Field>
      <Controller
        control={control}
        name="bestBefore"
        render={({ field }) => (
          <BestBeforeField foodName={name} value={field.value} onChange={field.onChange} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md },
  name: { gap: SPACE.xs },
});
