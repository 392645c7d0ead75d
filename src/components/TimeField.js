import { ClockIcon } from "../assets/icons";
import { formatMinute } from "../rules/labels";
import PickerField from "./PickerField";
import TimePicker from "./TimePicker";

/** A minute of the day in 5-minute steps. With `isEnd`, midnight is 24:00. */
export default function TimeField(props) {
  return (
    <PickerField Picker={TimePicker} Icon={ClockIcon} text={formatMinute(props.value)} {...props} />
  );
}
