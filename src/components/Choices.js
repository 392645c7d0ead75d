import { StyleSheet } from "react-native";
import { TickIcon } from "../assets/icons";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";
import OptionGroup from "./OptionGroup";
import Touchable from "./Touchable";

/** Short options side by side. Those in `chosen` are on, and with `several` they show a tick. */
export default function Choices({ label, options, chosen, several, onPress, choiceStyle }) {
  return (
    <OptionGroup label={label} several={several} style={styles.group}>
      {options.map((option) => {
        const active = chosen.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={several ? "checkbox" : "radio"}
            aria-label={option.spoken}
            aria-checked={active}
            onPress={() => onPress(option.value)}
            style={[styles.choice, choiceStyle, active && styles.active]}
          >
            {several && active && <TickIcon size={12} color={COLORS.card} style={styles.tick} />}
            <AppText type="label" color={active ? COLORS.card : COLORS.text} centered snug>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  choice: {
    flexGrow: 1,
    minWidth: 66,
    paddingHorizontal: 12,
    backgroundColor: COLORS.card,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  active: { backgroundColor: COLORS.orangeDark, borderColor: COLORS.orangeDark },
  // The tick takes no room, so ticking one chip does not move the others.
  tick: { position: "absolute", top: 4, right: 5 },
});
