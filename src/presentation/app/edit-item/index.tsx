import { useState, type ReactElement } from 'react';
import { toLocalDate } from '@domain/calendar/local-date';
import { formatInlineFoodName } from '@domain/food/inflect-name';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { planItemEdit } from '@domain/inventory/plan-item-edit';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useDeleteItem } from '@presentation/base/hooks/use-delete-item';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useHousehold, useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { pickEditedValues, submitItemForm } from '@presentation/base/item-form/form-actions';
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
  const { household, adapters } = useSession();
  const commitChanges = useCommit();
  const deleteItem = useDeleteItem();
  const form = useItemForm(item);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const leaveAfter = useSingleFlight(async (save: () => Promise<boolean>) => {
    if (!(await save())) return;
    allowLeaving();
    onDone();
  });

  function saveItem(values: ItemFormOutput): Promise<boolean> {
    // Only edited fields are written, which keeps what another device changed in the meantime.
    const editedItem = { ...item, ...pickEditedValues(form, values) };
    const { changes, isMerged } = planItemEdit(household.getState().inventory, editedItem, {
      today: toLocalDate(new Date()),
      createId: adapters.createId,
    });
    const undoMessage = strings.item.describeMerged(formatInlineFoodName(editedItem.name));
    return commitChanges(changes, isMerged ? { undoMessage } : {});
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
          onPress={() => submitItemForm(form, (values) => leaveAfter(() => saveItem(values)))}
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
