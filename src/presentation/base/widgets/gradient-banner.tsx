import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { BANNER_GRADIENT } from '@presentation/base/theme/colors';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Text } from './text';

interface GradientBannerProps {
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
  /** Pictures, rendered after the texts. */
  children: ReactNode;
}

export function GradientBanner({ title, message, style, children }: GradientBannerProps): ReactElement {
  const { isExtraNarrow } = useLayout();
  return (
    <LinearGradient
      colors={BANNER_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.banner, style]}
    >
      <View style={styles.texts}>
        <Text variant="heading" color="onMedia">
          {title}
        </Text>
        <Text variant="caption" color="onMedia">
          {message}
        </Text>
      </View>
      {!isExtraNarrow && children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', padding: SPACE.lg, borderRadius: RADIUS.xl },
  texts: { flex: 1 },
});
