import type { LineProblem } from '@domain/parsing/parse-line';
import { LIMITS } from '@domain/validation/limits';
import { formatCount, formatNumber } from './format-count';

export const quickAdd = {
  describeAddAll: (count: number): string => `Add ${formatCount(count, 'item')}`,
  notAdded: 'Fix this text or clear it first',
  lineProblems: {
    'no-name': 'Add the name of the food',
    'name-too-long': `The name is over ${LIMITS.nameLength} characters`,
    'not-a-number': "The amount isn't a number",
    'not-positive': 'The amount must be more than 0',
    'too-large': `The amount is over ${formatNumber(LIMITS.quantity)}`,
  } satisfies Record<LineProblem, string>,
  listProblems: {
    'text-too-long': `That's too much text. Paste up to ${formatNumber(LIMITS.pastedTextLength)} characters at a time.`,
    'too-many-lines': `That's too many lines. Paste up to ${LIMITS.pastedLineCount} at a time.`,
  },
};
