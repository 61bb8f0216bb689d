import { useWindowDimensions } from 'react-native';
import { SIZE } from '@presentation/base/theme/tokens';

const NARROW_WIDTH = 350;

interface Layout {
  isWide: boolean;
  /** True on a small phone or with large text, where controls must stack instead of sharing a line. */
  isNarrow: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= SIZE.wideBreakpoint, isNarrow: width / fontScale < NARROW_WIDTH };
}
