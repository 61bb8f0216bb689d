import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader orders views by their position. */
export function useReadingOrder(_cellRef: RefObject<View | null>, _index: number): void {}
