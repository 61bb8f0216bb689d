import { useMemo } from 'react';
import type { MealResults } from '@application/meals/meals-store';
import { compareByCoverage, compareByTime } from '@domain/recipe/compare-recipes';
import { summarizeMeals, type MealSummary } from '@domain/recipe/meal-summary';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useToday } from '@presentation/base/hooks/use-today';
import { useFoodMatcher } from '@presentation/base/recipes/use-food-matcher';

export const SORT_ORDERS = ['coverage', 'time'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const COMPARATORS = { coverage: compareByCoverage, time: compareByTime };

/** Returns both sections' cards with live coverage, in `sortOrder`. */
export function useMealSummaries(
  results: MealResults,
  sortOrder: SortOrder,
): Record<'suggestions' | 'classics', MealSummary[]> {
  const matcher = useFoodMatcher();
  const today = useToday();
  const storedRecipes = useFocusedHousehold((snapshot) => snapshot.recipes);

  const { suggestions, classics } = useMemo(() => {
    const context = { query: results.query, storedRecipes, matcher, today };
    return {
      suggestions: summarizeMeals(results.recipes, context),
      classics: summarizeMeals(results.classics, context),
    };
  }, [results, storedRecipes, matcher, today]);

  return {
    suggestions: [...suggestions].sort(COMPARATORS[sortOrder]),
    classics: [...classics].sort(COMPARATORS[sortOrder]),
  };
}
