import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { Picture } from '@presentation/base/widgets/picture';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { fillForm } from './fill-form';
import { PasteSheet } from './paste-sheet';
import type { RecipeForm } from './use-recipe-form';

export function PasteCard({ form }: { form: RecipeForm }): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        label={`${strings.recipeForm.paste}, ${strings.recipeForm.pasteHint}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <Picture id="notebook" size={36} />
        <View style={styles.texts}>
          <Text variant="heading" color="primary">
            {strings.recipeForm.paste}
          </Text>
          <Text variant="caption" color="primary">
            {strings.recipeForm.pasteHint}
          </Text>
        </View>
        <Icon name="chevron-forward" color="primary" />
      </Pressable>
      {isSheetOpen && (
        <PasteSheet onSubmit={(recipe) => fillForm(form, recipe)} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryFill,
  },
  texts: { flex: 1 },
}));
