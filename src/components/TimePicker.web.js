import { formatMinute } from "../rules/labels";
import { MINUTE_STEP } from "../rules/periods";
import { DAY_MINUTES } from "../rules/time";
import SystemPicker from "./SystemPicker";

const optionsFrom = (first) =>
  Array.from({ length: DAY_MINUTES / MINUTE_STEP }, (_, step) => first + step * MINUTE_STEP).map(
    (minute) => (
      <option key={minute} value={minute}>
        {formatMinute(minute)}
      </option>
    ),
  );

const START_OPTIONS = optionsFrom(0);
const END_OPTIONS = optionsFrom(MINUTE_STEP);

export default function TimePicker({ value, isEnd, onChange, ...props }) {
  return (
    <SystemPicker
      Control="select"
      options={{ value, children: isEnd ? END_OPTIONS : START_OPTIONS }}
      onPicked={(minute) => onChange(Number(minute))}
      {...props}
    />
  );
}
