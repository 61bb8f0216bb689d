import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './photo-geometry';

/** Returns a view's size, null until it is laid out, and the view's onLayout handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}
