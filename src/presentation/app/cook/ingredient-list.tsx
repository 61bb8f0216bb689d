import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatShortAmount } from '@domain/amount/format-amount';
import type { Recipe } from '@domain/recipe/recipe';
import { Badge } from '@presentation/base/widgets/badge';
import { RowCard } from '@presentation/base/widgets/card';
import { FoodRow } from '@presentation/base/widgets/food-row';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';

export const IngredientList = memo(function IngredientList({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll a list that has no controls.
    <View tabIndex={0} role="group" aria-label={strings.cooking.ingredients}>
      <SectionHeader title={strings.recipe.describeServings(recipe.servings)} />
      <RowCard>
        {recipe.ingredients.map((ingredient, index) => (
          <FoodRow
            key={index}
            name={ingredient.name}
            amount={formatShortAmount(ingredient)}
            details={ingredient.optional && <Badge label={strings.cooking.optional} tone="neutral" />}
          />
        ))}
      </RowCard>
    </View>
  );
});
