import type { ReactElement } from 'react';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

/** The bottom padding that keeps content clear of the floating button. */
export const NEW_RECIPE_BUTTON_CLEARANCE = 96;

export function NewRecipeButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label={strings.saved.newRecipe} icon="add" onPress={onPress} style={useStyles().button} />;
}

const useStyles = createStylesHook(({ shadows }) => ({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.pill,
    boxShadow: shadows.floating,
  },
}));
