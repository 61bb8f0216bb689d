import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { getScrollDistance } from './get-scroll-distance';

interface Viewport {
  scrollViewRef: RefObject<ScrollView | null>;
  height: number;
}

const ViewportContext = createContext<Viewport | null>(null);

export interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout'> {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps its focused field above the keyboard. KeyboardAvoidingView shrinks a ScrollView, but never scrolls it. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const [height, setHeight] = useState(0);
  const viewport = useMemo(() => ({ scrollViewRef, height }), [scrollViewRef, height]);

  return (
    <ViewportContext value={viewport}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...props}
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      />
    </ViewportContext>
  );
}

/**
 * Scrolls the nearest FormScrollView to `fieldRef` while `isEditing`.
 * Returns the field's onLayout handler, which follows the field as it grows.
 */
export function useRevealField(fieldRef: RefObject<View | null>, isEditing: boolean): () => void {
  const viewport = useContext(ViewportContext);

  const revealField = useCallback(() => {
    if (!isEditing || !viewport) return;
    const scrollView = viewport.scrollViewRef.current;
    const scrollNode = scrollView?.getNativeScrollRef();
    if (!scrollView || !scrollNode || !fieldRef.current) return;

    const { top } = scrollNode.getBoundingClientRect();
    const fieldBounds = fieldRef.current.getBoundingClientRect();
    const distance = getScrollDistance(fieldBounds, { top, bottom: top + viewport.height });
    if (distance > 0) scrollView.scrollTo({ y: scrollNode.scrollTop + distance });
  }, [isEditing, viewport, fieldRef]);

  useEffect(() => revealField(), [revealField]);
  return revealField;
}
