import { useEffect, useRef } from "react";

// A view has no place to scroll to until it has been laid out.
const LAID_OUT_MS = 50;

function scrollToView(scroll, view) {
  view.measureLayout(scroll.getInnerViewRef(), (x, y) => scroll.scrollTo({ y, animated: false }));
}

/**
 * Returns a ref for a scroll view. Each new `message` is scrolled into view. It is at the end of the
 * content, unless the ref `place` names the view that holds it.
 */
export default function useReveal(message, place) {
  const scroll = useRef(null);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => {
      if (place?.current) scrollToView(scroll.current, place.current);
      else scroll.current?.scrollToEnd();
    }, LAID_OUT_MS);
    return () => clearTimeout(timer);
  }, [message, place]);
  return scroll;
}
