// Turns what the owner chose into an override. A choice is `{ mode, endKind }`, and for a chosen
// time also `untilMinute` and optionally `untilDate`. chosenTime.js may add `unmovedEnd` and
// `pickedMinute`. A context is a plan with `zone` and `now`.
import { nextScheduleFlip } from "../schedule/openHours";
import { minuteThatEndsDayBefore } from "../schedule/shifts";
import {
  DAY,
  HOUR,
  MINUTE,
  midnightAt,
  nextClockTime,
  nextWallTime,
  wallClock,
  weekdayOf,
} from "../time/clock";
import { dateAt, yearAhead } from "../time/labels";
import { decidingOverride, isOverrideExpired, overrideKey } from "./overrides";

/** A day ends at midnight, or with the night that began on it. */
export function endOfToday({ periods, zone, now }) {
  const endOfDayBefore = (midnight) =>
    midnight + minuteThatEndsDayBefore(periods, weekdayOf(midnight)) * MINUTE;
  const wall = wallClock(zone, now);
  const lastMidnight = midnightAt(zone, now);
  // Just after midnight, yesterday's night may still be running.
  const end = [lastMidnight, lastMidnight + DAY].map(endOfDayBefore).find((each) => each > wall);
  return nextWallTime(zone, now, end);
}

export function chosenEnd({ zone, now }, { untilMinute, untilDate, unmovedEnd }) {
  if (unmovedEnd) return unmovedEnd;
  if (!untilDate) return nextClockTime(zone, now, untilMinute);
  const wall = Date.parse(untilDate) + untilMinute * MINUTE;
  // A time that has passed gives an end in the past, which `overrideProblem` refuses.
  return nextWallTime(zone, now, wall) ?? now + wall - wallClock(zone, now);
}

/**
 * The ends that the sheet lists, in its order. `endsAt` gives null for "until cancelled". An end
 * that is `alwaysOffered` can be ticked even when it would alter no call. One that `countsFromConfirm`
 * keeps its length while the sheet is open, and any other stays as shown.
 */
export const ENDS = {
  oneHour: { label: "For 1 hour", endsAt: ({ now }) => now + HOUR, countsFromConfirm: true },
  restOfDay: { label: "For the rest of the day", endsAt: endOfToday },
  nextChange: {
    label: "Until the next scheduled change",
    endsAt: ({ periods, zone, now }) => nextScheduleFlip(periods, zone, now),
  },
  chosen: { label: "Until a chosen time", endsAt: chosenEnd, alwaysOffered: true },
  manual: { label: "Until cancelled", endsAt: () => null, alwaysOffered: true },
};

export const END_KINDS = Object.keys(ENDS);

/** The stored format knows only these. Any other kind of end is stored as "chosen". */
export const STORED_END_KINDS = ["nextChange", "oneHour", "chosen", "manual"];

function storedKind(endKind, endsAt) {
  if (endsAt === null) return "manual";
  return STORED_END_KINDS.includes(endKind) ? endKind : "chosen";
}

/** The override whose end a chosen time would move: the one deciding calls, if it has this mode. */
export function movableOverride(mode, context) {
  const deciding = decidingOverride(context, context.now);
  return deciding?.mode === mode ? deciding : null;
}

/** The override that `choice` makes at `context.now`, as `withOverride` takes it. */
export function startOverride(choice, context) {
  const { mode, endKind, pickedMinute = null } = choice;
  const { now, emergencyDialling } = context;
  const endsAt = ENDS[endKind].endsAt(context, choice);
  const isChosen = endKind === "chosen";
  const moved = isChosen && movableOverride(mode, context);
  return {
    mode,
    startsAt: now,
    endsAt,
    endKind: storedKind(endKind, endsAt),
    ...(isChosen && pickedMinute !== null && { pickedMinute }),
    ...(emergencyDialling && { knownDialling: emergencyDialling.id }),
    ...(ENDS[endKind].countsFromConfirm && { lasts: endsAt - now }),
    ...(moved && { replaces: overrideKey(moved) }),
  };
}

/** Starts the override at `now`. If it `lasts` a set time, that is counted from then. */
export const confirmedAt = (override, now) => ({
  ...override,
  startsAt: now,
  ...(override.lasts && { endsAt: now + override.lasts }),
});

/** Why `override` cannot be saved now, or null when it can. */
export function overrideProblem(override, { zone, now }) {
  if (isOverrideExpired(override, now)) return "That end has passed. Choose it again, or another.";
  const tooFar = override.endsAt !== null && dateAt(zone, override.endsAt) > yearAhead(zone, now);
  return tooFar ? "Choose a date up to a year ahead." : null;
}
