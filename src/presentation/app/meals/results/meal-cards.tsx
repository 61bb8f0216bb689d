import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import type { MealSummary } from '@domain/recipe/meal-summary';
import type { Recipe } from '@domain/recipe/recipe';
import { useProfile, useSession } from '@presentation/base/hooks/use-session';
import { CardGrid } from './card-grid';
import { MealCard } from './meal-card';

export function MealCards({ summaries }: { summaries: readonly MealSummary[] }): ReactElement {
  const navigation = useNavigation();
  const { meals } = useSession();
  const { householdSize } = useProfile();

  const openRecipe = useCallback(
    (recipe: Recipe) => {
      meals.retainOpenedRecipe(recipe);
      navigation.navigate('Recipe', { recipeId: recipe.id });
    },
    [meals, navigation],
  );

  return (
    <CardGrid>
      {summaries.map((meal) => (
        <MealCard key={meal.recipe.id} meal={meal} servings={householdSize} onPress={openRecipe} />
      ))}
    </CardGrid>
  );
}
