import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { selectPhone } from "../../redux/selectors";
import { confirmOverride } from "../../redux/thunks/workLine";
import {
  END_KINDS,
  confirmedAt,
  defaultEndKind,
  defaultEndMinute,
  outrankingDialling,
  overrideProblem,
  startOverride,
} from "../../rules/override/overrides";
import { formatEnd, previewOverride } from "../../rules/override/sentences";
import { describeEffect } from "../../rules/status/sentences";
import { dateAt, yearAhead } from "../../rules/time/labels";
import useForm from "../app/useForm";

export default function useOverrideSheet(mode, onDone) {
  const store = useStore();
  const reading = useSelector(selectPhone);
  // Confirm comes after this reading of the clock, so an hour's closing is rounded up a minute.
  const phone = { ...reading, now: reading.now + 1 };
  const { zone, now } = phone;

  // The end is worked out as of `chosenAt`, so that one which passes does not roll on to the next.
  const [choice, setChoice] = useState(() => ({
    mode,
    endKind: defaultEndKind(store.getState().saved.values.overrides),
    chosenAt: now,
  }));
  const { saved, submit, busy, error } = useForm(choice);

  const context = { periods: saved.values.periods, zone, now: choice.chosenAt };
  const untilMinute = choice.untilMinute ?? defaultEndMinute(choice, context);
  const ending = (endKind) =>
    confirmedAt(startOverride({ ...choice, endKind, untilMinute }, context), now);
  const override = outrankingDialling(ending(choice.endKind), phone.emergencyDialling);
  const problem = overrideProblem(override, phone);

  function timeOf(endKind) {
    const end = ending(endKind);
    if (end.endsAt !== null) return formatEnd(end, phone);
    return endKind === "manual" ? null : "There is none, so until cancelled";
  }

  return {
    choice: {
      ...choice,
      untilMinute,
      untilDate: choice.untilDate ?? dateAt(zone, ending("chosen").endsAt),
    },
    ends: END_KINDS.map((endKind) => ({ endKind, time: timeOf(endKind) })),
    choose: (changes) => setChoice({ ...choice, ...changes, chosenAt: now }),
    zone,
    today: dateAt(zone, now),
    lastDate: yearAhead(zone, now),
    preview: problem ? null : previewOverride(override, saved, phone),
    problem,
    confirm: () => submit(confirmOverride(override), { toast: describeEffect, onDone }),
    busy,
    error,
  };
}
