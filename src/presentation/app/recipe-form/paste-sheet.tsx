import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseRecipeText, type ParsedRecipeText } from '@domain/parsing/parse-recipe-text';
import { FieldError } from '@presentation/base/forms/field';
import { TextInput } from '@presentation/base/forms/text-input';
import { guardClose } from '@presentation/base/hooks/use-discard-guard';
import { Sheet } from '@presentation/base/layout/sheet';
import { Button } from '@presentation/base/widgets/button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface PasteSheetProps {
  onSubmit: (recipe: ParsedRecipeText) => void;
  onClose: () => void;
}

export function PasteSheet({ onSubmit, onClose }: PasteSheetProps): ReactElement {
  const { recipeForm } = strings;
  const [text, setText] = useState('');
  const result = useMemo(() => parseRecipeText(text), [text]);
  const hasRows = result.ok && result.value.ingredients.length + result.value.steps.length > 0;

  function submitRecipe(): void {
    onClose();
    if (result.ok) onSubmit(result.value);
  }

  return (
    <Sheet
      title={recipeForm.paste}
      onClose={guardClose(text.trim() !== '', onClose)}
      footer={
        <>
          {result.ok ? (
            <Text
              variant="captionStrong"
              color={hasRows ? 'primary' : 'muted'}
              align="center"
              aria-live="polite"
            >
              {hasRows
                ? recipeForm.describeFound(result.value.ingredients.length, result.value.steps.length)
                : recipeForm.pasteEmpty}
            </Text>
          ) : (
            <FieldError message={strings.quickAdd.listProblems[result.failure]} />
          )}
          <Button label={recipeForm.pasteSubmit} disabled={!hasRows} onPress={submitRecipe} />
        </>
      }
    >
      <TextInput
        label={recipeForm.pasteLabel}
        placeholder={recipeForm.pastePlaceholder}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        textAlignVertical="top"
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200, maxHeight: 280 } });
