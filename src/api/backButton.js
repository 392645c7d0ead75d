import { BackHandler } from "react-native";

/** Calls `listener` in place of Android's Back. Returns a function that gives Back up again. */
export function takeBackButton(listener) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
