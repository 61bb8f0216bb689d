import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { TONE_COLORS, type Tone } from '@presentation/base/theme/colors';
import { useFillStyles } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: ReactNode;
}

/** An inline notice. */
export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { isExtraNarrow } = useLayout();
  const { text, fill } = TONE_COLORS[tone];
  const fillStyles = useFillStyles();

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, isExtraNarrow && styles.stacked, fillStyles[fill]]}
    >
      {!isExtraNarrow && <Icon name={icon} color={text} />}
      <View style={styles.texts}>
        <Text variant="label" color={text}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={text}>
            {message}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    borderRadius: RADIUS.lg,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
});
