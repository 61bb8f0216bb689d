import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@presentation/base/theme/colors';
import { useTheme } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

export type ButtonVariant = 'primary' | 'outline' | 'tonal' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  outline: { text: 'primary', fill: 'surface', border: 'primary' },
  tonal: { text: 'primary', fill: 'primaryFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  plain: { text: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The number of things that the button acts on. */
  count?: number;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  count,
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill, border } = VARIANT_COLORS[variant];

  return (
    <Pressable
      label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={text} />}
      <Text variant="heading" color={text} align="center" style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, { backgroundColor: colors[text] }]}>
          <Text variant="captionStrong" color={fill ?? 'page'}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
  count: { paddingHorizontal: SPACE.sm, paddingVertical: 1, borderRadius: RADIUS.pill },
});
