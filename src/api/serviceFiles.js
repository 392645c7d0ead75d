// The files that the app shares with the screening service.
import { decodeCopy, emptyCopy, encodeCopy } from "../rules/storage/copyFormat";
import { orElse, succeeds } from "./faults";
import { DISK_LIMIT_MS, limited } from "./limit";
import CallScreening from "./screening";

export function readCopy() {
  const read = limited(CallScreening.readCopy(), DISK_LIMIT_MS).then(decodeCopy);
  return orElse("reading the copy", read, emptyCopy("unchecked"));
}

/** Resolves to whether the phone took it. */
export const writeCopy = (copy) =>
  succeeds("writing the copy", limited(CallScreening.publishCopy(encodeCopy(copy)), DISK_LIMIT_MS));

/** Removes the copy, and the reset's mark if there is one. */
export const removeCopy = () => limited(CallScreening.removeCopy(), DISK_LIMIT_MS);

/** Renames the copy to the reset's mark. A rename works even on a full disk. */
export const markReset = () => limited(CallScreening.markReset(), DISK_LIMIT_MS);

let clearings = 0;

/**
 * `text` is undefined when the read fails. `isStale()` turns true once the journal has been cleared,
 * and `text` must then not be merged into Activity.
 */
export async function readJournal() {
  const before = clearings;
  const text = await orElse("reading the journal", limited(CallScreening.readJournal()));
  return { text, isStale: () => clearings !== before };
}

export const clearJournal = () =>
  limited(CallScreening.clearJournal(), DISK_LIMIT_MS).finally(() => (clearings += 1));

export const clearRecovery = () => limited(CallScreening.clearRecovery(), DISK_LIMIT_MS);
