import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useIsKeyboardVisible } from '@presentation/base/hooks/use-is-keyboard-visible';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { SPACE } from '@presentation/base/theme/tokens';
import { fitSize, type Size } from './photo/photo-geometry';

const MAX_PHOTO_HEIGHT_RATIO = 0.34;
const MIN_PHOTO_HEIGHT = 160;
// Below this, a pinned photo would leave too little room for the rows.
const MIN_HEIGHT_FOR_PINNING = 700;

/** The photo stays in view beside or above the rows where there is room, and otherwise scrolls with them. */
export function usePhotoLayout(photo: Size | undefined): {
  isPinned: boolean;
  photoStyle: ViewStyle;
  bodyStyle: ViewStyle;
} {
  const { isWide } = useLayout();
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isWide) {
    return {
      isPinned: true,
      photoStyle: { flex: 1, marginLeft: SPACE.lg, marginVertical: SPACE.lg },
      bodyStyle: { flex: 1, flexDirection: 'row' },
    };
  }
  const bounds = { width: width - 2 * SPACE.lg, height: height * MAX_PHOTO_HEIGHT_RATIO };
  const isPinned = !isKeyboardVisible && height / fontScale >= MIN_HEIGHT_FOR_PINNING;
  return {
    isPinned,
    photoStyle: {
      height: Math.max(MIN_PHOTO_HEIGHT, fitSize(photo ?? bounds, bounds).height),
      marginHorizontal: isPinned ? SPACE.lg : 0,
      marginBottom: SPACE.xs,
    },
    bodyStyle: { flex: 1 },
  };
}
