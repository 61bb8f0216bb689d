import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { MealSearch, MealsStore } from '@application/meals/meals-store';
import { toLocalDate } from '@domain/calendar/local-date';
import {
  getDefaultMealType,
  getInitialFilters,
  type MealFilters,
  type MealQuery,
} from '@domain/recipe/meal-query';
import { useProfile, useSession } from '@presentation/base/hooks/use-session';

interface MealSearchControls {
  query: MealQuery;
  /** The state of the search for `query`. A search for another query counts as idle. */
  search: MealSearch;
  updateFilters: (changes: Partial<MealFilters>) => void;
  /** Applies `changes` to the filters, and searches with the result. */
  findMeals: (changes?: Partial<MealFilters>) => void;
}

function readInitialFilters(meals: MealsStore): MealFilters {
  const now = new Date();
  const results = meals.results.getState();
  return getInitialFilters(results?.date === toLocalDate(now) ? results.query : null, now.getHours());
}

function getMealPeriodKey(): string {
  const now = new Date();
  return `${toLocalDate(now)}/${getDefaultMealType(now.getHours())}`;
}

export function useMealSearch(): MealSearchControls {
  const { meals } = useSession();
  const { householdSize, diets, appliances } = useProfile();
  const [filters, setFilters] = useState(() => readInitialFilters(meals));
  const query = useMemo(
    () => ({ ...filters, householdSize, diets, appliances }),
    [filters, householdSize, diets, appliances],
  );

  const lastSearch = useStore(meals.search);
  const isForQuery = lastSearch.status !== 'idle' && isEqual(lastSearch.query, query);

  // The tab stays mounted for days, so the preset is applied again when the app resumes at another meal.
  useEffect(() => {
    let periodKey = getMealPeriodKey();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && periodKey !== getMealPeriodKey()) setFilters(readInitialFilters(meals));
      periodKey = getMealPeriodKey();
    });
    return () => subscription.remove();
  }, [meals]);

  function updateFilters(changes: Partial<MealFilters>): void {
    setFilters((current) => ({ ...current, ...changes }));
  }

  function findMeals(changes: Partial<MealFilters> = {}): void {
    updateFilters(changes);
    void meals.findMeals({ ...query, ...changes }, toLocalDate(new Date()));
  }

  return { query, search: isForQuery ? lastSearch : { status: 'idle' }, updateFilters, findMeals };
}
