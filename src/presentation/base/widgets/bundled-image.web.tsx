import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';

const getAssetUri = memoize((source: number) => Asset.fromModule(source).uri);

/** In a browser, expo-image needs three renders for each source and forces a layout in each later render. */
export function BundledImage({ source, size }: { source: number; size: number }): ReactElement {
  return <img src={getAssetUri(source)} width={size} height={size} alt="" draggable={false} />;
}
