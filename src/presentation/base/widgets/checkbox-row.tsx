import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { CheckMark } from './checkbox';
import { Pressable } from './pressable';
import { Text } from './text';

interface CheckboxRowProps {
  label: string;
  hint: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isHighlighted?: boolean;
}

/** A checkbox whose touch target includes its label and hint. */
export function CheckboxRow({
  label,
  hint,
  isChecked,
  onChange,
  isHighlighted = false,
}: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <CheckMark isChecked={isChecked} />
      <View style={styles.texts}>
        <Text variant="label" color={isHighlighted ? 'info' : 'text'}>
          {label}
        </Text>
        <Text variant="caption" color={isHighlighted ? 'info' : 'muted'}>
          {hint}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.md,
  },
  highlighted: {
    gap: 10,
    marginTop: SPACE.sm,
    padding: 10,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.infoFill,
  },
  texts: { flex: 1 },
}));
