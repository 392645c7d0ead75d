// A shift is hours as the owner thinks of them: `{ weekday, startMinute, endMinute }`. One that ends
// before it starts is a night. Storage and the copy hold a night as two periods, and only this file
// joins and splits them.
import { DAY_MINUTES } from "../time/clock";

export const dayAfter = (weekday) => (weekday % 7) + 1;

export const isNight = ({ startMinute, endMinute }) => endMinute < startMinute;

export const lengthOf = (shift) =>
  shift.endMinute - shift.startMinute + (isNight(shift) ? DAY_MINUTES : 0);

export const sameHours = (a, b) => a.startMinute === b.startMinute && a.endMinute === b.endMinute;

/** Whether `list` has a shift or period with the same day and hours as `one`. */
export const holds = (list, one) =>
  list.some((each) => each.weekday === one.weekday && sameHours(each, one));

/** The shifts or periods of `list` that are not among `others`. */
export const without = (list, others) => list.filter((each) => !holds(others, each));

/** The shifts or periods that start on `weekday`, earliest first. */
export const startingOn = (list, weekday) =>
  list.filter((each) => each.weekday === weekday).sort((a, b) => a.startMinute - b.startMinute);

/** The parts of a period that none of `periods` covers, earliest first. */
export function uncoveredParts({ weekday, startMinute: from, endMinute: to }, periods) {
  const parts = [];
  let startMinute = from;
  for (const other of [...startingOn(periods, weekday), { startMinute: to, endMinute: to }]) {
    const endMinute = Math.min(other.startMinute, to);
    if (startMinute < endMinute) parts.push({ weekday, startMinute, endMinute });
    startMinute = Math.max(startMinute, other.endMinute);
  }
  return parts;
}

/** The night whose morning falls on `weekday`, if there is one. */
export const nightInto = (shifts, weekday) =>
  shifts.find((shift) => isNight(shift) && dayAfter(shift.weekday) === weekday);

export function splitShift({ weekday, startMinute, endMinute }) {
  if (!isNight({ startMinute, endMinute })) return [{ weekday, startMinute, endMinute }];
  return [
    { weekday, startMinute, endMinute: DAY_MINUTES },
    { weekday: dayAfter(weekday), startMinute: 0, endMinute },
  ];
}

const periodsOverlap = (a, b) =>
  a.weekday === b.weekday && a.startMinute < b.endMinute && b.startMinute < a.endMinute;

export const overlapsPeriod = (shift, period) =>
  splitShift(shift).some((own) => periodsOverlap(own, period));

// Two periods are a night only if together they last under 24 hours. So a whole day is never half
// of one.
const makeANight = (evening, morning) =>
  evening.endMinute === DAY_MINUTES &&
  morning.startMinute === 0 &&
  morning.weekday === dayAfter(evening.weekday) &&
  morning.endMinute < evening.startMinute;

export function joinShifts(periods) {
  const atMidnight = periods.filter(
    (each) => each.startMinute === 0 || each.endMinute === DAY_MINUTES,
  );
  return periods
    .filter((period) => !atMidnight.some((evening) => makeANight(evening, period)))
    .map((period) => ({
      weekday: period.weekday,
      startMinute: period.startMinute,
      endMinute: (atMidnight.find((morning) => makeANight(period, morning)) ?? period).endMinute,
    }));
}

/** The minute of `weekday` at which the day before it is over: 0, or the end of that day's night. */
export const minuteThatEndsDayBefore = (periods, weekday) =>
  nightInto(joinShifts(periods), weekday)?.endMinute ?? 0;
