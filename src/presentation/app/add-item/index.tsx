import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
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
import { useAddLines } from './use-add-lines';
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
  const { addLines, hasAddedLines } = useAddLines(form, fixedLocation);
  const { textState, hasPendingText, errorMessage, addPendingLines } = usePendingLines(addLines);
  const hasEdits = form.formState.isDirty || hasPendingText;
  const allowLeaving = useDiscardGuard(hasEdits);
  const hasName = useWatch({ control: form.control, name: 'name' }).trim() !== '';
  const isDone = hasAddedLines && !hasEdits && !hasName;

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

  const submitScreen = useSingleFlight(async () => {
    // The screen can still be tapped while it animates out.
    if (!navigation.isFocused() || !(await addPendingLines())) return;
    const hasOnlyQuickAddText = hasPendingText && !hasName;
    if (isDone || hasOnlyQuickAddText) closeScreen();
    else await submitItemForm(form, addItem);
  });

  return (
    <Screen
      header={<StackHeader title={strings.screenTitles.AddItem} dismissal="close" />}
      footer={<Button label={isDone ? strings.common.done : strings.item.submit} onPress={submitScreen} />}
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
