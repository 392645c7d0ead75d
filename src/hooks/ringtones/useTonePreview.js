import { useEffect, useState } from "react";
import { noteFault, orElse } from "../../api/faults";
import { watchForeground } from "../../api/foreground";
import { limited } from "../../api/limit";
import { playTone } from "../../api/tonePlayer";
import { isMediaAudible } from "../../api/tones";

const PREVIEW_MS = 5000;

async function whySilent(started) {
  try {
    await limited(started);
  } catch (fault) {
    noteFault("previewing a tone", fault);
    return fault.code === "notPlaying" ? "notPlaying" : "notOpened";
  }
  return (await isMediaAudible()) === false ? "mediaMuted" : null;
}

/** Plays one line's tone at a time, for up to five seconds. `failed.why` is why nothing was heard. */
export default function useTonePreview() {
  const [playing, setPlaying] = useState(null);
  const [failed, setFailed] = useState(null);

  // The tone stops when the owner leaves the app. By their return, they may have mended what failed.
  useEffect(() => watchForeground((front) => (front ? setFailed(null) : setPlaying(null))), []);

  useEffect(() => {
    if (!playing) return undefined;
    let current = true;
    const timer = setTimeout(() => setPlaying(null), PREVIEW_MS);
    const started = playTone(playing.uri);
    whySilent(started).then((why) => {
      if (!why || !current) return;
      setFailed({ ...playing, why });
      setPlaying(null);
    });
    return () => {
      current = false;
      clearTimeout(timer);
      orElse(
        "previewing a tone",
        started.then((stop) => stop()),
      );
    };
  }, [playing]);

  function toggle(line, uri) {
    setFailed(null);
    setPlaying(playing?.line === line ? null : { line, uri });
  }

  return { playing, failed, toggle, stop: () => setPlaying(null) };
}
