import { StyleSheet } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";
import Touchable from "./Touchable";

const KINDS = {
  primary: { ink: COLORS.card, backgroundColor: COLORS.orangeDark },
  danger: { ink: COLORS.card, backgroundColor: COLORS.danger },
  outline: { ink: COLORS.orangeDark, backgroundColor: COLORS.card, borderColor: COLORS.border },
  quiet: { ink: COLORS.orangeDark },
};

export default function Button({ label, kind = "primary", Icon, style, ...props }) {
  const { ink, ...look } = KINDS[kind];
  return (
    <Touchable style={[styles.button, look, style]} {...props}>
      {Icon && <Icon size={18} color={ink} style={styles.icon} />}
      <AppText type="strong" color={ink} centered snug style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: "transparent",
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
