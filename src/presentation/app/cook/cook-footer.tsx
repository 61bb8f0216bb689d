import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Deduction } from '@domain/cooking/deduction';
import type { Recipe } from '@domain/recipe/recipe';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { Sheet } from '@presentation/base/layout/sheet';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';
import { DeductionsSheet } from './deductions/deductions-sheet';
import { IngredientList } from './ingredient-list';
import { ActiveTimers } from './timers/active-timers';

interface CookFooterProps {
  recipe: Recipe;
  onFinish: (deductions: Deduction[]) => void;
}

export function CookFooter({ recipe, onFinish }: CookFooterProps): ReactElement {
  const { isWide } = useLayout();
  const [activeSheet, setActiveSheet] = useState<'ingredients' | 'deductions' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  return (
    <>
      <ActiveTimers recipeId={recipe.id} />
      <View style={styles.buttons}>
        {!isWide && (
          <Button
            label={strings.cooking.ingredients}
            variant="outline"
            onPress={() => setActiveSheet('ingredients')}
            style={styles.button}
          />
        )}
        <Button
          label={strings.cooking.cooked}
          onPress={() => setActiveSheet('deductions')}
          style={styles.button}
        />
      </View>
      {activeSheet === 'ingredients' && (
        <Sheet title={strings.cooking.ingredients} onClose={closeSheet}>
          <IngredientList recipe={recipe} />
        </Sheet>
      )}
      {activeSheet === 'deductions' && (
        <DeductionsSheet recipe={recipe} onConfirm={onFinish} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACE.md },
});
