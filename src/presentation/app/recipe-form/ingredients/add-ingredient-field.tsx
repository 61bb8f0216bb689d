import { useMemo, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { parseList } from '@domain/parsing/parse-list';
import { LIMITS } from '@domain/validation/limits';
import { FieldError } from '@presentation/base/forms/field';
import { QuickAddField } from '@presentation/base/quick-add/quick-add-field';
import { strings } from '@presentation/i18n/strings';
import { usePendingText } from '../use-pending-text';
import type { RecipeForm } from '../use-recipe-form';

interface AddIngredientFieldProps {
  form: RecipeForm;
  rowCount: number;
  onAdd: (lines: ParsedLine[]) => void;
}

export function AddIngredientField({ form, rowCount, onAdd }: AddIngredientFieldProps): ReactElement {
  const { recipeForm, quickAdd } = strings;
  const { errors } = useFormState({ control: form.control, name: 'ingredients' });
  const { text, isRejected, setText } = usePendingText(form, 'pendingIngredients');
  const list = useMemo(() => parseList(text), [text]);
  const results = list.ok ? list.value.map(({ result }) => result) : [];
  const capacity = LIMITS.ingredientCount - rowCount;
  const exceedsLimit = results.filter(({ ok }) => ok).length > capacity;

  function getErrorMessage(): string | undefined {
    if (exceedsLimit) return recipeForm.describeIngredientLimit(capacity);
    if (isRejected) {
      const failure = results.find((result) => !result.ok)?.failure;
      return failure ? quickAdd.lineProblems[failure] : quickAdd.notAdded;
    }
    return errors.ingredients && rowCount === 0 ? recipeForm.ingredientsRequired : undefined;
  }

  function addLines(lines: ParsedLine[]): boolean {
    if (exceedsLimit) return false;
    onAdd(lines);
    return true;
  }

  const errorMessage = getErrorMessage();
  return (
    <>
      <QuickAddField
        label={recipeForm.addIngredient}
        placeholder={recipeForm.ingredientPlaceholder}
        textState={[text, setText]}
        isInvalid={errorMessage !== undefined}
        onAdd={addLines}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
