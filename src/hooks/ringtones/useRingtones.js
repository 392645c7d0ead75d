import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { pickTone } from "../../api/tones";
import { HEARD_QUESTION, unheardQuestion } from "../../constants/ringtones";
import { selectOutlook, selectPhone, selectSaved } from "../../redux/selectors";
import { openSettings } from "../../redux/thunks/access";
import { chooseTone, clearTone, syncTones } from "../../redux/thunks/ringtones";
import { isolated } from "../../rules/app/outsideText";
import { toneProblem } from "../../rules/ringtones/problems";
import { toneOf } from "../../rules/ringtones/tones";
import { LINES } from "../../rules/storage/records";
import useAction from "../app/useAction";
import useDialog from "../app/useDialog";
import useTonePreview from "./useTonePreview";

export default function useRingtones() {
  const dispatch = useDispatch();
  const { values, unreadable } = useSelector(selectSaved);
  const phone = useSelector(selectPhone);
  const outlook = useSelector(selectOutlook);
  const preview = useTonePreview();
  const ask = useDialog();
  const { run, busy, error } = useAction();

  // The ringer, Do Not Disturb and Bluetooth can change without a resume, so they are read again
  // here.
  useEffect(() => void dispatch(syncTones()), [dispatch]);

  async function choose(line, pick) {
    preview.stop();
    const { result: trial } = await run(
      chooseTone(line, pick, () => ask(HEARD_QUESTION)),
      {
        toast: (result) => result?.heard && "Tone saved",
      },
    );
    if (!trial || trial.heard) return;
    const screen = await ask(unheardQuestion(trial.obstacle));
    await run(screen ? openSettings(screen) : syncTones());
  }

  function describe(line) {
    const { toneUri = null, toneTitle } = toneOf(values.ringtones, line) ?? {};
    const unset = unreadable.includes("ringtones") ? "Could not be read" : "System ringtone";
    const { failed } = preview;
    return {
      line,
      title: toneUri ? isolated(toneTitle) || "Chosen tone" : unset,
      isDefault: toneUri === null,
      problem: toneProblem(line, values, phone, outlook),
      previewProblem: failed?.line === line && failed.uri === toneUri ? failed.why : null,
      isPlaying: preview.playing?.line === line,
      togglePreview: () => preview.toggle(line, toneUri),
      choose: () => choose(line, () => pickTone(toneUri)),
      tryAgain: () => choose(line, () => ({ uri: toneUri, title: toneTitle })),
      clear() {
        preview.stop();
        return run(clearTone(line), { toast: "System ringtone restored" });
      },
    };
  }

  return { rows: LINES.map(describe), busy, error };
}
