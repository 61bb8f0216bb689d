import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { ListSkeleton } from '@presentation/base/widgets/skeleton';
import { strings } from '@presentation/i18n/strings';

/** What the Kitchen shows when it has no rows to list. */
export function KitchenEmptyState({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  const hasCompletedInitialSync = useHousehold((snapshot) => snapshot.hasCompletedInitialSync);

  if (query !== '') {
    return (
      <EmptyState
        picture="magnifier"
        title={strings.kitchen.describeNoMatch(query)}
        message={strings.kitchen.noMatchHint}
      >
        <Button
          label={strings.kitchen.addSearched}
          variant="tonal"
          onPress={() => navigation.navigate('AddItem', { name: query })}
        />
      </EmptyState>
    );
  }
  if (!hasCompletedInitialSync) return <ListSkeleton />;
  return (
    <EmptyState
      picture="basket"
      accents={['carrot', 'tomato']}
      title={strings.kitchen.empty}
      message={strings.kitchen.emptyHint}
    />
  );
}
