import { OwnerMessage } from "../rules/app/ownerMessage";
import { LINES } from "../rules/storage/records";
import { noteFault, orElse } from "./faults";
import { watchForeground } from "./foreground";
import { limited } from "./limit";
import CallScreening from "./screening";

/** A failure is only noted. Calls then use the system's ringtone, and the tone's row says so. */
export const setChannel = (line, uri) =>
  orElse("setting a tone's channel", limited(CallScreening.setRingtone(line, uri)));

/**
 * Maps each line to its notification channel: null for none, and undefined when it could not be
 * read.
 */
export async function readChannels() {
  const read = (line) => orElse("reading a tone", limited(CallScreening.getRingtone(line)));
  return Object.fromEntries(await Promise.all(LINES.map(async (line) => [line, await read(line)])));
}

/** Resolves to `{ uri, title }`, or null when the owner picks none. Some phones have no picker. */
export const pickTone = (currentUri) =>
  CallScreening.pickRingtone(currentUri).catch((fault) => {
    noteFault("opening the tone picker", fault);
    throw new OwnerMessage(
      "The tone picker could not be opened. Look in the phone's sound settings, where many phones have a tone for each SIM.",
    );
  });

const stopTrial = () => orElse("stopping a tone", limited(CallScreening.stopToneTrial()));

// The module gives a trial two seconds, as it does a call. This limit is a little longer.
const TRIAL_LIMIT_MS = 3000;

/**
 * Plays a tone as a call would, until `listen` resolves or the owner leaves the app. Resolves to `{
 * obstacle, heard }`. `obstacle` is why the tone could not play, and `heard` is the owner's answer
 * from `listen`.
 */
export async function tryTone(line, uri, listen) {
  const started = CallScreening.startToneTrial(line, uri);
  // A start cannot be cancelled, so stopping waits until the start has finished, however late.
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

/** The preview plays at the media volume. A call's tone does not. */
export const isMediaAudible = () =>
  orElse("reading the media volume", limited(CallScreening.isMediaAudible()));
