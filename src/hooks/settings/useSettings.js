import { useSelector } from "react-redux";
import { appVersion } from "../../api/device";
import { selectValue } from "../../redux/selectors";
import { clearActivity, resetApp } from "../../redux/thunks/appData";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

export default function useSettings(onReset) {
  const workLine = useSelector(selectValue("workLine"));
  const ask = useDialog();
  const { run, error } = useAction();

  async function clear() {
    const confirmed = await ask({
      title: "Clear activity?",
      message: "This deletes the list of screened calls. The phone's own call log stays.",
      actions: dangerous("Clear"),
    });
    if (confirmed) await run(clearActivity(), "Activity cleared");
  }

  async function reset() {
    const confirmed = await ask({
      title: "Reset the app?",
      message:
        "This deletes your work SIM choice, hours, override, ringtones, activity and report. Afterwards every call rings.",
      actions: dangerous("Reset"),
    });
    if (confirmed && (await run(resetApp()))) onReset();
  }

  return { workLine, version: appVersion(), clear, reset, error };
}
