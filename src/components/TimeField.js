import { StyleSheet, View } from "react-native";
import { ClockIcon } from "../assets/icons";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import { formatMinute } from "../rules/labels";
import AppText from "./AppText";
import SectionLabel from "./SectionLabel";
import TimePicker from "./TimePicker";

/** A minute of the day in 5-minute steps. With `isEnd`, midnight is 24:00. */
export default function TimeField({ label, value, isEnd = false, onChange }) {
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <TimePicker label={label} value={value} isEnd={isEnd} onChange={onChange}>
        <View style={styles.box}>
          <AppText type="headline">{formatMinute(value)}</AppText>
          <ClockIcon size={20} color={COLORS.orangeDark} />
        </View>
      </TimePicker>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: 8 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    padding: 14,
    backgroundColor: COLORS.card,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
});
