// Instants are epoch milliseconds. A zone is the table the phone reports,
// `{ id, offset, shifts: [{ at, offset }] }`, because Hermes keeps a stale zone in `Date`.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAY_MINUTES = 1440;
export const WEEK_MINUTES = 7 * DAY_MINUTES;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// 1 January 1970 was a Thursday.
const EPOCH_WEEK_MINUTE = 3 * DAY_MINUTES;

export const modulo = (value, size) => ((value % size) + size) % size;

export const nextShift = (zone, after) => zone.shifts.find((shift) => shift.at > after);

/** The instant at which a clock in UTC would show what the phone's clock shows at `at`. */
export function wallClock(zone, at) {
  return at + (zone.shifts.findLast((shift) => shift.at <= at) ?? zone).offset;
}

/** Minutes since Monday 00:00 on the phone's clock. */
export function weekMinuteAt(zone, at) {
  return modulo(Math.floor(wallClock(zone, at) / MINUTE) + EPOCH_WEEK_MINUTE, WEEK_MINUTES);
}

export const weekdayAt = (zone, at) => Math.floor(weekMinuteAt(zone, at) / DAY_MINUTES) + 1;

export const minuteOfDayAt = (zone, at) => weekMinuteAt(zone, at) % DAY_MINUTES;

/** The next instant at which the clock turns to `minute`, or jumps over it. */
export function nextClockTime(zone, after, minute) {
  const wall = wallClock(zone, after);
  const wait = DAY - modulo(wall - minute * MINUTE, DAY);
  const shift = nextShift(zone, after);
  if (!shift || after + wait < shift.at) return after + wait;

  const jumpedOver = wall + wait < wallClock(zone, shift.at);
  if (jumpedOver || minuteOfDayAt(zone, shift.at) === minute) return shift.at;
  return nextClockTime(zone, shift.at, minute);
}
