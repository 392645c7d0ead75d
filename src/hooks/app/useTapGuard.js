import { createContext, useContext, useLayoutEffect } from "react";

export const TapGuardContext = createContext(null);

/**
 * Makes the app ignore presses for a moment when the component appears and when it goes. Returns a
 * function that does the same on demand.
 */
export default function useTapGuard() {
  const guard = useContext(TapGuardContext);
  useLayoutEffect(() => {
    guard();
    return guard;
  }, [guard]);
  return guard;
}
