import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeCoverage } from '@domain/recipe/coverage';
import type { Recipe } from '@domain/recipe/recipe';
import { checkRecipeDiets } from '@domain/recipe/recipe-diets';
import { useProfile } from '@presentation/base/hooks/use-session';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Badge } from '@presentation/base/widgets/badge';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { CoverageBar } from './coverage-bar';
import { RecipeThumbnail } from './recipe-cover';
import { useFoodMatcher } from './use-food-matcher';

interface RecipeRowProps {
  recipe: Recipe;
  onPress: (recipe: Recipe) => void;
}

/** A compact row with live coverage. It has no background, so it belongs in a RowCard or CardSegment. */
export const RecipeRow = memo(function RecipeRow({ recipe, onPress }: RecipeRowProps): ReactElement {
  const { isExtraNarrow } = useLayout();
  const matcher = useFoodMatcher();
  const { diets } = useProfile();
  const coverage = computeCoverage(recipe.ingredients, matcher);
  const { conflicts } = checkRecipeDiets(recipe.ingredients, diets, matcher);
  const brokenDiets = diets.filter((diet) =>
    conflicts.some((conflict) => conflict.brokenDiets.includes(diet)),
  );

  const coverageText = strings.recipe.describeCoverage(coverage);
  const minutesText = recipe.minutes === null ? null : strings.recipe.describeMinutes(recipe.minutes);
  const conflictText = brokenDiets.length > 0 ? strings.recipe.describeBrokenDiets(brokenDiets) : null;

  return (
    <Pressable
      label={[recipe.title, coverageText, minutesText, conflictText].filter(Boolean).join('. ')}
      onPress={() => onPress(recipe)}
      style={styles.row}
    >
      {!isExtraNarrow && <RecipeThumbnail recipe={recipe} size={60} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {recipe.title}
        </Text>
        {conflictText ? <Badge tone="caution" label={conflictText} /> : null}
        <View style={styles.facts}>
          <Text variant="captionStrong" color="primary">
            {coverageText}
          </Text>
          <Text variant="caption" color="muted">
            {minutesText}
          </Text>
        </View>
        <CoverageBar coverage={coverage} />
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  texts: { flex: 1, gap: SPACE.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
