import { type ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Photo } from '@domain/scan/photo-source';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { PhotoImage } from '@presentation/base/widgets/photo-image';
import { Pressable } from '@presentation/base/widgets/pressable';
import { strings } from '@presentation/i18n/strings';
import { AnnotatedPhoto, type PhotoAnnotations } from './annotated-photo';
import { PhotoCrop } from './photo-crop';
import { fitSize } from './photo-geometry';
import { useMeasuredSize } from './use-measured-size';

const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };

interface PhotoPanelProps extends PhotoAnnotations {
  photo: Photo;
  photos: readonly Photo[];
  onSelectPhoto: (photoId: string) => void;
  onEnlarge: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoPanel({
  photos,
  onSelectPhoto,
  onEnlarge,
  style,
  ...photoProps
}: PhotoPanelProps): ReactElement {
  const styles = useStyles();
  const [bounds, measureBounds] = useMeasuredSize();
  const { photo } = photoProps;

  return (
    <View onLayout={measureBounds} style={[styles.panel, style]}>
      <PhotoImage photo={photo} blurRadius={24} style={styles.backdrop} />
      {bounds && <AnnotatedPhoto {...photoProps} size={fitSize(photo, bounds)} />}
      {photos.length > 1 && (
        <ScrollView
          role="radiogroup"
          aria-label={strings.review.photo}
          showsVerticalScrollIndicator={false}
          style={styles.thumbnails}
          contentContainerStyle={styles.thumbnailList}
        >
          {photos.map((option, index) => (
            <Pressable
              key={option.id}
              role="radio"
              label={strings.review.describePhoto(index + 1)}
              aria-checked={option === photo}
              onPress={() => onSelectPhoto(option.id)}
              style={[styles.thumbnail, option === photo && styles.selectedThumbnail]}
            >
              <PhotoCrop photo={option} box={WHOLE_PHOTO} side={38} />
            </Pressable>
          ))}
        </ScrollView>
      )}
      <View style={styles.enlarge}>
        <IconButton
          label={strings.review.enlargePhoto}
          icon="expand-outline"
          variant="media"
          onPress={onEnlarge}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.media,
  },
  backdrop: { position: 'absolute', inset: -SPACE.xxxl, opacity: 0.6 },
  enlarge: { position: 'absolute', zIndex: 2, right: SPACE.sm, bottom: SPACE.sm },
  thumbnails: { position: 'absolute', zIndex: 2, left: 0, top: 0, maxHeight: '100%' },
  thumbnailList: { gap: SPACE.xs, padding: SPACE.sm },
  thumbnail: {
    borderRadius: 15,
    borderWidth: 3,
    borderColor: colors.onMedia,
    boxShadow: `0 0 3px ${colors.scrim}`,
  },
  selectedThumbnail: { borderColor: colors.primary },
}));
