import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';

const getAssetUri = memoize((source: number) => Asset.fromModule(source).uri);

/** In a browser, expo-image needs three renders for each source and forces a layout in each later render. */
export function BundledImage({ source, size }: { source: number; size: number }): ReactElement {
  // Unlike an img element, a background shows no error icon when it cannot be loaded offline.
  const background = `url("${getAssetUri(source)}") center / contain no-repeat`;
  return <div style={{ flexShrink: 0, width: size, height: size, background }} />;
}
