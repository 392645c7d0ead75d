// What the Period Editor holds: `{ weekdays, startMinute, endMinute, original, opening }`. `original`
// is the shift being edited, if any. `opening` is the hours it opened with, until an End is picked.
import { DAY_MINUTES, WEEKDAYS } from "../time/clock";
import { formatMinute } from "../time/labels";
import { MINUTE_STEP, changeProblem } from "./changes";
import { formatShifts } from "./labels";
import { holds, isNight, joinShifts, lengthOf, startingOn } from "./shifts";
import { suggestHours } from "./suggestion";

/** Edits `shift`, or adds hours starting from `weekday`. */
export function openDraft(periods, { shift, weekday }) {
  const { weekdays, startMinute, endMinute } = shift
    ? { ...shift, weekdays: [shift.weekday] }
    : suggestHours(periods, weekday);
  const opening = { startMinute, endMinute };
  return { weekdays, ...opening, original: shift ?? null, opening };
}

/** An End that was not picked follows Start only while Start is past it. */
export function withStart(draft, startMinute) {
  const { opening } = draft;
  if (!opening) return { ...draft, startMinute };
  const isPast = !isNight(opening) && startMinute >= opening.endMinute;
  const followed = Math.min(startMinute + lengthOf(opening), DAY_MINUTES);
  return { ...draft, startMinute, endMinute: isPast ? followed : opening.endMinute };
}

export const withEnd = (draft, endMinute) => ({ ...draft, endMinute, opening: null });

/** In Edit the days that have the shift, and in Add those with the same hours as `weekday`. */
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
  if (
    !isStep(startMinute, 0, DAY_MINUTES - MINUTE_STEP) ||
    !isStep(endMinute, MINUTE_STEP, DAY_MINUTES)
  ) {
    return "Choose times in 5-minute steps between 00:00 and 24:00.";
  }
  if (endMinute === startMinute) {
    const time = formatMinute(startMinute);
    return `The End is the same as the Start. For a whole day, pick 00:00–24:00. For 24 hours from ${time}, save ${time}–24:00 and add 00:00–${time} to the next day.`;
  }
  return changeProblem(periods, saveChange(joinShifts(periods), draft));
}
