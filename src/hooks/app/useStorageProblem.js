import { useSelector } from "react-redux";
import { selectHealth, selectSaved } from "../../redux/selectors";
import { discardUnreadable } from "../../redux/thunks/appData";
import { refresh } from "../../redux/thunks/lifecycle";
import { blocksDecisions, recordNames } from "../../rules/records";
import useAction from "./useAction";
import useDialog, { dangerous } from "./useDialog";

export default function useStorageProblem() {
  const { unreadable, inSync } = useSelector(selectSaved);
  const check = useSelector(selectHealth).find(({ key }) => key === "storage");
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
    if (confirmed) await run(discardUnreadable(unreadable), "Unreadable data discarded");
  }

  return {
    detail: check?.detail ?? null,
    affectsCalls: blocksDecisions(unreadable) || !inSync,
    retry: () => run(refresh()),
    discard: unreadable.length > 0 ? discard : null,
    error,
  };
}
