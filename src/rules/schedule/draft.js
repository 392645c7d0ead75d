// A draft is what the Period Editor holds: `{ weekdays, startMinute, endMinute, original,
// initialHours }`. `original` is the shift being edited, or null in Add. `initialHours` is what the
// editor opened with, and becomes null once the owner picks an End.
import { DAY_MINUTES, WEEKDAYS } from "../time/clock";
import { formatMinute } from "../time/labels";
import { LAST_STEP, MINUTE_STEP, changeProblem } from "./changes";
import { formatShifts } from "./labels";
import { holds, isNight, joinShifts, lengthOf, sameHours, startingOn } from "./shifts";
import { suggestHours } from "./suggestion";

/** A draft that edits `shift`, or else one that adds suggested hours on `weekday`. */
export function openDraft(periods, { shift, weekday }) {
  const { weekdays, startMinute, endMinute } = shift
    ? { ...shift, weekdays: [shift.weekday] }
    : suggestHours(periods, weekday);
  const initialHours = { startMinute, endMinute };
  return { weekdays, ...initialHours, original: shift ?? null, initialHours };
}

/**
 * Sets the Start. If that is past an End which the owner has not picked, the End moves along too.
 */
export function withStart(draft, startMinute) {
  const { initialHours } = draft;
  if (!initialHours) return { ...draft, startMinute };
  const isPast = !isNight(initialHours) && startMinute >= initialHours.endMinute;
  const followed = Math.min(startMinute + lengthOf(initialHours), DAY_MINUTES);
  return { ...draft, startMinute, endMinute: isPast ? followed : initialHours.endMinute };
}

export const withEnd = (draft, endMinute) => ({ ...draft, endMinute, initialHours: null });

export const draftsDiffer = (a, b) => !sameHours(a, b) || a.weekdays.join() !== b.weekdays.join();

/**
 * The days that one tap can tick. In Edit they are the days that have `shift`. In Add they are the
 * days with the same hours as `weekday`.
 */
export function daysAlike(shifts, { shift, weekday }) {
  const hoursOn = (day) => formatShifts(startingOn(shifts, day));
  return WEEKDAYS.filter((day) =>
    shift ? holds(shifts, { ...shift, weekday: day }) : hoursOn(day) === hoursOn(weekday),
  );
}

const onDays = (weekdays, { startMinute, endMinute }) =>
  weekdays.map((weekday) => ({ weekday, startMinute, endMinute }));

const tickedOriginals = (shifts, { original, weekdays }) =>
  original ? onDays(weekdays, original).filter((shift) => holds(shifts, shift)) : [];

export function saveChange(shifts, draft) {
  const { original, weekdays } = draft;
  const ticked = tickedOriginals(shifts, draft);
  // An unticked first day gives up its shift only when another day gains it.
  const isMove = original && !holds(ticked, original) && ticked.length < weekdays.length;
  const remove = isMove ? [original, ...ticked] : ticked;
  return { remove, add: onDays(weekdays, draft) };
}

export const deleteChange = (shifts, draft) => ({
  from: [draft.original],
  remove: tickedOriginals(shifts, draft),
  add: [],
});

const isStep = (minute, min, max) => minute >= min && minute <= max && minute % MINUTE_STEP === 0;

/** Why `draft` cannot be saved, or null. */
export function draftProblem(periods, draft) {
  const { weekdays, startMinute, endMinute } = draft;
  if (weekdays.length === 0 || !weekdays.every((day) => WEEKDAYS.includes(day)))
    return "Choose a day.";
  if (!isStep(startMinute, 0, LAST_STEP) || !isStep(endMinute, MINUTE_STEP, DAY_MINUTES)) {
    return "Choose times in 5-minute steps between 00:00 and 24:00.";
  }
  if (endMinute === startMinute) {
    const time = formatMinute(startMinute);
    return `The End is the same as the Start. For a whole day, pick 00:00–24:00. For 24 hours from ${time}, save ${time}–24:00 and add 00:00–${time} to the next day.`;
  }
  return changeProblem(periods, saveChange(joinShifts(periods), draft));
}
