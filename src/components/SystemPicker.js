import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { nearestStep } from "../rules/schedule/changes";
import { MINUTE, middayOn } from "../rules/time/clock";
import { dateAt } from "../rules/time/labels";
import Touchable from "./Touchable";

// Android's pickers deal in instants. Each mode gives its options, and how to read the result.
const MODES = {
  // The time picker works in UTC, so that no zone can move a time. It allows any minute, which is
  // then rounded. The library's own minute steps rely on Android's private views, which a phone may
  // lack.
  time: ({ value, isEnd }) => ({
    options: { value: new Date(value * MINUTE), timeZoneName: "UTC" },
    read: (date) => nearestStep(date.getUTCHours() * 60 + date.getUTCMinutes(), isEnd),
  }),
  // Android shows the first and last date in the phone's zone, whatever zone is asked for. So the
  // date picker works in that zone.
  date: ({ value, today, last, zone }) => {
    const [opensOn, minimumDate, maximumDate] = [value, today, last].map(
      (date) => new Date(middayOn(zone, date)),
    );
    return {
      options: { value: opensOn, minimumDate, maximumDate },
      read: (date) => dateAt(zone, date.getTime()),
    };
  },
};

export default function SystemPicker({ mode, label, text, onChange, children, ...field }) {
  function open() {
    const { options, read } = MODES[mode](field);
    DateTimePickerAndroid.open({
      mode,
      ...options,
      onChange: (event, date) => event.type === "set" && onChange(read(date)),
    });
  }

  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={open}>
      {children}
    </Touchable>
  );
}
