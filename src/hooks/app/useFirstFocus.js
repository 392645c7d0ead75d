import { useEffect, useRef } from "react";
import { moveFocusTo } from "../../api/screenReader";

// A view cannot take the focus until Android has laid it out.
const LAID_OUT_MS = 100;

/** Returns the ref for the title at which a screen reader should start. */
export default function useFirstFocus() {
  const title = useRef(null);
  useEffect(() => {
    const timer = setTimeout(() => title.current && moveFocusTo(title.current), LAID_OUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return title;
}
