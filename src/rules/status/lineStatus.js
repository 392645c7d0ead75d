// Whether the work line is open, by a plan alone. A plan is `{ periods, overrides, emergencyDialling }`.
import { awaitsCallBack, overrideInForce } from "../override/overrides";
import { isScheduledOpen, nextScheduleFlip } from "../schedule/openHours";
import { callBackEdges } from "./emergency";

/** What the override in force, or else the schedule, says. */
export function plannedStatus({ periods, overrides }, zone, at) {
  const override = overrideInForce(overrides, at);
  return override
    ? { open: override.mode === "open", source: "override" }
    : { open: isScheduledOpen(periods, zone, at), source: "schedule" };
}

export const lineStatus = (plan, zone, at) =>
  awaitsCallBack(plan, at) ? { open: true, source: "emergency" } : plannedStatus(plan, zone, at);

/** Every instant at which an override or a call back's 24 hours starts or ends. */
export const overrideAndCallBackEdges = ({ overrides, emergencyDialling }) => [
  ...overrides.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]),
  ...callBackEdges(emergencyDialling),
];

/** The next instant at which the status could differ. */
function nextBoundary(plan, zone, after) {
  const flip = overrideInForce(plan.overrides, after)
    ? null
    : nextScheduleFlip(plan.periods, zone, after);
  const edges = [flip, ...overrideAndCallBackEdges(plan)].filter(
    (edge) => edge !== null && edge > after,
  );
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
