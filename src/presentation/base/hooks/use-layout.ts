import { useWindowDimensions } from 'react-native';
import { SIZE } from '@presentation/base/theme/tokens';

const NARROW_WIDTH = 350;
const EXTRA_NARROW_WIDTH = 240;

interface Layout {
  isWide: boolean;
  /** True on a small phone or with large text, where controls must stack instead of sharing a line. */
  isNarrow: boolean;
  /** True near 200% text size or zoom, where decoration is omitted to leave room for the text. */
  isExtraNarrow: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= SIZE.wideBreakpoint,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isExtraNarrow: width / fontScale < EXTRA_NARROW_WIDTH,
  };
}
