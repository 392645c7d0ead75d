import { StyleSheet } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";
import Row from "./Row";
import Touchable from "./Touchable";

/** One of a few short options, side by side. */
export default function Choices({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.spoken}
            aria-checked={active}
            onPress={() => onChange(option.value)}
            style={[styles.choice, active && styles.active]}
          >
            <AppText type="label" color={active ? COLORS.card : COLORS.text} centered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 8 },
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
});
