import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Card } from '@presentation/base/widgets/card';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function RecipeSteps({ recipe, servings }: { recipe: Recipe; servings: number }): ReactElement {
  const styles = useStyles();
  return (
    <View role="region" aria-label={strings.recipe.steps}>
      <SectionHeader title={strings.recipe.steps} count={recipe.steps.length} />
      <Card style={styles.card}>
        {recipe.steps.map((step, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.number}>
              <Text variant="captionStrong" color="primary">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.text}>{step}</Text>
          </View>
        ))}
        {servings !== recipe.servings && (
          <Text variant="caption" color="muted">
            {strings.recipe.describeStepAmounts(recipe.servings)}
          </Text>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACE.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryFill,
  },
  text: { flex: 1, paddingTop: 3 },
}));
