import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Pressable } from './pressable';
import { Text } from './text';

interface SegmentedControlProps<Option extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Option>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            label={optionLabels[option]}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'label' : 'body'}
                color={isSelected ? 'primary' : 'muted'}
                align="center"
              >
                {optionLabels[option]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, minHeight: SIZE.touchTarget, padding: 3, borderRadius: RADIUS.pill },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.xl },
  selected: { backgroundColor: colors.primaryFill },
}));
