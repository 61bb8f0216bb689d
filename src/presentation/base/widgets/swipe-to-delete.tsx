import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook } from '@presentation/base/theme/theme';
import { MOTION_DURATION_MS, SPACE } from '@presentation/base/theme/tokens';
import { strings } from '@presentation/i18n/strings';
import { Icon } from './icon';
import { Text } from './text';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;

/** Calls `onDelete` after a swipe to the left. The screen must also offer a visible way to delete. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, isCompleted) => {
          const isDeleted = isCompleted && translationX < -DELETE_DISTANCE;
          if (isDeleted) scheduleOnRN(onDelete);
          // A list recycles a deleted row's view for another row, so it is reset without animation.
          const duration = isDeleted ? 0 : MOTION_DURATION_MS;
          offset.set(withTiming(0, { duration }, () => scheduleOnRN(setIsSwiping, false)));
        }),
    [offset, onDelete],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={styles.underlay} aria-hidden>
            <Icon name="trash-outline" color="danger" />
            <Text variant="label" color="danger">
              {strings.common.delete}
            </Text>
          </View>
        )}
        <Animated.View style={[styles.content, isSwiping && styles.inert, offsetStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  underlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingRight: SPACE.lg,
    backgroundColor: colors.dangerFill,
  },
  content: { backgroundColor: colors.surface },
  // Releasing a mouse swipe would otherwise also press the row.
  inert: { pointerEvents: 'none' },
}));
