// Stored overrides are a list, newest first. Each outlasts all that are newer.
import { MINUTE_STEP } from "../schedule/changes";
import { nextScheduleFlip } from "../schedule/openHours";
import { joinShifts, startingOn } from "../schedule/shifts";
import {
  DAY_MINUTES,
  HOUR,
  MINUTE,
  minuteOfDayAt,
  nextClockTime,
  nextWallTime,
  wallClock,
} from "../time/clock";
import { dateAt, yearAhead } from "../time/labels";

function chosenEnd({ zone, now }, { untilMinute, untilDate }) {
  if (!untilDate) return nextClockTime(zone, now, untilMinute);
  const wall = Date.parse(untilDate) + untilMinute * MINUTE;
  // One that has passed gives an end in the past, which `overrideProblem` refuses.
  return nextWallTime(zone, now, wall) ?? now + wall - wallClock(zone, now);
}

const ENDS = {
  nextChange: ({ periods, zone, now }) => nextScheduleFlip(periods, zone, now),
  oneHour: ({ now }) => now + HOUR,
  chosen: chosenEnd,
  manual: () => null,
};

export const END_KINDS = Object.keys(ENDS);
export const OVERRIDE_MODES = ["open", "closed"];

/** The override that `choice` makes at `context.now`. */
export function startOverride(choice, context) {
  const { mode, endKind } = choice;
  const endsAt = ENDS[endKind](context, choice);
  return { mode, startsAt: context.now, endsAt, endKind: endsAt === null ? "manual" : endKind };
}

/** Starts the override at `now`. An hour is counted from then, and any other end stays as shown. */
export const confirmedAt = (override, now) => ({
  ...override,
  startsAt: now,
  ...(override.endKind === "oneHour" && { endsAt: ENDS.oneHour({ now }) }),
});

/** Records the emergency call that the owner had made by now, which the override then outranks. */
export const outrankingDialling = (override, emergencyDialling) =>
  emergencyDialling ? { ...override, knownDialling: emergencyDialling.id } : override;

export const isOverrideActive = ({ startsAt, endsAt }, now) =>
  endsAt === null || (startsAt <= now && now < endsAt);

export const isOverrideExpired = ({ endsAt }, now) => endsAt !== null && endsAt <= now;

export const withoutExpired = (overrides, now) =>
  overrides.filter((override) => !isOverrideExpired(override, now));

export const overrideInForce = (overrides, now) =>
  overrides.find((override) => isOverrideActive(override, now)) ?? null;

/** Whether `next` only pauses `old`. Otherwise it ends it. */
export function pauses(next, old) {
  const mayPause =
    next.endKind === "oneHour" || (next.endKind === "chosen" && next.mode !== old.mode);
  return mayPause && (old.endsAt ?? Infinity) > next.endsAt;
}

export const withOverride = (overrides, next) => [
  next,
  ...overrides.filter((old) => pauses(next, old)),
];

export const withoutOverride = (overrides, id) => overrides.filter((each) => each.id !== id);

/** The end that the sheet opens with. Two taps must never erase a holiday. */
export const defaultEndKind = (overrides) =>
  overrides.some(({ endKind }) => endKind === "chosen") ? "oneHour" : "nextChange";

/** The time of a chosen end until the owner picks one. On a later day it leaves no call unanswered. */
export function defaultEndMinute({ mode, untilDate }, { periods, zone, now }) {
  if (!untilDate || untilDate <= dateAt(zone, now)) {
    return ((Math.floor(minuteOfDayAt(zone, now) / 60) + 2) * 60) % DAY_MINUTES;
  }
  if (mode === "closed") return 0;
  const [first] = startingOn(joinShifts(periods), new Date(untilDate).getUTCDay() || 7);
  return first?.startMinute ?? DAY_MINUTES - MINUTE_STEP;
}

/** Why `override` cannot be saved now, or null when it can. */
export function overrideProblem(override, { zone, now }) {
  if (isOverrideExpired(override, now)) return "That end has passed. Choose it again, or another.";
  const tooFar = override.endsAt !== null && dateAt(zone, override.endsAt) > yearAhead(zone, now);
  return tooFar ? "Choose a date up to a year ahead." : null;
}
