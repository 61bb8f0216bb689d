import { useState } from 'react';
import type { StorageLocation } from '@domain/inventory/location';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { parseQuantity } from '@domain/parsing/parse-quantity';
import { useAddToKitchen } from '@presentation/base/hooks/use-add-to-kitchen';
import type { ItemForm } from '@presentation/base/item-form/use-item-form';
import { applyDetails, type ItemDetails } from './apply-details';

interface LineAdder {
  /** Resolves to whether the lines were added. */
  addLines: (lines: ParsedLine[]) => Promise<boolean>;
  hasAddedLines: boolean;
}

/** Adds quick add's lines. While `form` has no name, the values chosen in it describe those lines. */
export function useAddLines(form: ItemForm, fixedLocation: StorageLocation | undefined): LineAdder {
  const addToKitchen = useAddToKitchen();
  const [hasAddedLines, setHasAddedLines] = useState(false);

  async function addLinesWithDetails(lines: ParsedLine[], details: ItemDetails): Promise<boolean> {
    const isAdded = await addToKitchen(lines.map((line) => applyDetails(line, details)));
    if (isAdded) setHasAddedLines(true);
    return isAdded;
  }

  async function addLines(lines: ParsedLine[]): Promise<boolean> {
    const values = form.getValues();
    if (values.name.trim() !== '') return addLinesWithDetails(lines, { location: fixedLocation });

    const quantity = parseQuantity(values.quantity);
    if (!quantity.ok) {
      await form.trigger('quantity', { shouldFocus: true });
      return false;
    }
    const isAdded = await addLinesWithDetails(lines, {
      quantity: quantity.value,
      unit: form.getFieldState('unit').isTouched ? values.unit : undefined,
      location: form.getFieldState('location').isTouched ? values.location : fixedLocation,
      bestBefore: values.bestBefore,
    });
    if (isAdded) form.reset({ ...form.formState.defaultValues, name: '' });
    return isAdded;
  }

  return { addLines, hasAddedLines };
}
