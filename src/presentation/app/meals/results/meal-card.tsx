import uniq from 'lodash/uniq';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatInlineFoodName, pluralizeName } from '@domain/food/inflect-name';
import type { MealSummary } from '@domain/recipe/meal-summary';
import type { Recipe } from '@domain/recipe/recipe';
import { CoverageBar } from '@presentation/base/recipes/coverage-bar';
import { RecipeCover } from '@presentation/base/recipes/recipe-cover';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Badge } from '@presentation/base/widgets/badge';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

const COVER_HEIGHT = 124;
const COVER_SPREAD_FACTOR = 1.4;

function describePurchases({ coverage, shortNames }: MealSummary): string {
  const missingNames = uniq(coverage.missing.map(({ name }) => formatInlineFoodName(name)));
  if (missingNames.length > 0) return strings.meals.describeMissing(missingNames);
  if (shortNames.length === 0) return strings.recipe.nothingToBuy;
  return strings.meals.describeShort(shortNames.map((name) => formatInlineFoodName(pluralizeName(name))));
}

interface MealCardProps {
  meal: MealSummary;
  servings: number;
  onPress: (recipe: Recipe) => void;
}

export const MealCard = memo(function MealCard({ meal, servings, onPress }: MealCardProps): ReactElement {
  const styles = useStyles();
  const { recipe, coverage, useSoonItems } = meal;

  const minutesText = strings.recipe.describeMinutes(recipe.minutes);
  const otherFacts = [
    strings.recipe.describeAppliances(recipe.appliances),
    strings.recipe.describeServings(servings),
  ];
  const coverageText = strings.recipe.describeCoverage(coverage);
  const missingText = describePurchases(meal);
  const useSoonNames = useSoonItems.map(({ name, quantity }) =>
    formatInlineFoodName(quantity === 1 ? name : pluralizeName(name)),
  );
  const useSoonText = useSoonNames.length > 0 ? strings.meals.describeUseSoon(useSoonNames) : null;
  const originText = recipe.origin === 'own' ? strings.recipe.origins.own : null;
  const spokenMinutes = recipe.minutes === null ? strings.recipe.unknownMinutes : minutesText;
  const labelParts = [
    recipe.title,
    spokenMinutes,
    ...otherFacts,
    originText,
    useSoonText,
    coverageText,
    missingText,
  ];

  return (
    <Pressable
      label={labelParts.filter(Boolean).join('. ')}
      onPress={() => onPress(recipe)}
      style={styles.card}
    >
      <RecipeCover
        recipe={recipe}
        height={COVER_HEIGHT}
        spreadFactor={COVER_SPREAD_FACTOR}
        style={styles.cover}
      />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="heading">{recipe.title}</Text>
          <Text variant="caption" color="muted">
            {[minutesText, ...otherFacts].join(' · ')}
          </Text>
          {(originText !== null || useSoonText !== null) && (
            <View style={styles.badges}>
              {originText !== null && <Badge tone="info" label={originText} />}
              {useSoonText !== null && <Badge tone="caution" label={useSoonText} />}
            </View>
          )}
        </View>
        <View style={styles.coverage}>
          <Text variant="captionStrong" color="primary">
            {coverageText}
          </Text>
          <Text variant="caption" color="muted" style={styles.missing}>
            {missingText}
          </Text>
        </View>
        <CoverageBar coverage={coverage} />
      </View>
    </Pressable>
  );
});

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { flexGrow: 1, borderRadius: RADIUS.xl, backgroundColor: colors.surface, boxShadow: shadows.card },
  cover: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  body: { flexGrow: 1, gap: 6, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  texts: { flexGrow: 1, gap: 2, paddingBottom: SPACE.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingTop: SPACE.xs },
  coverage: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  missing: { flexShrink: 1 },
}));
