import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { Week } from './use-week';

const MAX_FONT_SCALE = 1.4;

interface WeekNavigatorProps {
  week: Week;
  onChangeOffset: (offset: number) => void;
}

export function WeekNavigator({ week, onChangeOffset }: WeekNavigatorProps): ReactElement {
  const { isExtraNarrow } = useLayout();
  const dateRange = (
    <Text
      variant={isExtraNarrow ? 'captionStrong' : 'heading'}
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {week.label}
    </Text>
  );

  return (
    <View style={[styles.navigator, isExtraNarrow && styles.compactNavigator]}>
      <IconButton
        label={strings.plan.previousWeek}
        icon="chevron-back"
        onPress={() => onChangeOffset(week.offset - 1)}
      />
      <View aria-live="polite" style={styles.center}>
        {week.offset === 0 ? (
          dateRange
        ) : (
          <Pressable
            label={`${week.label}. ${strings.plan.currentWeek}`}
            onPress={() => onChangeOffset(0)}
            style={styles.resetButton}
          >
            {dateRange}
            <Text
              variant="captionStrong"
              color="primary"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {strings.plan.currentWeek}
            </Text>
          </Pressable>
        )}
      </View>
      <IconButton
        label={strings.plan.nextWeek}
        icon="chevron-forward"
        onPress={() => onChangeOffset(week.offset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  compactNavigator: { gap: 0, paddingHorizontal: SPACE.xs },
  center: { flex: 1 },
  resetButton: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
