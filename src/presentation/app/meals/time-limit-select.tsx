import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TIME_LIMITS, type MealFilters } from '@domain/recipe/meal-query';
import { SPACE } from '@presentation/base/theme/tokens';
import { Chip } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';

/** Below this window width, the chips form two lines of three. */
const SINGLE_LINE_WIDTH = 370;

type TimeLimit = MealFilters['time'];

interface TimeLimitSelectProps {
  value: TimeLimit;
  onChange: (time: TimeLimit) => void;
}

/** One line has room for the unit on one chip: the selected one, or else the first. */
function formatShortLabel(time: TimeLimit, selectedTime: TimeLimit): string {
  if (time === null) return strings.meals.anyTimeShort;
  return time === (selectedTime ?? TIME_LIMITS[0]) ? strings.meals.describeTimeLimit(time) : String(time);
}

export function TimeLimitSelect({ value, onChange }: TimeLimitSelectProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= SINGLE_LINE_WIDTH;

  return (
    <View role="radiogroup" aria-label={strings.meals.timeLimit} style={styles.options}>
      {TIME_LIMITS.map((time) => (
        <View key={String(time)} style={[styles.option, !isSingleLine && styles.gridOption]}>
          <Chip
            role="radio"
            label={isSingleLine ? formatShortLabel(time, value) : strings.meals.describeTimeLimit(time)}
            accessibilityLabel={strings.meals.describeTimeLimit(time)}
            isSelected={time === value}
            onPress={() => onChange(time)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  option: { flexGrow: 1 },
  gridOption: { minWidth: '30%' },
});
