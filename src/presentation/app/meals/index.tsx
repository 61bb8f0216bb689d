import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { TabHeader } from '@presentation/base/layout/tab-header';
import { strings } from '@presentation/i18n/strings';
import { SearchForm } from './search-form';
import { SearchOutcome } from './search-outcome';
import { useAutoSearch } from './use-auto-search';
import { useMealSearch } from './use-meal-search';

export function MealsScreen(): ReactElement {
  const { query, search, updateFilters, findMeals } = useMealSearch();
  const isLoading = search.status === 'loading';
  useAutoSearch(findMeals);

  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  useEffect(() => {
    if (isLoading) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isLoading]);

  return (
    <Screen
      header={
        <TabHeader title={strings.screenTitles.Meals} subtitle={strings.meals.describeHousehold(query)} />
      }
    >
      <ScreenScrollView ref={scrollViewRef}>
        <SearchForm filters={query} isLoading={isLoading} onChange={updateFilters} onSubmit={findMeals} />
        <SearchOutcome query={query} search={search} onSearch={findMeals} />
      </ScreenScrollView>
    </Screen>
  );
}
