import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '@presentation/base/theme/colors';
import { useFillStyles } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Text } from './text';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  const { text, fill } = TONE_COLORS[tone];
  const fillStyles = useFillStyles();
  return (
    <Text variant="badge" color={text} style={[styles.badge, fillStyles[fill]]}>
      {label}
    </Text>
  );
}

/** The amount at the end of a row. Renders nothing for an empty `label`. */
export function AmountPill({ label }: { label: string }): ReactElement | null {
  const fillStyles = useFillStyles();
  if (label === '') return null;
  return (
    <Text
      variant="captionStrong"
      color="primary"
      align="center"
      style={[styles.amount, fillStyles.primaryFill]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
  amount: {
    maxWidth: '40%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
});
