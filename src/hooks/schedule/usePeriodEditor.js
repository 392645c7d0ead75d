import { useState } from "react";
import { useStore } from "react-redux";
import { changeHours } from "../../redux/thunks/hours";
import { chooseWorkSim } from "../../redux/thunks/workLine";
import { OwnerMessage } from "../../rules/app/ownerMessage";
import { weekDifference } from "../../rules/schedule/difference";
import {
  daysAlike,
  deleteChange,
  draftProblem,
  draftsDiffer,
  openDraft,
  saveChange,
  withEnd,
  withStart,
} from "../../rules/schedule/draft";
import { describeSave, formatRemoval, warnOfSave } from "../../rules/schedule/sentences";
import { warnOfNoHours } from "../../rules/status/sentences";
import { WEEKDAYS, toggleDay } from "../../rules/time/clock";
import useDialog, { dangerous } from "../app/useDialog";
import useDiscardQuestion from "../app/useDiscardQuestion";
import useHoursForm from "./useHoursForm";

/**
 * Edits `shift`, or adds hours starting from `weekday`. `pendingSim` becomes the work line together
 * with the hours, so that leaving the editor never closes a line by surprise.
 */
export default function usePeriodEditor({ pendingSim, ...tapped }, onDone) {
  const store = useStore();
  const [opened] = useState(() => openDraft(store.getState().saved.values.periods, tapped));
  const [draft, setDraft] = useState(opened);
  const { saved, periods, shifts, allowsLongNights, submit, isSubmitted, busy, error } =
    useHoursForm(draft);
  const ask = useDialog();
  const back = useDiscardQuestion(!isSubmitted && draftsDiffer(draft, opened));

  const problem = draftProblem(periods, draft);
  const alike = daysAlike(shifts, tapped);
  const hours = saveChange(shifts, draft);
  const saving = problem ? null : weekDifference(periods, hours);
  const deletion = deleteChange(shifts, draft);
  const deleting = deletion.remove.length > 0 ? weekDifference(periods, deletion) : null;

  async function save() {
    if (problem) return submit(() => Promise.reject(new OwnerMessage(problem)));
    if (!(await allowsLongNights(saving))) return undefined;
    return pendingSim
      ? submit(chooseWorkSim(pendingSim, { hours }), { toast: "Work SIM and hours saved", onDone })
      : submit(changeHours(hours), { toast: "Hours saved", onDone });
  }

  function deleteQuestion() {
    const { leavesNoHours, closed } = deleting;
    const message = `This removes ${formatRemoval(deleting)}.`;
    if (leavesNoHours) {
      const warning = warnOfNoHours("the work line", {}, saved, store.getState().phone);
      return { title: "Delete your last hours?", message: `${message} ${warning}` };
    }
    return closed.length > 1 ? { title: `Delete from ${closed.length} days?`, message } : null;
  }

  async function remove() {
    const question = deleteQuestion();
    const actions = dangerous("Delete them", "Keep these hours");
    if (question && !(await ask({ ...question, actions }))) return;
    await submit(changeHours(deletion, { noHoursAgreed: deleting.leavesNoHours }), {
      toast: "Hours deleted",
      onDone,
    });
  }

  const tick = (weekdays) => setDraft({ ...draft, weekdays });

  return {
    draft,
    saveSentences: saving ? describeSave(saving) : [],
    deleteSentence: deleting && `Delete removes ${formatRemoval(deleting)}.`,
    warning: saving && warnOfSave(saving),
    alike,
    toggleDay: (day) => tick(toggleDay(draft.weekdays, day)),
    tickAlike: () => tick(WEEKDAYS.filter((day) => [...alike, ...draft.weekdays].includes(day))),
    setStart: (startMinute) => setDraft(withStart(draft, startMinute)),
    setEnd: (endMinute) => setDraft(withEnd(draft, endMinute)),
    save,
    remove,
    back,
    problem,
    busy,
    error,
  };
}
