import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { SearchField } from '@presentation/base/forms/search-field';
import { GroupedList } from '@presentation/base/layout/grouped-list';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { TabHeader } from '@presentation/base/layout/tab-header';
import { RecipeRow } from '@presentation/base/recipes/recipe-row';
import { SortChip } from '@presentation/base/recipes/sort-chip';
import { SPACE } from '@presentation/base/theme/tokens';
import {
  FLOATING_BUTTONS_HEIGHT,
  FloatingButton,
  FloatingButtons,
} from '@presentation/base/widgets/floating-buttons';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { strings } from '@presentation/i18n/strings';
import { SavedEmptyState } from './saved-empty-state';
import { SEGMENTS, SORT_ORDERS, useSavedRecipes, type SavedFilters, type Segment } from './use-saved-recipes';

const DEFAULT_FILTERS: SavedFilters = { segment: 'favorites', query: '', sortOrder: 'newest' };

export function SavedScreen(): ReactElement {
  const navigation = useNavigation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const { visibleRecipes, totalCounts, matchCounts } = useSavedRecipes(filters);

  const selectSegment = (segment: Segment): void => setFilters({ ...filters, segment });
  const openRecipe = useCallback(
    (recipe: Recipe) => navigation.navigate('Recipe', { recipeId: recipe.id }),
    [navigation],
  );

  function openRecipeForm(): void {
    // With these filters, the new recipe is the first row when the user returns.
    setFilters({ ...DEFAULT_FILTERS, segment: 'own' });
    navigation.navigate('NewRecipe');
  }

  return (
    <Screen
      header={
        <TabHeader
          title={strings.screenTitles.Saved}
          subtitle={strings.saved.describeCounts(totalCounts.favorites, totalCounts.own)}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={strings.saved.segmentsLabel}
          options={SEGMENTS}
          optionLabels={strings.saved.segments}
          value={filters.segment}
          onChange={selectSegment}
        />
        <SearchField
          label={strings.saved.search}
          value={filters.query}
          onChange={(query) => setFilters({ ...filters, query })}
        />
      </View>
      {visibleRecipes.length > 0 ? (
        <GroupedList
          key={filters.segment}
          groups={[{ key: filters.segment, rows: visibleRecipes }]}
          renderGroupHeader={({ rows }) => (
            <SectionHeader
              title={strings.saved.describeCount(rows.length)}
              action={
                <SortChip
                  orders={SORT_ORDERS}
                  orderLabels={strings.saved.sortOrders}
                  value={filters.sortOrder}
                  onChange={(sortOrder) => setFilters({ ...filters, sortOrder })}
                />
              }
            />
          )}
          renderRow={(recipe) => <RecipeRow recipe={recipe} onPress={openRecipe} />}
          bottomPadding={FLOATING_BUTTONS_HEIGHT}
        />
      ) : (
        <ScreenScrollView contentContainerStyle={styles.emptyContent}>
          <SavedEmptyState
            segment={filters.segment}
            query={filters.query.trim()}
            matchCounts={matchCounts}
            onSegmentChange={selectSegment}
          />
        </ScreenScrollView>
      )}
      <FloatingButtons>
        <FloatingButton label={strings.saved.newRecipe} icon="add" onPress={openRecipeForm} />
      </FloatingButtons>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  emptyContent: { paddingBottom: FLOATING_BUTTONS_HEIGHT },
});
