import { dateAt, yearAhead } from "./labels";
import { nextScheduleFlip } from "./schedule";
import { HOUR, MINUTE, nextClockTime, nextWallTime, wallClock } from "./time";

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

/** An override that was drawn up earlier, as confirmed now. An hour is counted afresh; any other end stays. */
export const confirmedAt = (override, now) =>
  override.endKind === "oneHour"
    ? startOverride(override, { now })
    : { ...override, startsAt: now };

export function isOverrideActive(override, now) {
  if (!override) return false;
  return override.endsAt === null || (override.startsAt <= now && now < override.endsAt);
}

export function isOverrideExpired(override, now) {
  return override !== null && override.endsAt !== null && override.endsAt <= now;
}

/** Why `override` cannot be saved now, or null when it can. */
export function overrideProblem(override, { zone, now }) {
  if (isOverrideExpired(override, now)) return "That end has passed. Choose it again, or another.";
  const tooFar = override.endsAt !== null && dateAt(zone, override.endsAt) > yearAhead(zone, now);
  return tooFar ? "Choose a date up to a year ahead." : null;
}
