import memoize from 'lodash/memoize';
import type { Step, StepTemplate } from '../foods/cooking-facts';

/** `{onion+garlic:fry}` has the slot names "onion" and "garlic", and the modifier "fry". */
export interface Placeholder {
  slotNames: string[];
  modifier: string | undefined;
}

interface Segment {
  isOptional: boolean;
  parts: (string | Placeholder)[];
}

/** In `{2:scaled-time}`, a number of minutes stands where the slot name would. */
export const SCALED_TIME_MODIFIER = 'scaled-time';

function parsePlaceholder(text: string): Placeholder {
  const [names = '', modifier] = text.split(':');
  return { slotNames: names.split('+'), modifier };
}

// Splitting on a pair of delimiters leaves the enclosed text at the odd indexes.
const parseTemplate = memoize((template: string): Segment[] =>
  template.split(/[[\]]/).map((segmentText, segmentIndex) => ({
    isOptional: segmentIndex % 2 === 1,
    parts: segmentText.split(/[{}]/).map((text, index) => (index % 2 === 1 ? parsePlaceholder(text) : text)),
  })),
);

function isSlotPlaceholder(part: string | Placeholder): part is Placeholder {
  return typeof part !== 'string' && part.modifier !== SCALED_TIME_MODIFIER;
}

export function toStep(template: StepTemplate): Step {
  return typeof template === 'string' ? { text: template } : template;
}

export function listPlaceholders(template: string): Placeholder[] {
  return parseTemplate(template).flatMap(({ parts }) => parts.filter(isSlotPlaceholder));
}

export function listSlotNames(template: string): string[] {
  return listPlaceholders(template).flatMap(({ slotNames }) => slotNames);
}

/**
 * Returns the text and placeholders of `template`, without each `[optional segment]` that has an empty
 * placeholder. Returns null when a placeholder outside such a segment is empty.
 */
export function selectParts(
  template: string,
  isFilled: (slotName: string) => boolean,
): (string | Placeholder)[] | null {
  const selectedParts: (string | Placeholder)[] = [];
  for (const { isOptional, parts } of parseTemplate(template)) {
    const isComplete = parts.every((part) => !isSlotPlaceholder(part) || part.slotNames.some(isFilled));
    if (isComplete) selectedParts.push(...parts);
    else if (!isOptional) return null;
  }
  return selectedParts;
}
