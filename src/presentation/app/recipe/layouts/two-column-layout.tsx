import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { RecipeCover } from '@presentation/base/recipes/recipe-cover';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { strings } from '@presentation/i18n/strings';
import type { RecipeLayoutProps } from './layout-props';

const COVER_HEIGHT = 230;

/** The columns scroll separately, so that a step and its ingredients can be read together. */
export function TwoColumnLayout({
  recipe,
  headerActions,
  overview,
  ingredients,
  steps,
  footer,
}: RecipeLayoutProps): ReactElement {
  return (
    <Screen
      hasColumns
      header={<StackHeader title={strings.screenTitles.Recipe} action={headerActions} />}
      footer={footer}
    >
      <View style={styles.columns}>
        <ScreenScrollView style={styles.column}>
          <RecipeCover recipe={recipe} height={COVER_HEIGHT} style={styles.cover} />
          {overview}
          {steps}
        </ScreenScrollView>
        <ScreenScrollView tabIndex={0} style={styles.column}>
          {ingredients}
        </ScreenScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  cover: { marginBottom: SPACE.lg, borderRadius: RADIUS.xl },
});
