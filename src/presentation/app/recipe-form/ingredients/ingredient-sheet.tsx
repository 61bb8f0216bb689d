import { zodResolver } from '@hookform/resolvers/zod';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ingredientRowSchema, type IngredientRowValues } from '@application/recipe-form/form-values';
import { formatQuantityInput, formatUnit } from '@domain/amount/format-amount';
import { UNITS } from '@domain/amount/unit';
import { singularizeName } from '@domain/food/inflect-name';
import { parseNameWithAmount } from '@domain/inventory/typed-food';
import { quantityTextSchema } from '@domain/parsing/quantity-text-schema';
import { ChipSelect } from '@presentation/base/forms/chip-select';
import { Field } from '@presentation/base/forms/field';
import { FormTextField } from '@presentation/base/forms/form-text-field';
import { QUANTITY_KEYBOARD_TYPE } from '@presentation/base/forms/quantity-keyboard';
import { guardClose } from '@presentation/base/hooks/use-discard-guard';
import { Sheet } from '@presentation/base/layout/sheet';
import { FoodSuggestions } from '@presentation/base/quick-add/food-suggestions';
import { Button } from '@presentation/base/widgets/button';
import { CheckboxRow } from '@presentation/base/widgets/checkbox-row';
import { strings } from '@presentation/i18n/strings';

const ingredientFormSchema = ingredientRowSchema.extend({ quantity: quantityTextSchema, unit: z.string() });

interface IngredientSheetProps {
  ingredient: IngredientRowValues;
  onSave: (ingredient: IngredientRowValues) => void;
  onClose: () => void;
}

export function IngredientSheet({ ingredient, onSave, onClose }: IngredientSheetProps): ReactElement {
  const initialUnit = ingredient.unit ?? 'pcs';
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(ingredientFormSchema),
    defaultValues: {
      name: ingredient.name,
      quantity: formatQuantityInput(ingredient),
      unit: initialUnit,
      optional: ingredient.optional,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const name = useWatch({ control, name: 'name' });

  function saveIngredient(values: IngredientRowValues): void {
    // The field shows a rounded quantity, so an unedited one keeps its stored precision.
    const quantity = dirtyFields.quantity ? values.quantity : ingredient.quantity;
    const typedFood = dirtyFields.name && !dirtyFields.quantity ? parseNameWithAmount(values.name) : null;
    onSave({
      ...values,
      name: singularizeName(values.name),
      quantity,
      unit: quantity === null ? null : values.unit,
      ...typedFood,
    });
    onClose();
  }

  return (
    <Sheet
      title={strings.recipeForm.editIngredient}
      onClose={guardClose(isDirty, onClose)}
      footer={<Button label={strings.common.done} onPress={handleSubmit(saveIngredient)} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={strings.item.name}
        errorMessages={strings.errors.name}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      {dirtyFields.name && (
        <FoodSuggestions
          query={name}
          describeAction={strings.item.describeUseName}
          onSelect={(selectedName) =>
            setValue('name', selectedName, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={control}
        name="quantity"
        label={strings.item.quantity}
        placeholder={strings.item.quantityPlaceholder}
        errorMessages={strings.errors.quantity}
        keyboardType={QUANTITY_KEYBOARD_TYPE}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Field label={strings.item.unit}>
        <Controller
          control={control}
          name="unit"
          render={({ field }) => (
            <ChipSelect
              label={strings.item.unit}
              options={union(UNITS, [initialUnit])}
              getOptionLabel={formatUnit}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Controller
        control={control}
        name="optional"
        render={({ field }) => (
          <CheckboxRow
            label={strings.recipeForm.optional}
            hint={strings.recipeForm.optionalHint}
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
