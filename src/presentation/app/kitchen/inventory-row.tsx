import { memo, useCallback, type ReactElement } from 'react';
import { formatAmount } from '@domain/amount/format-amount';
import { countDaysBetween, type LocalDate } from '@domain/calendar/local-date';
import { formatFoodName } from '@domain/food/inflect-name';
import { USE_SOON_DAYS } from '@domain/inventory/freshness';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { Tone } from '@presentation/base/theme/colors';
import { Badge } from '@presentation/base/widgets/badge';
import { FoodRow } from '@presentation/base/widgets/food-row';
import { SwipeToDelete } from '@presentation/base/widgets/swipe-to-delete';
import { formatNearDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';

function describeFreshness(bestBefore: LocalDate, today: LocalDate): { label: string; tone: Tone } {
  const daysLeft = countDaysBetween(today, bestBefore);
  if (daysLeft < 0) return { label: strings.kitchen.pastBestBefore, tone: 'danger' };
  if (daysLeft <= USE_SOON_DAYS)
    return { label: strings.kitchen.describeDaysLeft(daysLeft), tone: 'caution' };
  return { label: strings.kitchen.describeBestBefore(formatNearDate(bestBefore, today)), tone: 'neutral' };
}

interface InventoryRowProps {
  item: InventoryItem;
  today: LocalDate;
  onEdit: (item: InventoryItem) => void;
  onDelete: (item: InventoryItem) => void;
}

export const InventoryRow = memo(function InventoryRow({
  item,
  today,
  onEdit,
  onDelete,
}: InventoryRowProps): ReactElement {
  const amount = formatAmount(item);
  const freshness = item.bestBefore === null ? null : describeFreshness(item.bestBefore, today);
  const label = [formatFoodName(item.name), freshness?.label, amount].filter(Boolean).join(', ');
  const deleteItem = useCallback(() => onDelete(item), [item, onDelete]);

  return (
    <SwipeToDelete onDelete={deleteItem}>
      <FoodRow
        name={item.name}
        amount={amount}
        details={freshness && <Badge {...freshness} />}
        action={{ label, onPress: () => onEdit(item) }}
      />
    </SwipeToDelete>
  );
});
