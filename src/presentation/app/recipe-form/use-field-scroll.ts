import { useEffect, useMemo, useRef, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { View } from 'react-native';
import type { RecipeFormValues } from '@application/recipe-form/form-values';
import { useScrollToView, type ScrollRefs } from '@presentation/base/hooks/use-scroll-to-view';

/** Keeps the heading or row above the field in view. */
const SCROLL_MARGIN = 110;

export type FieldName = FieldPath<RecipeFormValues>;

export interface FieldScroller {
  setFieldView(name: FieldName, view: View | null): void;
  scrollToField(name: FieldName): void;
}

export function useFieldScroll(): ScrollRefs & { scroller: FieldScroller } {
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView(SCROLL_MARGIN);
  const fieldViewsRef = useRef(new Map<FieldName, View | null>());
  const [scrollRequest, setScrollRequest] = useState<{ name: FieldName } | null>(null);

  // Runs as an effect, so that rows and errors from the same update are laid out before the measurement.
  useEffect(() => {
    const fieldView = scrollRequest && fieldViewsRef.current.get(scrollRequest.name);
    if (fieldView) scrollToView(fieldView);
  }, [scrollRequest, scrollToView]);

  const scroller = useMemo<FieldScroller>(
    () => ({
      setFieldView: (name, view) => void fieldViewsRef.current.set(name, view),
      scrollToField: (name) => setScrollRequest({ name }),
    }),
    [],
  );

  return { scrollViewRef, contentRef, scroller };
}
