// Why a chosen tone would not play. A problem is an obstacle on the phone or a cause of the outlook.
import { isUnscreened } from "../status/outlook";
import { CAUSES } from "../status/sentences";
import { toneOf, wentUnheard } from "./tones";

/** By the names that the module reports. See ToneObstacles.java and Tone.java. */
export const TONE_OBSTACLES = {
  notificationsOff: "The app's notifications are off.",
  channelMuted: "The tone's notification category is silent.",
  notHeard: "On the last call the phone did not play it.",
  cannotOpen: "The tone's file is gone or cannot be opened. Pick another tone.",
  noChannel: "The tone could not be set up. Choose it again.",
  ringerOff: "The phone is on silent or vibrate, or its volume is off.",
  doNotDisturb: "Do Not Disturb is on.",
  bluetooth: "Bluetooth audio is connected.",
  otherCall: "A call is in progress.",
  locked: "The phone has not been unlocked since it restarted.",
};

/** Obstacles that stay until the owner acts. */
const LASTING = ["notificationsOff", "noChannel", "channelMuted", "cannotOpen", "notHeard"];

export const isLasting = (obstacle) => LASTING.includes(obstacle);

/** Problems with which the tone still plays for some calls. */
const PARTIAL = {
  unchecked: { title: "This tone may not play", why: "Could not check it." },
  recentCalls: {
    title: "This tone may not play",
    why: "It plays only for calls that are screened, and some recent calls were not.",
  },
  contactsPermission: {
    title: "This tone cannot play for saved contacts",
    why: "The contacts permission is off.",
  },
};

/** What the phone does that keeps the line's chosen tone from playing, or null. */
export function toneObstacle(line, { ringtones, recentCalls }, phone) {
  const tone = toneOf(ringtones, line);
  if (!tone || !(line in phone.tones)) return null;
  const channel = phone.tones[line];
  if (channel === undefined) return "unchecked";
  if (channel === null) return "noChannel";
  if (isLasting(channel.problem)) return channel.problem;
  return wentUnheard(tone, recentCalls) ? "notHeard" : channel.problem;
}

function problemKey(line, values, phone, outlook) {
  if (isUnscreened(outlook)) return outlook.cause;
  const obstacle = toneObstacle(line, values, phone);
  if (obstacle) return obstacle;
  if (outlook.cause === "recentCalls") return outlook.cause;
  return phone.contactsPermission === false ? "contactsPermission" : null;
}

/** The `key`, `title` and `why` of the worst problem with the line's chosen tone, or null. */
export function toneProblem(line, values, phone, outlook) {
  const key = toneOf(values.ringtones, line) && problemKey(line, values, phone, outlook);
  if (!key) return null;
  const why = TONE_OBSTACLES[key] ?? `${CAUSES[key]}.`;
  return { key, title: "This tone cannot play", why, ...PARTIAL[key] };
}
