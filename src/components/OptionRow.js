import { StyleSheet, View } from "react-native";
import { TickIcon } from "../assets/icons";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A row in a sheet. `role` is "radio" or "checkbox". */
export default function OptionRow({ role, label, description, active, onPress }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={active}
      onPress={onPress}
      style={[styles.row, active && styles.active]}
    >
      <View style={styles.words}>
        <AppText type={active ? "strong" : "body"} color={active ? COLORS.orangeDark : COLORS.text}>
          {label}
        </AppText>
        {description && (
          <AppText type="caption" color={COLORS.textSoft}>
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.tick, role === "checkbox" && styles.box]}>
        {active && <TickIcon size={18} color={COLORS.orangeDark} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
  active: { backgroundColor: COLORS.orangeWash },
  words: { flex: 1 },
  tick: { width: 24, height: 24, alignItems: "center", justifyContent: "center" },
  box: { borderWidth: 1.5, borderColor: COLORS.textSoft, borderRadius: 6 },
});
