import { useEffect, useRef } from "react";

// A view has no place to scroll to until it has been laid out.
const LAID_OUT_MS = 50;

/** Returns the ref for a scroll view that ends in `message`, and brings each new one into view. */
export default function useReveal(message) {
  const scroll = useRef(null);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => scroll.current?.scrollToEnd(), LAID_OUT_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return scroll;
}
