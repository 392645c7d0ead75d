import { nextScheduleFlip } from "./schedule";
import { HOUR, nextClockTime } from "./time";

const ENDS = {
  nextChange: ({ periods, zone, now }) => nextScheduleFlip(periods, zone, now),
  oneHour: ({ now }) => now + HOUR,
  chosen: ({ zone, now }, untilMinute) => nextClockTime(zone, now, untilMinute),
  manual: () => null,
};

export const END_KINDS = Object.keys(ENDS);
export const OVERRIDE_MODES = ["open", "closed"];

/** The override that confirming `choice` at `context.now` makes. Its end is fixed from then on. */
export function startOverride({ mode, endKind, untilMinute }, context) {
  const endsAt = ENDS[endKind](context, untilMinute);
  return { mode, startsAt: context.now, endsAt, endKind: endsAt === null ? "manual" : endKind };
}

export function isOverrideActive(override, now) {
  if (!override) return false;
  return override.endsAt === null || (override.startsAt <= now && now < override.endsAt);
}

export function isOverrideExpired(override, now) {
  return override !== null && override.endsAt !== null && override.endsAt <= now;
}
