import type { ReactElement } from 'react';
import type { LocalDate } from '@domain/calendar/local-date';
import { ScreenScrollView } from '@presentation/base/layout/screen';
import { Skeleton, SkeletonBlock } from '@presentation/base/widgets/skeleton';
import { strings } from '@presentation/i18n/strings';

export function GridSkeleton({ dates }: { dates: readonly LocalDate[] }): ReactElement {
  return (
    <ScreenScrollView>
      <Skeleton label={strings.common.loading}>
        {dates.map((date) => (
          <SkeletonBlock key={date} height={64} />
        ))}
      </Skeleton>
    </ScreenScrollView>
  );
}
