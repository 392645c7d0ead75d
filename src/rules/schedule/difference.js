// What a change does to the week. The editor's and Copy day's words and questions all come from
// here, and so from the week before and after, whatever the owner meant to do.
import { WEEKDAYS } from "../time/clock";
import { formatDays } from "../time/labels";
import { formatLength, formatShift } from "./labels";
import {
  isNight,
  joinShifts,
  lengthOf,
  shiftsOverlap,
  splitShift,
  startingOn,
  without,
} from "./shifts";

/** A night this long is more likely a slip between AM and PM than a shift. */
const LONG_NIGHT_MINUTES = 16 * 60;

/**
 * Lists of shifts: those that the change has `removed` and `added`, the nights that are `joined` from
 * hours that now meet at midnight, and the `longNights` that are new. `leavesNoHours` is true when
 * the week is then empty.
 */
export function weekDifference(periods, change) {
  const going = change.remove.flatMap(splitShift);
  const after = [...without(periods, going), ...change.add.flatMap(splitShift)];
  const [shiftsBefore, shiftsAfter] = [periods, after].map(joinShifts);

  const kept = shiftsBefore.filter((shift) => without(splitShift(shift), after).length === 0);
  const added = joinShifts(without(after, kept.flatMap(splitShift)));
  const newNights = without(shiftsAfter, shiftsBefore).filter(isNight);
  return {
    removed: without(shiftsBefore, kept),
    added,
    joined: without(newNights, added),
    longNights: newNights.filter((night) => lengthOf(night) >= LONG_NIGHT_MINUTES),
    leavesNoHours: after.length === 0,
  };
}

/** Calls `say(words, weekdays)` once for each set of days for which `wordsFor` gives the same words. */
function byDays(wordsFor, say) {
  const words = WEEKDAYS.map(wordsFor);
  return [...new Set(words)].filter(Boolean).map((each) =>
    say(
      each,
      WEEKDAYS.filter((day, index) => words[index] === each),
    ),
  );
}

const hoursOn = (shifts, weekday) => startingOn(shifts, weekday).map(formatShift).join(", ");

/** A night is named by its two periods, so that the day of its morning is named too. */
function byPeriod(shifts, say) {
  const periods = shifts.flatMap(splitShift);
  return byDays((day) => hoursOn(periods, day), say);
}

/** "09:00–17:00 from Monday to Friday". */
export const formatRemoval = ({ removed }) =>
  byPeriod(removed, (hours, days) => `${hours} from ${formatDays(days)}`).join(", and ");

/** One sentence for each thing that Save would do. */
export function describeSave({ removed, added }) {
  function actionOn(day) {
    const [old, fresh] = [hoursOn(removed, day), hoursOn(added, day)];
    const on = startingOn(added, day).some(isNight) ? ", starting on" : " on";
    if (old && fresh) return `changes ${old} to ${fresh}${on}`;
    return fresh ? `adds ${fresh}${on}` : old && `removes ${old} from`;
  }
  return byDays(actionOn, (action, days) => `Save ${action} ${formatDays(days)}.`);
}

/** Names each night that comes of two periods meeting, or is null. */
export const warnOfJoins = ({ joined }) =>
  byDays(
    (day) => hoursOn(joined, day),
    (hours, days) => `This makes one night of ${hours}, starting on ${formatDays(days)}.`,
  ).join(" ") || null;

/** Names the hours that go with no new hours in their place, or is null. */
export function warnOfLosses({ removed, added }) {
  const lost = removed.filter((shift) => !added.some((other) => shiftsOverlap(shift, other)));
  const say = (hours, days) =>
    `${formatDays(days)} ${days.length > 1 ? "lose" : "loses"} ${hours}.`;
  return byPeriod(lost, say).join(" ") || null;
}

/** The title and message of the question about new long nights. */
export const describeLongNights = ({ longNights }) => ({
  title: `Save a night of ${formatLength(Math.max(...longNights.map(lengthOf)))}?`,
  message: byDays(
    (day) => hoursOn(longNights, day),
    (hours, days) => `Your hours will be ${hours}, starting on ${formatDays(days)}.`,
  ).join(" "),
});
