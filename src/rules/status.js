import { isOverrideActive } from "./override";
import { isScheduledOpen, nextScheduleFlip } from "./schedule";
import { DAY } from "./time";

const CALL_BACK_MS = DAY;

/** What the override, or else the schedule, says. */
export function plannedStatus({ periods, override }, zone, at) {
  return isOverrideActive(override, at)
    ? { open: override.mode === "open", source: "override" }
    : { open: isScheduledOpen(periods, zone, at), source: "schedule" };
}

/**
 * `dialledAt` is the owner's last emergency call, if any. It counts either way from now, since clocks
 * move. An override confirmed since is the owner closing the line again.
 */
export function awaitsCallBack({ override, dialledAt = null }, at) {
  if (dialledAt === null || Math.abs(at - dialledAt) >= CALL_BACK_MS) return false;
  return !(isOverrideActive(override, at) && override.startsAt > dialledAt);
}

export const lineStatus = (plan, zone, at) =>
  awaitsCallBack(plan, at) ? { open: true, source: "emergency" } : plannedStatus(plan, zone, at);

/** Where the status can change but for the schedule. A start lies ahead when the clock went back. */
export const edgesOffSchedule = ({ override, dialledAt = null }) => [
  ...(override ? [override.startsAt, override.endsAt] : []),
  ...(dialledAt === null ? [] : [dialledAt - CALL_BACK_MS + 1, dialledAt + CALL_BACK_MS]),
];

/** The next instant at which the status could differ. */
function nextBoundary(plan, zone, after) {
  const flip = isOverrideActive(plan.override, after)
    ? null
    : nextScheduleFlip(plan.periods, zone, after);
  const edges = [flip, ...edgesOffSchedule(plan)].filter((edge) => edge !== null && edge > after);
  return edges.length > 0 ? Math.min(...edges) : null;
}

/** The next instant at which open or closed really flips, or null. */
export function nextChange(plan, zone, now) {
  const { open } = lineStatus(plan, zone, now);
  let at = nextBoundary(plan, zone, now);
  while (at !== null && lineStatus(plan, zone, at).open === open) {
    at = nextBoundary(plan, zone, at);
  }
  return at;
}
