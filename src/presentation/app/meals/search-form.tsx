import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIME_LIMITS, type MealFilters } from '@domain/recipe/meal-query';
import { MEAL_SLOTS } from '@domain/recipe/recipe';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { Chip } from '@presentation/base/widgets/chip';
import { OfflineBanner } from '@presentation/base/widgets/offline-banner';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface SearchFormProps {
  filters: MealFilters;
  isLoading: boolean;
  onChange: (changes: Partial<MealFilters>) => void;
  onSubmit: () => void;
}

function formatTimeLabel(time: MealFilters['time'], hasUnit: boolean): string {
  if (time === null) return strings.meals.anyTimeShort;
  return hasUnit ? strings.meals.describeTimeLimit(time) : String(time);
}

export function SearchForm({ filters, isLoading, onChange, onSubmit }: SearchFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { isNarrow } = useLayout();
  // One line has room for the unit on a single chip. A narrow screen states it in a caption instead.
  const timeWithUnit = isNarrow ? undefined : (filters.time ?? TIME_LIMITS[0]);

  return (
    <View style={styles.form}>
      <OfflineBanner message={strings.meals.offline} />
      <SegmentedControl
        label={strings.meals.mealType}
        options={MEAL_SLOTS}
        optionLabels={strings.terms.mealTypes}
        value={filters.mealType}
        onChange={(mealType) => onChange({ mealType })}
      />
      {isNarrow && (
        <Text variant="caption" color="muted" style={styles.caption}>
          {strings.meals.minutesCaption}
        </Text>
      )}
      <View role="radiogroup" aria-label={strings.meals.timeLimit} style={styles.times}>
        {TIME_LIMITS.map((time) => (
          <View key={String(time)} style={styles.time}>
            <Chip
              role="radio"
              label={formatTimeLabel(time, time === timeWithUnit)}
              accessibilityLabel={strings.meals.describeTimeLimit(time)}
              isSelected={time === filters.time}
              onPress={() => onChange({ time })}
            />
          </View>
        ))}
      </View>
      <Button label={strings.meals.find} disabled={!isOnline} isBusy={isLoading} onPress={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm },
  caption: { marginBottom: -SPACE.sm },
  times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  time: { flexGrow: 1 },
});
