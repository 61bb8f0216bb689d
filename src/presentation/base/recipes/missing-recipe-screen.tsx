import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { ListSkeleton } from '@presentation/base/widgets/skeleton';
import { strings } from '@presentation/i18n/strings';

/** Replaces a screen whose recipe is not on the device: a skeleton until the initial sync, then a notice. */
export function MissingRecipeScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const hasCompletedInitialSync = useHousehold((snapshot) => snapshot.hasCompletedInitialSync);
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScreenScrollView>
        {hasCompletedInitialSync ? (
          <EmptyState
            picture="plate"
            title={strings.recipe.notFoundTitle}
            message={strings.recipe.notFoundHint}
          >
            <Button
              label={strings.recipe.browseSaved}
              variant="tonal"
              onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Saved' }))}
            />
          </EmptyState>
        ) : (
          <ListSkeleton />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
