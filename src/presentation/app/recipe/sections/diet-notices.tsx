import type { ReactElement } from 'react';
import { formatFoodName } from '@domain/food/inflect-name';
import type { Recipe } from '@domain/recipe/recipe';
import { checkRecipeDiets } from '@domain/recipe/recipe-diets';
import { useProfile } from '@presentation/base/hooks/use-session';
import { useFoodMatcher } from '@presentation/base/recipes/use-food-matcher';
import { Banner } from '@presentation/base/widgets/banner';
import { strings } from '@presentation/i18n/strings';

export function DietNotices({ recipe }: { recipe: Recipe }): ReactElement {
  const { diets } = useProfile();
  const { conflicts, unknownIngredients } = checkRecipeDiets(recipe.ingredients, diets, useFoodMatcher());
  const conflictLines = conflicts.map(({ ingredient, brokenDiets }) =>
    strings.recipe.describeConflict(formatFoodName(ingredient.name), brokenDiets),
  );
  const unknownNames = unknownIngredients.map(({ name }) => name);

  return (
    <>
      {conflictLines.length > 0 && (
        <Banner
          tone="danger"
          icon="warning-outline"
          title={strings.recipe.conflictTitle}
          message={conflictLines.join('\n')}
        />
      )}
      {unknownNames.length > 0 && (
        <Banner
          tone="caution"
          icon="help-circle-outline"
          title={strings.recipe.unknownTitle}
          message={strings.recipe.describeUnknown(unknownNames, diets)}
        />
      )}
    </>
  );
}
