import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MealFilters } from '@domain/recipe/meal-query';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';

interface NoMatchProps {
  filters: MealFilters;
  onSearchAnyTime: () => void;
}

export function NoMatch({ filters, onSearchAnyTime }: NoMatchProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      picture="plate"
      title={strings.meals.describeNoMatch(filters)}
      message={strings.meals.noMatchHint}
    >
      <Button label={strings.meals.addItem} variant="tonal" onPress={() => navigation.navigate('AddItem')} />
      {filters.time !== null && (
        <Button
          label={strings.meals.allowMoreTime}
          variant="plain"
          disabled={!isOnline}
          onPress={onSearchAnyTime}
        />
      )}
    </EmptyState>
  );
}
