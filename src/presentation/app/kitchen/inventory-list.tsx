import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { StorageLocation } from '@domain/inventory/location';
import { searchInventory } from '@domain/inventory/search-inventory';
import { useDeleteItem } from '@presentation/base/hooks/use-delete-item';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useToday } from '@presentation/base/hooks/use-today';
import type { RowGroup } from '@presentation/base/layout/flatten-groups';
import { GroupedList } from '@presentation/base/layout/grouped-list';
import { ScreenScrollView } from '@presentation/base/layout/screen';
import { SPACE } from '@presentation/base/theme/tokens';
import { FLOATING_BUTTONS_HEIGHT } from '@presentation/base/widgets/floating-buttons';
import { OfflineBanner } from '@presentation/base/widgets/offline-banner';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { groupByLocation, sortInventory } from './arrange-inventory';
import { ExpiringFoodBanner } from './expiring-food-banner';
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

function renderLocationHeader({ key, rows }: RowGroup<StorageLocation, InventoryItem>): ReactElement {
  return <SectionHeader title={strings.terms.locations[key]} count={rows.length} />;
}

export function InventoryList({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const inventory = useFocusedHousehold((snapshot) => snapshot.inventory);

  const sortedItems = useMemo(() => sortInventory(inventory, today), [inventory, today]);
  const groups = useMemo(() => groupByLocation(searchInventory(sortedItems, query)), [sortedItems, query]);
  const deleteItem = useDeleteItem();
  const editItem = useCallback(
    (item: InventoryItem) => navigation.navigate('EditItem', { itemId: item.id }),
    [navigation],
  );
  const renderRow = useCallback(
    (item: InventoryItem) => (
      <InventoryRow item={item} today={today} onEdit={editItem} onDelete={deleteItem} />
    ),
    [today, editItem, deleteItem],
  );
  const banners = query === '' ? <KitchenBanners /> : null;

  if (groups.every((group) => group.rows.length === 0)) {
    return (
      <ScreenScrollView contentContainerStyle={styles.emptyContent}>
        {banners}
        <KitchenEmptyState query={query.trim()} />
      </ScreenScrollView>
    );
  }
  return (
    <GroupedList
      groups={groups}
      header={banners}
      renderGroupHeader={renderLocationHeader}
      renderRow={renderRow}
      bottomPadding={FLOATING_BUTTONS_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACE.sm, paddingTop: SPACE.xs },
  emptyContent: { paddingBottom: FLOATING_BUTTONS_HEIGHT },
});
