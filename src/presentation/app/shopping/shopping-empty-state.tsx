import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { ListSkeleton } from '@presentation/base/widgets/skeleton';
import { strings } from '@presentation/i18n/strings';

export function ShoppingEmptyState(): ReactElement {
  const navigation = useNavigation();
  const hasCompletedInitialSync = useHousehold((snapshot) => snapshot.hasCompletedInitialSync);

  if (!hasCompletedInitialSync) return <ListSkeleton />;
  return (
    <EmptyState
      picture="shopping-cart"
      accents={['baguette', 'lemon']}
      title={strings.shopping.emptyTitle}
      message={strings.shopping.emptyHint}
    >
      <Button
        label={strings.shopping.findMeals}
        variant="tonal"
        onPress={() => navigation.navigate('Tabs', { screen: 'Meals' })}
      />
      <Button
        label={strings.shopping.openPlan}
        variant="plain"
        onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
      />
    </EmptyState>
  );
}
