import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { deleteRecipe } from '@domain/recipe/saved-recipes';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

export function DeleteRecipeButton({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useNavigation();
  const { household } = useSession();
  const commitChanges = useCommit();

  const handlePress = useSingleFlight(async () => {
    // Navigating first keeps the not-found state from appearing while the change is stored.
    navigation.goBack();
    await commitChanges(deleteRecipe(household.getState(), recipe), {
      undoMessage: strings.common.describeDeleted(recipe.title),
    });
  });

  return (
    <Button
      label={strings.recipe.delete}
      icon="trash-outline"
      variant="danger"
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACE.xxl } });
