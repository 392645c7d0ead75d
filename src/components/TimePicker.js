import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatMinute } from "../rules/labels";
import { MINUTE_STEP } from "../rules/periods";
import { DAY_MINUTES, MINUTE } from "../rules/time";
import Touchable from "./Touchable";

export default function TimePicker({ label, value, isEnd, onChange, children }) {
  function picked(event, date) {
    if (event.type !== "set") return;
    const minute = (Math.round(date.getTime() / MINUTE / MINUTE_STEP) * MINUTE_STEP) % DAY_MINUTES;
    onChange(isEnd && minute === 0 ? DAY_MINUTES : minute);
  }

  const open = () =>
    DateTimePickerAndroid.open({
      mode: "time",
      display: "spinner",
      is24Hour: true,
      minuteInterval: MINUTE_STEP,
      // The picker deals in instants. In UTC no zone or daylight saving can move the minute.
      timeZoneName: "UTC",
      value: new Date(value * MINUTE),
      onChange: picked,
    });

  return (
    <Touchable aria-label={`${label}, ${formatMinute(value)}`} onPress={open}>
      {children}
    </Touchable>
  );
}
