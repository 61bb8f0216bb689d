import { formatFoodName } from '@domain/food/inflect-name';
import { formatAmounts } from '@domain/shopping/format-shopping-list';
import type { ShareReduction } from '@domain/shopping/plan-share';
import { listItemAmounts } from '@domain/shopping/shopping-list';
import { confirmAction } from '@presentation/base/feedback/dialog';
import { strings } from '@presentation/i18n/strings';

const MAX_LINE_COUNT = 6;

function formatReduction({ item, remainingAmounts }: ShareReduction): string {
  const name = formatFoodName(item.name);
  if (remainingAmounts === null) return strings.plan.reduction.describeRemoved(name);
  return strings.plan.reduction.describeReduced(
    name,
    formatAmounts(listItemAmounts(item)),
    formatAmounts(remainingAmounts) || strings.plan.reduction.unknownAmount,
  );
}

/** Asks whether to apply `reductions`, which removing the meal named `title` from the plan allows. */
export function confirmListReduction(title: string, reductions: readonly ShareReduction[]): Promise<boolean> {
  const lines = reductions.slice(0, MAX_LINE_COUNT).map(formatReduction);
  const omittedCount = reductions.length - lines.length;
  if (omittedCount > 0) lines.push(strings.plan.reduction.describeRemainder(omittedCount));

  return confirmAction({
    title: strings.plan.reduction.title,
    message: [strings.plan.reduction.describeCause(title), ...lines].join('\n'),
    confirmLabel: strings.plan.reduction.confirm,
    cancelLabel: strings.plan.reduction.decline,
  });
}
