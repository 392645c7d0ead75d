import { StyleSheet, View } from "react-native";
import { AddIcon } from "../../assets/icons";
import { COLORS } from "../../assets/theme/colors";
import { RADIUS } from "../../assets/theme/metrics";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Row from "../../components/Row";
import Touchable from "../../components/Touchable";
import { dayName, formatRange } from "../../rules/labels";

export default function DayRow({ weekday, periods, isToday, onAdd, onEdit, onCopy }) {
  const name = dayName(weekday);
  return (
    <View style={styles.day}>
      <View style={styles.top}>
        <Row spread style={styles.fill}>
          <Row style={styles.name}>
            <AppText type="strong">{name}</AppText>
            {isToday && <Badge tint="orange" label="Today" />}
          </Row>
          {periods.length === 0 ? (
            <AppText type="small" color={COLORS.textSoft} snug>
              No hours
            </AppText>
          ) : (
            <Touchable aria-label={`Copy day to… (${name})`} onPress={onCopy}>
              <AppText type="label" color={COLORS.orangeDark} snug>
                Copy day to…
              </AppText>
            </Touchable>
          )}
        </Row>
        <Touchable aria-label={`Add hours on ${name}`} onPress={onAdd} style={styles.add}>
          <AddIcon size={22} color={COLORS.orangeDark} />
        </Touchable>
      </View>
      {periods.length > 0 && (
        <Row style={styles.periods}>
          {periods.map((period) => (
            <Touchable
              key={period.id}
              aria-label={`${name} ${formatRange(period)}`}
              onPress={() => onEdit(period)}
              style={styles.period}
            >
              <AppText type="strong" snug>
                {formatRange(period)}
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
  periods: { rowGap: 8, paddingRight: 12, paddingBottom: 10 },
  period: {
    paddingHorizontal: 14,
    backgroundColor: COLORS.orangeWash,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: COLORS.orangeTint,
  },
});
