import { AppState } from "react-native";

/**
 * Calls `listener(true)` on each resume and `listener(false)` on leaving. Returns a function that
 * stops watching.
 */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}
