import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { COLORS } from "../assets/theme/colors";
import { RADIUS, TOUCH_SIZE } from "../assets/theme/metrics";
import AppText from "./AppText";

const CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <AppText type="toast" color={COLORS.card} centered>
          {text1}
        </AppText>
      </View>
    ),
};

/** A toast lies over the header's title, the one place on every screen that has no button. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={CONFIG} topOffset={top + 4} visibilityTime={2000} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, overflow: "hidden", pointerEvents: "none" },
  toast: {
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: TOUCH_SIZE,
    marginHorizontal: TOUCH_SIZE + 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.row,
    backgroundColor: COLORS.text,
    pointerEvents: "none",
  },
});
