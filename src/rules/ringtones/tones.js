import { isUnscreened } from "../status/outlook";

/** Obstacles that stay until the owner acts. ToneObstacles.java reports these and passing ones. */
const LASTING = ["notificationsOff", "noChannel", "channelMuted", "cannotOpen", "notHeard"];

export const isLasting = (obstacle) => LASTING.includes(obstacle);

export const toneOf = (ringtones, line) =>
  ringtones.find((tone) => tone.line === line && tone.toneUri !== null) ?? null;

function wentUnheard({ line, chosenAt = 0 }, activity) {
  const last = activity.find(
    ({ isWorkLine, tone }) =>
      isWorkLine === (line === "work") && (tone === "played" || tone === "notHeard"),
  );
  return last?.tone === "notHeard" && last.at > chosenAt;
}

/** What the phone does that keeps the line's chosen tone from playing, or null. */
export function toneObstacle(line, { ringtones, activity }, phone) {
  const tone = toneOf(ringtones, line);
  if (!tone || !(line in phone.tones)) return null;
  const channel = phone.tones[line];
  if (channel === undefined) return "unchecked";
  if (channel === null) return "noChannel";
  if (isLasting(channel.problem)) return channel.problem;
  return wentUnheard(tone, activity) ? "notHeard" : channel.problem;
}

/** Any reason why the line's chosen tone would not play: an outlook's cause, or an obstacle. */
export function toneProblem(line, values, phone, outlook) {
  if (!toneOf(values.ringtones, line)) return null;
  if (isUnscreened(outlook) || outlook.cause === "recentCalls") return outlook.cause;
  const contacts = phone.contactsPermission === false ? "contactsPermission" : null;
  return toneObstacle(line, values, phone) ?? contacts;
}
