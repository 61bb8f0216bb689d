import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@presentation/base/forms/form-scroll-view';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { createStylesHook } from '@presentation/base/theme/theme';
import { MOTION_DURATION_MS, RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

const SLIDE_DISTANCE = 48;
const DOUBLE_TAP_INTERVAL_MS = 250;

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned under the title, such as a search field. */
  header?: ReactNode;
  /** Pinned under the scrolling content, for the main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A backdrop and a panel: at the bottom edge on a phone, and centered in a wide window. */
export function SheetFrame({ title, onClose, header, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isExtraNarrow } = useLayout();

  // The second half of a double tap would otherwise land on whatever appears under the finger.
  const [isBlockingTaps, setIsBlockingTaps] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsBlockingTaps(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  // KeyboardAvoidingView ignores a keyboard that opened before it was mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.window, isWide && styles.wideWindow, { paddingTop: insets.top + SPACE.xxl }]}
    >
      <Animated.View
        style={[styles.backdrop, fadeStyle]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isWide ? styles.widePanel : { paddingBottom: insets.bottom + SPACE.lg },
          slideStyle,
        ]}
      >
        <View style={styles.titleRow}>
          <Text
            variant={isExtraNarrow ? 'heading' : 'title'}
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={isExtraNarrow ? 2 : 1.5}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            label={strings.common.close}
            icon="close"
            variant="plain"
            color="muted"
            onPress={onClose}
          />
        </View>
        {header ? <View style={styles.pinned}>{header}</View> : null}
        <FormScrollView contentContainerStyle={styles.body}>{children}</FormScrollView>
        {footer ? <View style={styles.pinned}>{footer}</View> : null}
      </Animated.View>
      {isBlockingTaps && <View collapsable={false} style={styles.tapBlocker} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideWindow: { justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  tapBlocker: { position: 'absolute', inset: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.sheetWidth,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  widePanel: { marginBottom: SPACE.xxl, paddingBottom: SPACE.md, borderRadius: RADIUS.xl },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingTop: SPACE.md,
  },
  title: { flex: 1 },
  body: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  pinned: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
}));
