import type { ReactElement } from 'react';
import { MissingRecipeScreen } from '@presentation/base/recipes/missing-recipe-screen';
import { useRetainedRecipe } from '@presentation/base/recipes/use-retained-recipe';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { RecipeEditor } from './recipe-editor';

export function NewRecipeScreen(): ReactElement {
  return <RecipeEditor recipe={null} />;
}

export function EditRecipeScreen({ route }: StackScreenProps<'EditRecipe'>): ReactElement {
  const recipe = useRetainedRecipe(route.params.recipeId);
  if (recipe?.origin !== 'own') return <MissingRecipeScreen title={strings.screenTitles.EditRecipe} />;
  return <RecipeEditor key={recipe.id} recipe={recipe} />;
}
