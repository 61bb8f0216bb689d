import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { strings } from '@presentation/i18n/strings';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface StepperProps {
  /** What is being counted, for the buttons' accessible names. */
  label: string;
  valueText: string;
  /** The value that each button leads to. Null disables the button. */
  lowerValue: number | null;
  higherValue: number | null;
  onChange: (value: number) => void;
}

export function Stepper({ label, valueText, lowerValue, higherValue, onChange }: StepperProps): ReactElement {
  const styles = useStyles();

  function renderButton(buttonLabel: string, icon: 'add' | 'remove', value: number | null): ReactElement {
    return (
      <Pressable
        label={buttonLabel}
        // iOS has no live regions, but VoiceOver reads the new value of the focused control.
        accessibilityValue={Platform.OS === 'ios' ? { text: valueText } : undefined}
        disabled={value === null}
        onPress={() => value !== null && onChange(value)}
        style={styles.button}
      >
        <Icon name={icon} size={18} color="primary" />
      </Pressable>
    );
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.outline} />
      {renderButton(strings.common.describeDecrease(label), 'remove', lowerValue)}
      <Text variant="label" align="center" aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      {renderButton(strings.common.describeIncrease(label), 'add', higherValue)}
    </View>
  );
}

interface CountStepperProps extends Pick<StepperProps, 'label' | 'onChange'> {
  value: number;
  max: number;
}

/** A Stepper over the integers from 1 to `max`. */
export function CountStepper({ value, max, ...props }: CountStepperProps): ReactElement {
  return (
    <Stepper
      {...props}
      valueText={String(value)}
      lowerValue={value > 1 ? value - 1 : null}
      higherValue={value < max ? value + 1 : null}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // The outline is smaller than the buttons, which keep their full touch targets.
  outline: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  button: {
    width: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  value: {
    minWidth: SPACE.xxl,
    marginHorizontal: -SPACE.sm,
    marginVertical: SPACE.sm,
    pointerEvents: 'none',
  },
}));
