import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { scaleRecipe } from '@domain/recipe/scale-recipe';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { CookFooter } from './cook-footer';
import { IngredientList } from './ingredient-list';
import { StepCard } from './step-card';
import { StepProgress } from './step-progress';
import { useCooking } from './use-cooking';

interface CookViewProps {
  unscaledRecipe: Recipe;
  servings: number;
  planEntryId: string | undefined;
}

export function CookView({ unscaledRecipe, servings, planEntryId }: CookViewProps): ReactElement {
  // Releasing a wake lock that the system never granted would reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { isWide } = useLayout();
  const recipe = useMemo(() => scaleRecipe(unscaledRecipe, servings), [unscaledRecipe, servings]);
  const { checkedIndexes, resetSteps, finishCooking } = useCooking(recipe, planEntryId);
  const currentIndex = recipe.steps.findIndex((_step, index) => !checkedIndexes.includes(index));

  return (
    <Screen
      hasColumns
      header={
        <StackHeader
          title={recipe.title}
          action={
            checkedIndexes.length > 0 && (
              <IconButton label={strings.cooking.startOver} icon="refresh" onPress={resetSteps} />
            )
          }
        />
      }
      footer={<CookFooter recipe={recipe} onFinish={finishCooking} />}
    >
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.ingredientsColumn}>
            <ScreenScrollView>
              <IngredientList recipe={recipe} />
            </ScreenScrollView>
          </View>
        )}
        <View style={styles.stepsColumn}>
          <StepProgress recipe={recipe} checkedCount={checkedIndexes.length} />
          <ScreenScrollView contentContainerStyle={styles.steps}>
            {servings !== unscaledRecipe.servings && (
              <Text variant="caption" color="muted">
                {strings.recipe.describeStepAmounts(unscaledRecipe.servings)}
              </Text>
            )}
            {recipe.steps.map((text, index) => (
              <StepCard
                key={index}
                recipe={recipe}
                index={index}
                text={text}
                isChecked={checkedIndexes.includes(index)}
                isCurrent={index === currentIndex}
              />
            ))}
          </ScreenScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  ingredientsColumn: { flex: 2 },
  stepsColumn: { flex: 3 },
  steps: { gap: SPACE.md },
});
