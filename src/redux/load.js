// Start reading here. Every save and every reload begins with `loadSaved`, and then has publish.js
// bring the native copy into step. slice/savedSlice.js says what each part of the result means.
import { now } from "../api/clock";
import { readCopy } from "../api/serviceFiles";
import { readRecords, writeRecord } from "../api/storage";
import { emptyCopy } from "../rules/storage/copyFormat";
import { COPIED_KEYS, EMPTY, KEYS, serialiseRecord } from "../rules/storage/records";
import { recordsInCopy, restorableKeys } from "../rules/storage/restore";
import { eraseEverything } from "./erase";

async function finishReset() {
  const texts = Object.fromEntries(KEYS.map((key) => [key, null]));
  const copy = emptyCopy((await eraseEverything()) ? "absent" : "resetting");
  return { values: EMPTY, unreadable: [], texts, copy };
}

/**
 * Storage can erase itself at any moment, so an absent record never means "none". This restores
 * each absent record from the copy. If one cannot be written back, the next load restores it again.
 */
async function withAbsentRestored(saved) {
  const { values, unreadable, copy } = saved;
  const texts = { ...saved.texts };
  const absent = COPIED_KEYS.filter((key) => texts[key] === null);
  const lost = Object.entries(recordsInCopy(copy, now(), absent));
  if (lost.length === 0) return saved;

  const appState = { ...values.appState, onboardingDone: true, restoredAt: now() };
  // `restoredAt` is written first, so that Health reports even a restore that is cut short.
  const restored = [["appState", appState], ...lost];
  const all = { ...saved, texts, values: { ...values, ...Object.fromEntries(restored) } };
  // An unreadable record is never overwritten, so the restore stays in memory for now.
  if (unreadable.includes("appState")) return all;
  for (const [key, value] of restored) {
    if (!(await writeRecord(key, value))) return { ...all, writeFailed: true };
    texts[key] = serialiseRecord(key, value);
  }
  return all;
}

/**
 * Reads `keys`, the copied records and the copy itself. It finishes a reset that was cut short, and
 * restores what storage has lost. Call it inside `exclusive`.
 */
export async function loadSaved(keys) {
  const wanted = [...new Set([...COPIED_KEYS, "appState", ...keys])];
  const [records, copy] = await Promise.all([readRecords(wanted), readCopy()]);
  if (copy.status === "resetting") return finishReset();

  const saved = await withAbsentRestored({ ...records, copy });
  // A work line is always stored with a schedule, even an empty one. If the schedule is in neither
  // storage nor the copy, it has been lost, and counts as unreadable.
  const hoursLost =
    saved.values.workLine &&
    saved.texts.periods === null &&
    !restorableKeys(copy).includes("periods");
  return hoursLost ? { ...saved, unreadable: [...saved.unreadable, "periods"] } : saved;
}
