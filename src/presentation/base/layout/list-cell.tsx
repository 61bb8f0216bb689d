import { createContext, useContext, type ComponentProps, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

export const EntryCountContext = createContext({ current: 0 });

/** FlashList throws on a layout event that arrives after the list has shrunk below the cell's `index`. */
export function ListCell({
  onLayout,
  ...props
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  const entryCountRef = useContext(EntryCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (props.index < entryCountRef.current) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
