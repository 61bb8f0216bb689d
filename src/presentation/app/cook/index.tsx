import type { ReactElement } from 'react';
import { recipeSchema } from '@domain/recipe/recipe';
import { useProfile } from '@presentation/base/hooks/use-session';
import { MissingRecipeScreen } from '@presentation/base/recipes/missing-recipe-screen';
import { useRetainedRecipe } from '@presentation/base/recipes/use-retained-recipe';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { CookView } from './cook-view';

export function CookScreen({ route }: StackScreenProps<'Cook'>): ReactElement {
  const recipe = useRetainedRecipe(route.params.recipeId);
  const { householdSize } = useProfile();
  // A link can carry any value in its servings parameter.
  const servings = recipeSchema.shape.servings.catch(householdSize).parse(route.params.servings);

  if (!recipe) return <MissingRecipeScreen title={strings.screenTitles.Cook} />;
  return <CookView unscaledRecipe={recipe} servings={servings} planEntryId={route.params.planEntryId} />;
}
