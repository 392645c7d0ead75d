import { Text } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { TYPE } from "../assets/theme/fonts";

export default function AppText({ type = "body", color = COLORS.text, centered, style, ...props }) {
  return (
    <Text style={[TYPE[type], { color }, centered && { textAlign: "center" }, style]} {...props} />
  );
}
