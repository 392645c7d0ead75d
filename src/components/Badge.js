import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { TINTS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";

function Badge({ label, tint = "grey", dot }) {
  const { ink, ground } = TINTS[tint];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      {dot && <View style={[styles.dot, { backgroundColor: ink }]} />}
      <AppText type="badge" color={ink} snug style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export default memo(Badge);

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
});
