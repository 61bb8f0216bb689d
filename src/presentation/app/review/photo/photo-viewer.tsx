import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '@domain/scan/photo-source';
import { ModalWindow } from '@presentation/base/layout/modal-window';
import { createStylesHook } from '@presentation/base/theme/theme';
import { SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { AnnotatedPhoto, type PhotoAnnotations } from './annotated-photo';
import { fitSize } from './photo-geometry';
import { useMeasuredSize } from './use-measured-size';

const ZOOM_FACTOR = 2.2;

/** The photo at the size of the screen, or zoomed in and scrollable. */
export function PhotoViewer({
  onClose,
  ...photoProps
}: PhotoAnnotations & { photo: Photo; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [bounds, measureBounds] = useMeasuredSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = isZoomed ? ZOOM_FACTOR : 1;

  return (
    <ModalWindow label={strings.review.photo} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <IconButton label={strings.common.close} icon="close" onPress={onClose} />
          <Text variant="caption" color="muted" align="center" style={styles.fill}>
            {strings.review.photoHint}
          </Text>
          <IconButton
            label={isZoomed ? strings.review.zoomOut : strings.review.zoomIn}
            icon={isZoomed ? 'contract-outline' : 'search-outline'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </View>
        <ScrollView onLayout={measureBounds} style={styles.fill} contentContainerStyle={styles.grow}>
          <ScrollView horizontal nestedScrollEnabled contentContainerStyle={styles.centered}>
            {bounds && (
              <AnnotatedPhoto
                {...photoProps}
                size={fitSize(photoProps.photo, { width: bounds.width * zoom, height: bounds.height * zoom })}
              />
            )}
          </ScrollView>
        </ScrollView>
      </View>
    </ModalWindow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.page },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
