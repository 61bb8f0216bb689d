import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseNameWithAmount } from '@domain/inventory/typed-food';
import { editShoppingItem } from '@domain/shopping/edit-shopping-list';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { listItemAmounts } from '@domain/shopping/shopping-list';
import { FormTextField } from '@presentation/base/forms/form-text-field';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { confirmDiscard } from '@presentation/base/hooks/use-discard-guard';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { Sheet } from '@presentation/base/layout/sheet';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';
import { AmountFields } from './amount-fields';
import { SourceList } from './source-list';
import { useShoppingItemForm, type ShoppingItemValues } from './use-shopping-item-form';

interface ItemSheetProps {
  initialItem: ShoppingItem;
  onDelete: (item: ShoppingItem) => Promise<boolean>;
  onClose: () => void;
}

export function ItemSheet({ initialItem, onDelete, onClose }: ItemSheetProps): ReactElement {
  const navigation = useNavigation();
  const commitChanges = useCommit();
  const items = useHousehold((snapshot) => snapshot.shopping);
  // The fallback keeps the form open when another device deletes the row.
  const item = items.find(({ id }) => id === initialItem.id) ?? initialItem;
  const form = useShoppingItemForm(initialItem);
  const { isDirty, defaultValues } = form.formState;

  const commitAndClose = useSingleFlight(async (commitEdit: () => Promise<boolean>) => {
    if (await commitEdit()) onClose();
  });

  function saveItem(values: ShoppingItemValues): Promise<boolean> {
    // The fields hold rounded quantities, which must not overwrite an exact total that was not edited.
    const hasEditedAmounts = !isEqual(form.getValues('amounts'), defaultValues?.amounts);
    const amounts = hasEditedAmounts ? values.amounts : listItemAmounts(item);
    const typedFood = hasEditedAmounts || values.name === item.name ? null : parseNameWithAmount(values.name);
    const edit = typedFood ? { name: typedFood.name, amounts: [typedFood] } : { name: values.name, amounts };
    return commitChanges(editShoppingItem(items, item, edit));
  }

  async function requestClose(): Promise<boolean> {
    const canClose = !isDirty || (await confirmDiscard());
    if (canClose) onClose();
    return canClose;
  }

  async function openRecipe(recipeId: string): Promise<void> {
    if (await requestClose()) navigation.navigate('Recipe', { recipeId });
  }

  return (
    <Sheet
      title={strings.screenTitles.EditItem}
      onClose={requestClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label={strings.common.delete}
            icon="trash-outline"
            variant="danger"
            onPress={() => commitAndClose(() => onDelete(item))}
          />
          <Button
            label={strings.common.save}
            style={styles.saveButton}
            onPress={form.handleSubmit((values) => commitAndClose(() => saveItem(values)))}
          />
        </View>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={strings.item.name}
        errorMessages={strings.errors.name}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <AmountFields control={form.control} />
      {item.sources.length > 0 && <SourceList sources={item.sources} onOpenRecipe={openRecipe} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  saveButton: { flexGrow: 1 },
});
