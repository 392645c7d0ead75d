import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { COLORS } from "../assets/theme/colors";
import { PAGE_PADDING, RADIUS, TOUCH_SIZE } from "../assets/theme/metrics";
import { ToastFloorContext } from "../hooks/app/useToastFloor";
import AppText from "./AppText";

const CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <AppText type="label" color={COLORS.card} centered>
          {text1}
        </AppText>
      </View>
    ),
};

/** Shows toasts over `children`, just above the footer. Taps pass through them. */
export default function ToastHost({ children }) {
  const { bottom } = useSafeAreaInsets();
  const [floor, setFloor] = useState(0);
  return (
    <ToastFloorContext value={setFloor}>
      {children}
      <View style={[styles.layer, { bottom: Math.max(floor, bottom) }]}>
        <Toast
          config={CONFIG}
          position="bottom"
          bottomOffset={12}
          visibilityTime={2000}
          swipeable={false}
        />
      </View>
    </ToastFloorContext>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, overflow: "hidden", pointerEvents: "none" },
  toast: {
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: TOUCH_SIZE,
    marginHorizontal: PAGE_PADDING,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
    backgroundColor: COLORS.text,
    pointerEvents: "none",
  },
});
