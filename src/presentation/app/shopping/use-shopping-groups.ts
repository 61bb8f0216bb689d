import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Aisle } from '@domain/food/food';
import { groupByAisle } from '@domain/shopping/group-by-aisle';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import type { RowGroup } from '@presentation/base/layout/flatten-groups';

const REGROUP_DELAY_MS = 1_500;

export type GroupKey = Aisle | 'checked';

interface ShoppingGroups {
  groups: RowGroup<GroupKey, ShoppingItem>[];
  /** The ids of the rows that are displayed in the "checked" group. */
  checkedGroupIds: ReadonlySet<string>;
  /** Must be called before `item` is toggled. */
  deferRegrouping(item: ShoppingItem): void;
}

/**
 * Groups `items` for display. A toggled row keeps its position until REGROUP_DELAY_MS after the last
 * toggle, so that no row moves between consecutive taps.
 */
export function useShoppingGroups(items: readonly ShoppingItem[]): ShoppingGroups {
  const [checkedOverrides, setCheckedOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());

  useEffect(() => {
    if (checkedOverrides.size === 0) return undefined;
    const timeout = setTimeout(() => setCheckedOverrides(new Map()), REGROUP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [checkedOverrides]);

  const deferRegrouping = useCallback(({ id, checked }: ShoppingItem) => {
    setCheckedOverrides((current) => new Map(current).set(id, current.get(id) ?? checked));
  }, []);

  return useMemo(() => {
    const { aisles, checkedItems } = groupByAisle(items, checkedOverrides);
    return {
      groups: [
        ...aisles.map((group) => ({ key: group.aisle, rows: group.items })),
        { key: 'checked', rows: checkedItems },
      ],
      checkedGroupIds: new Set(checkedItems.map(({ id }) => id)),
      deferRegrouping,
    };
  }, [items, checkedOverrides, deferRegrouping]);
}
