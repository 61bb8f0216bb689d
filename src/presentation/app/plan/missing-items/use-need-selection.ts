import uniqBy from 'lodash/uniqBy';
import { useCallback, useMemo, useState } from 'react';
import type { LocalDate } from '@domain/calendar/local-date';
import { computeWeekNeeds, type WeekNeed } from '@domain/plan/week-needs';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useProfile } from '@presentation/base/hooks/use-session';
import { useFoodMatcher } from '@presentation/base/recipes/use-food-matcher';

export interface NeedGroup {
  category: 'upcoming' | 'past' | 'shortfall' | 'listed';
  needs: WeekNeed[];
}

export interface NeedSelection {
  /** Empty groups are omitted. */
  groups: NeedGroup[];
  selectedNeeds: WeekNeed[];
  /** The number of distinct foods in `selectedNeeds`, which is the number of shopping rows they affect. */
  selectedFoodCount: number;
  setSelected(needs: readonly WeekNeed[], isSelected: boolean): void;
}

/** Computes what the meals on `dates` lack. Missing foods are selected by default, and shortfalls are not. */
export function useNeedSelection(dates: readonly LocalDate[], today: LocalDate): NeedSelection {
  const plan = useFocusedHousehold((snapshot) => snapshot.plan);
  const recipes = useFocusedHousehold((snapshot) => snapshot.recipes);
  const shopping = useFocusedHousehold((snapshot) => snapshot.shopping);
  const { householdSize } = useProfile();
  const matcher = useFoodMatcher();
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());

  const { missing, shortfalls } = useMemo(
    () => computeWeekNeeds({ rows: { plan, recipes, shopping }, dates, today, householdSize, matcher }),
    [plan, recipes, shopping, dates, today, householdSize, matcher],
  );

  const unlistedMissing = missing.filter((need) => !need.isListed);
  const unlistedShortfalls = shortfalls.filter((need) => !need.isListed);
  const groups: NeedGroup[] = [
    { category: 'upcoming', needs: unlistedMissing.filter((need) => !need.isPast) },
    { category: 'past', needs: unlistedMissing.filter((need) => need.isPast) },
    { category: 'shortfall', needs: unlistedShortfalls },
    { category: 'listed', needs: [...missing, ...shortfalls].filter((need) => need.isListed) },
  ];
  const selectedNeeds = [
    ...unlistedMissing.filter((need) => overrides.get(need.key) ?? true),
    ...unlistedShortfalls.filter((need) => overrides.get(need.key) ?? false),
  ];

  const setSelected = useCallback((needs: readonly WeekNeed[], isSelected: boolean) => {
    setOverrides((current) => new Map([...current, ...needs.map(({ key }) => [key, isSelected] as const)]));
  }, []);

  return {
    groups: groups.filter((group) => group.needs.length > 0),
    selectedNeeds,
    selectedFoodCount: uniqBy(selectedNeeds, 'normalizedName').length,
    setSelected,
  };
}
