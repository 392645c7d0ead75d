import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Touchable from "./Touchable";

/** Opens Android's own picker with `options`. It deals in instants, and in UTC no zone can move one. */
export default function SystemPicker({ label, text, options, onPicked, children }) {
  const open = () =>
    DateTimePickerAndroid.open({
      ...options,
      timeZoneName: "UTC",
      onChange: (event, date) => event.type === "set" && onPicked(date),
    });

  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={open}>
      {children}
    </Touchable>
  );
}
