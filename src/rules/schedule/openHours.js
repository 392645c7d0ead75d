import {
  DAY_MINUTES,
  MINUTE,
  WEEK_MINUTES,
  modulo,
  nextClockChange,
  wallClock,
  weekMinuteAt,
} from "../time/clock";

const inWeek = (period, minute) => (period.weekday - 1) * DAY_MINUTES + minute;

const covers = (periods, weekMinute) =>
  periods.some(
    (period) =>
      inWeek(period, period.startMinute) <= weekMinute &&
      weekMinute < inWeek(period, period.endMinute),
  );

export const isScheduledOpen = (periods, zone, at) => covers(periods, weekMinuteAt(zone, at));

/** Minutes until the schedule flips, ignoring daylight saving. Infinity when it never flips. */
function minutesToFlip(periods, weekMinute) {
  const open = covers(periods, weekMinute);
  let nearest = Infinity;
  for (const period of periods) {
    const edge = inWeek(period, open ? period.endMinute : period.startMinute) % WEEK_MINUTES;
    const wait = modulo(edge - weekMinute, WEEK_MINUTES);
    // The line does not close at an end where another period starts.
    if (wait < nearest && covers(periods, edge) !== open) nearest = wait;
  }
  return nearest;
}

/** The first instant after `after` at which the schedule really flips, or null. */
export function nextScheduleFlip(periods, zone, after) {
  const wait = minutesToFlip(periods, weekMinuteAt(zone, after));
  if (wait === Infinity) return null;

  const flip = after - modulo(wallClock(zone, after), MINUTE) + wait * MINUTE;
  const change = nextClockChange(zone, after);
  if (!change || flip < change.at) return flip;

  // The clocks change before that flip. The change may itself jump over the start or end of a
  // period.
  const flips = isScheduledOpen(periods, zone, change.at) !== isScheduledOpen(periods, zone, after);
  return flips ? change.at : nextScheduleFlip(periods, zone, change.at);
}
