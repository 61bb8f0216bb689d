import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MealResults } from '@application/meals/meals-store';
import type { MealFilters } from '@domain/recipe/meal-query';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { useSession } from '@presentation/base/hooks/use-session';
import { useToday } from '@presentation/base/hooks/use-today';
import { SortChip } from '@presentation/base/recipes/sort-chip';
import { SPACE } from '@presentation/base/theme/tokens';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { formatNearDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';
import { ClassicsSection } from './classics-section';
import { MealCards } from './meal-cards';
import { NoMatch } from './no-match';
import { SORT_ORDERS, useMealSummaries, type SortOrder } from './use-meal-summaries';

interface ResultSectionsProps {
  results: MealResults;
  /** The form's current values, which may differ from `results.query`. */
  filters: MealFilters;
  sortOrder: SortOrder;
  onSortOrderChange: (order: SortOrder) => void;
  onSearch: (filters: MealFilters) => void;
}

export function ResultSections({
  results,
  filters,
  sortOrder,
  onSortOrderChange,
  onSearch,
}: ResultSectionsProps): ReactElement {
  const { meals } = useSession();
  const isOnline = useIsOnline();
  const { isNarrow } = useLayout();
  const today = useToday();
  const { suggestions, classics } = useMealSummaries(results, sortOrder);
  const { query, date, isExhausted } = results;

  const isCurrent = date === today && query.mealType === filters.mealType && query.time === filters.time;
  const outdatedText = strings.meals.describeOutdated(
    query,
    date === today ? null : formatNearDate(date, today),
  );
  const searchAnyTime = (): void => onSearch({ mealType: query.mealType, time: null });

  return (
    <View style={styles.sections}>
      {!isCurrent && (
        <View style={styles.spaced}>
          <Banner
            tone="caution"
            icon="time-outline"
            title={strings.meals.outdatedTitle}
            message={isOnline ? `${outdatedText} ${strings.meals.refreshHint}` : outdatedText}
          />
        </View>
      )}
      {isCurrent && isExhausted && (
        <View style={styles.spaced}>
          <Banner
            tone="info"
            icon="checkmark-done"
            title={strings.meals.exhaustedTitle}
            message={strings.meals.exhaustedHint}
          />
        </View>
      )}
      {suggestions.length > 0 ? (
        <View role="region" aria-label={strings.meals.suggestions}>
          <SectionHeader
            title={isNarrow ? strings.meals.suggestionsShort : strings.meals.suggestions}
            action={
              <SortChip
                orders={SORT_ORDERS}
                orderLabels={strings.meals.sortOrders}
                value={sortOrder}
                onChange={onSortOrderChange}
              />
            }
          />
          <MealCards summaries={suggestions} />
          {isCurrent && !isExhausted && (
            <Button
              label={strings.meals.showOthers}
              icon="shuffle"
              variant="outline"
              disabled={!isOnline}
              onPress={() => meals.findOtherMeals(today)}
              style={styles.spaced}
            />
          )}
        </View>
      ) : (
        <NoMatch filters={query} onSearchAnyTime={searchAnyTime} />
      )}
      <ClassicsSection summaries={classics} query={query} onSearchAnyTime={searchAnyTime} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.xs },
  spaced: { marginTop: SPACE.md },
});
