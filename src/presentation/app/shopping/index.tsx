import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useOfflineSubtitle } from '@presentation/base/hooks/use-offline-subtitle';
import { GroupedList } from '@presentation/base/layout/grouped-list';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { TabHeader } from '@presentation/base/layout/tab-header';
import { QuickAddField } from '@presentation/base/quick-add/quick-add-field';
import { SPACE } from '@presentation/base/theme/tokens';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { strings } from '@presentation/i18n/strings';
import { GroupHeader } from './group-header';
import { ItemSheet } from './item-sheet/item-sheet';
import { ShoppingEmptyState } from './shopping-empty-state';
import { ShoppingRow } from './shopping-row';
import { useShoppingActions } from './use-shopping-actions';
import { useShoppingGroups, type GroupKey } from './use-shopping-groups';

function CompletionBanner(): ReactElement {
  return (
    <Banner
      tone="primary"
      icon="checkmark-circle"
      title={strings.shopping.completeTitle}
      message={strings.shopping.completeHint}
    />
  );
}

export function ShoppingScreen(): ReactElement {
  const items = useFocusedHousehold((snapshot) => snapshot.shopping);
  const actions = useShoppingActions();
  const { groups, checkedGroupIds, deferRegrouping } = useShoppingGroups(items);
  const [editedItem, setEditedItem] = useState<ShoppingItem | null>(null);

  const checkedCount = items.filter((item) => item.checked).length;
  const uncheckedCount = items.length - checkedCount;
  const subtitle = useOfflineSubtitle(strings.shopping.describeCount(uncheckedCount));
  const shareButton = items.length > 0 && (
    <IconButton
      label={strings.shopping.share}
      icon="share-outline"
      disabled={uncheckedCount === 0}
      onPress={actions.shareList}
    />
  );

  const toggleItem = useCallback(
    (item: ShoppingItem, isChecked: boolean) => {
      deferRegrouping(item);
      actions.setChecked(item, isChecked);
    },
    [deferRegrouping, actions],
  );
  const renderGroupHeader = useCallback(
    ({ key }: { key: GroupKey }) => <GroupHeader groupKey={key} onClearChecked={actions.clearChecked} />,
    [actions],
  );
  const renderRow = useCallback(
    (item: ShoppingItem, groupKey: GroupKey) => (
      <ShoppingRow
        item={item}
        isInCheckedGroup={groupKey === 'checked'}
        onToggle={toggleItem}
        onEdit={setEditedItem}
        onDelete={actions.deleteItem}
        onMoveToKitchen={actions.moveItemToKitchen}
      />
    ),
    [toggleItem, actions],
  );

  return (
    <Screen
      header={<TabHeader title={strings.screenTitles.Shopping} subtitle={subtitle} actions={shareButton} />}
    >
      <View style={styles.quickAdd}>
        <QuickAddField
          label={strings.shopping.quickAdd}
          placeholder={strings.shopping.quickAddPlaceholder}
          onAdd={actions.addLines}
        />
      </View>
      {items.length > 0 ? (
        <GroupedList
          groups={groups}
          header={checkedGroupIds.size === items.length ? <CompletionBanner /> : null}
          renderGroupHeader={renderGroupHeader}
          renderRow={renderRow}
        />
      ) : (
        <ScreenScrollView>
          <ShoppingEmptyState />
        </ScreenScrollView>
      )}
      {checkedGroupIds.size > 0 && checkedCount > 0 && (
        <View style={styles.footer}>
          <Button
            label={strings.shopping.moveCheckedToKitchen}
            count={checkedCount}
            onPress={actions.moveCheckedToKitchen}
          />
        </View>
      )}
      {editedItem && (
        <ItemSheet
          initialItem={editedItem}
          onDelete={actions.deleteItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  quickAdd: { paddingHorizontal: SPACE.lg, paddingTop: 2, paddingBottom: SPACE.sm },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
