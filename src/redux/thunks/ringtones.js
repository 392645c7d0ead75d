import { requestNotifications } from "../../api/permissions";
import { readChannels, setChannel, tryTone } from "../../api/tones";
import { toneOf } from "../../rules/ringtones/tones";
import { LINES } from "../../rules/storage/records";
import { save } from "../commit";
import { tonesRead } from "../slice/phoneSlice";
import { toneTrialChanged } from "../slice/toneTrialSlice";

/** Makes the channels match the tones in the copy, then reads why any of them cannot play. */
export const syncTones = () => async (dispatch, getState) => {
  const { saved, toneOnTrial } = getState();
  // Coming back from Android's tone picker causes a reload. That must not delete the channel of the
  // tone on trial.
  if (toneOnTrial) return;
  if (saved.copy.status !== "unchecked") {
    const { ringtones } = saved.copy.values;
    const uriOf = (line) => toneOf(ringtones, line)?.toneUri ?? null;
    await Promise.all(LINES.map((line) => setChannel(line, uriOf(line))));
  }
  dispatch(tonesRead(await readChannels()));
};

const saveTone = (line, toneUri, toneTitle) =>
  save("ringtones", ({ ringtones }, chosenAt) => [
    ...ringtones.filter((tone) => tone.line !== line),
    { line, toneUri, toneTitle, chosenAt },
  ]);

/**
 * Plays the tone that `pick` gives as a call would, and saves it only if `askIfHeard` says yes.
 * Resolves to `{ heard, obstacle }`, or to null when none was picked. An unheard tone's channel
 * stays until the next sync, so that the owner can find it in Android's settings.
 */
export const chooseTone = (line, pick, askIfHeard) => async (dispatch) => {
  let trial = null;
  dispatch(toneTrialChanged(true));
  try {
    const picked = await pick();
    if (!picked) return null;
    await requestNotifications();
    trial = await tryTone(line, picked.uri, askIfHeard);
    if (trial.heard) await dispatch(saveTone(line, picked.uri, picked.title));
    return trial;
  } finally {
    dispatch(toneTrialChanged(false));
    if (trial?.heard !== false) await dispatch(syncTones());
  }
};

export const clearTone = (line) => async (dispatch) => {
  await dispatch(saveTone(line, null, null));
  await dispatch(syncTones());
};
