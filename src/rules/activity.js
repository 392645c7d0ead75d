import { isCallDecision } from "./records";

export const ACTIVITY_LIMIT = 500;

function parseEntry(line) {
  try {
    const entry = JSON.parse(line);
    return isCallDecision(entry) ? entry : null;
  } catch {
    return null;
  }
}

/**
 * Activity, newest first, with the journal's lines merged in by id. Order is that of arrival,
 * so a clock set back hides no call. Torn lines are passed over.
 */
export function mergeJournal(activity, journal) {
  const merged = new Map();
  for (const line of journal.split("\n").reverse()) {
    if (merged.size === ACTIVITY_LIMIT) break;
    const entry = line && parseEntry(line);
    if (entry) merged.set(entry.id, entry);
  }
  const older = activity.filter((entry) => !merged.has(entry.id));
  const entries = [...merged.values(), ...older].slice(0, ACTIVITY_LIMIT);

  const unchanged =
    entries.length === activity.length && entries.every(({ id }, at) => id === activity[at].id);
  return unchanged ? activity : entries;
}

export const filterActivity = (activity, decision) =>
  decision === "all" ? activity : activity.filter((entry) => entry.decision === decision);
