import { StyleSheet } from "react-native";
import PickerField from "../../components/PickerField";
import Row from "../../components/Row";

export default function ChosenEndFields({
  date,
  minute,
  today,
  lastDate,
  zone,
  pickDate,
  pickMinute,
}) {
  return (
    <Row style={styles.fields}>
      <PickerField
        mode="date"
        label="End date"
        value={date}
        today={today}
        zone={zone}
        last={lastDate}
        onChange={pickDate}
      />
      <PickerField mode="time" label="End time" value={minute} onChange={pickMinute} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: 12, paddingVertical: 10 },
});
