import { useFocusEffect } from "@react-navigation/native";
import { createContext, useCallback, useContext, useState } from "react";

export const ToastFloorContext = createContext(null);

/** Keeps toasts above the footer of the screen in front. Returns that footer's `onLayout`. */
export default function useToastFloor() {
  const setFloor = useContext(ToastFloorContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => setFloor(height), [setFloor, height]));
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
