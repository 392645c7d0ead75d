import { readTime } from "../api/phone";
import { readRecords, restoreText, writeRecord } from "../api/storage";
import { OwnerMessage } from "../rules/ownerMessage";
import { DECIDING_KEYS, recordNames } from "../rules/records";
import { publish, publishOrWithdraw, withdraw } from "./publish";
import { timeRead } from "./slice/phoneSlice";
import { copyHeld, recordsRead, writeEnded } from "./slice/savedSlice";

const COPIED_KEYS = [...DECIDING_KEYS, "ringtones"];

/** Makes a thunk that waits until no other is saving or reloading. */
export const exclusive = (task) => (dispatch, getState, inTurn) =>
  inTurn(() => task(dispatch, getState));

/**
 * Stores `change(values, time)` under `key`: storage, then the native copy, then the screen.
 * Call it inside `exclusive`. When it rejects, the previous value stays.
 */
export async function commit(dispatch, key, change) {
  const time = await readTime();
  const before = await readRecords([...new Set([...COPIED_KEYS, key])]);
  const show = (records, held, failed) => {
    dispatch(timeRead(time));
    dispatch(recordsRead(records));
    dispatch(copyHeld(held));
    dispatch(writeEnded({ failed }));
  };

  if (before.unreadable.includes(key)) {
    show(before, await publishOrWithdraw(before), false);
    throw new OwnerMessage(
      `The saved ${recordNames([key])} could not be read, so nothing was changed. See Health.`,
    );
  }

  const value = await change(before.values, time);
  const after = { ...before, values: { ...before.values, [key]: value } };
  let held;
  try {
    await writeRecord(key, value);
    held = await (COPIED_KEYS.includes(key) ? publish(after) : publishOrWithdraw(after));
  } catch {
    const wentBack = await restoreText(key, before.texts[key]);
    const inDoubt = !wentBack && COPIED_KEYS.includes(key);
    show(before, await (inDoubt ? withdraw() : publishOrWithdraw(before)), true);
    throw new OwnerMessage(
      wentBack
        ? "Could not save, so nothing was changed. Free some storage and try again."
        : "Could not save, or undo the save. Free some storage, then check Home and this screen.",
    );
  }
  show(after, held, false);
}

export const save = (key, change) => exclusive((dispatch) => commit(dispatch, key, change));
