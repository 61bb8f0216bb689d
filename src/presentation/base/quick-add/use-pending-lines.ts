import { useState } from 'react';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { parseList } from '@domain/parsing/parse-list';
import { strings } from '@presentation/i18n/strings';

interface PendingLines {
  /** The `textState` prop of the QuickAddField. */
  textState: [text: string, setText: (text: string) => void];
  hasPendingText: boolean;
  /** Set from an `addPendingLines` that found invalid text until the next edit. */
  errorMessage: string | undefined;
  /** Resolves to false, and keeps the text, when a line is invalid or `onAdd` returns false. */
  addPendingLines: () => Promise<boolean>;
}

/** Returns null unless every line of `text` is valid. */
function parseAllLines(text: string): ParsedLine[] | null {
  const list = parseList(text);
  if (!list.ok) return null;
  const lines = list.value.flatMap(({ result }) => (result.ok ? [result.value] : []));
  return lines.length === list.value.length ? lines : null;
}

/** Holds the text of a QuickAddField, so that a screen's submit button also adds what is still typed in it. */
export function usePendingLines(
  onAdd: (lines: ParsedLine[]) => boolean | Promise<boolean>,
  externalTextState?: PendingLines['textState'],
): PendingLines {
  const localTextState = useState('');
  const [text, setText] = externalTextState ?? localTextState;
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  async function addPendingLines(): Promise<boolean> {
    const lines = parseAllLines(text);
    if (!lines) {
      setRejectedText(text);
      return false;
    }
    const isAdded = lines.length === 0 || (await onAdd(lines));
    if (isAdded) setText('');
    return isAdded;
  }

  return {
    textState: [text, setText],
    hasPendingText: text.trim() !== '',
    errorMessage: text === rejectedText ? strings.quickAdd.notAdded : undefined,
    addPendingLines,
  };
}
