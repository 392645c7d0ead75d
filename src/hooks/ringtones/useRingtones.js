import { useSelector } from "react-redux";
import { selectPhone, selectValue } from "../../redux/selectors";
import { openSettings } from "../../redux/thunks/access";
import { chooseTone, clearTone } from "../../redux/thunks/ringtones";
import { LINES } from "../../rules/nativeCopy";
import useAction from "../app/useAction";
import useDialog from "../app/useDialog";
import useTonePreview from "./useTonePreview";

export default function useRingtones() {
  const ringtones = useSelector(selectValue("ringtones"));
  const { tones } = useSelector(selectPhone);
  const preview = useTonePreview();
  const ask = useDialog();
  const { run, error } = useAction();

  const askForTestCall = (line) =>
    ask({
      title: "Make a test call",
      message: `Phones differ in how they play this tone. Call your ${line} number from another phone now. If you hear nothing, tap Default.`,
      actions: [{ label: "Got it", value: null, kind: "primary" }],
    });

  function change(thunk, toast) {
    preview.stop();
    return run(thunk, toast);
  }

  function describe(line) {
    const { toneUri = null, toneTitle } = ringtones.find((tone) => tone.line === line) ?? {};
    const channelProblem = tones[line] ? tones[line].problem : "noChannel";
    const previewFailed = preview.failed?.line === line && preview.failed.uri === toneUri;
    return {
      line,
      title: toneUri ? toneTitle || "Chosen tone" : "System ringtone",
      isDefault: toneUri === null,
      problem: (toneUri && channelProblem) ?? (previewFailed ? "noPreview" : null),
      isPlaying: preview.playing?.line === line,
      togglePreview: () => preview.toggle(line, toneUri),
      choose: () =>
        change(async (dispatch) => {
          if (await dispatch(chooseTone(line, toneUri))) await askForTestCall(line);
        }),
      clear: () => change(clearTone(line), "System ringtone restored"),
    };
  }

  return { rows: LINES.map(describe), openSettings: () => run(openSettings("app")), error };
}
