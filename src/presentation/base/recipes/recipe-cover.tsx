import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Recipe } from '@domain/recipe/recipe';
import { createStylesHook, useTheme } from '@presentation/base/theme/theme';
import { RADIUS } from '@presentation/base/theme/tokens';
import { Picture } from '@presentation/base/widgets/picture';
import { composeCoverArt } from './cover-art';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

// Sizes, and offsets from the center, are fractions of the cover's height.
const PLATE_SIZE = 0.8;
const DISH_SIZE = 0.54;
const THUMBNAIL_DISH_SIZE = 0.68;
const FOOD_LAYOUTS = [
  { x: -0.66, y: -0.04, size: 0.27, rotation: '-12deg' },
  { x: 0.66, y: -0.06, size: 0.25, rotation: '10deg' },
  { x: 0.52, y: 0.3, size: 0.21, rotation: '-8deg' },
  { x: -0.5, y: 0.31, size: 0.2, rotation: '14deg' },
];

interface RecipeCoverProps {
  recipe: Recipe;
  /** The height of the artwork. Padding in `style` adds to it. */
  height: number;
  /** Multiplies the foods' horizontal offsets, to fill a cover that is much wider than high. */
  spreadFactor?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the dish on a plate, with its main ingredients around it. */
export const RecipeCover = memo(function RecipeCover({
  recipe,
  height,
  spreadFactor = 1,
  style,
}: RecipeCoverProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { gradients, dishPicture, foodPictures } = composeCoverArt(recipe);

  return (
    <LinearGradient colors={gradients[scheme]} {...GRADIENT_DIRECTION} style={[styles.cover, style]}>
      <View style={[styles.centered, { height }]}>
        <View style={[styles.centered, styles.plate, { width: height * PLATE_SIZE }]}>
          <View style={styles.rim} />
          <Picture id={dishPicture} size={height * DISH_SIZE} />
        </View>
        {FOOD_LAYOUTS.map(({ x, y, size, rotation }, index) => {
          const picture = foodPictures[index];
          if (!picture) return null;
          const transform = [
            { translateX: x * height * spreadFactor },
            { translateY: y * height },
            { rotate: rotation },
          ];
          return (
            <View key={picture} style={[styles.food, { transform }]}>
              <Picture id={picture} size={size * height} />
            </View>
          );
        })}
      </View>
    </LinearGradient>
  );
});

export const RecipeThumbnail = memo(function RecipeThumbnail({
  recipe,
  size,
}: {
  recipe: Recipe;
  size: number;
}): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { gradients, dishPicture } = composeCoverArt(recipe);

  return (
    <LinearGradient
      colors={gradients[scheme]}
      {...GRADIENT_DIRECTION}
      style={[styles.centered, styles.thumbnail, { width: size, height: size }]}
    >
      <Picture id={dishPicture} size={size * THUMBNAIL_DISH_SIZE} />
    </LinearGradient>
  );
});

const useStyles = createStylesHook(({ scheme }) => ({
  cover: { overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  plate: {
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: scheme === 'dark' ? 'rgba(255, 248, 238, 0.24)' : 'rgba(255, 255, 255, 0.86)',
    boxShadow: '0 6px 16px rgba(40, 20, 0, 0.16)',
  },
  rim: {
    position: 'absolute',
    inset: '8%',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? 'rgba(255, 255, 255, 0.14)' : 'rgba(40, 20, 0, 0.07)',
  },
  food: { position: 'absolute' },
  thumbnail: { borderRadius: RADIUS.md },
}));
