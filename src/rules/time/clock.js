// Instants are epoch milliseconds. A zone is a table that the phone reports: `{ id, offset,
// clockChanges: [{ at, offset }] }`. The zone of `Date` is never used, because Hermes keeps the old
// one after the phone changes zone.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_MINUTES = 1440;
export const WEEK_MINUTES = 7 * DAY_MINUTES;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `days` with `day` added, or taken out if it is there, in the week's order. */
export const toggleDay = (days, day) =>
  WEEKDAYS.filter((each) => days.includes(each) !== (each === day));

// 1 January 1970 was a Thursday.
const EPOCH_WEEK_MINUTE = 3 * DAY_MINUTES;

export const modulo = (value, size) => ((value % size) + size) % size;

export const nextClockChange = (zone, after) =>
  zone.clockChanges.find((change) => change.at > after);

/** The date and time that the phone's clock shows at `at`, written as if that clock were in UTC. */
export function wallClock(zone, at) {
  return at + (zone.clockChanges.findLast((change) => change.at <= at) ?? zone).offset;
}

/** The start of the day that the phone's clock shows at `at`, as `wallClock` gives it. */
export const midnightAt = (zone, at) => Math.floor(wallClock(zone, at) / DAY) * DAY;

/** Minutes since Monday 00:00 on the phone's clock. */
export function weekMinuteAt(zone, at) {
  return modulo(Math.floor(wallClock(zone, at) / MINUTE) + EPOCH_WEEK_MINUTE, WEEK_MINUTES);
}

/** The weekday of a date and time as `wallClock` gives them. Monday is 1. */
export const weekdayOf = (wall) => new Date(wall).getUTCDay() || 7;

export const weekdayAt = (zone, at) => weekdayOf(wallClock(zone, at));

export const minuteOfDayAt = (zone, at) => weekMinuteAt(zone, at) % DAY_MINUTES;

/**
 * The next instant at which the clock turns to `wall`, a date and time as `wallClock` gives them, or
 * jumps over it. Null when it never will again.
 */
export function nextWallTime(zone, after, wall) {
  const at = after + wall - wallClock(zone, after);
  const change = nextClockChange(zone, after);
  if (at > after && !(change?.at <= at)) return at;
  if (!change) return null;

  const landsOn = wallClock(zone, change.at);
  const reached = landsOn === wall || (at > after && landsOn > wall);
  return reached ? change.at : nextWallTime(zone, change.at, wall);
}

/** The next instant at which the clock turns to `minute`, or jumps over it. */
export function nextClockTime(zone, after, minute) {
  const today = midnightAt(zone, after) + minute * MINUTE;
  return nextWallTime(zone, after, today) ?? nextWallTime(zone, after, today + DAY);
}

/** For an instant whose clock time comes twice, whether it is the "first" or "second". Else null. */
export function repetitionAt(zone, at) {
  const change = zone.clockChanges.find((each) => Math.abs(each.at - at) < DAY);
  if (!change) return null;
  const back = wallClock(zone, change.at - 1) + 1 - wallClock(zone, change.at);
  if (at < change.at - back || at >= change.at + back) return null;
  return at < change.at ? "first" : "second";
}

/** An instant around noon on `date`, written as 2027-01-25, by the phone's clock. */
export function middayOn(zone, date) {
  const wall = Date.parse(date) + 12 * HOUR;
  return wall - (wallClock(zone, wall) - wall);
}
