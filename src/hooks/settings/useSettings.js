import { useSelector } from "react-redux";
import { appVersion } from "../../api/device";
import { selectSaved, selectWorkSim } from "../../redux/selectors";
import { clearActivity, resetApp } from "../../redux/thunks/appData";
import { simName } from "../../rules/sims/labels";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

export default function useSettings() {
  const sim = useSelector(selectWorkSim);
  const { unreadable } = useSelector(selectSaved);
  const ask = useDialog();
  const { run, busy, error } = useAction();

  async function clear() {
    const confirmed = await ask({
      title: "Clear activity?",
      message:
        "This deletes the list of screened calls, and any diagnostic report, which lists them too. It does not touch the phone's own call log.",
      actions: dangerous("Clear"),
    });
    if (confirmed) await run(clearActivity(), { toast: "Activity cleared" });
  }

  async function reset() {
    const confirmed = await ask({
      title: "Reset the app?",
      message:
        "This deletes your work SIM choice, hours, overrides, ringtones, activity and report. Afterwards every call rings.",
      actions: dangerous("Reset"),
    });
    if (confirmed) await run(resetApp());
  }

  const noSim = unreadable.includes("workLine") ? "Could not be read. See Health" : "None chosen";
  return { workSim: sim ? simName(sim) : noSim, version: appVersion(), clear, reset, busy, error };
}
