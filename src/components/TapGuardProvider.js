import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TapGuardContext } from "../hooks/app/useTapGuard";

const GUARD_MS = 350;

/** Covers the app for a moment when asked, so that the second tap of a double tap lands on nothing. */
export default function TapGuardProvider({ children }) {
  // Each request is a new object, so that a second request restarts the wait.
  const [request, setRequest] = useState(null);
  const guard = useCallback(() => setRequest({}), []);

  useEffect(() => {
    if (!request) return undefined;
    const timer = setTimeout(() => setRequest(null), GUARD_MS);
    return () => clearTimeout(timer);
  }, [request]);

  return (
    <TapGuardContext value={guard}>
      {children}
      {/* Not collapsable: Android would drop a view that draws nothing. */}
      {request && <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />}
    </TapGuardContext>
  );
}
