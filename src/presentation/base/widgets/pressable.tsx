import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createSpaceKeyProps } from './space-key';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: it is named, and shows that it is pressed or disabled. */
export function Pressable({
  label,
  role = 'button',
  onPress,
  style,
  ...props
}: PressableProps): ReactElement {
  const needsSpaceKey = role !== 'button' && !props.disabled;
  return (
    <NativePressable
      {...props}
      {...(needsSpaceKey && createSpaceKeyProps(onPress))}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
