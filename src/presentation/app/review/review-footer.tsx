import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { toTypedFood, type TypedFood } from '@domain/inventory/typed-food';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { FieldError } from '@presentation/base/forms/field';
import { QuickAddField } from '@presentation/base/quick-add/quick-add-field';
import { usePendingLines } from '@presentation/base/quick-add/use-pending-lines';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

interface ReviewFooterProps {
  keptCount: number;
  pendingTextStore: StoreApi<string>;
  onAddFoods: (foods: readonly TypedFood[]) => void;
  onSubmit: () => void;
}

export function ReviewFooter({
  keptCount,
  pendingTextStore,
  onAddFoods,
  onSubmit,
}: ReviewFooterProps): ReactElement {
  function addLines(lines: ParsedLine[]): boolean {
    onAddFoods(lines.map(toTypedFood));
    return true;
  }

  const pendingText = useStore(pendingTextStore);
  const { textState, hasPendingText, errorMessage, addPendingLines } = usePendingLines(addLines, [
    pendingText,
    pendingTextStore.setState,
  ]);

  async function submitReview(): Promise<void> {
    if (await addPendingLines()) onSubmit();
  }

  return (
    <>
      <QuickAddField
        label={strings.review.quickAdd}
        previewPosition="above"
        textState={textState}
        isInvalid={errorMessage !== undefined}
        onAdd={addLines}
      />
      <FieldError message={errorMessage} />
      <Button
        label={strings.item.submit}
        count={hasPendingText ? undefined : keptCount}
        disabled={keptCount === 0 && !hasPendingText}
        onPress={submitReview}
      />
    </>
  );
}
