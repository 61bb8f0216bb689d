import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView, type FormScrollViewProps } from '@presentation/base/forms/form-scroll-view';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { createStylesHook } from '@presentation/base/theme/theme';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';

interface ScreenProps {
  /** A TabHeader or StackHeader. Without one, the content reaches under the status bar. */
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Allows the width of two columns in a wide window. */
  hasColumns?: boolean;
  children: ReactNode;
}

/** The frame of every screen: page color, safe areas, capped width and keyboard avoidance. */
export function Screen({ header, footer, hasColumns = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTabs && !isWide ? 0 : insets.bottom;
  const maxWidth = hasColumns && isWide ? SIZE.wideContentWidth : SIZE.contentWidth;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: header ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.content, { maxWidth, paddingBottom: footer ? 0 : bottomInset }]}>
        {header}
        {children}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a Screen, with the page's margins. */
export function ScreenScrollView({ contentContainerStyle, ...props }: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  return <FormScrollView {...props} contentContainerStyle={[styles.scrollContent, contentContainerStyle]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  footerContent: {
    width: '100%',
    maxWidth: SIZE.contentWidth,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
}));
