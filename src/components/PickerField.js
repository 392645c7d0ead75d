import { StyleSheet, View } from "react-native";
import { COLORS } from "../assets/theme/colors";
import { RADIUS } from "../assets/theme/metrics";
import AppText from "./AppText";
import SectionLabel from "./SectionLabel";

/** A labelled box that shows `text` and opens `Picker`, a TimePicker or DatePicker, with the rest. */
export default function PickerField({ Picker, Icon, label, text, ...props }) {
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <Picker label={label} text={text} {...props}>
        <View style={styles.box}>
          <AppText type="title" snug style={styles.text}>
            {text}
          </AppText>
          <Icon size={20} color={COLORS.orangeDark} />
        </View>
      </Picker>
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
