import type { ReactElement } from 'react';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';

interface SortChipProps<Order extends string> {
  orders: readonly [Order, Order];
  orderLabels: Record<Order, string>;
  value: Order;
  onChange: (order: Order) => void;
}

/** Shows the current sort order, and switches to the other one. */
export function SortChip<Order extends string>({
  orders,
  orderLabels,
  value,
  onChange,
}: SortChipProps<Order>): ReactElement {
  const nextOrder = value === orders[0] ? orders[1] : orders[0];
  return (
    <Chip
      label={orderLabels[value]}
      accessibilityLabel={strings.recipe.describeSortOrder(orderLabels[value], orderLabels[nextOrder])}
      trailingIcon="swap-vertical"
      onPress={() => onChange(nextOrder)}
    />
  );
}
