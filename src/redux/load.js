import { now } from "../api/clock";
import { newId } from "../api/crypto";
import { orElse } from "../api/faults";
import { readFact } from "../api/phone";
import { readCopy } from "../api/serviceFiles";
import { readRecords, writeRecord } from "../api/storage";
import { recordsFromCopy, valuesInCopy } from "../rules/nativeCopy";
import { COPIED_KEYS, EMPTY, KEYS, SHOWN_WHEN_UNREADABLE } from "../rules/records";
import { findWorkSim } from "../rules/sims";
import { eraseEverything } from "./erase";

// The work line goes last: while it is absent, the next load takes up a restore that was cut short.
const RESTORED_KEYS = ["periods", "overrides", "ringtones", "appState", "workLine"];

async function finishReset(copy) {
  const { recordsGone } = await eraseEverything();
  const texts = Object.fromEntries(KEYS.map((key) => [key, null]));
  const empty = { values: EMPTY, unreadable: [], texts, wasReset: true };
  return recordsGone
    ? { ...empty, copy: null }
    : { ...empty, copy, keepCopy: true, resetPending: true };
}

/** Writes what `stored` lacks from the copy. Resolves to whether all of it was written. */
async function restore(stored, copy) {
  const sim = findWorkSim(valuesInCopy(copy).workLine, (await readFact("sims")) ?? []);
  const records = {
    ...recordsFromCopy(copy, { sim, now: now(), newId }),
    appState: { ...stored.values.appState, onboardingDone: true, restoredAt: now() },
  };
  for (const key of RESTORED_KEYS) {
    const wanted =
      key === "appState" ? !stored.unreadable.includes(key) : stored.texts[key] === null;
    if (wanted && !(await writeRecord(key, records[key]))) return false;
  }
  return true;
}

/** The copy may be all that is left, so it stays as it is, and nothing that it holds can be saved. */
function withGapsUnreadable(stored, copy) {
  const gaps = RESTORED_KEYS.filter((key) => stored.texts[key] === null);
  const shown = gaps.map((key) => [key, SHOWN_WHEN_UNREADABLE[key]]);
  return {
    ...stored,
    values: { ...stored.values, ...Object.fromEntries(shown) },
    unreadable: [...new Set([...stored.unreadable, ...gaps, ...COPIED_KEYS])],
    copy,
    keepCopy: true,
  };
}

/**
 * Reads `keys`, the copied records and the copy itself, having first finished a reset that was cut
 * short, or restored storage that erased itself. Call it inside `exclusive`.
 */
export async function loadRecords(keys) {
  const wanted = [...new Set([...COPIED_KEYS, "appState", ...keys])];
  const [stored, copy] = await Promise.all([readRecords(wanted), readCopy()]);
  if (copy?.resetting) return finishReset(copy);

  // A work line that the app takes away is stored as null. Only erasing leaves no key at all.
  const mayBeErased = stored.texts.workLine === null;
  if (mayBeErased && copy === undefined) return withGapsUnreadable(stored, copy);
  if (!mayBeErased || !valuesInCopy(copy).workLine) return { ...stored, copy };

  const restored = await orElse("restoring from the copy", restore(stored, copy), false);
  return restored ? { ...(await readRecords(wanted)), copy } : withGapsUnreadable(stored, copy);
}
