import type { ReactElement } from 'react';
import type { ColorName } from '@presentation/base/theme/colors';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE } from '@presentation/base/theme/tokens';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** "media" is for use over a photo. */
  variant?: 'raised' | 'plain' | 'media';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, variant = 'raised', color, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable {...props} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={22} color={color ?? (variant === 'media' ? 'onMedia' : 'text')} />
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  media: { backgroundColor: colors.scrim },
  plain: {},
}));
