import { StyleSheet, View } from "react-native";

/** Lays its children side by side, and wraps them when text is long or large. */
export default function Row({ spread, style, ...props }) {
  return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
  spread: { justifyContent: "space-between" },
});
