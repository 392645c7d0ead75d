import { useState } from "react";
import { useSelector } from "react-redux";
import { selectValue } from "../../redux/selectors";
import { copyDayTo } from "../../redux/thunks/workLine";
import { dayName, formatRange } from "../../rules/labels";
import { lostByCopy, periodsOn } from "../../rules/periods";
import { WEEKDAYS, toggleDay } from "../../rules/time";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

export default function useCopyDay(source, onDone) {
  const periods = useSelector(selectValue("periods"));
  const [targets, setTargets] = useState([]);
  const ask = useDialog();
  const { run, busy, error } = useAction(targets);

  function askToReplace(lost) {
    const days = WEEKDAYS.filter((day) => lost.some(({ weekday }) => weekday === day));
    return ask({
      title: "Replace existing hours?",
      message: `This removes the hours now set for ${days.map(dayName).join(", ")}.`,
      actions: dangerous("Replace"),
    });
  }

  async function copy() {
    const lost = lostByCopy(periods, source, targets);
    if (lost.length > 0 && !(await askToReplace(lost))) return;
    await run(copyDayTo(source, targets), { toast: "Hours copied", onDone });
  }

  return {
    days: WEEKDAYS.filter((weekday) => weekday !== source).map((weekday) => ({
      weekday,
      hours: periodsOn(periods, weekday).map(formatRange).join(", ") || "No hours",
      chosen: targets.includes(weekday),
    })),
    toggle: (weekday) => setTargets(toggleDay(targets, weekday)),
    canCopy: targets.length > 0,
    copy,
    busy,
    error,
  };
}
