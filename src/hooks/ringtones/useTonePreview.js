import { useEffect, useState } from "react";
import { playTone } from "../../api/tonePlayer";

const PREVIEW_MS = 5000;

/** Plays one line's tone at a time, for up to five seconds. */
export default function useTonePreview() {
  const [playing, setPlaying] = useState(null);
  const [failed, setFailed] = useState(null);

  useEffect(() => {
    if (!playing) return undefined;
    const timer = setTimeout(() => setPlaying(null), PREVIEW_MS);
    const started = playTone(playing.uri);
    started.catch(() => {
      setFailed(playing);
      setPlaying((current) => (current === playing ? null : current));
    });
    return () => {
      clearTimeout(timer);
      started.then((stop) => stop()).catch(() => {});
    };
  }, [playing]);

  function toggle(line, uri) {
    setFailed(null);
    setPlaying(playing?.line === line ? null : { line, uri });
  }

  return { playing, failed, toggle, stop: () => setPlaying(null) };
}
