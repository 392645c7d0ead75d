import { StyleSheet } from "react-native";
import PickerField from "../../components/PickerField";
import Row from "../../components/Row";

export default function ChosenEndFields({ choice, choose, today, lastDate, zone }) {
  return (
    <Row style={styles.fields}>
      <PickerField
        mode="date"
        label="End date"
        value={choice.untilDate}
        today={today}
        zone={zone}
        last={lastDate}
        onChange={(untilDate) => choose({ untilDate })}
      />
      <PickerField
        mode="time"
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
