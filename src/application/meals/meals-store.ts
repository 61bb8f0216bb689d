import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { SessionScope } from '@application/session/session-scope';
import type { ReadonlyStore } from '@application/storage/persisted-store';
import type { RequestFailure } from '@core/request-failure';
import type { LocalDate } from '@domain/calendar/local-date';
import { mealQuerySchema, type MealQuery } from '@domain/recipe/meal-query';
import { MAX_EXCLUDED_ID_COUNT, suggestionsSchema } from '@domain/recipe/meal-suggester';
import { recipeSchema, type Recipe } from '@domain/recipe/recipe';
import { idSchema, localDateSchema } from '@domain/validation/field-schemas';

const FLUSH_TIMEOUT_MS = 4_000;
const MAX_OPENED_RECIPE_COUNT = 10;

const mealResultsSchema = suggestionsSchema.extend({
  query: mealQuerySchema,
  date: localDateSchema,
  /** The number of inventory items at the time of the search. */
  itemCount: z.number(),
  /** The ids of these recipes and of the earlier sets that they replaced. */
  shownIds: z.array(idSchema),
  /** True once the server has no recipe left that is not in `shownIds`. */
  isExhausted: z.boolean(),
});
export type MealResults = z.infer<typeof mealResultsSchema>;

export type MealSearch =
  | { status: 'idle' }
  | { status: 'loading'; query: MealQuery }
  | { status: 'failed'; query: MealQuery; failure: RequestFailure; retrySearch: () => Promise<void> };

export interface MealsStore {
  search: ReadonlyStore<MealSearch>;
  /** The last successful response. It survives a restart. */
  results: ReadonlyStore<MealResults | null>;
  /** Recently opened suggestions. They outlive `results`, because one may still be cooking. */
  openedRecipes: ReadonlyStore<Recipe[] | null>;
  findMeals(query: MealQuery, today: LocalDate): Promise<void>;
  /** Repeats the query of `results`, excluding the recipes that were already shown. */
  findOtherMeals(today: LocalDate): Promise<void>;
  retainOpenedRecipe(recipe: Recipe): void;
}

interface MealsDependencies extends Pick<SessionScope, 'openDraft'> {
  adapters: Pick<SessionScope['adapters'], 'mealSuggester'>;
  repository: Pick<SessionScope['repository'], 'flushOutbox' | 'getSnapshot'>;
}

export async function openMealsStore({
  adapters,
  repository,
  openDraft,
}: MealsDependencies): Promise<MealsStore> {
  const search = createStore<MealSearch>(() => ({ status: 'idle' }));
  const [results, openedRecipes] = await Promise.all([
    openDraft('meal-results', mealResultsSchema),
    openDraft('opened-recipes', z.array(recipeSchema)),
  ]);

  async function runSearch(query: MealQuery, today: LocalDate, previous: MealResults | null): Promise<void> {
    if (isEqual(search.getState(), { status: 'loading', query })) return;
    const loadingState: MealSearch = { status: 'loading', query };
    search.setState(loadingState, true);

    // The function reads the kitchen from the server, so pending edits must arrive first.
    await repository.flushOutbox(FLUSH_TIMEOUT_MS);
    const itemCount = repository.getSnapshot().inventory.length;
    const excludedIds = previous?.shownIds ?? [];
    const { mealType, time } = query;
    const response = await adapters.mealSuggester.suggestMeals({ mealType, time, today, excludedIds });

    const isSuperseded = search.getState() !== loadingState;
    if (isSuperseded) return;
    if (!response.ok) {
      const retrySearch = (): Promise<void> => runSearch(query, today, previous);
      search.setState({ status: 'failed', query, failure: response.failure, retrySearch }, true);
      return;
    }

    const allIds = union(
      excludedIds,
      response.value.recipes.map(({ id }) => id),
    );
    const isExhausted = previous !== null && allIds.length === excludedIds.length;
    const shownIds = allIds.slice(-MAX_EXCLUDED_ID_COUNT);
    void results.saveValue(
      isExhausted
        ? { ...previous, isExhausted }
        : { ...response.value, query, date: today, itemCount, shownIds, isExhausted },
    );
    search.setState({ status: 'idle' }, true);
  }

  async function findOtherMeals(today: LocalDate): Promise<void> {
    const previous = results.getState();
    if (previous) await runSearch(previous.query, today, previous);
  }

  function retainOpenedRecipe(recipe: Recipe): void {
    const recipes = uniqBy([recipe, ...(openedRecipes.getState() ?? [])], 'id');
    void openedRecipes.saveValue(recipes.slice(0, MAX_OPENED_RECIPE_COUNT));
  }

  return {
    search,
    results,
    openedRecipes,
    findMeals: (query, today) => runSearch(query, today, null),
    findOtherMeals,
    retainOpenedRecipe,
  };
}
