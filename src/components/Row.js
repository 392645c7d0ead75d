import { StyleSheet, View } from "react-native";

/** Side by side, and onto further lines when text is long or large. */
export default function Row({ spread, style, ...props }) {
  return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
  spread: { justifyContent: "space-between" },
});
