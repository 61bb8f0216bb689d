import cloneDeep from 'lodash/cloneDeep';
import { addParsedRecipe } from '@application/recipe-form/add-parsed-text';
import type { RecipeFormValues } from '@application/recipe-form/form-values';
import type { ParsedRecipeText } from '@domain/parsing/parse-recipe-text';
import { showToast } from '@presentation/base/feedback/toast';
import { strings } from '@presentation/i18n/strings';
import type { RecipeForm } from './use-recipe-form';

/** Applies `overrides`, adds `recipe` to the form, and offers to undo both. */
export function fillForm(
  form: RecipeForm,
  recipe: ParsedRecipeText,
  overrides: Partial<RecipeFormValues> = {},
): void {
  const previousValues = cloneDeep(form.getValues());
  const values = addParsedRecipe({ ...previousValues, ...overrides }, recipe);
  form.setValues(values);
  form.clearErrors();

  const message = strings.recipeForm.describeAdded(
    values.ingredients.length - previousValues.ingredients.length,
    values.steps.length - previousValues.steps.length,
  );
  showToast(message, { label: strings.common.undo, onPress: () => form.setValues(previousValues) });
}
