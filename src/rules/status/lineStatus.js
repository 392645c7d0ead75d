// A plan is `{ periods, overrides, dialling }`. The last is the owner's latest emergency call, if any:
// its `id`, and the `times` at which it may have been made, since clocks move.
import { overrideInForce } from "../override/overrides";
import { isScheduledOpen, nextScheduleFlip } from "../schedule/openHours";
import { DAY } from "../time/clock";

const CALL_BACK_MS = DAY;

/** What the override in force, or else the schedule, says. */
export function plannedStatus({ periods, overrides }, zone, at) {
  const override = overrideInForce(overrides, at);
  return override
    ? { open: override.mode === "open", source: "override" }
    : { open: isScheduledOpen(periods, zone, at), source: "schedule" };
}

/** From the module's stamp, which has an `age` by the time since boot until the phone restarts. */
export const emergencyDiallingOf = ({ id, at, age = null }, now) => ({
  id,
  times: age === null ? [at] : [at, now - age],
});

export const isCallBackDue = (emergencyDialling, at) =>
  Boolean(emergencyDialling?.times.some((time) => Math.abs(at - time) < CALL_BACK_MS));

/** An override that knew of the dialling is the owner closing the line again. */
export const awaitsCallBack = ({ overrides, emergencyDialling }, at) =>
  isCallBackDue(emergencyDialling, at) &&
  overrideInForce(overrides, at)?.knownDialling !== emergencyDialling.id;

export const lineStatus = (plan, zone, at) =>
  awaitsCallBack(plan, at) ? { open: true, source: "emergency" } : plannedStatus(plan, zone, at);

/** Where the status can change but for the schedule. A start lies ahead when the clock went back. */
export const overrideAndCallBackEdges = ({ overrides, emergencyDialling }) => [
  ...overrides.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]),
  ...(emergencyDialling?.times ?? []).flatMap((time) => [
    time - CALL_BACK_MS + 1,
    time + CALL_BACK_MS,
  ]),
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
