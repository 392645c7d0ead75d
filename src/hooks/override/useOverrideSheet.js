import { useState } from "react";
import { useSelector } from "react-redux";
import { selectPhone, selectSaved } from "../../redux/selectors";
import { confirmOverride } from "../../redux/thunks/workLine";
import { dateAt, yearAhead } from "../../rules/labels";
import { confirmedAt, overrideProblem, startOverride } from "../../rules/override";
import { describeEffect, previewOverride } from "../../rules/sentences";
import { DAY_MINUTES, minuteOfDayAt } from "../../rules/time";
import useAction from "../app/useAction";

const hourAfterNext = (minute) => ((Math.floor(minute / 60) + 2) * 60) % DAY_MINUTES;

export default function useOverrideSheet(mode, onDone) {
  // Held still once confirmed, when the override would be said to replace itself.
  const [whenConfirmed, setWhenConfirmed] = useState(null);
  const saved = useSelector((state) => whenConfirmed ?? selectSaved(state));
  const reading = useSelector(selectPhone);
  // Confirm comes after the last reading of the clock, however soon.
  const phone = { ...reading, now: reading.now + 1 };
  const { zone, now } = phone;
  const today = dateAt(zone, now);

  // The end is worked out as of `chosenAt`, so that one which passes does not roll on to the next.
  const [choice, setChoice] = useState({ mode, endKind: "nextChange", chosenAt: now });
  const { run, busy, error } = useAction(choice);

  // A later day starts from midnight, so that the first morning after a holiday is not lost.
  const untilMinute =
    choice.untilMinute ??
    (choice.untilDate > today ? 0 : hourAfterNext(minuteOfDayAt(zone, choice.chosenAt)));
  const context = { periods: saved.values.periods, zone, now: choice.chosenAt };
  const override = confirmedAt(startOverride({ ...choice, untilMinute }, context), now);
  const problem = overrideProblem(override, phone);

  async function confirm() {
    setWhenConfirmed(saved);
    const { done } = await run(confirmOverride(override), { toast: describeEffect, then: onDone });
    if (!done) setWhenConfirmed(null);
  }

  return {
    choice: {
      ...choice,
      untilMinute,
      untilDate: choice.untilDate ?? dateAt(zone, override.endsAt ?? now),
    },
    choose: (changes) => setChoice({ ...choice, ...changes, chosenAt: now }),
    today,
    lastDate: yearAhead(zone, now),
    preview: problem ? null : previewOverride(override, saved, phone),
    problem,
    confirm,
    busy,
    error,
  };
}
