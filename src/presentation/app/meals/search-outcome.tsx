import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { MealResults, MealSearch } from '@application/meals/meals-store';
import { hasSameProfile, type MealFilters, type MealQuery } from '@domain/recipe/meal-query';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useSession } from '@presentation/base/hooks/use-session';
import { strings } from '@presentation/i18n/strings';
import { MealsSkeleton } from './results/meals-skeleton';
import { ResultSections } from './results/result-sections';
import type { SortOrder } from './results/use-meal-summaries';
import { SearchFailure } from './search-failure';
import { SearchPrompt } from './search-prompt';

interface SearchOutcomeProps {
  query: MealQuery;
  search: MealSearch;
  onSearch: (filters: MealFilters) => void;
}

/** "No match" is misleading for an empty kitchen, and no longer known to be true once food was added. */
function isObsoleteNoMatch(results: MealResults | null, itemCount: number): boolean {
  if (!results || results.recipes.length + results.classics.length > 0) return false;
  return itemCount === 0 || itemCount > results.itemCount;
}

/** Everything under the form: skeletons, a failure, the last results or the prompt. */
export function SearchOutcome({ query, search, onSearch }: SearchOutcomeProps): ReactElement {
  const lastResults = useStore(useSession().meals.results);
  const itemCount = useFocusedHousehold((snapshot) => snapshot.inventory.length);
  const [sortOrder, setSortOrder] = useState<SortOrder>('coverage');

  // Results for another profile are hidden, not labeled, because they can break a diet that was added since.
  const hasProfileChanged = lastResults !== null && !hasSameProfile(lastResults.query, query);
  const results = hasProfileChanged || isObsoleteNoMatch(lastResults, itemCount) ? null : lastResults;

  if (search.status === 'loading') return <MealsSkeleton label={strings.meals.finding} />;
  if (search.status === 'idle' && !results) {
    return (
      <SearchPrompt itemCount={itemCount} mealType={query.mealType} hasProfileChanged={hasProfileChanged} />
    );
  }
  return (
    <>
      {search.status === 'failed' && (
        <SearchFailure failure={search.failure} isCompact={results !== null} onRetry={search.retrySearch} />
      )}
      {results && (
        <ResultSections
          results={results}
          filters={query}
          sortOrder={sortOrder}
          onSortOrderChange={setSortOrder}
          onSearch={onSearch}
        />
      )}
    </>
  );
}
