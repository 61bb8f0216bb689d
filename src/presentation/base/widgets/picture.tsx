import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getFoodPicture, type PictureId } from '@domain/food/picture';
import { PICTURE_SOURCES } from '@presentation/base/pictures/picture-sources';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS } from '@presentation/base/theme/tokens';

/** Decorative: the text beside it names the food. */
export const Picture = memo(function Picture({ id, size }: { id: PictureId; size: number }): ReactElement {
  return (
    <Image
      source={PICTURE_SOURCES[id]}
      style={{ width: size, height: size }}
      accessibilityLabel=""
      aria-hidden
    />
  );
});

/** A food's picture on a tinted tile, as used at the start of a row. */
export function FoodTile({ name }: { name: string }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Picture id={getFoodPicture(name)} size={30} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.page,
  },
}));
