import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { computeCoverage, type Coverage } from '@domain/recipe/coverage';
import { createNeedsByIndex, getListStatus, type ListStatus } from '@domain/recipe/ingredient-needs';
import { groupIngredients, type IngredientGroups } from '@domain/recipe/ingredient-status';
import type { Recipe } from '@domain/recipe/recipe';
import { scaleRecipe } from '@domain/recipe/scale-recipe';
import { areNeedsListed, type RecipeNeed } from '@domain/shopping/add-recipe-needs';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useProfile } from '@presentation/base/hooks/use-session';
import { useToday } from '@presentation/base/hooks/use-today';
import { useFoodMatcher } from '@presentation/base/recipes/use-food-matcher';

export interface Purchase {
  need: RecipeNeed;
  listStatus: ListStatus;
}

interface IngredientListState {
  coverage: Coverage;
  groups: IngredientGroups;
  missingNeeds: RecipeNeed[];
  areMissingNeedsListed: boolean;
  /** Returns null when nothing has to be bought for the ingredient at `index`. */
  getPurchase: (index: number) => Purchase | null;
}

/** Compares the recipe, scaled to `servings`, with the live kitchen and shopping list. */
export function useIngredientList(
  recipe: Recipe,
  servings: number,
  planEntryId: string | undefined,
): IngredientListState {
  const matcher = useFoodMatcher();
  const today = useToday();
  const { diets } = useProfile();
  const shopping = useFocusedHousehold((snapshot) => snapshot.shopping);
  const plan = useFocusedHousehold((snapshot) => snapshot.plan);

  const scaledRecipe = useMemo(() => scaleRecipe(recipe, servings), [recipe, servings]);
  const groups = useMemo(
    () => groupIngredients(scaledRecipe.ingredients, { matcher, diets, today }),
    [scaledRecipe, matcher, diets, today],
  );
  // The slot can be cleared or refilled by another device while this screen is open.
  const planEntry = plan.find((entry) => entry.id === planEntryId && entry.recipeId === recipe.id);
  const needsByIndex = createNeedsByIndex(scaledRecipe, groups, planEntry?.id ?? null);
  const missingNeeds = uniqBy(
    groups.missing.flatMap(({ index }) => needsByIndex.get(index) ?? []),
    'normalizedName',
  );

  function getPurchase(index: number): Purchase | null {
    const need = needsByIndex.get(index);
    return need ? { need, listStatus: getListStatus({ shopping, plan }, need) } : null;
  }

  return {
    coverage: computeCoverage(recipe.ingredients, matcher),
    groups,
    missingNeeds,
    areMissingNeedsListed: areNeedsListed({ shopping, plan }, missingNeeds),
    getPurchase,
  };
}
