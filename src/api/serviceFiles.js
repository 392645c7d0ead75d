// The files that the app shares with the screening service. A read that fails gives undefined.
import { orElse } from "./faults";
import { DISK_LIMIT_MS, limited } from "./limit";
import CallScreening from "./screening";

/** Null when there is none. */
export const readCopy = () =>
  orElse("reading the copy", limited(CallScreening.readCopy(), DISK_LIMIT_MS));

export const writeCopy = (fields) => limited(CallScreening.publishCopy(fields), DISK_LIMIT_MS);

/** Removes a reset's mark too. */
export const removeCopy = () => limited(CallScreening.removeCopy(), DISK_LIMIT_MS);

/** Turns the copy into the mark of a reset, which works on a full disk. */
export const markReset = () => limited(CallScreening.markReset(), DISK_LIMIT_MS);

let clearings = 0;

/** `isStale()` turns true once the journal has been cleared, when `text` must not be merged. */
export async function readJournal() {
  const before = clearings;
  const text = await orElse("reading the journal", limited(CallScreening.readJournal()));
  return { text, isStale: () => clearings !== before };
}

export const clearJournal = () =>
  limited(CallScreening.clearJournal(), DISK_LIMIT_MS).finally(() => (clearings += 1));

export const clearRecovery = () => limited(CallScreening.clearRecovery(), DISK_LIMIT_MS);
