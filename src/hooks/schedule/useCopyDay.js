import { useState } from "react";
import { useSelector } from "react-redux";
import { selectShifts, selectValue } from "../../redux/selectors";
import { changeHours } from "../../redux/thunks/workLine";
import { changeProblem, copyDayChange, lostBy } from "../../rules/schedule/changes";
import { formatShifts } from "../../rules/schedule/labels";
import { startingOn } from "../../rules/schedule/shifts";
import { WEEKDAYS, toggleDay } from "../../rules/time/clock";
import { formatDays } from "../../rules/time/labels";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

export default function useCopyDay(source, onDone) {
  const periods = useSelector(selectValue("periods"));
  const shifts = useSelector(selectShifts);
  const [targets, setTargets] = useState([]);
  const ask = useDialog();
  const { run, busy, error } = useAction(targets);

  function askToReplace(lost) {
    const days = WEEKDAYS.filter((day) => lost.some(({ weekday }) => weekday === day));
    return ask({
      title: "Replace existing hours?",
      message: `This removes the hours now set for ${formatDays(days)}.`,
      actions: dangerous("Replace"),
    });
  }

  async function copy() {
    const change = copyDayChange(shifts, source, targets);
    const lost = lostBy(change);
    // A copy that will be refused asks nothing first.
    const asks = lost.length > 0 && !changeProblem(periods, change);
    if (asks && !(await askToReplace(lost))) return;
    await run(changeHours(change), { toast: "Hours copied", onDone });
  }

  const copied = startingOn(shifts, source);
  return {
    hours: formatShifts(copied),
    days: WEEKDAYS.filter((weekday) => weekday !== source).map((weekday) => ({
      weekday,
      hours: formatShifts(startingOn(shifts, weekday)),
      chosen: targets.includes(weekday),
    })),
    toggle: (weekday) => setTargets(toggleDay(targets, weekday)),
    canCopy: targets.length > 0 && copied.length > 0,
    copy,
    busy,
    error,
  };
}
