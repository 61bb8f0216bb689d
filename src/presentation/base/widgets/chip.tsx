import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PictureId } from '@domain/food/picture';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Icon, type IconName } from './icon';
import { Picture } from './picture';
import { Pressable } from './pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`, and should contain it. */
  accessibilityLabel?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  picture?: PictureId;
  disabled?: boolean;
}

/** A small pill inside a full-size touch target. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  picture,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'primary';

  return (
    <Pressable
      {...props}
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {picture && <Picture id={picture} size={20} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryFill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
}));
