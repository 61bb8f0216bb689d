import { useMemo } from 'react';
import { searchFoodNames } from '@domain/food/search-foods';
import { rankByFrequency } from '@domain/inventory/household-foods';
import { useSession } from '@presentation/base/hooks/use-session';

const SUGGESTION_COUNT = 8;

/** Returns food names that complete `query`, this household's own foods first. */
export function useFoodSuggestions(query: string): string[] {
  const { household } = useSession();

  return useMemo(() => {
    if (query.trim() === '') return [];
    const { inventory, pastInventory } = household.getState();
    const householdNames = rankByFrequency([...pastInventory, ...inventory]).map((item) => item.name);
    return searchFoodNames(query, householdNames, SUGGESTION_COUNT);
  }, [household, query]);
}
