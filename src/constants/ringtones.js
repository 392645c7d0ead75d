import { PrivateIcon, WorkIcon } from "../assets/icons";
import { CAUSES } from "../rules/status/sentences";
import { FIXES } from "./health";

export const TONE_LINES = {
  private: { label: "Private", Icon: PrivateIcon },
  work: { label: "Work", Icon: WorkIcon },
};

const IN_NOTIFICATIONS = { settings: "notifications" };

/** By `toneProblem`. `title` stands in for the usual one where the tone may still play. */
export const TONE_PROBLEMS = {
  ...Object.fromEntries(
    Object.entries(CAUSES).map(([key, why]) => [key, { why: `${why}.`, fix: FIXES[key] }]),
  ),
  notificationsOff: { why: "The app's notifications are off.", fix: IN_NOTIFICATIONS },
  channelMuted: { why: "The tone's notification category is silent.", fix: IN_NOTIFICATIONS },
  notHeard: { why: "On the last call the phone did not play it.", fixedByTrial: true },
  cannotOpen: { why: "The tone's file is gone or cannot be opened. Pick another tone." },
  noChannel: { why: "The tone could not be set up. Choose it again." },
  ringerOff: { why: "The phone is on silent or vibrate, or its volume is off." },
  doNotDisturb: { why: "Do Not Disturb is on." },
  bluetooth: { why: "Bluetooth audio is connected." },
  otherCall: { why: "A call is in progress." },
  locked: { why: "The phone has not been unlocked since it restarted." },
  unchecked: { title: "This tone may not play", why: "Could not check it." },
  contactsPermission: {
    title: "This tone cannot play for saved contacts",
    why: "The contacts permission is off.",
    fix: FIXES.contactsPermission,
  },
};

export const PREVIEW_PROBLEMS = {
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
  const why = obstacle === "notHeard" ? "The phone did not play it." : TONE_PROBLEMS[obstacle]?.why;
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
