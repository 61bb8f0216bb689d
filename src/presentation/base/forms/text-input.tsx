import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useIsKeyboardVisible } from '@presentation/base/hooks/use-is-keyboard-visible';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { createStylesHook, useTheme } from '@presentation/base/theme/theme';
import { SPACE } from '@presentation/base/theme/tokens';
import { TYPOGRAPHY } from '@presentation/base/theme/typography';
import { Icon, type IconName } from '@presentation/base/widgets/icon';
import { useRevealField } from './form-scroll-view';
import { useInputFrameStyles } from './input-frame';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { isExtraNarrow } = useLayout();
  const frameStyles = useInputFrameStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const revealField = useRevealField(frameRef, isFocused && isKeyboardVisible);

  return (
    <View
      ref={frameRef}
      onLayout={revealField}
      style={[frameStyles.frame, isFocused && frameStyles.focused, isInvalid && frameStyles.invalid]}
    >
      {icon && !isExtraNarrow && <Icon name={icon} color="muted" />}
      <NativeTextInput
        {...props}
        aria-label={label}
        aria-invalid={isInvalid}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The frame draws the focus ring in place of the input's own outline.
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.md,
    paddingLeft: 0,
    paddingRight: SPACE.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
