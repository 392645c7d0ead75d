import { useState } from "react";
import { useSelector } from "react-redux";
import { selectValue } from "../../redux/selectors";
import { chooseWorkSim, deletePeriod, savePeriod } from "../../redux/thunks/workLine";
import { periodProblem, suggestTimes } from "../../rules/periods";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

/**
 * Edits `period`, or adds one to `weekday`. `pendingSim` becomes the work line only once the hours
 * are saved, so that leaving the editor never closes a line by surprise.
 */
export default function usePeriodEditor({ period, weekday, pendingSim }, onDone) {
  const stored = useSelector(selectValue("periods"));
  // As they were on opening: a period just saved must not be shown to overlap itself.
  const [periods] = useState(stored);
  const [draft, setDraft] = useState(period ?? { weekday, ...suggestTimes(periods, weekday) });
  const ask = useDialog();
  const { run, error, clearError } = useAction();

  const problem = periodProblem(periods, draft);

  async function save() {
    const saveAll = async (dispatch) => {
      setDraft({ ...draft, id: await dispatch(savePeriod(draft)) });
      if (pendingSim) await dispatch(chooseWorkSim(pendingSim));
    };
    if (await run(saveAll, pendingSim ? "Work SIM and hours saved" : "Hours saved")) onDone();
  }

  async function remove() {
    const confirmed =
      periods.length > 1 ||
      (await ask({
        title: "Delete your last hours?",
        message: "With no hours set, every call to the work line is rejected, day and night.",
        actions: dangerous("Delete and keep it closed", "Keep these hours"),
      }));
    if (confirmed && (await run(deletePeriod(period.id), "Hours deleted"))) onDone();
  }

  function edit(changes) {
    clearError();
    setDraft({ ...draft, ...changes });
  }

  return { draft, edit, save, remove, error: problem ?? error };
}
