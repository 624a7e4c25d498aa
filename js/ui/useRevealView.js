import {createContext, useCallback, useRef} from 'react';

// Leaves room for the field above an error message.
const DEFAULT_TOP_MARGIN = 140;
const BATCH_DURATION_MS = 200;

/** Provides the revealView of the nearest scrolling screen or sheet. */
export const RevealViewContext = createContext(null);

/** Returns refs for a ScrollView and its only child, and revealView(view, topMargin?), which scrolls to a descendant. */
export function useRevealView() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const lastRevealRef = useRef({time: 0, top: 0});

  const revealView = useCallback((view, topMargin = DEFAULT_TOP_MARGIN) => {
    view.measureLayout(contentRef.current, (left, top) => {
      // One submission can flag several fields at once; the topmost is shown.
      const lastReveal = lastRevealRef.current;
      if (Date.now() - lastReveal.time > BATCH_DURATION_MS || top < lastReveal.top) {
        lastRevealRef.current = {time: Date.now(), top};
        scrollViewRef.current?.scrollTo({y: Math.max(0, top - topMargin)});
      }
    });
  }, []);

  return {scrollViewRef, contentRef, revealView};
}
