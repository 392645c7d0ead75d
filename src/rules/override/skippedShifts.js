// Finds the shifts that a Close skips. Such a shift has not begun, would have rung for some of its
// minutes, and now rings for none. ends.js describes `context`.
import { joinShifts, lengthOf, startingOn } from "../schedule/shifts";
import { nextChange, overrideAndCallBackEdges } from "../status/lineStatus";
import { DAY, MINUTE, midnightAt, nextWallTime, weekdayOf } from "../time/clock";
import { decidingOverride } from "./overrides";

/** The stretches from now to `end` that no override closes yet. */
function stretchesNotClosed(context, end) {
  const edges = overrideAndCallBackEdges(context).filter((at) => context.now < at && at < end);
  return [context.now, ...edges.sort((a, b) => a - b)]
    .map((from, index, starts) => ({ from, to: starts[index + 1] ?? end }))
    .filter(({ from }) => decidingOverride(context, from)?.mode !== "closed");
}

/** The midnight of each day whose shifts can reach into the stretch. A night starts the day before. */
function daysReaching({ from, to }, zone) {
  const first = midnightAt(zone, from) - DAY;
  const length = (midnightAt(zone, to) - first) / DAY + 1;
  return Array.from({ length }, (_, index) => first + index * DAY);
}

/**
 * The `first` and `last` day on which a Close until `endsAt` skips a shift, as `midnightAt` gives
 * them, and the skipped `shifts` of the first. Null when it skips none. `overrides` are those after
 * the Close. The days in between are not looked at, because a holiday can hold thousands of shifts.
 */
export function skippedShifts(context, overrides, endsAt) {
  const { periods, zone, now } = context;
  const shifts = joinShifts(periods);
  const stretches = stretchesNotClosed(context, endsAt);
  const opensAt = nextChange({ ...context, overrides }, zone, now) ?? Infinity;

  function isSkipped(shift, midnight) {
    // No zone is a day ahead of UTC, so this finds the first time that the clock shows the minute.
    const instantOf = (minute) => nextWallTime(zone, midnight - DAY, midnight + minute * MINUTE);
    const [start, end] = [shift.startMinute, shift.startMinute + lengthOf(shift)].map(instantOf);
    const wouldRing = stretches.some(({ from, to }) => Math.max(start, from) < Math.min(end, to));
    return now < start && end <= opensAt && wouldRing;
  }
  const skippedOn = (midnight) =>
    startingOn(shifts, weekdayOf(midnight)).filter((shift) => isSkipped(shift, midnight));
  const skipsAny = (midnight) => skippedOn(midnight).length > 0;

  const days = stretches.flatMap((stretch) => daysReaching(stretch, zone));
  const first = days.find(skipsAny);
  return first ? { first, last: days.findLast(skipsAny), shifts: skippedOn(first) } : null;
}
