import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createBlankValues, toFormValues } from '@application/recipe-form/form-values';
import type { Recipe } from '@domain/recipe/recipe';
import { confirmDiscard } from '@presentation/base/hooks/use-discard-guard';
import { useProfile, useSession } from '@presentation/base/hooks/use-session';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { SPACE } from '@presentation/base/theme/tokens';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { strings } from '@presentation/i18n/strings';
import { DetailFields } from './detail-fields';
import { IngredientsSection } from './ingredients/ingredients-section';
import { PasteCard } from './paste-card';
import { StepsSection } from './steps/steps-section';
import { useDraftGuard } from './use-draft-guard';
import { useFieldScroll } from './use-field-scroll';
import { useRecipeForm } from './use-recipe-form';
import { useSubmitRecipe } from './use-submit-recipe';

/** `recipe` is null for a new recipe. */
export function RecipeEditor({ recipe }: { recipe: Recipe | null }): ReactElement {
  const recipeId = recipe?.id ?? null;
  const { recipeDrafts } = useSession();
  const { householdSize } = useProfile();
  const [baseValues] = useState(() => (recipe ? toFormValues(recipe) : createBlankValues(householdSize)));
  const [isDraftRestored, setIsDraftRestored] = useState(recipeDrafts.getDraft(recipeId) !== null);

  const form = useRecipeForm(recipeId, baseValues);
  const { scrollViewRef, contentRef, scroller } = useFieldScroll();
  const submitRecipe = useSubmitRecipe(form, recipe, scroller);
  useDraftGuard(recipeId);

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    form.reset(baseValues);
    setIsDraftRestored(false);
  }

  return (
    <Screen
      header={
        <StackHeader title={strings.screenTitles[recipe ? 'EditRecipe' : 'NewRecipe']} dismissal="close" />
      }
      footer={<Button label={strings.recipeForm.save} onPress={submitRecipe} />}
    >
      <ScreenScrollView ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {isDraftRestored && (
            <Banner
              tone="info"
              icon="document-text-outline"
              title={strings.recipeForm.draftRestored}
              action={
                <IconButton
                  label={strings.recipeForm.discardDraft}
                  icon="trash-outline"
                  variant="plain"
                  color="info"
                  onPress={discardDraft}
                />
              }
            />
          )}
          {!recipe && <PasteCard form={form} />}
          <DetailFields form={form} scroller={scroller} />
          <IngredientsSection form={form} scroller={scroller} />
          <StepsSection form={form} scroller={scroller} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
