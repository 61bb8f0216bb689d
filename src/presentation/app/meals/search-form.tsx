import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MealFilters } from '@domain/recipe/meal-query';
import { MEAL_SLOTS } from '@domain/recipe/recipe';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { OfflineBanner } from '@presentation/base/widgets/offline-banner';
import { SegmentedControl } from '@presentation/base/widgets/segmented-control';
import { strings } from '@presentation/i18n/strings';
import { TimeLimitSelect } from './time-limit-select';

interface SearchFormProps {
  filters: MealFilters;
  isLoading: boolean;
  onChange: (changes: Partial<MealFilters>) => void;
  onSubmit: () => void;
}

export function SearchForm({ filters, isLoading, onChange, onSubmit }: SearchFormProps): ReactElement {
  const isOnline = useIsOnline();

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
      <TimeLimitSelect value={filters.time} onChange={(time) => onChange({ time })} />
      <Button label={strings.meals.find} disabled={!isOnline} isBusy={isLoading} onPress={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.sm } });
