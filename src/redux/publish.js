// Keeps the native copy in step with storage. Each function resolves to what the service then holds:
// `copy` is null for none, and undefined when the app cannot tell.
import { succeeds } from "../api/faults";
import { readCopy, removeCopy, writeCopy } from "../api/serviceFiles";
import { copyFor, isSameCopy } from "../rules/nativeCopy";

/** Resolves to null when the write fails. */
export async function publish(records) {
  if (records.keepCopy) return { copy: records.copy, inSync: true };
  const copy = copyFor(records);
  return (await succeeds("writing the copy", writeCopy(copy))) ? { copy, inSync: true } : null;
}

/** Takes the copy away, so that every call rings. */
export async function withdraw() {
  const removed = await succeeds("removing the copy", removeCopy());
  return { copy: removed ? null : await readCopy(), inSync: false };
}

/** For records just loaded. A copy that was read as right needs no write, and no wait for the disk. */
export const republish = async (records) =>
  isSameCopy(records.copy, copyFor(records))
    ? { copy: records.copy, inSync: true }
    : publishOrWithdraw(records);

/** A copy that cannot be replaced stays only if it reads back right. */
export async function publishOrWithdraw(records) {
  const held = await publish(records);
  if (held) return held;
  const copy = await readCopy();
  return isSameCopy(copy, copyFor(records)) ? { copy, inSync: true } : withdraw();
}
