import { View } from "react-native";
import { formatMinute } from "../rules/labels";
import { MINUTE_STEP } from "../rules/periods";
import { DAY_MINUTES } from "../rules/time";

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

const COVER = {
  position: "absolute",
  width: "100%",
  height: "100%",
  opacity: 0,
  cursor: "pointer",
};

/** Android's picker draws nothing in a browser, so the browser's own list lies over the field. */
export default function TimePicker({ label, value, isEnd, onChange, children }) {
  return (
    <View>
      {children}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(Number(event.target.value))}
        style={COVER}
      >
        {isEnd ? END_OPTIONS : START_OPTIONS}
      </select>
    </View>
  );
}
