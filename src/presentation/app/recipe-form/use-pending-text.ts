import { useController } from 'react-hook-form';
import { detectWholeRecipe } from '@application/recipe-form/add-parsed-text';
import { fillForm } from './fill-form';
import type { RecipeForm } from './use-recipe-form';

interface PendingText {
  text: string;
  /** True from a Save that could not add the text until the next edit. */
  isRejected: boolean;
  setText: (text: string) => void;
}

function countLines(text: string): number {
  return text.split('\n').length;
}

/** Binds an add field to the form. A whole recipe that is pasted into it fills every section. */
export function usePendingText(form: RecipeForm, name: 'pendingIngredients' | 'pendingSteps'): PendingText {
  const { field, fieldState } = useController({ control: form.control, name });

  function setText(nextText: string): void {
    // Typing adds at most one line per change.
    const isPasted = countLines(nextText) > countLines(field.value) + 1;
    const recipe = isPasted ? detectWholeRecipe(nextText) : null;
    // field.onChange would validate again after a failed Save, and reject text that is still being typed.
    form.setValue(name, nextText);
    if (fieldState.invalid) form.clearErrors(name);
    if (recipe) fillForm(form, recipe, { [name]: '' });
  }

  return { text: field.value, isRejected: fieldState.invalid, setText };
}
