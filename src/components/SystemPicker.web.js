import { View } from "react-native";
import useBusy from "../hooks/app/useBusy";
import { MINUTE_STEP } from "../rules/schedule/changes";
import { DAY_MINUTES } from "../rules/time/clock";
import { formatMinute } from "../rules/time/labels";

const COVER = {
  position: "absolute",
  boxSizing: "border-box",
  width: "100%",
  height: "100%",
  opacity: 0,
  cursor: "pointer",
};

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

/** Android's pickers draw nothing in a browser, so the browser's own control lies over the field. */
export default function SystemPicker({
  mode,
  label,
  value,
  isEnd,
  today,
  last,
  onChange,
  children,
}) {
  const shared = { "aria-label": label, disabled: useBusy(), value, style: COVER };
  return (
    <View>
      {children}
      {mode === "date" ? (
        <input
          {...shared}
          type="date"
          min={today}
          max={last}
          onClick={({ target }) => target.showPicker()}
          onChange={({ target }) => target.value && onChange(target.value)}
        />
      ) : (
        <select {...shared} onChange={({ target }) => onChange(Number(target.value))}>
          {isEnd ? END_OPTIONS : START_OPTIONS}
        </select>
      )}
    </View>
  );
}
