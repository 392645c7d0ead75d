import { isOverrideActive } from "./override";
import { isScheduledOpen, nextScheduleFlip } from "./schedule";

export function lineStatus({ periods, override }, zone, at) {
  return isOverrideActive(override, at)
    ? { open: override.mode === "open", source: "override" }
    : { open: isScheduledOpen(periods, zone, at), source: "schedule" };
}

/** The next instant at which the status could differ. */
function nextBoundary({ periods, override }, zone, after) {
  if (isOverrideActive(override, after)) return override.endsAt;
  const flip = nextScheduleFlip(periods, zone, after);
  // An override lies ahead only after the clock was set back.
  return override?.startsAt > after ? Math.min(flip ?? Infinity, override.startsAt) : flip;
}

/** The next instant at which open or closed really flips, override included, or null. */
export function nextChange(plan, zone, now) {
  const { open } = lineStatus(plan, zone, now);
  let at = nextBoundary(plan, zone, now);
  while (at !== null && lineStatus(plan, zone, at).open === open) {
    at = nextBoundary(plan, zone, at);
  }
  return at;
}
