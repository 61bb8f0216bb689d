import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { FieldName, FieldScroller } from './use-field-scroll';

interface ScrollAnchorProps {
  names: readonly FieldName[];
  scroller: FieldScroller;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The view that `scroller.scrollToField` reveals for each field in `names`. */
export function ScrollAnchor({ names, scroller, ...props }: ScrollAnchorProps): ReactElement {
  function registerView(view: View | null): void {
    for (const name of names) scroller.setFieldView(name, view);
  }
  return <View {...props} ref={registerView} collapsable={false} />;
}
