// Keeps the copy in step with storage. Each function takes the result of `loadSaved`, and
// resolves to the copy that the service then holds.
import { succeeds } from "../api/faults";
import { readCopy, removeCopy, writeCopy } from "../api/serviceFiles";
import { readRecords } from "../api/storage";
import { copyFor, isInStep } from "../rules/storage/copy";
import { emptyCopy } from "../rules/storage/copyFormat";
import { restorableKeys } from "../rules/storage/restore";

/** Removes the copy, so that every call rings. It stays if it holds a record that storage cannot give. */
export async function withdraw({ copy }) {
  const keys = restorableKeys(copy);
  const { texts, unreadable } = await readRecords(keys);
  const storageHasAll = unreadable.length === 0 && keys.every((key) => texts[key] !== null);
  const removed = storageHasAll && (await succeeds("removing the copy", removeCopy()));
  return removed ? emptyCopy("absent") : readCopy();
}

/** Writes the copy. If that fails, the old copy stays when it is in step and is withdrawn when not. */
export async function publishOrWithdraw(saved) {
  const wanted = copyFor(saved);
  if (await writeCopy(wanted)) return wanted;
  const copy = await readCopy();
  return isInStep({ ...saved, copy }) ? copy : withdraw(saved);
}

/**
 * Writes the copy only if it is out of step. An unchecked copy is left alone, because it may be a
 * reset's mark or hold the only record of the hours.
 */
export const republish = async (saved) =>
  saved.copy.status === "unchecked" || isInStep(saved) ? saved.copy : publishOrWithdraw(saved);
