import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { RecipeRow } from '@presentation/base/recipes/recipe-row';
import { Button } from '@presentation/base/widgets/button';
import { RowCard } from '@presentation/base/widgets/card';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 12;

interface RecipeSectionProps {
  title: string;
  recipes: readonly Recipe[];
  onSelect: (recipe: Recipe) => void;
}

/** Paginated, so that a long section neither delays the sheet nor hides the sections after it. */
export function RecipeSection({ title, recipes, onSelect }: RecipeSectionProps): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View>
      <SectionHeader title={title} count={recipes.length} />
      <RowCard>
        {recipes.slice(0, rowCount).map((recipe) => (
          <RecipeRow key={recipe.id} recipe={recipe} onPress={onSelect} />
        ))}
        {recipes.length > rowCount && (
          <Button
            label={strings.plan.picker.showMore}
            variant="plain"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowCard>
    </View>
  );
}
