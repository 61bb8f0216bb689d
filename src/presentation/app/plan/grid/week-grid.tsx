import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import type { LocalDate } from '@domain/calendar/local-date';
import { isEntryCooked } from '@domain/plan/cooked-entries';
import { findPlanEntry, type PlanPosition } from '@domain/plan/edit-plan';
import type { PlanEntry } from '@domain/plan/plan-entry';
import { resolvePlanEntry } from '@domain/plan/resolve-plan-entry';
import { MEAL_SLOTS } from '@domain/recipe/recipe';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { ScreenScrollView } from '@presentation/base/layout/screen';
import { DAY_BADGE_WIDTH, DayBadge } from '@presentation/base/planning/day-badge';
import { formatPosition } from '@presentation/base/planning/format-position';
import { SPACE } from '@presentation/base/theme/tokens';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { GridMode } from '../use-plan-interaction';
import { SlotCell } from './slot-cell';

const CELL_GAP = 6;
/** The smallest window width, divided by the font scale, at which three columns are legible. */
const MIN_COLUMNS_WIDTH = 280;

function ColumnHeadings(): ReactElement {
  return (
    <View aria-hidden style={styles.headings}>
      {MEAL_SLOTS.map((slot) => (
        <Text key={slot} variant="caption" color="muted" align="center" style={styles.column}>
          {strings.terms.mealTypes[slot]}
        </Text>
      ))}
    </View>
  );
}

interface WeekGridProps {
  dates: readonly LocalDate[];
  today: LocalDate;
  entries: readonly PlanEntry[];
  mode: GridMode;
  onPressSlot: (position: PlanPosition) => void;
  onLongPressSlot: (position: PlanPosition) => void;
}

export function WeekGrid({
  dates,
  today,
  entries,
  mode,
  onPressSlot,
  onLongPressSlot,
}: WeekGridProps): ReactElement {
  const recipes = useFocusedHousehold((snapshot) => snapshot.recipes);
  const { width, fontScale } = useWindowDimensions();
  const { isNarrow } = useLayout();
  const hasColumns = width / fontScale >= MIN_COLUMNS_WIDTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  /** Runs once, so that a later change of a row's height does not reset the user's scroll position. */
  function scrollToToday(_contentWidth: number, contentHeight: number): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const topRowIndex = Math.max(dates.indexOf(today) - 1, 0);
    scrollViewRef.current?.scrollTo({ y: (contentHeight / dates.length) * topRowIndex, animated: false });
  }

  function renderCell(position: PlanPosition): ReactElement {
    const entry = findPlanEntry(entries, position);
    const positionText = formatPosition(position, today);
    return (
      <SlotCell
        key={position.slot}
        titleLineCount={isNarrow ? 3 : 2}
        style={hasColumns && styles.column}
        positionLabel={position.date === today ? `${strings.plan.today}, ${positionText}` : positionText}
        content={entry ? resolvePlanEntry(entry, recipes) : null}
        caption={hasColumns ? null : strings.terms.mealTypes[position.slot]}
        isCooked={entry !== undefined && isEntryCooked(entry)}
        hasMenu={mode.type === 'edit'}
        isSelected={mode.type === 'transfer' && mode.entryId === entry?.id}
        isDropTarget={mode.type === 'transfer'}
        onPress={() => onPressSlot(position)}
        onLongPress={() => onLongPressSlot(position)}
      />
    );
  }

  return (
    <>
      {hasColumns && <ColumnHeadings />}
      <ScreenScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToToday}
        contentContainerStyle={[styles.grid, !hasColumns && styles.stackedGrid]}
      >
        {dates.map((date, weekdayIndex) => (
          // With this key, a change of week updates the cells instead of remounting them.
          <View key={weekdayIndex} style={styles.day}>
            <DayBadge date={date} isToday={date === today} />
            <View style={[styles.cells, hasColumns && styles.columns]}>
              {MEAL_SLOTS.map((slot) => renderCell({ date, slot }))}
            </View>
          </View>
        ))}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP, paddingBottom: SPACE.xs },
  stackedGrid: { gap: SPACE.xxl },
  headings: {
    flexDirection: 'row',
    gap: CELL_GAP,
    marginHorizontal: SPACE.lg,
    paddingLeft: DAY_BADGE_WIDTH + CELL_GAP,
    paddingVertical: 2,
  },
  day: { flexGrow: 1, flexDirection: 'row', gap: CELL_GAP },
  cells: { flex: 1, gap: CELL_GAP },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
