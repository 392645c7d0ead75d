import { BackHandler } from "react-native";

/** Takes Android's Back for `listener`. Returns what gives it up. */
export function takeBackButton(listener) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
