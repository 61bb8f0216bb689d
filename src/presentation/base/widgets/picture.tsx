import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getFoodPicture, type PictureId } from '@domain/food/picture';
import { PICTURE_SOURCES } from '@presentation/base/pictures/picture-sources';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS } from '@presentation/base/theme/tokens';
import { BundledImage } from './bundled-image';

/** Decorative: the text beside it names the food. */
export const Picture = memo(function Picture({ id, size }: { id: PictureId; size: number }): ReactElement {
  return <BundledImage source={PICTURE_SOURCES[id]} size={size} />;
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
