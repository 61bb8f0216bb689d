import type { ReactElement } from 'react';
import { getUsualLocation, toTypedFood } from '@domain/inventory/typed-food';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { useAddToKitchen } from '@presentation/base/hooks/use-add-to-kitchen';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useMergePreview } from '@presentation/base/hooks/use-merge-preview';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { ItemFields } from '@presentation/base/item-form/item-fields';
import type { ItemFormOutput } from '@presentation/base/item-form/item-form-schema';
import { useItemForm } from '@presentation/base/item-form/use-item-form';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { QuickAddField } from '@presentation/base/quick-add/quick-add-field';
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
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const addItem = useSingleFlight(async (values: ItemFormOutput) => {
    // The screen can still be tapped while it animates out.
    if (!navigation.isFocused()) return;
    const incomingItems = [{ ...values, source: 'manual' as const }];
    if (previewMerge(incomingItems)[0]?.type === 'overflow') {
      form.setError('quantity', { message: 'overflow' }, { shouldFocus: true });
    } else if (await addToKitchen(incomingItems)) {
      allowLeaving();
      navigation.goBack();
    }
  });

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

  return (
    <Screen
      header={<StackHeader title={strings.screenTitles.AddItem} dismissal="close" />}
      footer={<Button label={strings.item.submit} onPress={form.handleSubmit(addItem)} />}
    >
      <ScreenScrollView>
        <QuickAddField
          label={strings.item.quickAdd}
          placeholder={strings.item.quickAddPlaceholder}
          onAdd={addLines}
        />
        <SectionHeader title={strings.item.withDetails} />
        <ItemFields form={form} />
      </ScreenScrollView>
    </Screen>
  );
}
