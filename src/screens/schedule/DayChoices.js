import { StyleSheet } from "react-native";
import Button from "../../components/Button";
import Choices from "../../components/Choices";
import SectionLabel from "../../components/SectionLabel";
import { WEEKDAYS } from "../../rules/time/clock";
import { dayName } from "../../rules/time/labels";

const DAYS = WEEKDAYS.map((value) => ({
  value,
  label: dayName(value).slice(0, 3),
  spoken: dayName(value),
}));

export default function DayChoices({ editor: { draft, alike, toggleDay, tickAlike } }) {
  const likeness = draft.original ? " with these hours" : " like this one";
  const days = `${alike.length === 2 ? "both" : `all ${alike.length}`} days`;
  return (
    <>
      <SectionLabel>Days</SectionLabel>
      <Choices
        label="Days"
        options={DAYS}
        chosen={draft.weekdays}
        several
        onPress={toggleDay}
        choiceStyle={styles.day}
      />
      {alike.length > 1 && (
        <Button
          kind="outline"
          label={`Tick ${days}${alike.length < WEEKDAYS.length ? likeness : ""}`}
          disabled={alike.every((day) => draft.weekdays.includes(day))}
          onPress={tickAlike}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Four days go on a line, because seven would be too narrow for a thumb.
  day: { flexGrow: 0, width: "23%", minWidth: 0, paddingHorizontal: 0 },
});
