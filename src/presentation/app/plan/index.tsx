import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useOfflineSubtitle } from '@presentation/base/hooks/use-offline-subtitle';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { useToday } from '@presentation/base/hooks/use-today';
import { Screen } from '@presentation/base/layout/screen';
import { TabHeader } from '@presentation/base/layout/tab-header';
import { SPACE } from '@presentation/base/theme/tokens';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';
import { GridSkeleton } from './grid/grid-skeleton';
import { WeekGrid } from './grid/week-grid';
import { PlanFooter } from './plan-footer';
import { SlotSheet } from './slot-sheet/slot-sheet';
import { usePlanInteraction } from './use-plan-interaction';
import { useWeek } from './use-week';
import { WeekNavigator } from './week-navigator';

export function PlanScreen(): ReactElement {
  const { isExtraNarrow } = useLayout();
  const today = useToday();
  const [week, setWeekOffset] = useWeek(today);
  const interaction = usePlanInteraction(today);
  const plan = useFocusedHousehold((snapshot) => snapshot.plan);
  const isLoading = useHousehold(
    (snapshot) => !snapshot.hasCompletedInitialSync && snapshot.plan.length === 0,
  );

  const entries = useMemo(() => plan.filter(({ date }) => week.dates.includes(date)), [plan, week]);
  // The footer totals the ingredients of every meal, which must not delay the grid.
  const footerWeek = useDeferredValue(week, null);
  const subtitle = useOfflineSubtitle(
    isLoading ? strings.common.loading : strings.plan.describeWeek(entries.length, week.offset),
  );
  const editButton = entries.length > 0 && interaction.mode.type === 'view' && (
    <Chip
      label={strings.plan.editing.start}
      accessibilityLabel={strings.plan.editing.startLabel}
      icon={isExtraNarrow ? undefined : 'pencil'}
      onPress={interaction.startEditing}
    />
  );

  return (
    <Screen header={<TabHeader title={strings.screenTitles.Plan} subtitle={subtitle} actions={editButton} />}>
      <WeekNavigator week={week} onChangeOffset={setWeekOffset} />
      {isLoading ? (
        <GridSkeleton dates={week.dates} />
      ) : (
        <WeekGrid
          dates={week.dates}
          today={today}
          entries={entries}
          mode={interaction.mode}
          onPressSlot={interaction.handlePress}
          onLongPressSlot={interaction.handleLongPress}
        />
      )}
      {!isLoading && (
        <View style={styles.footer}>
          {footerWeek && (
            <PlanFooter
              key={footerWeek.label}
              week={footerWeek}
              today={today}
              mode={interaction.mode}
              onExitMode={interaction.resetMode}
            />
          )}
        </View>
      )}
      {interaction.slotRequest && (
        <SlotSheet {...interaction.slotRequest} onClose={interaction.closeSlotSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The minimum fits the button and the banners alike, so the grid keeps its size when the mode changes.
  footer: { minHeight: 76, justifyContent: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
