import type { ReactElement } from 'react';
import { View } from 'react-native';
import { parseLocalDate, type LocalDate } from '@domain/calendar/local-date';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Text } from '@presentation/base/widgets/text';
import { formatDate } from '@presentation/i18n/format-date';

export const DAY_BADGE_WIDTH = 42;
const MAX_FONT_SCALE = 1.2;

/** Decorative: the control beside it has the date in its accessible name. */
export function DayBadge({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, isToday && styles.today]}>
      <Text
        variant="caption"
        color={isToday ? 'onPrimary' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="heading" color={isToday ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {parseLocalDate(date).getDate()}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    width: DAY_BADGE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs / 2,
    borderRadius: RADIUS.md,
  },
  today: { backgroundColor: colors.primary },
}));
