import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

/** In a browser, expo-image needs three renders for each source and forces a layout in each later render. */
export function BundledImage({ source, size }: { source: number; size: number }): ReactElement {
  return <img src={Asset.fromModule(source).uri} width={size} height={size} alt="" draggable={false} />;
}
