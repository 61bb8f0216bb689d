import type { ReactElement } from 'react';
import { getUsualLocation, toTypedFood } from '@domain/inventory/typed-food';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { FieldError } from '@presentation/base/forms/field';
import { useAddToKitchen } from '@presentation/base/hooks/use-add-to-kitchen';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useMergePreview } from '@presentation/base/hooks/use-merge-preview';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { submitItemForm } from '@presentation/base/item-form/form-actions';
import { ItemFields } from '@presentation/base/item-form/item-fields';
import type { ItemFormOutput } from '@presentation/base/item-form/item-form-schema';
import { useItemForm } from '@presentation/base/item-form/use-item-form';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { QuickAddField } from '@presentation/base/quick-add/quick-add-field';
import { usePendingLines } from '@presentation/base/quick-add/use-pending-lines';
import { Button } from '@presentation/base/widgets/button';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useItemPresets } from './use-item-presets';

export function AddItemScreen({ navigation, route }: StackScreenProps<'AddItem'>): ReactElement {
  const addToKitchen = useAddToKitchen();
  const previewMerge = useMergePreview();
  const fixedLocation = route.params?.location;

  const form = useItemForm({
    name: route.params?.name ?? '',
    quantity: null,
    unit: 'pcs',
    location: fixedLocation ?? 'fridge',
    bestBefore: null,
  });
  useItemPresets(form, fixedLocation);
  const { textState, hasPendingText, errorMessage, addPendingLines } = usePendingLines(addLines);
  const allowLeaving = useDiscardGuard(form.formState.isDirty || hasPendingText);

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function addItem(values: ItemFormOutput): Promise<void> {
    const incomingItems = [{ ...values, source: 'manual' as const }];
    if (previewMerge(incomingItems)[0]?.type === 'overflow') {
      form.setError('quantity', { message: 'overflow' }, { shouldFocus: true });
    } else if (await addToKitchen(incomingItems)) {
      closeScreen();
    }
  }

  async function addLines(lines: ParsedLine[]): Promise<boolean> {
    return addToKitchen(
      lines.map((line) => ({
        ...toTypedFood(line),
        location: fixedLocation ?? getUsualLocation(line.name),
        bestBefore: null,
        source: 'manual',
      })),
    );
  }

  const submitScreen = useSingleFlight(async () => {
    // The screen can still be tapped while it animates out.
    if (!navigation.isFocused() || !(await addPendingLines())) return;
    const hasOnlyQuickAddText = hasPendingText && form.getValues('name').trim() === '';
    if (hasOnlyQuickAddText) closeScreen();
    else await submitItemForm(form, addItem);
  });

  return (
    <Screen
      header={<StackHeader title={strings.screenTitles.AddItem} dismissal="close" />}
      footer={<Button label={strings.item.submit} onPress={submitScreen} />}
    >
      <ScreenScrollView>
        <QuickAddField
          label={strings.item.quickAdd}
          placeholder={strings.item.quickAddPlaceholder}
          textState={textState}
          isInvalid={errorMessage !== undefined}
          onAdd={addLines}
        />
        <FieldError message={errorMessage} />
        <SectionHeader title={strings.item.withDetails} />
        <ItemFields form={form} />
      </ScreenScrollView>
    </Screen>
  );
}
