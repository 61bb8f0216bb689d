import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Box } from '@domain/scan/detection';
import type { Photo } from '@domain/scan/photo-source';
import { RADIUS } from '@presentation/base/theme/tokens';
import { PhotoImage } from '@presentation/base/widgets/photo-image';
import { positionCrop } from './photo-geometry';

export function PhotoCrop({ photo, box, side }: { photo: Photo; box: Box; side: number }): ReactElement {
  return (
    <View style={[styles.window, { width: side, height: side }]}>
      <PhotoImage photo={photo} style={[styles.photo, positionCrop(photo, box, side)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderRadius: RADIUS.md },
  photo: { position: 'absolute' },
});
