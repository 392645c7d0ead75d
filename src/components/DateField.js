import { DateIcon } from "../assets/icons";
import { formatDate } from "../rules/labels";
import DatePicker from "./DatePicker";
import PickerField from "./PickerField";

/** A date from `today` to `last`, each written as 2027-01-25. */
export default function DateField(props) {
  const text = formatDate(props.value, props.today);
  return <PickerField Picker={DatePicker} Icon={DateIcon} text={text} {...props} />;
}
