// Keeps the native copy in step with storage. Each function takes records as `loadRecords` gives
// them, and resolves to the copy that the service then holds.
import { succeeds } from "../api/faults";
import { readCopy, removeCopy, writeCopy } from "../api/serviceFiles";
import { readRecords } from "../api/storage";
import { copyFor, isInStep, recordsInCopy } from "../rules/storage/nativeCopy";

/** Resolves to false when the write fails. */
export async function publish(records) {
  const copy = copyFor(records);
  return (await succeeds("writing the copy", writeCopy(copy))) && copy;
}

/** Takes the copy away, so that every call rings, unless it is all that is left of a record. */
export async function withdraw({ copy }) {
  const keys = Object.keys(recordsInCopy(copy, 0));
  const { texts, unreadable } = await readRecords(keys);
  const isSpare = unreadable.length === 0 && keys.every((key) => texts[key] !== null);
  return isSpare && (await succeeds("removing the copy", removeCopy())) ? null : readCopy();
}

/** A copy that cannot be replaced stays if it reads back right. */
export async function publishOrWithdraw(records) {
  const written = await publish(records);
  if (written) return written;
  const copy = await readCopy();
  return isInStep({ ...records, copy }) ? copy : withdraw(records);
}

/** A copy that could not be read is left alone: it may hold a reset's mark, or the only hours. */
export const republish = async (records) =>
  records.copy === undefined || isInStep(records) ? records.copy : publishOrWithdraw(records);
