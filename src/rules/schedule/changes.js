// Every edit of the schedule is a change, `{ remove, add, from }`. Each is a list of shifts as the
// screen showed them. `from` is optional. It names shifts that the change leaves alone but relies
// on, such as those being copied.
import { DAY_MINUTES } from "../time/clock";
import { dayName } from "../time/labels";
import { formatMorning, formatRange } from "./labels";
import {
  holds,
  isNight,
  joinShifts,
  overlapsPeriod,
  splitShift,
  startingOn,
  without,
} from "./shifts";

export const MINUTE_STEP = 5;
/** The last step before midnight, 23:55. */
export const LAST_STEP = DAY_MINUTES - MINUTE_STEP;
const MAX_PERIODS_PER_DAY = 12;

/**
 * Rounds a picked minute to the nearest step. As an end, midnight is 24:00. A start is at most
 * 23:55.
 */
export function nearestStep(minute, isEnd) {
  const step = Math.round(minute / MINUTE_STEP) * MINUTE_STEP;
  return isEnd ? step || DAY_MINUTES : Math.min(step, LAST_STEP);
}

function describeClash(shift, period, other) {
  const day = dayName(other.weekday);
  const clash = isNight(other)
    ? `Overlaps ${day} night, ${formatRange(other)}`
    : `Overlaps ${formatRange(other)} on ${day}`;
  return period.weekday === shift.weekday ? clash : `${clash}: ${formatMorning(shift)}`;
}

function additionProblem(taken, shift) {
  for (const period of splitShift(shift)) {
    const clash = taken.find((other) => overlapsPeriod(other, period));
    if (clash) return describeClash(shift, period, clash);
    if (startingOn(taken.flatMap(splitShift), period.weekday).length >= MAX_PERIODS_PER_DAY) {
      const nights = [shift, ...taken].some(isNight) ? " A night counts on both its days." : "";
      return `${dayName(period.weekday)} is full: a day holds at most ${MAX_PERIODS_PER_DAY} periods.${nights}`;
    }
  }
  return null;
}

/** Why the change cannot be made to `periods`, or null when all of it can. */
export function changeProblem(periods, { remove, add, from = [] }) {
  const shifts = joinShifts(periods);
  if (![...remove, ...from].every((shift) => holds(shifts, shift))) {
    return "These hours have been changed or deleted since you opened them. Go back to see them as they are now.";
  }
  const taken = without(shifts, remove);
  for (const shift of add) {
    const problem = additionProblem(taken, shift);
    if (problem) return problem;
    taken.push(shift);
  }
  return null;
}

/**
 * The periods after a change. A new period that replaces one on the same day keeps its id and
 * creation time.
 */
export function applyChange(periods, { remove, add }, now, newId) {
  const going = remove.flatMap(splitShift);
  const replaced = periods.filter((period) => holds(going, period));
  const added = add.flatMap(splitShift).map((period) => {
    const place = replaced.findIndex(({ weekday }) => weekday === period.weekday);
    const [old] = place < 0 ? [{ id: newId(), createdAt: now }] : replaced.splice(place, 1);
    return { ...old, ...period, updatedAt: now };
  });
  return [...without(periods, going), ...added];
}

/** Replaces the shifts that start on each of `targets` with those that start on `source`. */
export function copyDayChange(shifts, source, targets) {
  const from = startingOn(shifts, source);
  return {
    from,
    remove: shifts.filter(({ weekday }) => targets.includes(weekday)),
    add: targets.flatMap((weekday) => from.map((shift) => ({ ...shift, weekday }))),
  };
}
