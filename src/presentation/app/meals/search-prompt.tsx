import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PictureId } from '@domain/food/picture';
import type { MealSlot } from '@domain/recipe/recipe';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import { MealsSkeleton } from './results/meals-skeleton';

const PROMPT_PICTURES: Record<MealSlot, { picture: PictureId; accents: [PictureId, PictureId] }> = {
  breakfast: { picture: 'pancakes', accents: ['strawberry', 'coffee'] },
  lunch: { picture: 'sandwich', accents: ['avocado', 'tomato'] },
  dinner: { picture: 'stew', accents: ['garlic', 'herb'] },
};

interface SearchPromptProps {
  itemCount: number;
  mealType: MealSlot;
  hasProfileChanged: boolean;
}

/** What Meals shows while it has no results for the current profile. */
export function SearchPrompt({ itemCount, mealType, hasProfileChanged }: SearchPromptProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasCompletedInitialSync = useFocusedHousehold((snapshot) => snapshot.hasCompletedInitialSync);

  if (itemCount > 0) {
    return (
      <EmptyState
        {...PROMPT_PICTURES[mealType]}
        title={strings.meals.describePrompt(mealType)}
        message={
          hasProfileChanged ? strings.meals.profileChangedHint : strings.meals.describePromptHint(itemCount)
        }
      />
    );
  }
  if (!hasCompletedInitialSync) return <MealsSkeleton label={strings.common.loading} />;
  return (
    <EmptyState
      picture="basket"
      accents={['egg', 'broccoli']}
      title={strings.meals.emptyKitchenTitle}
      message={strings.meals.emptyKitchenHint}
    >
      <Button
        label={strings.meals.snap}
        icon="camera"
        variant="tonal"
        disabled={!isOnline}
        onPress={() => navigation.navigate('Snap')}
      />
      <Button label={strings.meals.addItem} variant="plain" onPress={() => navigation.navigate('AddItem')} />
    </EmptyState>
  );
}
