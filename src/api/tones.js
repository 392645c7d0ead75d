import { LINES } from "../rules/records";
import { orElse } from "./faults";
import { limited } from "./limit";
import CallScreening from "./screening";

/** A tone left without its channel rings as the system's own, and its row says so. */
export const setChannel = (line, uri) =>
  orElse("setting a tone's channel", limited(CallScreening.setRingtone(line, uri)));

/** For each line its channel, null for none, or undefined when the phone would not say. */
export async function readChannels() {
  const read = (line) => orElse("reading a tone", limited(CallScreening.getRingtone(line)));
  return Object.fromEntries(await Promise.all(LINES.map(async (line) => [line, await read(line)])));
}

/** Resolves to `{ uri, title }`, or null when the owner picks none. */
export const pickTone = (currentUri) => CallScreening.pickRingtone(currentUri);

/** Plays a tone as a call would. Resolves to what stands in its way, or null. */
export const startTrial = (line, uri) => limited(CallScreening.startToneTrial(line, uri));

export const stopTrial = () => orElse("stopping a tone", limited(CallScreening.stopToneTrial()));

/** The preview follows the media volume, where a call's tone does not. */
export const isMediaAudible = () =>
  orElse("reading the media volume", limited(CallScreening.isMediaAudible()));
