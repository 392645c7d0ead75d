import { useState } from "react";
import { useSelector } from "react-redux";
import { selectPhone } from "../../redux/selectors";
import { confirmOverride } from "../../redux/thunks/overrides";
import { withDate, withDefaultTime } from "../../rules/override/chosenTime";
import { describeSheet, overrideContext } from "../../rules/override/sheet";
import { describeEffect } from "../../rules/status/sentences";
import { dateAt, yearAhead } from "../../rules/time/labels";
import useAnnouncement from "../app/useAnnouncement";
import useForm from "../app/useForm";

export default function useOverrideSheet(mode, onDone) {
  const phone = useSelector(selectPhone);
  const { zone, now } = phone;
  const [choice, setChoice] = useState({ mode, endKind: null, chosenAt: now });
  const { saved, submit, busy, error } = useForm(choice);

  const { rows, ticked, note } = describeSheet(choice, saved, phone);
  useAnnouncement([ticked?.text, ticked?.warning].filter(Boolean).join(". "));

  const choose = (changes) => setChoice({ ...choice, ...changes, chosenAt: now });
  const contextAt = (at) => overrideContext(saved, { ...phone, now: at });

  /** The date and time fields of "Until a chosen time". */
  function fields() {
    const { untilDate, untilMinute } = withDefaultTime(choice, contextAt(choice.chosenAt));
    return {
      date: untilDate ?? dateAt(zone, ticked.override.endsAt),
      minute: untilMinute,
      today: dateAt(zone, now),
      lastDate: yearAhead(zone, now),
      zone,
      pickDate: (date) => choose(withDate(choice, date, contextAt(now))),
      pickMinute: (minute) => choose({ untilMinute: minute }),
    };
  }

  return {
    mode: choice.mode,
    note,
    rows,
    ticked,
    fields: ticked?.endKind === "chosen" ? fields() : null,
    choose,
    confirm: () => submit(confirmOverride(ticked.override), { toast: describeEffect, onDone }),
    busy,
    error,
  };
}
