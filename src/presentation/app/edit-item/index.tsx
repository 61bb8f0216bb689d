import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';
import { normalizeName } from '@domain/food/normalize-name';
import { putRow } from '@domain/household/row-change';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useDeleteItem } from '@presentation/base/hooks/use-delete-item';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { ItemFields } from '@presentation/base/item-form/item-fields';
import type { ItemFormOutput } from '@presentation/base/item-form/item-form-schema';
import { useItemForm } from '@presentation/base/item-form/use-item-form';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

function EditItemForm({ item, onDone }: { item: InventoryItem; onDone: () => void }): ReactElement {
  const commitChanges = useCommit();
  const deleteItem = useDeleteItem();
  const form = useItemForm(item);
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const leaveAfter = useSingleFlight(async (save: () => Promise<boolean>) => {
    if (!(await save())) return;
    allowLeaving();
    onDone();
  });

  function saveItem(values: ItemFormOutput): Promise<boolean> {
    // Only edited fields are written, which keeps what another device changed in the meantime.
    const editedItem = { ...item, ...pick(values, Object.keys(dirtyFields)) };
    return commitChanges([
      putRow('inventory', { ...editedItem, normalizedName: normalizeName(editedItem.name) }),
    ]);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={strings.screenTitles.EditItem}
          dismissal="close"
          action={
            <IconButton
              label={strings.common.delete}
              icon="trash-outline"
              color="danger"
              onPress={() => leaveAfter(() => deleteItem(item))}
            />
          }
        />
      }
      footer={
        <Button
          label={strings.common.save}
          onPress={form.handleSubmit((values) => leaveAfter(() => saveItem(values)))}
        />
      }
    >
      <ScreenScrollView>
        <ItemFields form={form} />
      </ScreenScrollView>
    </Screen>
  );
}

export function EditItemScreen({ navigation, route }: StackScreenProps<'EditItem'>): ReactElement {
  const storedItem = useHousehold((snapshot) =>
    snapshot.inventory.find(({ id }) => id === route.params.itemId),
  );
  // The form outlives the row, so that a deletion on another device does not discard what is being typed.
  const [item, setItem] = useState(storedItem);
  if (storedItem && storedItem !== item) setItem(storedItem);

  if (item)
    return (
      <EditItemForm key={item.id} item={item} onDone={() => navigation.isFocused() && navigation.goBack()} />
    );
  return (
    <Screen header={<StackHeader title={strings.screenTitles.EditItem} dismissal="close" />}>
      <EmptyState picture="magnifier" title={strings.item.missingTitle} />
    </Screen>
  );
}
