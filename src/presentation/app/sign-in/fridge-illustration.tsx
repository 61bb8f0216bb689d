import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatFoodName } from '@domain/food/inflect-name';
import { getFoodPicture } from '@domain/food/picture';
import { BANNER_GRADIENT, COLORS } from '@presentation/base/theme/colors';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Picture } from '@presentation/base/widgets/picture';
import { Text } from '@presentation/base/widgets/text';

const SHELVES = [
  ['milk', 'cheese', 'egg'],
  ['tomato', 'eggplant', 'lemon'],
  ['garlic', 'corn', 'carrot'],
];
const BOXED_FOODS = ['cheese', 'tomato', 'carrot'];
const MAX_PICTURE_SIZE = 72;
// On a shorter screen, a third shelf would push the sign-in button out of view.
const MIN_HEIGHT_FOR_ALL_SHELVES = 740;

/** Shelves of food with detection boxes: what the app does, at a glance. */
export function FridgeIllustration(): ReactElement {
  const { width, height } = useWindowDimensions();
  const pictureSize = Math.min(MAX_PICTURE_SIZE, width / 6, height / 13);
  const shelves = height < MIN_HEIGHT_FOR_ALL_SHELVES ? SHELVES.slice(0, 2) : SHELVES;

  return (
    <LinearGradient colors={BANNER_GRADIENT} aria-hidden style={styles.fridge}>
      {shelves.map((foods) => (
        <View key={foods[0]} style={styles.shelf}>
          <View style={styles.foods}>
            {foods.map((food) => (
              <View key={food} style={[styles.food, BOXED_FOODS.includes(food) && styles.box]}>
                <Picture id={getFoodPicture(food)} size={pictureSize} />
                {BOXED_FOODS.includes(food) && (
                  <Text
                    variant="badge"
                    color="media"
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={styles.label}
                  >
                    {formatFoodName(food)}
                  </Text>
                )}
              </View>
            ))}
          </View>
          <View style={styles.board} />
        </View>
      ))}
    </LinearGradient>
  );
}

const { onMedia } = COLORS.light;

const styles = StyleSheet.create({
  fridge: {
    flexGrow: 1,
    maxHeight: 440,
    justifyContent: 'space-around',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xxl,
    borderRadius: 32,
  },
  shelf: { gap: SPACE.xs },
  foods: { flexDirection: 'row', justifyContent: 'space-evenly' },
  food: {
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  box: { borderColor: onMedia },
  label: {
    position: 'absolute',
    top: -11,
    paddingHorizontal: 6,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: onMedia,
  },
  board: { height: 5, borderRadius: RADIUS.pill, backgroundColor: onMedia, opacity: 0.25 },
});
