import { StyleSheet, Text } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { TYPE } from "../assets/theme/fonts";
import { SPARE_WIDTH, spacingFor } from "../assets/theme/textSize";
import useFontScale from "../hooks/app/useFontScale";

/**
 * `snug` is for a label that sets the width of its box, as in a button or badge. See SPARE_WIDTH.
 */
export default function AppText({
  type = "body",
  color = COLORS.text,
  centered,
  snug,
  style,
  children,
  ...props
}) {
  const letterSpacing = (TYPE[type].letterSpacing ?? 0) + spacingFor(useFontScale());
  return (
    <Text
      style={[
        styles.text,
        TYPE[type],
        { color, letterSpacing },
        centered && styles.centered,
        style,
      ]}
      {...props}
    >
      {children}
      {snug && SPARE_WIDTH}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A word wider than its place, such as a carrier's name, breaks rather than sticks out.
  text: { maxWidth: "100%" },
  centered: { textAlign: "center" },
});
