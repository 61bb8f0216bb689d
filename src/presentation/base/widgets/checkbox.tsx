import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE } from '@presentation/base/theme/tokens';
import { Icon } from './icon';
import { Pressable } from './pressable';

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();

  function toggleChecked(): void {
    onChange(!isChecked);
    void selectionAsync();
  }

  return (
    <Pressable
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
