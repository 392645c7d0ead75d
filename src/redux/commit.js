import { now } from "../api/clock";
import { restoreText, writeRecord } from "../api/storage";
import { OwnerMessage } from "../rules/ownerMessage";
import { COPIED_KEYS, recordNames } from "../rules/records";
import { loadRecords } from "./load";
import { publish, publishOrWithdraw, republish, withdraw } from "./publish";
import { recordsRead } from "./slice/savedSlice";
import { exclusive } from "./turns";

const IF_FULL = "If the phone's storage is full, free some";

/** Throws when one of `keys` must not be changed. */
export function requireWritable({ unreadable, resetPending }, keys) {
  if (resetPending) throw new OwnerMessage("The reset did not finish, so nothing was changed.");
  const names = recordNames(keys.filter((key) => unreadable.includes(key)));
  if (!names) return;
  throw new OwnerMessage(
    `The saved ${names} could not be read, so nothing was changed. See Health.`,
  );
}

// Each of these resolves to what the screens should then show, with the `error` to throw, if any.

async function rollBack(before, key) {
  const wentBack = await restoreText(key, before.texts[key]);
  const inDoubt = !wentBack && COPIED_KEYS.includes(key);
  const message = wentBack
    ? `Could not save, so nothing was changed. ${IF_FULL} and try again.`
    : `Could not save, or undo the save. ${IF_FULL}, then check Home and this screen.`;
  const held = await (inDoubt ? withdraw() : publishOrWithdraw(before));
  return { ...before, ...held, writeFailed: true, error: new OwnerMessage(message) };
}

async function write(before, key, change) {
  requireWritable(before, [key]);
  const value = await change(before.values, now());
  if (!(await writeRecord(key, value))) return rollBack(before, key);

  const after = { ...before, values: { ...before.values, [key]: value } };
  const held = await (COPIED_KEYS.includes(key) ? publish(after) : republish(after));
  return held ? { ...after, ...held, writeFailed: false } : rollBack(before, key);
}

const refuse = async (before, error) => ({
  ...before,
  ...(await republish(before)),
  error,
});

/**
 * Stores `change(values, now)` under `key`: storage, then the native copy, then the screen.
 * Call it inside `exclusive`. When it rejects, the previous value stays.
 */
export async function commit(dispatch, key, change) {
  const before = await loadRecords([key]);
  const { error, ...shown } = await write(before, key, change).catch((why) => refuse(before, why));
  dispatch(recordsRead({ ...shown, now: now() }));
  if (error) throw error;
}

export const save = (key, change) => exclusive((dispatch) => commit(dispatch, key, change));
