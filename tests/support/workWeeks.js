// Weeks as owners keep them, and a model of their shifts that shares no code with the rules.
import * as fc from "fast-check";

export const DAY_NAMES = "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");

// Each list of hours holds starts and ends in turn. An evening meets the next day's morning as a
// night, and meets a whole day without making one.
const anyDay = fc.oneof(fc.constantFrom([], [0, 24], [0, 14], [6, 24]), {
  weight: 3,
  arbitrary: fc
    .tuple(
      fc.constantFrom([], [], [0, 1], [0, 2.5], [0, 6], [0, 8], [2, 3]),
      fc.constantFrom([], [], [9, 17], [9, 12, 13, 17], [9, 12, 12, 17]),
      fc.constantFrom([], [], [17.5, 24], [22, 24], [18, 20]),
    )
    .map((parts) => parts.flat()),
});

const periodsOn = (hours, day) =>
  hours.flatMap((hour, at) =>
    at % 2 ? [] : { weekday: day + 1, startMinute: hour * 60, endMinute: hours[at + 1] * 60 },
  );

const sevenOf = (each) => fc.array(each, { minLength: 7, maxLength: 7 });

/** Periods with nights, lunches, whole days and hours that meet at midnight. Days often repeat. */
export const anyWorkWeek = fc
  .tuple(sevenOf(anyDay), sevenOf(fc.oneof(fc.constant(0), fc.nat(6))))
  .map(([days, picks]) => picks.map((pick) => days[pick]).flatMap(periodsOn));

export const isNight = (evening, morning) =>
  (evening.weekday % 7) + 1 === morning.weekday &&
  evening.endMinute === 1440 &&
  morning.startMinute === 0 &&
  1440 - evening.startMinute + morning.endMinute < 1440;

/** Each shift's `weekday`, and its minutes `from` and `to`. A night's `to` is over 1440. */
export const modelShifts = (periods) =>
  periods
    .filter((each) => !periods.some((evening) => isNight(evening, each)))
    .map((each) => ({
      weekday: each.weekday,
      from: each.startMinute,
      to: each.endMinute + (periods.find((morning) => isNight(each, morning))?.endMinute ?? 0),
    }));

const clock = (minute) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, "0")).join(":");

export const modelRange = ({ from, to }) => `${clock(from)}–${clock(to > 1440 ? to - 1440 : to)}`;
