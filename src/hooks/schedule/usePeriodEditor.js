import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { newId } from "../../api/crypto";
import { selectValue } from "../../redux/selectors";
import { deletePeriod, saveHours } from "../../redux/thunks/workLine";
import { IDS_PER_DRAFT, draftProblem, withStart } from "../../rules/periods";
import { warnOfNoHours } from "../../rules/sentences";
import { suggestHours } from "../../rules/suggestion";
import { toggleDay } from "../../rules/time";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

function firstDraft(periods, period, weekday) {
  const ids = Array.from({ length: IDS_PER_DRAFT }, newId);
  if (!period) return { ids, ...suggestHours(periods, weekday) };
  const { id, startMinute, endMinute } = period;
  return { ids: [id, ...ids], weekdays: [period.weekday], startMinute, endMinute };
}

/**
 * Edits `period`, or adds hours starting from `weekday`. `pendingSim` becomes the work line only
 * once the hours are saved, so that leaving the editor never closes a line by surprise.
 */
export default function usePeriodEditor({ period, weekday, pendingSim }, onDone) {
  const store = useStore();
  const periods = useSelector(selectValue("periods"));
  const [draft, setDraft] = useState(() => firstDraft(periods, period, weekday));
  const ask = useDialog();
  const { run, busy, error } = useAction(draft);

  const problem = draftProblem(periods, draft);

  function askAboutLastHours() {
    const { saved, phone } = store.getState();
    return ask({
      title: "Delete your last hours?",
      message: warnOfNoHours("the work line", {}, saved, phone),
      actions: dangerous("Delete them", "Keep these hours"),
    });
  }

  async function remove() {
    const isLast = periods.every(({ id }) => id === period.id);
    if (isLast && !(await askAboutLastHours())) return;
    const deletion = deletePeriod(period.id, { noHoursAgreed: isLast });
    await run(deletion, { toast: "Hours deleted", onDone });
  }

  /** New hours can be for several days. A period that exists moves to one. */
  const pressDay = (day) =>
    setDraft({ ...draft, weekdays: period ? [day] : toggleDay(draft.weekdays, day) });

  const toast = pendingSim ? "Work SIM and hours saved" : "Hours saved";
  return {
    draft,
    pressDay,
    setStart: (startMinute) => setDraft(withStart(draft, startMinute)),
    setEnd: (endMinute) => setDraft({ ...draft, endMinute }),
    save: () => run(saveHours(draft, pendingSim), { toast, onDone }),
    remove,
    problem,
    busy,
    error,
  };
}
