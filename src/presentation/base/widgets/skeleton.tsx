import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { strings } from '@presentation/i18n/strings';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlocks, and announces `label` in their place. */
export function Skeleton({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[{ gap: SPACE.md }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  height,
  width = '100%',
}: {
  height: number;
  width?: DimensionValue;
}): ReactElement {
  return <View style={{ height, width, borderRadius: RADIUS.lg, backgroundColor: useTheme().colors.line }} />;
}

/** Stands in for a list until a new device has received it from the server. */
export function ListSkeleton(): ReactElement {
  return (
    <Skeleton label={strings.common.loading}>
      <SkeletonBlock height={16} width="30%" />
      <SkeletonBlock height={180} />
      <SkeletonBlock height={16} width="30%" />
      <SkeletonBlock height={120} />
    </Skeleton>
  );
}
