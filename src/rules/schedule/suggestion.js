import { MINUTE_STEP } from "./changes";
import { holds, joinShifts, startingOn } from "./shifts";

const WORKING_WEEK = [1, 2, 3, 4, 5];

const stretch = (fromHour, toHour, atLeast) => ({ from: fromHour * 60, to: toHour * 60, atLeast });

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

function firstGap(day, { from, to, atLeast }) {
  let startMinute = from;
  for (const period of [...day, { startMinute: to, endMinute: to }]) {
    const endMinute = Math.min(period.startMinute, to);
    if (endMinute - startMinute >= atLeast) return { startMinute, endMinute };
    startMinute = Math.max(startMinute, period.endMinute);
  }
  return null;
}

/** The days and times that new hours start out with, when added from `weekday`. */
export function suggestHours(periods, weekday) {
  const day = startingOn(periods, weekday);
  const gaps = STRETCHES.map((each) => firstGap(day, each)).filter(Boolean);
  // Hours that touch midnight could join the next day's, and be listed as a night.
  const staysItself = (gap) =>
    holds(joinShifts([...periods, { weekday, ...gap }]), { weekday, ...gap });
  const free = gaps.find(staysItself) ?? gaps[0];
  const isFirst = periods.length === 0 && WORKING_WEEK.includes(weekday);
  return { weekdays: isFirst ? WORKING_WEEK : [weekday], ...(free ?? firstGap([], STRETCHES[0])) };
}
