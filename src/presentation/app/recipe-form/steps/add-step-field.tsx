import { useMemo, useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { TextInput as NativeTextInput } from 'react-native';
import { parseSteps } from '@domain/parsing/parse-steps';
import { LIMITS } from '@domain/validation/limits';
import { FieldError } from '@presentation/base/forms/field';
import { TextInput } from '@presentation/base/forms/text-input';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';
import { usePendingText } from '../use-pending-text';
import type { RecipeForm } from '../use-recipe-form';
import { AUTO_GROW_PROPS } from '@presentation/base/forms/auto-grow-props';

interface AddStepFieldProps {
  form: RecipeForm;
  rowCount: number;
  onAdd: (steps: string[]) => void;
}

export function AddStepField({ form, rowCount, onAdd }: AddStepFieldProps): ReactElement {
  const { recipeForm, quickAdd } = strings;
  const inputRef = useRef<NativeTextInput>(null);
  const { errors } = useFormState({ control: form.control, name: 'steps' });
  const { text, isRejected, setText } = usePendingText(form, 'pendingSteps');
  const result = useMemo(() => parseSteps(text), [text]);
  const steps = result.ok ? result.value : [];
  const capacity = LIMITS.stepCount - rowCount;
  const exceedsLimit = steps.length > capacity;

  function getErrorMessage(): string | undefined {
    if (!result.ok) return quickAdd.listProblems[result.failure];
    if (exceedsLimit) return recipeForm.describeStepLimit(capacity);
    if (isRejected) return quickAdd.notAdded;
    return errors.steps && rowCount === 0 ? recipeForm.stepsRequired : undefined;
  }

  function addSteps(): void {
    inputRef.current?.focus();
    if (steps.length === 0 || exceedsLimit) return;
    setText('');
    onAdd(steps);
  }

  const errorMessage = getErrorMessage();
  return (
    <>
      <TextInput
        {...AUTO_GROW_PROPS}
        ref={inputRef}
        label={recipeForm.addStep}
        placeholder={recipeForm.stepPlaceholder}
        value={text}
        onChangeText={setText}
        isInvalid={errorMessage !== undefined}
      />
      <FieldError message={errorMessage} />
      <Button
        label={recipeForm.describeAddSteps(steps.length)}
        icon="add"
        variant="tonal"
        onPress={addSteps}
      />
    </>
  );
}
