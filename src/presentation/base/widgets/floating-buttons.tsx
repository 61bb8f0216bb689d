import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Button, type ButtonProps } from './button';

/** The bottom padding that keeps a screen's content clear of its FloatingButtons. */
export const FLOATING_BUTTONS_HEIGHT = 96;

/** Positions each FloatingButton in `children` over the bottom right corner of a screen. */
export function FloatingButtons({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

export function FloatingButton({ icon, ...props }: Omit<ButtonProps, 'style'>): ReactElement {
  const styles = useStyles();
  const { isExtraNarrow } = useLayout();
  return (
    <View style={styles.background}>
      <Button {...props} icon={isExtraNarrow ? undefined : icon} style={styles.button} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  row: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg, flexDirection: 'row', gap: SPACE.sm },
  // Keeps the list from showing through a pressed or disabled button.
  background: { borderRadius: RADIUS.pill, backgroundColor: colors.surface, boxShadow: shadows.floating },
  button: { paddingHorizontal: SPACE.xl, borderRadius: RADIUS.pill },
}));
