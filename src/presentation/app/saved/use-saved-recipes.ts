import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { compareByCoverage } from '@domain/recipe/compare-recipes';
import { computeCoverage } from '@domain/recipe/coverage';
import type { Recipe } from '@domain/recipe/recipe';
import { listFavoriteRecipes, listOwnRecipes } from '@domain/recipe/recipe-library';
import { searchRecipes } from '@domain/recipe/search-recipes';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useFoodMatcher } from '@presentation/base/recipes/use-food-matcher';

export const SEGMENTS = ['favorites', 'own'] as const;
export type Segment = (typeof SEGMENTS)[number];

export const SORT_ORDERS = ['newest', 'coverage'] as const;

export interface SavedFilters {
  segment: Segment;
  query: string;
  sortOrder: (typeof SORT_ORDERS)[number];
}

interface SavedRecipes {
  /** The selected segment's matches, sorted. */
  visibleRecipes: readonly Recipe[];
  totalCounts: Record<Segment, number>;
  matchCounts: Record<Segment, number>;
}

export function useSavedRecipes({ segment, query, sortOrder }: SavedFilters): SavedRecipes {
  const recipes = useFocusedHousehold((snapshot) => snapshot.recipes);
  const favorites = useFocusedHousehold((snapshot) => snapshot.favorites);
  const matcher = useFoodMatcher();

  const library = useMemo(
    () => ({ favorites: listFavoriteRecipes(recipes, favorites), own: listOwnRecipes(recipes) }),
    [recipes, favorites],
  );
  const matches = useMemo(() => mapValues(library, (list) => searchRecipes(list, query)), [library, query]);
  const visibleRecipes = useMemo(() => {
    if (sortOrder === 'newest') return matches[segment];
    return matches[segment]
      .map((recipe) => ({
        recipe,
        minutes: recipe.minutes,
        coverage: computeCoverage(recipe.ingredients, matcher),
      }))
      .sort(compareByCoverage)
      .map(({ recipe }) => recipe);
  }, [matches, segment, sortOrder, matcher]);

  return {
    visibleRecipes,
    totalCounts: mapValues(library, (list) => list.length),
    matchCounts: mapValues(matches, (list) => list.length),
  };
}
