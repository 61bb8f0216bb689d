import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { RecipeFormValues } from '@application/recipe-form/form-values';

/** Keeps the heading or row above the field in view. */
const SCROLL_MARGIN = 110;

export type FieldName = FieldPath<RecipeFormValues>;

export interface FieldScroller {
  setFieldView(name: FieldName, view: View | null): void;
  scrollToField(name: FieldName): void;
}

interface FieldScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view that wraps all content of the scroll view. */
  contentRef: RefObject<View | null>;
  scroller: FieldScroller;
}

export function useFieldScroll(): FieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViewsRef = useRef(new Map<FieldName, View | null>());
  const isMotionReduced = useReducedMotion();
  const [scrollRequest, setScrollRequest] = useState<{ name: FieldName } | null>(null);

  // Runs as an effect, so that rows and errors from the same update are laid out before the measurement.
  useEffect(() => {
    if (!scrollRequest || !contentRef.current) return;
    fieldViewsRef.current
      .get(scrollRequest.name)
      ?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN), animated: !isMotionReduced }),
      );
  }, [scrollRequest, isMotionReduced]);

  const scroller = useMemo<FieldScroller>(
    () => ({
      setFieldView: (name, view) => void fieldViewsRef.current.set(name, view),
      scrollToField: (name) => setScrollRequest({ name }),
    }),
    [],
  );

  return { scrollViewRef, contentRef, scroller };
}
