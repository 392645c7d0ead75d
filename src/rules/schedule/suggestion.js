import { MINUTE_STEP } from "./changes";
import { holds, joinShifts, lengthOf, uncoveredParts } from "./shifts";

const WORKING_WEEK = [1, 2, 3, 4, 5];

const stretch = (fromHour, toHour, atLeast) => ({
  startMinute: fromHour * 60,
  endMinute: toHour * 60,
  atLeast,
});

// Where to look for free time, likeliest first. The lunch hour is suggested only when nothing else
// is free.
const STRETCHES = [
  stretch(9, 17, 8 * 60),
  stretch(13, 17, 60),
  stretch(9, 12, 60),
  stretch(18, 20, 60),
  stretch(7, 9, 60),
  stretch(13, 24, MINUTE_STEP),
  stretch(0, 12, MINUTE_STEP),
  stretch(12, 13, MINUTE_STEP),
];

const firstGap = (periods, { atLeast, ...within }) =>
  uncoveredParts(within, periods).find((gap) => lengthOf(gap) >= atLeast);

/** The days and times that new hours start out with, when added from `weekday`. */
export function suggestHours(periods, weekday) {
  const gaps = STRETCHES.map((each) => firstGap(periods, { weekday, ...each })).filter(Boolean);
  // Hours that touch midnight could join the next day's, and be listed as a night.
  const staysItself = (gap) => holds(joinShifts([...periods, gap]), gap);
  const { startMinute, endMinute } = gaps.find(staysItself) ?? gaps[0] ?? STRETCHES[0];
  const isFirst = periods.length === 0 && WORKING_WEEK.includes(weekday);
  return { weekdays: isFirst ? WORKING_WEEK : [weekday], startMinute, endMinute };
}
