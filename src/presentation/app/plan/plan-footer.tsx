import { memo, useState, type ReactElement } from 'react';
import type { LocalDate } from '@domain/calendar/local-date';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';
import { MissingItemsSheet } from './missing-items/missing-items-sheet';
import { useNeedSelection } from './missing-items/use-need-selection';
import { ModeBanner } from './mode-banner';
import type { GridMode } from './use-plan-interaction';
import type { Week } from './use-week';

interface PlanFooterProps {
  week: Week;
  today: LocalDate;
  mode: GridMode;
  onExitMode: () => void;
}

/** Holds the selection of missing items for `week`, so it must be remounted when the week changes. */
export const PlanFooter = memo(function PlanFooter({
  week,
  today,
  mode,
  onExitMode,
}: PlanFooterProps): ReactElement {
  const hasEntries = useFocusedHousehold(({ plan }) => plan.some(({ date }) => week.dates.includes(date)));
  const selection = useNeedSelection(week.dates, today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSelection = selection.selectedFoodCount > 0;

  if (mode.type !== 'view') return <ModeBanner mode={mode} onExit={onExitMode} />;
  if (!hasEntries) {
    return (
      <Banner
        tone="primary"
        icon="calendar-outline"
        title={strings.plan.emptyWeekTitle}
        message={strings.plan.emptyWeekHint}
      />
    );
  }
  return (
    <>
      <Button
        label={strings.plan.needs.open}
        variant={hasSelection ? 'primary' : 'tonal'}
        count={hasSelection ? selection.selectedFoodCount : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MissingItemsSheet
          weekLabel={week.label}
          selection={selection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
