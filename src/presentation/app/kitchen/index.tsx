import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { searchInventory } from '@domain/inventory/search-inventory';
import { SearchField } from '@presentation/base/forms/search-field';
import { useDeleteItem } from '@presentation/base/hooks/use-delete-item';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useToday } from '@presentation/base/hooks/use-today';
import { GroupedList } from '@presentation/base/layout/grouped-list';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { TabHeader } from '@presentation/base/layout/tab-header';
import { SPACE } from '@presentation/base/theme/tokens';
import { FLOATING_BUTTONS_HEIGHT } from '@presentation/base/widgets/floating-buttons';
import { OfflineBanner } from '@presentation/base/widgets/offline-banner';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { groupByLocation, sortInventory } from './arrange-inventory';
import { ExpiringFoodBanner } from './expiring-food-banner';
import { FloatingActions } from './floating-actions';
import { InventoryRow } from './inventory-row';
import { KitchenEmptyState } from './kitchen-empty-state';
import { UnfinishedReviewBanner } from './unfinished-review-banner';

function KitchenBanners(): ReactElement {
  return (
    <View style={styles.banners}>
      <OfflineBanner message={strings.kitchen.offline} />
      <UnfinishedReviewBanner />
      <ExpiringFoodBanner />
    </View>
  );
}

export function KitchenScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const inventory = useFocusedHousehold((snapshot) => snapshot.inventory);
  const [searchText, setSearchText] = useState('');
  // The typed character is painted first, and the list follows.
  const query = useDeferredValue(searchText);

  const sortedItems = useMemo(() => sortInventory(inventory, today), [inventory, today]);
  const groups = useMemo(() => groupByLocation(searchInventory(sortedItems, query)), [sortedItems, query]);
  const deleteItem = useDeleteItem();
  const editItem = useCallback(
    (item: InventoryItem) => navigation.navigate('EditItem', { itemId: item.id }),
    [navigation],
  );
  const banners = query === '' ? <KitchenBanners /> : null;

  return (
    <Screen
      header={
        <TabHeader
          title={strings.screenTitles.Kitchen}
          subtitle={strings.kitchen.describeCount(inventory.length)}
        />
      }
    >
      <View style={styles.search}>
        <SearchField label={strings.kitchen.search} value={searchText} onChange={setSearchText} />
      </View>
      {groups.some((group) => group.rows.length > 0) ? (
        <GroupedList
          groups={groups}
          header={banners}
          renderGroupHeader={({ key, rows }) => (
            <SectionHeader title={strings.terms.locations[key]} count={rows.length} />
          )}
          renderRow={(item) => (
            <InventoryRow item={item} today={today} onEdit={editItem} onDelete={deleteItem} />
          )}
          bottomPadding={FLOATING_BUTTONS_HEIGHT}
        />
      ) : (
        <ScreenScrollView contentContainerStyle={styles.emptyContent}>
          {banners}
          <KitchenEmptyState query={query.trim()} />
        </ScreenScrollView>
      )}
      <FloatingActions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingTop: 2, paddingBottom: SPACE.sm },
  banners: { gap: SPACE.sm, paddingTop: SPACE.xs },
  emptyContent: { paddingBottom: FLOATING_BUTTONS_HEIGHT },
});
