import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../assets/theme/metrics";

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
