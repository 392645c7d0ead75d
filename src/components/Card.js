import { StyleSheet, View } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";

export default function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 16,
    backgroundColor: COLORS.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    boxShadow: COLORS.shadow,
  },
});
