import { useSelector } from "react-redux";
import {
  selectHasStorageTrouble,
  selectHealth,
  selectIsCopyInDoubt,
  selectSaved,
} from "../../redux/selectors";
import { acknowledgeRestore, discardUnreadable } from "../../redux/thunks/appData";
import { refresh } from "../../redux/thunks/lifecycle";
import { recordNames } from "../../rules/storage/records";
import useAction from "./useAction";
import useDialog, { dangerous } from "./useDialog";

export default function useStorageProblem() {
  const { values, unreadable, journalUnreadable } = useSelector(selectSaved);
  const check = useSelector(selectHealth).find(({ key }) => key === "storage");
  const canRetry = useSelector(selectHasStorageTrouble) || journalUnreadable;
  const affectsCalls = useSelector(selectIsCopyInDoubt);
  const ask = useDialog();
  const { run, error } = useAction();

  async function discard() {
    const repick = unreadable.includes("periods")
      ? " Every call rings until you choose the work SIM again."
      : "";
    const confirmed = await ask({
      title: "Discard unreadable data?",
      message: `This permanently deletes the saved ${recordNames(unreadable)}.${repick}`,
      actions: dangerous("Discard"),
    });
    if (confirmed) await run(discardUnreadable(unreadable), { toast: "Data discarded" });
  }

  return {
    detail: check?.detail ?? null,
    affectsCalls,
    retry: canRetry ? () => run(refresh()) : null,
    acknowledge: values.appState.restoredAt ? () => run(acknowledgeRestore()) : null,
    discard: unreadable.length > 0 ? discard : null,
    error,
  };
}
