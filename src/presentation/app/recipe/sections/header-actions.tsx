import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { toggleFavorite } from '@domain/recipe/saved-recipes';
import { showToast } from '@presentation/base/feedback/toast';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useHousehold, useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { strings } from '@presentation/i18n/strings';

export function HeaderActions({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useNavigation();
  const { household, repository } = useSession();
  const commitChanges = useCommit();
  const isFavorite = useHousehold(({ favorites }) =>
    favorites.some(({ recipeId }) => recipeId === recipe.id),
  );

  const handleFavoritePress = useSingleFlight(async () => {
    const isSaved = await commitChanges(
      toggleFavorite(household.getState(), recipe, repository.getCurrentTime()),
    );
    if (isSaved) showToast(isFavorite ? strings.recipe.favoriteRemoved : strings.recipe.favoriteAdded);
  });

  return (
    <View style={styles.actions}>
      {recipe.origin === 'own' && (
        <IconButton
          label={strings.recipe.edit}
          icon="create-outline"
          onPress={() => navigation.navigate('EditRecipe', { recipeId: recipe.id })}
        />
      )}
      <IconButton
        label={isFavorite ? strings.recipe.removeFavorite : strings.recipe.addFavorite}
        icon={isFavorite ? 'heart' : 'heart-outline'}
        color={isFavorite ? 'danger' : 'text'}
        onPress={handleFavoritePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACE.sm } });
