import { Image } from 'expo-image';
import type { ReactElement } from 'react';

/** A square, decorative image from the app's own assets. */
export function BundledImage({ source, size }: { source: number; size: number }): ReactElement {
  return <Image source={source} style={{ width: size, height: size }} accessibilityLabel="" aria-hidden />;
}
