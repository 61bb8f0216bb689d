import { createContext, useContext, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useReadingOrder } from './use-reading-order';

export const EntryCountContext = createContext({ current: 0 });

interface ListCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/** FlashList throws on a layout event that arrives after the list has shrunk below the cell's `index`. */
export function ListCell({ ref, onLayout, ...props }: ListCellProps): ReactElement {
  const entryCountRef = useContext(EntryCountContext);
  useReadingOrder(ref, props.index);

  function handleLayout(event: LayoutChangeEvent): void {
    if (props.index < entryCountRef.current) onLayout?.(event);
  }

  return <View {...props} ref={ref} onLayout={handleLayout} />;
}
