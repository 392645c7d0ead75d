import { PrivateIcon, WorkIcon } from "../assets/icons";
import { TONE_OBSTACLES } from "../rules/ringtones/problems";
import { FIXES } from "./health";

export const TONE_LINES = {
  private: { label: "Private", Icon: PrivateIcon },
  work: { label: "Work", Icon: WorkIcon },
};

const IN_NOTIFICATIONS = { settings: "notifications" };

/** The button for each key of `toneProblem` that has one. "notHeard" is mended by a new trial. */
export const TONE_FIXES = {
  ...FIXES,
  notificationsOff: IN_NOTIFICATIONS,
  channelMuted: IN_NOTIFICATIONS,
};

export const PREVIEW_PROBLEMS = {
  notOpened: "The preview could not open this tone. Its file may be gone.",
  notPlaying:
    "The preview did not play. Another app may be using the sound, so try again in a moment.",
  mediaMuted: "The preview follows the media volume, which is off. Turn it up and try again.",
};

export const HEARD_QUESTION = {
  title: "Can you hear the tone?",
  message: "It should be playing now, just as it would for a call.",
  actions: [
    { label: "Yes, save it", value: true, kind: "primary" },
    { label: "No", value: false, kind: "outline" },
  ],
};

/** `obstacle` is what the trial found, or null when the owner answered no. */
export function unheardQuestion(obstacle) {
  const title = "The tone was not heard";
  const why = obstacle === "notHeard" ? "The phone did not play it." : TONE_OBSTACLES[obstacle];
  if (obstacle === "cannotOpen") {
    return { title, message: why, actions: [{ label: "OK", value: null, kind: "primary" }] };
  }
  const advice =
    "Some phones mute an app's notifications until you allow their sound. Many also have a tone for each SIM in their own sound settings.";
  return {
    title,
    message: why ? `${why} ${advice}` : advice,
    actions: [
      { label: "Notification settings", value: "notifications", kind: "outline" },
      { label: "Sound settings", value: "sound", kind: "outline" },
      { label: "Not now", value: null, kind: "quiet" },
    ],
  };
}
