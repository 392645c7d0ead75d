import { StyleSheet, View } from "react-native";
import { TickIcon } from "../assets/icons";
import { COLORS, TINTS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A row in a sheet. `role` is "radio" or "checkbox". */
export default function OptionRow({
  role,
  label,
  description,
  warning,
  active,
  disabled,
  onPress,
}) {
  const restingInk = disabled ? COLORS.textSoft : COLORS.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={[description, warning].filter(Boolean).join(". ")}
      aria-checked={active}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, active && styles.active, disabled && styles.disabled]}
    >
      <View style={styles.words}>
        <AppText type={active ? "strong" : "body"} color={active ? COLORS.orangeDark : restingInk}>
          {label}
        </AppText>
        {description && (
          <AppText type="caption" color={COLORS.textSoft}>
            {description}
          </AppText>
        )}
        {warning && (
          <AppText type="badge" color={TINTS.amber.ink}>
            {warning}
          </AppText>
        )}
      </View>
      {!disabled && (
        <View style={[styles.tick, styles[role], active && styles.ticked]}>
          {active && <TickIcon size={16} color={COLORS.orangeDark} />}
        </View>
      )}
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
  // Not dimmed, because its description says why it cannot be ticked and must stay readable.
  disabled: { opacity: 1 },
  words: { flex: 1 },
  tick: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: COLORS.textSoft,
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: 6 },
  ticked: { borderColor: COLORS.orangeDark },
});
