import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { LIMITS } from '@domain/validation/limits';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Card } from '@presentation/base/widgets/card';
import { Icon, type IconName } from '@presentation/base/widgets/icon';
import { Stepper } from '@presentation/base/widgets/stepper';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { DietNotices } from './diet-notices';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="label" style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

interface RecipeOverviewProps {
  recipe: Recipe;
  servings: number;
  onServingsChange: (servings: number) => void;
}

export function RecipeOverview({ recipe, servings, onServingsChange }: RecipeOverviewProps): ReactElement {
  return (
    <View style={styles.overview}>
      <View>
        <Text variant="captionStrong" color="muted">
          {`${strings.recipe.origins[recipe.origin]} · ${strings.terms.mealTypes[recipe.mealType]}`}
        </Text>
        <Text variant="title" role="heading">
          {recipe.title}
        </Text>
      </View>
      <Card style={styles.card}>
        <View style={styles.facts}>
          <Fact icon="time-outline" text={strings.recipe.describeMinutes(recipe.minutes)} />
          <Fact icon="flame-outline" text={strings.recipe.describeAppliances(recipe.appliances)} />
        </View>
        <Stepper
          label={strings.recipe.servings}
          valueText={strings.recipe.describeServings(servings)}
          lowerValue={servings > 1 ? servings - 1 : null}
          higherValue={servings < LIMITS.servings ? servings + 1 : null}
          onChange={onServingsChange}
        />
      </Card>
      <DietNotices recipe={recipe} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.md },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  facts: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  factText: { flexShrink: 1 },
});
