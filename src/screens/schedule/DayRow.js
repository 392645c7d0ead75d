import { StyleSheet, View } from "react-native";
import { AddIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import { RADIUS } from "../../assets/theme/metrics";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Row from "../../components/Row";
import Touchable from "../../components/Touchable";
import { formatMorning, formatShift } from "../../rules/schedule/labels";
import { dayName } from "../../rules/time/labels";

/** `night` is the one that began the day before, if any. */
export default function DayRow({ weekday, shifts, night, isToday, onAdd, onEdit, onCopy }) {
  const name = dayName(weekday);
  return (
    <View style={styles.day}>
      <View style={styles.top}>
        <Row spread style={styles.fill}>
          <Row style={styles.name}>
            <AppText type="strong">{name}</AppText>
            {isToday && <Badge tint="orange" label="Today" />}
          </Row>
          {shifts.length === 0 && !night && (
            <AppText type="small" color={COLORS.textSoft} snug>
              No hours
            </AppText>
          )}
          {shifts.length > 0 && (
            <Touchable aria-label={`Copy day to… (${name})`} onPress={onCopy}>
              <AppText type="caption" color={COLORS.textSoft} snug style={styles.link}>
                Copy day to…
              </AppText>
            </Touchable>
          )}
        </Row>
        <Touchable aria-label={`Add hours on ${name}`} onPress={onAdd} style={styles.add}>
          <AddIcon size={22} color={COLORS.orangeDark} />
        </Touchable>
      </View>
      {night && (
        <AppText type="small" color={COLORS.textSoft} style={styles.morning}>
          {formatMorning(night)}
        </AppText>
      )}
      {shifts.length > 0 && (
        <Row style={styles.periods}>
          {shifts.map((shift) => (
            <Touchable
              key={shift.startMinute}
              aria-label={`${name} ${formatShift(shift)}`}
              onPress={() => onEdit(shift)}
              style={styles.period}
            >
              <AppText type="strong" snug>
                {formatShift(shift)}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingLeft: 12 },
  top: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  add: { alignItems: "center" },
  link: { textDecorationLine: "underline" },
  morning: { marginTop: -8, paddingRight: 12, paddingBottom: 10 },
  periods: { rowGap: 8, paddingRight: 12, paddingBottom: 10 },
  period: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    backgroundColor: COLORS.orangeWash,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: COLORS.orangeTint,
  },
});
