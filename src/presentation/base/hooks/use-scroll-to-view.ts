import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface ScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view that wraps all content of the scroll view. */
  contentRef: RefObject<View | null>;
}

/** `scrollToView` positions a descendant of `contentRef` at `topMargin` below the top of the viewport. */
export function useScrollToView(topMargin: number): ScrollRefs & { scrollToView: (view: View) => void } {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback(
    (view: View) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - topMargin), animated: !isMotionReduced }),
      );
    },
    [topMargin, isMotionReduced],
  );

  return { scrollViewRef, contentRef, scrollToView };
}
