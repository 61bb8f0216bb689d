import { StackActions, useNavigation } from '@react-navigation/native';
import get from 'lodash/get';
import type { FieldErrors } from 'react-hook-form';
import { addPendingText } from '@application/recipe-form/add-parsed-text';
import {
  createOwnRecipe,
  updateOwnRecipe,
  type RecipeFormOutput,
} from '@application/recipe-form/form-schema';
import type { RecipeFormValues } from '@application/recipe-form/form-values';
import type { Recipe } from '@domain/recipe/recipe';
import { saveRecipe } from '@domain/recipe/saved-recipes';
import { showToast } from '@presentation/base/feedback/toast';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { strings } from '@presentation/i18n/strings';
import type { FieldName, FieldScroller } from './use-field-scroll';
import type { RecipeForm } from './use-recipe-form';

function listFieldsInLayoutOrder({ steps }: RecipeFormValues): FieldName[] {
  const stepFields = steps.map((_step, index) => `steps.${index}.text` as const);
  return [
    'title',
    'minutes',
    'servings',
    'ingredients',
    'pendingIngredients',
    ...stepFields,
    'steps',
    'pendingSteps',
  ];
}

/** Returns the Save handler. `editedRecipe` is null for a new recipe. */
export function useSubmitRecipe(
  form: RecipeForm,
  editedRecipe: Recipe | null,
  scroller: FieldScroller,
): () => Promise<void> {
  const navigation = useNavigation();
  const commitChanges = useCommit();
  const { adapters, household, recipeDrafts, repository } = useSession();

  async function saveAndOpenRecipe(output: RecipeFormOutput): Promise<void> {
    const recipe = editedRecipe
      ? updateOwnRecipe(editedRecipe, output)
      : createOwnRecipe(output, adapters.createId(), repository.getCurrentTime());
    if (!(await commitChanges(saveRecipe(household.getState(), recipe)))) return;

    recipeDrafts.deleteDraft(editedRecipe?.id ?? null);
    showToast(strings.recipeForm.saved);
    const params = { recipeId: recipe.id };
    navigation.dispatch(
      editedRecipe
        ? StackActions.popTo('Recipe', params, { merge: true })
        : StackActions.replace('Recipe', params),
    );
  }

  function scrollToFirstError(errors: FieldErrors<RecipeFormValues>): void {
    const fieldName = listFieldsInLayoutOrder(form.getValues()).find((name) => get(errors, name));
    if (fieldName) scroller.scrollToField(fieldName);
  }

  return useSingleFlight(async () => {
    // The screen can still be tapped while it animates out.
    if (!navigation.isFocused()) return;
    form.setValues(addPendingText);
    await form.handleSubmit(saveAndOpenRecipe, scrollToFirstError)();
  });
}
