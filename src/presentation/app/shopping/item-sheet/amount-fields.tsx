import union from 'lodash/union';
import { Fragment, type ReactElement } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { formatUnit } from '@domain/amount/format-amount';
import { UNITS } from '@domain/amount/unit';
import { ChipSelect } from '@presentation/base/forms/chip-select';
import { Field } from '@presentation/base/forms/field';
import { FormTextField } from '@presentation/base/forms/form-text-field';
import { QUANTITY_KEYBOARD_TYPE } from '@presentation/base/forms/quantity-keyboard';
import { strings } from '@presentation/i18n/strings';
import type { ShoppingItemForm } from './use-shopping-item-form';

export function AmountFields({ control }: Pick<ShoppingItemForm, 'control'>): ReactElement[] {
  const { fields: amounts } = useFieldArray({ control, name: 'amounts' });

  return amounts.map(({ id, unit: initialUnit }, index) => {
    const unitLabel = strings.shopping.describeAmountField(strings.item.unit, index);
    return (
      <Fragment key={id}>
        <FormTextField
          control={control}
          name={`amounts.${index}.quantity`}
          label={strings.shopping.describeAmountField(strings.item.quantity, index)}
          placeholder={strings.item.quantityPlaceholder}
          errorMessages={strings.errors.quantity}
          keyboardType={QUANTITY_KEYBOARD_TYPE}
          enterKeyHint="done"
          selectTextOnFocus
        />
        <Field label={unitLabel}>
          <Controller
            control={control}
            name={`amounts.${index}.unit`}
            render={({ field }) => (
              <ChipSelect
                label={unitLabel}
                options={union<string>(UNITS, [initialUnit])}
                getOptionLabel={formatUnit}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
      </Fragment>
    );
  });
}
