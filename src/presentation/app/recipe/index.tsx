import { useState, type ReactElement } from 'react';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useHousehold, useProfile } from '@presentation/base/hooks/use-session';
import { MissingRecipeScreen } from '@presentation/base/recipes/missing-recipe-screen';
import { useRecipe } from '@presentation/base/recipes/use-recipe';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { IngredientList } from './ingredients/ingredient-list';
import { SingleColumnLayout } from './layouts/single-column-layout';
import { TwoColumnLayout } from './layouts/two-column-layout';
import { DeleteRecipeButton } from './sections/delete-recipe-button';
import { FooterActions } from './sections/footer-actions';
import { HeaderActions } from './sections/header-actions';
import { RecipeOverview } from './sections/recipe-overview';
import { RecipeSteps } from './sections/recipe-steps';

export function RecipeScreen({ route }: StackScreenProps<'Recipe'>): ReactElement {
  const { recipeId, planEntryId } = route.params;
  const recipe = useRecipe(recipeId);
  const { householdSize } = useProfile();
  const plannedServings = useHousehold(({ plan }) => plan.find(({ id }) => id === planEntryId)?.servings);
  const [servings, setServings] = useState(plannedServings ?? householdSize);
  const Layout = useLayout().isWide ? TwoColumnLayout : SingleColumnLayout;
  if (!recipe) return <MissingRecipeScreen title={strings.screenTitles.Recipe} />;

  return (
    <Layout
      recipe={recipe}
      headerActions={<HeaderActions recipe={recipe} />}
      overview={<RecipeOverview recipe={recipe} servings={servings} onServingsChange={setServings} />}
      ingredients={<IngredientList recipe={recipe} servings={servings} planEntryId={planEntryId} />}
      steps={
        <>
          <RecipeSteps recipe={recipe} servings={servings} />
          {recipe.origin === 'own' && <DeleteRecipeButton recipe={recipe} />}
        </>
      }
      footer={<FooterActions recipe={recipe} servings={servings} planEntryId={planEntryId} />}
    />
  );
}
