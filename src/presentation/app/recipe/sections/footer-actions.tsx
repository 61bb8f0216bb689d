import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeCoverage } from '@domain/recipe/coverage';
import type { Recipe } from '@domain/recipe/recipe';
import { AddToPlanSheet } from '@presentation/base/planning/add-to-plan-sheet';
import { useFoodMatcher } from '@presentation/base/recipes/use-food-matcher';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

interface FooterActionsProps {
  recipe: Recipe;
  servings: number;
  planEntryId: string | undefined;
}

export function FooterActions({ recipe, servings, planEntryId }: FooterActionsProps): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasAllIngredients = computeCoverage(recipe.ingredients, useFoodMatcher()).missing.length === 0;

  return (
    <View style={styles.actions}>
      <Button
        label={strings.recipe.addToPlan}
        icon="calendar-outline"
        variant="outline"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <Button
        label={strings.recipe.cook}
        icon="play-outline"
        variant={hasAllIngredients ? 'primary' : 'outline'}
        onPress={() => navigation.navigate('Cook', { recipeId: recipe.id, servings, planEntryId })}
        style={styles.button}
      />
      {isSheetOpen && (
        <AddToPlanSheet recipe={recipe} servings={servings} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
