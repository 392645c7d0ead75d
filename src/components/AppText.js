import { StyleSheet, Text } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { TYPE } from "../assets/theme/fonts";

export default function AppText({ type = "body", color = COLORS.text, centered, style, ...props }) {
  return (
    <Text
      style={[styles.text, TYPE[type], { color }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A word wider than its place, such as a carrier's name, breaks rather than sticks out.
  text: { maxWidth: "100%" },
  centered: { textAlign: "center" },
});
