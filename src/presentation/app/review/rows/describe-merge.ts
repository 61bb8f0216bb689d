import { formatShortAmount } from '@domain/amount/format-amount';
import type { MergeOutcome } from '@domain/inventory/merge-items';
import { strings } from '@presentation/i18n/strings';

/** Describes what adding a row would do to the kitchen, such as "Have 2, makes 6". */
export function describeMerge(outcome: MergeOutcome, isFromLabel: boolean): string {
  const { merge } = strings.item;
  if (outcome.type === 'created') return isFromLabel ? merge.fromLabel : merge.created;
  if (!('item' in outcome)) return outcome.type === 'overflow' ? merge.overflow : merge.expired;

  const before = formatShortAmount(outcome.previous);
  const after = formatShortAmount(outcome.item);
  if (before === '') return merge.alreadyListed;
  return before === after ? merge.describeUnchanged(before) : merge.describeSum(before, after);
}
