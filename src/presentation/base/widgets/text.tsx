import mapValues from 'lodash/mapValues';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@presentation/base/theme/colors';
import { createStylesHook } from '@presentation/base/theme/theme';
import { TYPOGRAPHY, type TextVariant } from '@presentation/base/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to left, so that a right-to-left name stays in line with its row. */
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return <NativeText {...props} style={[TYPOGRAPHY[variant], styles[align], colorStyles[color], style]} />;
});

const useColorStyles = createStylesHook(({ colors }) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
