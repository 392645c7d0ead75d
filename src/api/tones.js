import { LINES } from "../rules/storage/records";
import { orElse } from "./faults";
import { watchForeground } from "./foreground";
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

const stopTrial = () => orElse("stopping a tone", limited(CallScreening.stopToneTrial()));

// The module allows a trial the two seconds of a call.
const TRIAL_LIMIT_MS = 3000;

/**
 * Plays a tone as a call would, for as long as `listen` takes or until the owner leaves the app.
 * Resolves to `{ obstacle, heard }`: why a call would not use it, or else what `listen` gives.
 */
export async function tryTone(line, uri, listen) {
  const started = CallScreening.startToneTrial(line, uri);
  // A start cannot be called off, so the stop waits for it, however late it lands.
  const stop = () => started.then(stopTrial, stopTrial);
  const unwatch = watchForeground((front) => front || stop());
  try {
    const obstacle = await orElse("trying a tone", limited(started, TRIAL_LIMIT_MS), "notHeard");
    return { obstacle, heard: !obstacle && Boolean(await listen()) };
  } finally {
    unwatch();
    stop();
  }
}

/** The preview follows the media volume, where a call's tone does not. */
export const isMediaAudible = () =>
  orElse("reading the media volume", limited(CallScreening.isMediaAudible()));
