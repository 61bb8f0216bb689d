import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addRecipeNeeds } from '@domain/shopping/add-recipe-needs';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useProfile, useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { Sheet } from '@presentation/base/layout/sheet';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { NeedSection } from './need-section';
import type { NeedSelection } from './use-need-selection';

interface MissingItemsSheetProps {
  weekLabel: string;
  selection: NeedSelection;
  onClose: () => void;
}

export function MissingItemsSheet({ weekLabel, selection, onClose }: MissingItemsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { household, adapters, repository } = useSession();
  const { householdSize } = useProfile();
  const commitChanges = useCommit();
  const { groups, selectedNeeds, selectedFoodCount } = selection;
  const isFullyListed = groups.every((group) => group.category === 'listed');

  const addSelectedNeeds = useSingleFlight(async () => {
    const recipeNeeds = selectedNeeds.flatMap((need) => need.recipeNeeds);
    const context = { createId: adapters.createId, now: repository.getCurrentTime() };
    onClose();
    await commitChanges(addRecipeNeeds(household.getState(), recipeNeeds, context), {
      undoMessage: strings.plan.needs.describeAdded(selectedFoodCount),
    });
  });

  function openShoppingList(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Shopping' });
  }

  if (groups.length === 0) {
    return (
      <Sheet
        title={strings.plan.needs.title}
        onClose={onClose}
        footer={<Button label={strings.common.done} onPress={onClose} />}
      >
        <EmptyState
          picture="party"
          title={strings.plan.needs.nothingMissingTitle}
          message={strings.plan.needs.nothingMissingHint}
        />
      </Sheet>
    );
  }

  const hasCustomServings = selection.groups
    .flatMap((group) => group.needs)
    .some((need) => need.meals.some(({ entry }) => entry.servings !== null));

  return (
    <Sheet
      title={strings.plan.needs.title}
      onClose={onClose}
      header={
        <Text color="muted">
          {hasCustomServings ? weekLabel : strings.plan.needs.describeScope(weekLabel, householdSize)}
        </Text>
      }
      footer={
        isFullyListed ? (
          <Button label={strings.plan.needs.openList} variant="tonal" onPress={openShoppingList} />
        ) : (
          <Button
            label={strings.plan.needs.submit}
            count={selectedFoodCount}
            disabled={selectedFoodCount === 0}
            onPress={addSelectedNeeds}
          />
        )
      }
    >
      <View>
        {isFullyListed && (
          <Banner
            tone="primary"
            icon="checkmark-circle"
            title={strings.plan.needs.allListedTitle}
            message={strings.plan.needs.allListedHint}
          />
        )}
        {groups.map((group) => (
          <NeedSection key={group.category} group={group} selection={selection} />
        ))}
      </View>
    </Sheet>
  );
}
