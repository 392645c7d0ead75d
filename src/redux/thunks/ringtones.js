import { requestNotifications } from "../../api/permissions";
import CallScreening from "../../api/screening";
import { save } from "../commit";
import { refresh } from "./lifecycle";

const saveTone = (tone) => async (dispatch) => {
  const others = ({ ringtones }) => ringtones.filter(({ line }) => line !== tone.line);
  await dispatch(save("ringtones", (values) => [...others(values), tone]));
  await dispatch(refresh());
};

/** Resolves to whether a tone was picked. */
export const chooseTone = (line, currentUri) => async (dispatch) => {
  const picked = await CallScreening.pickRingtone(currentUri);
  if (!picked) return false;
  await requestNotifications();
  await dispatch(saveTone({ line, toneUri: picked.uri, toneTitle: picked.title }));
  return true;
};

export const clearTone = (line) => saveTone({ line, toneUri: null, toneTitle: null });
