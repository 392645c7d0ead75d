import { now } from "../api/clock";
import { writeCopy } from "../api/serviceFiles";
import { restoreText, writeRecord } from "../api/storage";
import { OwnerMessage, refuseIf } from "../rules/app/ownerMessage";
import { copyFor } from "../rules/storage/copy";
import { recordNames, touchesCopy } from "../rules/storage/records";
import { loadSaved } from "./load";
import { publishOrWithdraw, republish, withdraw } from "./publish";
import { savedRead } from "./slice/savedSlice";
import { exclusive } from "./turns";

export const IF_FULL = "If the phone's storage is full, free some";

function whyUnwritable({ unreadable, copy }, keys) {
  if (copy.status === "resetting") return "The reset did not finish";
  if (copy.status === "unchecked" && touchesCopy(keys))
    return "Could not check which settings call screening is using";
  const names = recordNames(keys.filter((key) => unreadable.includes(key)));
  return names && `The saved ${names} could not be read`;
}

/** Throws when one of `keys` must not be changed. */
export function requireWritable(saved, keys) {
  const why = whyUnwritable(saved, keys);
  refuseIf(why && `${why}, so nothing was changed. See Health.`);
}

// `rollBack`, `write` and `refuse` each resolve to the saved data that the screens should then show.
// The result also has an `error` when the save failed.

async function rollBack(before, keys) {
  let wentBack = true;
  for (const key of [...keys].reverse()) wentBack &&= await restoreText(key, before.texts[key]);
  const message = wentBack
    ? `Could not save, so nothing was changed. ${IF_FULL} and try again.`
    : `Could not save, or undo the save. ${IF_FULL}, then check Home and this screen.`;
  const restoreCopy = wentBack ? publishOrWithdraw : withdraw;
  const copy = await (touchesCopy(keys) ? restoreCopy : republish)(before);
  return { ...before, copy, writeFailed: true, error: new OwnerMessage(message) };
}

async function write(before, keys, change) {
  requireWritable(before, keys);
  const changed = await change(before.values, now());
  for (const [index, key] of keys.entries()) {
    if (!(await writeRecord(key, changed[key]))) return rollBack(before, keys.slice(0, index + 1));
  }
  const after = { ...before, values: { ...before.values, ...changed } };
  if (!touchesCopy(keys)) return { writeFailed: false, ...after, copy: await republish(after) };
  const copy = copyFor(after);
  return (await writeCopy(copy)) ? { writeFailed: false, ...after, copy } : rollBack(before, keys);
}

const refuse = async (before, error) => ({
  ...before,
  copy: await republish(before),
  error,
});

/**
 * Stores the `keys` of `change(values, now)`, all or none. It writes storage in the order of
 * `keys`, then the copy, and then updates the screens. Call it inside `exclusive`. When it rejects,
 * the previous values stay.
 */
export async function commitAll(dispatch, keys, change) {
  const before = await loadSaved(keys);
  const { error, ...shown } = await write(before, keys, change).catch((why) => refuse(before, why));
  dispatch(savedRead({ ...shown, now: now() }));
  if (error) throw error;
}

/** `commitAll` for one key. `change` returns just the value of that key. */
export const commit = (dispatch, key, change) =>
  commitAll(dispatch, [key], async (values, at) => ({ [key]: await change(values, at) }));

export const save = (key, change) => exclusive((dispatch) => commit(dispatch, key, change));
