import { useState } from "react";
import { useSelector } from "react-redux";
import { selectPhone, selectValue } from "../../redux/selectors";
import { confirmOverride } from "../../redux/thunks/workLine";
import { describeOverride } from "../../rules/labels";
import { startOverride } from "../../rules/override";
import { DAY_MINUTES, minuteOfDayAt } from "../../rules/time";
import useAction from "../app/useAction";

const hourAfterNext = (minute) => ((Math.floor(minute / 60) + 2) * 60) % DAY_MINUTES;

export default function useOverrideSheet(mode, onDone) {
  const { zone, now } = useSelector(selectPhone);
  const periods = useSelector(selectValue("periods"));
  const { run, error } = useAction();
  const [choice, setChoice] = useState({
    mode,
    endKind: "nextChange",
    untilMinute: hourAfterNext(minuteOfDayAt(zone, now)),
  });

  return {
    choice,
    choose: (changes) => setChoice({ ...choice, ...changes }),
    summary: describeOverride(startOverride(choice, { periods, zone, now }), zone, now),
    confirm: async () => (await run(confirmOverride(choice), "Override saved")) && onDone(),
    error,
  };
}
