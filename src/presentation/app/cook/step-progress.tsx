import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { RecipeThumbnail } from '@presentation/base/recipes/recipe-cover';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function StepProgress({
  recipe,
  checkedCount,
}: {
  recipe: Recipe;
  checkedCount: number;
}): ReactElement {
  const styles = useStyles();
  const stepCount = recipe.steps.length;
  return (
    <View style={styles.row}>
      <RecipeThumbnail recipe={recipe} size={44} />
      <View style={styles.progress}>
        <Text variant="label" aria-live="polite">
          {checkedCount === stepCount
            ? strings.cooking.allStepsDone
            : strings.cooking.describeProgress(checkedCount, stepCount)}
        </Text>
        <View aria-hidden style={styles.track}>
          <View style={[styles.fill, { width: `${(checkedCount / stepCount) * 100}%` }]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  progress: { flex: 1, gap: 6 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.line },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
