import { useState } from "react";
import { useStore } from "react-redux";
import { changeHours, chooseWorkSim } from "../../redux/thunks/workLine";
import { OwnerMessage } from "../../rules/app/ownerMessage";
import {
  daysAlike,
  deleteChange,
  describeDraft,
  draftProblem,
  isLongNight,
  openDraft,
  saveChange,
  withEnd,
  withStart,
} from "../../rules/schedule/draft";
import { formatLength } from "../../rules/schedule/labels";
import { joinShifts, lengthOf } from "../../rules/schedule/shifts";
import { warnOfNoHours } from "../../rules/status/sentences";
import { WEEKDAYS, toggleDay } from "../../rules/time/clock";
import { formatMinute } from "../../rules/time/labels";
import useDialog, { dangerous } from "../app/useDialog";
import useForm from "../app/useForm";

/**
 * Edits `shift`, or adds hours starting from `weekday`. `pendingSim` becomes the work line together
 * with the hours, so that leaving the editor never closes a line by surprise.
 */
export default function usePeriodEditor({ pendingSim, ...tapped }, onDone) {
  const store = useStore();
  const [draft, setDraft] = useState(() =>
    openDraft(store.getState().saved.values.periods, tapped),
  );
  const { saved, submit, busy, error } = useForm(draft);
  const ask = useDialog();

  const shifts = joinShifts(saved.values.periods);
  const problem = draftProblem(saved.values.periods, draft);
  const alike = daysAlike(shifts, tapped);

  const askAboutLongNight = () =>
    ask({
      title: `Save a night of ${formatLength(lengthOf(draft))}?`,
      message: `It runs from ${formatMinute(draft.startMinute)} until ${formatMinute(draft.endMinute)} the next day. If you meant the same day, pick the End again.`,
      actions: [
        { label: "Change the times", value: null, kind: "primary" },
        { label: "Save the night", value: true, kind: "outline" },
      ],
    });

  const askAboutLastHours = () =>
    ask({
      title: "Delete your last hours?",
      message: warnOfNoHours("the work line", {}, saved, store.getState().phone),
      actions: dangerous("Delete them", "Keep these hours"),
    });

  async function save() {
    if (problem) return submit(() => Promise.reject(new OwnerMessage(problem)));
    if (isLongNight(draft) && !(await askAboutLongNight())) return undefined;
    const hours = saveChange(shifts, draft);
    return pendingSim
      ? submit(chooseWorkSim(pendingSim, { hours }), { toast: "Work SIM and hours saved", onDone })
      : submit(changeHours(hours), { toast: "Hours saved", onDone });
  }

  async function remove() {
    const change = deleteChange(shifts, draft);
    const isLast = change.remove.length === shifts.length;
    if (isLast && !(await askAboutLastHours())) return;
    await submit(changeHours(change, { noHoursAgreed: isLast }), {
      toast: "Hours deleted",
      onDone,
    });
  }

  const tick = (weekdays) => setDraft({ ...draft, weekdays });

  return {
    draft,
    account: describeDraft(shifts, draft),
    alike,
    toggleDay: (day) => tick(toggleDay(draft.weekdays, day)),
    tickAlike: () => tick(WEEKDAYS.filter((day) => [...alike, ...draft.weekdays].includes(day))),
    setStart: (startMinute) => setDraft(withStart(draft, startMinute)),
    setEnd: (endMinute) => setDraft(withEnd(draft, endMinute)),
    save,
    remove,
    problem,
    busy,
    error,
  };
}
