import { isAmendment, isCallDecision } from "../storage/records";
import { DAY } from "../time/clock";

export const ACTIVITY_LIMIT = 500;

function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/**
 * Adds the journal's new calls to Activity, newest first. Calls keep their order of arrival, so
 * setting the clock back hides none. A half-written line is skipped. Nothing is ever taken out of
 * Activity.
 */
export function mergeJournal(activity, journal) {
  const known = new Set(activity.map(({ id }) => id));
  const fresh = new Map();
  const tones = new Map();
  for (const line of journal.split("\n").reverse()) {
    const entry = line && parseLine(line);
    if (isAmendment(entry)) tones.set(entry.amends, entry.tone);
    if (!isCallDecision(entry)) continue;
    if (known.has(entry.id)) break;
    fresh.set(entry.id, entry);
  }
  const isOutdated = ({ id, tone }) => tones.has(id) && tones.get(id) !== tone;
  if (fresh.size === 0 && !activity.some(isOutdated)) return activity;
  return [...fresh.values(), ...activity].map((entry) =>
    isOutdated(entry) ? { ...entry, tone: tones.get(entry.id) } : entry,
  );
}

/** Cuts `calls` to the length that Activity keeps. A list that fits is returned as it is. */
export const withinLimit = (calls) =>
  calls.length > ACTIVITY_LIMIT ? calls.slice(0, ACTIVITY_LIMIT) : calls;

/** True when Activity may lack calls, because its record or the journal could not be read. */
export const isActivityIncomplete = ({ unreadable, journalUnreadable }) =>
  journalUnreadable || unreadable.includes("activity");

export const RECENT_DAYS = 7;

export const countRecent = (activity, decision, now) =>
  filterActivity(activity, decision).filter(({ at }) => now - at < RECENT_DAYS * DAY).length;

export const filterActivity = (activity, decision) =>
  decision === "all" ? activity : activity.filter((entry) => entry.decision === decision);

export function callerName({ callerMasked, reason, fault }) {
  if (reason === "notWorkLine") return "Private call";
  if (fault === "notAsked") return "Unscreened call";
  return /\d/.test(callerMasked) ? `Caller ${callerMasked}` : "Hidden or short number";
}
