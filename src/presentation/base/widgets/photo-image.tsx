import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import type { Photo } from '@domain/scan/photo-source';

/** Shows a scanned photo without letting it reach the image cache on disk. */
export function PhotoImage({ photo, ...props }: { photo: Photo } & ImageProps): ReactElement {
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${photo.base64}` }), [photo]);
  return <Image accessibilityLabel="" {...props} source={source} cachePolicy="memory" />;
}
