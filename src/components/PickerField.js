import { StyleSheet, View } from "react-native";
import { ClockIcon, DateIcon } from "../assets/icons";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import { formatDate, formatMinute } from "../rules/time/labels";
import AppText from "./AppText";
import SectionLabel from "./SectionLabel";
import SystemPicker from "./SystemPicker";

/**
 * A labelled box that opens the system's picker. In `mode` "time" its value is a minute of the day,
 * and with `isEnd` midnight is 24:00. In `mode` "date" its value is written as 2027-01-25, and can
 * run from `today` to `last`.
 */
export default function PickerField({ label, ...props }) {
  const isDate = props.mode === "date";
  const text = isDate ? formatDate(props.value, props.today) : formatMinute(props.value);
  const Icon = isDate ? DateIcon : ClockIcon;
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <SystemPicker label={label} text={text} {...props}>
        <View style={styles.box}>
          <AppText type="title" snug style={styles.text}>
            {text}
          </AppText>
          <Icon size={20} color={COLORS.orangeDark} />
        </View>
      </SystemPicker>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: 8, maxWidth: "100%" },
  text: { flexShrink: 1 },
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
