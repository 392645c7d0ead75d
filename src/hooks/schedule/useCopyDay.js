import { useState } from "react";
import { changeHours } from "../../redux/thunks/hours";
import { changeProblem, copyDayChange } from "../../rules/schedule/changes";
import { weekDifference } from "../../rules/schedule/difference";
import { formatDayHours, formatShifts } from "../../rules/schedule/labels";
import { formatRemoval, warnOfJoins } from "../../rules/schedule/sentences";
import { startingOn } from "../../rules/schedule/shifts";
import { WEEKDAYS, toggleDay } from "../../rules/time/clock";
import useDialog, { dangerous } from "../app/useDialog";
import useHoursForm from "./useHoursForm";

export default function useCopyDay(source, onDone) {
  const [targets, setTargets] = useState([]);
  const { periods, shifts, allowsLongNights, submit, busy, error } = useHoursForm(targets);
  const ask = useDialog();

  const change = copyDayChange(shifts, source, targets);
  // A change that will be refused has no difference to ask about.
  const difference = changeProblem(periods, change) ? null : weekDifference(periods, change);

  const allowsRemoval = async () =>
    difference.closed.length === 0 ||
    ask({
      title: "Replace existing hours?",
      message: `This removes ${formatRemoval(difference)}.`,
      actions: dangerous("Replace"),
    });

  async function copy() {
    if (difference && !((await allowsRemoval()) && (await allowsLongNights(difference)))) return;
    await submit(changeHours(change), { toast: "Hours copied", onDone });
  }

  const copied = startingOn(shifts, source);
  return {
    hours: formatShifts(copied),
    days: WEEKDAYS.filter((weekday) => weekday !== source).map((weekday) => ({
      weekday,
      hours: formatDayHours(shifts, weekday),
      chosen: targets.includes(weekday),
    })),
    toggle: (weekday) => setTargets(toggleDay(targets, weekday)),
    canCopy: targets.length > 0 && copied.length > 0,
    warning: difference && warnOfJoins(difference),
    copy,
    busy,
    error,
  };
}
