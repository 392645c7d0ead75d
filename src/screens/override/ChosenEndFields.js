import { StyleSheet } from "react-native";
import DateField from "../../components/DateField";
import Row from "../../components/Row";
import TimeField from "../../components/TimeField";

export default function ChosenEndFields({ choice, choose, today, lastDate }) {
  return (
    <Row style={styles.fields}>
      <DateField
        label="End date"
        value={choice.untilDate}
        today={today}
        last={lastDate}
        onChange={(untilDate) => choose({ untilDate })}
      />
      <TimeField
        label="End time"
        value={choice.untilMinute}
        onChange={(untilMinute) => choose({ untilMinute })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: 12, paddingVertical: 10 },
});
