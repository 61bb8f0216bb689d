import { useLayoutEffect, type RefObject } from 'react';

/** Orders a cell by `index` for the Tab key and screen readers, because recycling shuffles the document. */
export function useReadingOrder(cellRef: RefObject<HTMLElement | null>, index: number): void {
  useLayoutEffect(() => {
    cellRef.current?.parentElement?.style.setProperty('reading-flow', 'source-order');
    cellRef.current?.style.setProperty('reading-order', String(index));
  }, [cellRef, index]);
}
