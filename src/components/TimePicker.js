import { nearestStep } from "../rules/periods";
import { MINUTE } from "../rules/time";
import SystemPicker from "./SystemPicker";

/**
 * Follows the phone's 12 or 24 hours. The library's own minute steps reach into Android's private
 * views unchecked, so any minute can be picked, and is then rounded.
 */
export default function TimePicker({ value, isEnd, onChange, ...props }) {
  return (
    <SystemPicker
      options={{ mode: "time", value: new Date(value * MINUTE) }}
      onPicked={(date) =>
        onChange(nearestStep(date.getUTCHours() * 60 + date.getUTCMinutes(), isEnd))
      }
      {...props}
    />
  );
}
