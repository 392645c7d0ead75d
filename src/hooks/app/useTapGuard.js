import { createContext, useContext, useLayoutEffect } from "react";

export const TapGuardContext = createContext(null);

/** For whatever appears under a finger. As it comes and as it goes, the app briefly ignores presses. Returns what does so at any other time. */
export default function useTapGuard() {
  const guard = useContext(TapGuardContext);
  useLayoutEffect(() => {
    guard();
    return guard;
  }, [guard]);
  return guard;
}
