import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Photo } from '@domain/scan/photo-source';
import type { UnnamedRegion } from '@domain/scan/scan-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { Pressable } from '@presentation/base/widgets/pressable';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { PhotoCrop } from '../photo/photo-crop';

interface UnnamedStripProps {
  regions: readonly UnnamedRegion[];
  photos: readonly Photo[];
  onSelect: (region: UnnamedRegion) => void;
}

/** Crops of objects that were seen but not identified. */
export function UnnamedStrip({ regions, photos, onSelect }: UnnamedStripProps): ReactElement | null {
  const styles = useStyles();
  const crops = regions.flatMap((region) =>
    photos.filter(({ id }) => id === region.photoId).map((photo) => ({ region, photo })),
  );
  if (crops.length === 0) return null;

  return (
    <View>
      <SectionHeader title={strings.review.unnamed} count={crops.length} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.crops}
      >
        {crops.map(({ region, photo }, index) => (
          <Pressable
            key={region.id}
            label={strings.review.describeUnnamed(index + 1)}
            onPress={() => onSelect(region)}
          >
            <PhotoCrop photo={photo} box={region.box} side={76} />
            <View style={styles.marker}>
              <Icon name="add" size={16} color="onPrimary" />
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { marginHorizontal: -SPACE.lg },
  crops: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  marker: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
