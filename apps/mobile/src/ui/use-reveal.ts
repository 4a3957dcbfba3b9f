import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Leaves the field above an error in view too. */
const MARGIN_ABOVE = 120;

interface Reveal {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that holds everything inside the scroller. */
  content: RefObject<View | null>;
  reveal: (view: View) => void;
}

/** Scrolls a view into sight. Of several that ask in the same frame, the first wins. */
export function useReveal(): Reveal {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const isRevealing = useRef(false);

  const reveal = useCallback((view: View) => {
    if (isRevealing.current || !content.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => (isRevealing.current = false));
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const visible = viewport.current;
      if (top >= visible.top && top + height <= visible.top + visible.height) return;
      scroll.current?.scrollTo({ y: Math.max(top - MARGIN_ABOVE, 0) });
    });
  }, []);

  return {
    reveal,
    content,
    scrollProps: {
      ref: scroll,
      scrollEventThrottle: 100,
      onScroll: (event) => (viewport.current.top = event.nativeEvent.contentOffset.y),
      onLayout: (event) => (viewport.current.height = event.nativeEvent.layout.height),
    },
  };
}
