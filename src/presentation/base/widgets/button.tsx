import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import type { ColorName } from '@presentation/base/theme/colors';
import { createStylesHook, useFillStyles, useTheme } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

export type ButtonVariant = 'primary' | 'outline' | 'tonal' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  outline: { text: 'primary', fill: 'surface' },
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
  const { isExtraNarrow } = useLayout();
  const styles = useStyles();
  const fillStyles = useFillStyles();
  const { text, fill } = VARIANT_COLORS[variant];

  return (
    <Pressable
      label={count === undefined ? label : `${label}, ${count}`}
      // Disabling a busy button would drop the keyboard's focus.
      onPress={isBusy ? noop : onPress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, fill && fillStyles[fill], variant === 'outline' && styles.outline, style]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={text} />}
      <Text variant={isExtraNarrow ? 'label' : 'heading'} color={text} align="center" style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, fillStyles[text]]}>
          <Text variant="captionStrong" color={fill ?? 'page'}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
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
  outline: { borderWidth: 1, borderColor: colors.primary },
  label: { flexShrink: 1 },
  count: { paddingHorizontal: SPACE.sm, paddingVertical: 1, borderRadius: RADIUS.pill },
}));
