import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { parseList } from '@domain/parsing/parse-list';
import { AUTO_GROW_PROPS } from '@presentation/base/forms/auto-grow-props';
import { FieldError } from '@presentation/base/forms/field';
import { TextInput } from '@presentation/base/forms/text-input';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';
import { FoodSuggestions } from './food-suggestions';
import { ParsedEntries } from './parsed-entries';

interface QuickAddFieldProps {
  label: string;
  placeholder?: string;
  /** Returning false means that nothing was added, and keeps the text in the field. */
  onAdd: (lines: ParsedLine[]) => boolean | Promise<boolean>;
  /** "above" suits a field at the bottom of the screen. */
  previewPosition?: 'above' | 'below';
  autoFocus?: boolean;
  isInvalid?: boolean;
  /** Makes the field controlled, for a parent that saves text which has not been added yet. */
  textState?: [text: string, setText: (text: string) => void];
}

/** Reads "2 lemons" or a pasted list, shows what it understood, and suggests names. */
export const QuickAddField = memo(function QuickAddField({
  label,
  placeholder = label,
  onAdd,
  previewPosition = 'below',
  autoFocus,
  isInvalid,
  textState,
}: QuickAddFieldProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const localTextState = useState('');
  const [text, setText] = textState ?? localTextState;
  const [submittedText, setSubmittedText] = useState('');

  const list = useMemo(() => parseList(text), [text]);
  const entries = list.ok ? list.value : [];
  const lines = entries.flatMap(({ result }) => (result.ok ? [result.value] : []));
  const singleLine = entries.length === 1 ? lines[0] : undefined;
  // A single line is unfinished while it is being typed ("2"), so its error waits for a submit.
  const isPreviewVisible =
    entries.length > 1 || lines.length > 0 || (entries.length > 0 && text === submittedText);

  const addLines = useSingleFlight(async (addedLines: ParsedLine[]) => {
    setSubmittedText(text);
    if (addedLines.length === 0) return;
    inputRef.current?.focus();

    // Lines that were not understood stay in the field to be corrected.
    const remainingText = entries.flatMap((entry) => (entry.result.ok ? [] : [entry.text])).join('\n');
    setText(remainingText);
    setSubmittedText(remainingText);
    if (!(await onAdd(addedLines))) setText(text);
  });

  // react-native-web ignores submitBehavior, and would insert a line break.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    void addLines(lines);
  }

  return (
    <View style={[styles.container, previewPosition === 'above' && styles.reversed]}>
      <TextInput
        ref={inputRef}
        label={label}
        placeholder={placeholder}
        icon="add"
        value={text}
        onChangeText={setText}
        // A single-line input would join the lines of a pasted list.
        multiline
        // This is the initial height in a browser, but the maximum height on a phone.
        numberOfLines={Platform.OS === 'web' ? 1 : undefined}
        submitBehavior={text.trim() === '' ? 'blurAndSubmit' : 'submit'}
        enterKeyHint="done"
        autoCapitalize="none"
        autoFocus={autoFocus}
        isInvalid={isInvalid}
        onSubmitEditing={() => addLines(lines)}
        onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
        style={[AUTO_GROW_PROPS.style, styles.input]}
        trailing={
          lines.length > 0 && (
            <View style={styles.submit}>
              <Chip
                label={strings.common.add}
                accessibilityLabel={strings.quickAdd.describeAddAll(lines.length)}
                isSelected
                onPress={() => addLines(lines)}
              />
            </View>
          )
        }
      />
      {!list.ok && <FieldError message={strings.quickAdd.listProblems[list.failure]} />}
      {singleLine && (
        <FoodSuggestions
          query={singleLine.name}
          describeAction={strings.common.describeAdd}
          onSelect={(name) => addLines([{ ...singleLine, name }])}
        />
      )}
      {isPreviewVisible && <ParsedEntries entries={entries} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: 6 },
  reversed: { flexDirection: 'column-reverse' },
  input: { maxHeight: 96 },
  submit: { paddingRight: 6 },
});
