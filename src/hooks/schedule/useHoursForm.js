import { useState } from "react";
import { describeLongNights } from "../../rules/schedule/sentences";
import { joinShifts } from "../../rules/schedule/shifts";
import useDialog from "../app/useDialog";
import useForm from "../app/useForm";

const LONG_NIGHT_ACTIONS = [
  { label: "Check the times", value: null, kind: "primary" },
  { label: "Save the night", value: true, kind: "outline" },
];

/** `useForm` for a form that changes the hours. It adds their `periods` and `shifts`. */
export default function useHoursForm(subject) {
  const form = useForm(subject);
  const ask = useDialog();

  // Unreadable hours are held as empty, so the form keeps the last ones that were read. A save reads
  // them again, and checks the change against what it finds.
  const { values, unreadable } = form.saved;
  const [periods, setPeriods] = useState(values.periods);
  if (periods !== values.periods && !unreadable.includes("periods")) setPeriods(values.periods);

  /** Resolves to whether the change may go ahead. It asks only when there is a new long night. */
  const allowsLongNights = async (difference) =>
    difference.longNights.length === 0 ||
    ask({ ...describeLongNights(difference), actions: LONG_NIGHT_ACTIONS });

  return { ...form, periods, shifts: joinShifts(periods), allowsLongNights };
}
