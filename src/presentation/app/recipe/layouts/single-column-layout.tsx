import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { Screen } from '@presentation/base/layout/screen';
import { RecipeCover } from '@presentation/base/recipes/recipe-cover';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { RecipeLayoutProps } from './layout-props';

const COVER_HEIGHT = 184;
const NARROW_COVER_HEIGHT = 148;
/** The scroll offsets between which the header's background and title fade in. */
const HEADER_FADE_RANGE = [90, 130];

/** The cover reaches under the status bar, and the header gains a background as the cover scrolls away. */
export function SingleColumnLayout({
  recipe,
  headerActions,
  overview,
  ingredients,
  steps,
  footer,
}: RecipeLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const topInset = useSafeAreaInsets().top;

  // The steps start below the viewport, so they mount right after the first frame.
  const areStepsMounted = useDeferredValue(true, false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), HEADER_FADE_RANGE, [0, 1], Extrapolation.CLAMP),
  }));

  return (
    <Screen footer={footer}>
      <View style={[styles.header, { paddingTop: topInset + SPACE.md }]}>
        <Animated.View style={[styles.headerBackground, fadeStyle]} />
        <IconButton label={strings.common.back} icon="chevron-back" onPress={() => navigation.goBack()} />
        <Animated.View aria-hidden style={[styles.headerTitle, fadeStyle]}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {recipe.title}
          </Text>
        </Animated.View>
        {headerActions}
      </View>
      <Animated.ScrollView onScroll={handleScroll}>
        <RecipeCover
          recipe={recipe}
          height={isNarrow ? NARROW_COVER_HEIGHT : COVER_HEIGHT}
          style={[styles.cover, { paddingTop: topInset + (isNarrow ? SPACE.xxxl : SPACE.md) }]}
        />
        <View style={styles.body}>
          <View style={styles.overview}>{overview}</View>
          {ingredients}
          {areStepsMounted && steps}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  headerBackground: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.page,
  },
  headerTitle: { flex: 1 },
  cover: { paddingBottom: RADIUS.xl },
  body: {
    marginTop: -RADIUS.xl,
    padding: SPACE.lg,
    paddingBottom: SPACE.xxl,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.page,
  },
  overview: { marginBottom: SPACE.lg },
}));
