import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../assets/theme/metrics";
import useBusy from "../hooks/app/useBusy";

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Touchable({ style, disabled, ...props }) {
  const off = useBusy() || disabled;
  return (
    <Pressable
      role="button"
      disabled={off}
      style={({ pressed }) => [styles.target, (pressed || off) && styles.dimmed, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
