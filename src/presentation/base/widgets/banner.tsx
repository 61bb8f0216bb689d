import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '@presentation/base/theme/colors';
import { useTheme } from '@presentation/base/theme/theme';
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
  const { text, fill } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[fill];

  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={text} />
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
  texts: { flex: 1, paddingVertical: 10 },
});
