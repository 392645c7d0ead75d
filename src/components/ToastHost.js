import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";

const CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" aria-live="polite" style={styles.toast}>
        <AppText type="label" color={COLORS.card} centered>
          {text1}
        </AppText>
      </View>
    ),
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // Taps pass through, so that a toast never stands between the owner and a button.
  return (
    <View style={styles.layer}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={bottom + 24}
        visibilityTime={2000}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, overflow: "hidden", pointerEvents: "none" },
  toast: {
    marginHorizontal: 24,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: RADIUS.row,
    backgroundColor: COLORS.text,
    pointerEvents: "none",
  },
});
