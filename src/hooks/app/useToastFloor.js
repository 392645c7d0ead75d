import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { createContext, useCallback, useContext, useRef } from "react";

export const ToastFloorContext = createContext(null);

/** Keeps toasts above the footer of the screen in front. Returns that footer's `onLayout`. */
export default function useToastFloor() {
  const setFloor = useContext(ToastFloorContext);
  const navigation = useNavigation();
  // The height is a ref and not state, which would draw each screen a second time as it opens.
  const height = useRef(0);
  useFocusEffect(useCallback(() => setFloor(height.current), [setFloor]));
  return ({ nativeEvent }) => {
    height.current = nativeEvent.layout.height;
    if (navigation.isFocused()) setFloor(height.current);
  };
}
