import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { groupRecipeChoices } from '@domain/plan/recipe-choices';
import { hasSameProfile } from '@domain/recipe/meal-query';
import type { MealSlot, Recipe } from '@domain/recipe/recipe';
import { searchRecipes } from '@domain/recipe/search-recipes';
import { useHousehold, useProfile, useSession } from '@presentation/base/hooks/use-session';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import { RecipeSection } from './recipe-section';

interface RecipeChoicesProps {
  slot: MealSlot;
  query: string;
  onSelect: (recipe: Recipe) => void;
  onUseQueryAsNote: () => void;
  onFindMeals: () => void;
}

export function RecipeChoices({
  slot,
  query,
  onSelect,
  onUseQueryAsNote,
  onFindMeals,
}: RecipeChoicesProps): ReactElement {
  const recipes = useHousehold((snapshot) => snapshot.recipes);
  const favorites = useHousehold((snapshot) => snapshot.favorites);
  const profile = useProfile();
  const results = useStore(useSession().meals.results);

  const groups = useMemo(() => {
    // Results for an earlier profile can violate the current diets.
    const hasCurrentResults = results !== null && hasSameProfile(results.query, profile);
    const suggestions = hasCurrentResults ? [...results.recipes, ...results.classics] : [];
    return groupRecipeChoices({ recipes, favorites }, suggestions, slot);
  }, [recipes, favorites, results, profile, slot]);
  const matchingGroups = groups
    .map((group) => ({ ...group, recipes: searchRecipes(group.recipes, query) }))
    .filter((group) => group.recipes.length > 0);

  if (matchingGroups.length > 0) {
    return (
      <>
        {matchingGroups.map((group) => (
          <RecipeSection
            key={group.category}
            title={strings.plan.picker.sections[group.category]}
            recipes={group.recipes}
            onSelect={onSelect}
          />
        ))}
      </>
    );
  }
  if (query !== '') {
    return (
      <EmptyState
        picture="magnifier"
        title={strings.plan.picker.describeNoMatch(query)}
        message={strings.plan.picker.noMatchHint}
      >
        <Button label={strings.plan.picker.useAsNote} variant="tonal" onPress={onUseQueryAsNote} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      picture="notebook"
      title={strings.plan.picker.emptyTitle}
      message={strings.plan.picker.emptyHint}
    >
      <Button label={strings.plan.picker.findMeals} variant="tonal" onPress={onFindMeals} />
    </EmptyState>
  );
}
