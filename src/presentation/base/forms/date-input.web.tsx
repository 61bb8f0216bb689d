import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@presentation/base/theme/theme';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';
import { TYPOGRAPHY } from '@presentation/base/theme/typography';
import type { DateInputProps } from './date-input-props';
import { useInputFrameStyles } from './input-frame';

// Without a maximum, browsers accept years of six digits.
const MAX_DATE = '9999-12-31';

export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useInputFrameStyles();

  return (
    <View style={styles.frame}>
      <input
        type="date"
        aria-label={label}
        max={MAX_DATE}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          ...TYPOGRAPHY.input,
          flex: 1,
          minWidth: 0,
          minHeight: SIZE.touchTarget,
          marginRight: SPACE.md,
          border: 0,
          background: 'none',
          color: value ? colors.text : colors.muted,
          colorScheme: scheme,
        }}
      />
    </View>
  );
}
