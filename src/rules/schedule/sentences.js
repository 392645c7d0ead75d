// The words of the Period Editor and of Copy day. Each takes the result of `weekDifference`.
import { WEEKDAYS } from "../time/clock";
import { dayName, formatDays } from "../time/labels";
import { formatLength, formatRange, formatShift } from "./labels";
import { dayAfter, isNight, lengthOf, startingOn } from "./shifts";

const NUMBERS = ["one", "two", "three", "four", "five", "six", "seven"];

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

function nameHoursWithinADay(shifts) {
  const withinADay = shifts.filter((shift) => !isNight(shift));
  return byDays(
    (day) => hoursOn(withinADay, day),
    (hours, days) => `${hours} from ${formatDays(days)}`,
  );
}

/** Names each night whole: a single one with both its days, and several by their first days. */
const nameNights = (shifts) =>
  byDays(
    (day) => startingOn(shifts, day).filter(isNight).map(formatRange)[0],
    (hours, days) =>
      days.length > 1
        ? `the nights of ${hours} that start on ${formatDays(days)}`
        : `the night of ${hours} from ${dayName(days[0])} into ${dayName(dayAfter(days[0]))}`,
  );

/** The minutes that close, to follow "removes": "09:00–17:00 from Monday to Friday". */
export const formatRemoval = ({ closed }) =>
  [...nameHoursWithinADay(closed), ...nameNights(closed)].join(", and ");

/** One sentence for each set of hours that Save would add or change. */
export function describeSave({ removed, added }) {
  if (removed.length + added.length === 0) return ["Save changes nothing."];
  function actionOn(day) {
    const [old, fresh] = [hoursOn(removed, day), hoursOn(added, day)];
    const on = startingOn(added, day).some(isNight) ? ", starting on" : " on";
    return fresh && (old ? `changes ${old} to ${fresh}${on}` : `adds ${fresh}${on}`);
  }
  return byDays(actionOn, (action, days) => `Save ${action} ${formatDays(days)}.`);
}

const countNights = ({ length }) => `${NUMBERS[length - 1]} ${length > 1 ? "nights" : "night"}`;

/** Names each night that comes of two periods meeting, or is null. */
export const warnOfJoins = ({ joined }) =>
  byDays(
    (day) => hoursOn(joined, day),
    (hours, days) =>
      `This makes ${countNights(days)} of ${hours}, starting on ${formatDays(days)}.`,
  ).join(" ") || null;

/** The editor's warning, or null. It names every minute that closes, and then any joined night. */
export function warnOfSave(difference) {
  const removal = difference.closed.length > 0 && `Save removes ${formatRemoval(difference)}.`;
  return [removal, warnOfJoins(difference)].filter(Boolean).join(" ") || null;
}

/** The title and message of the question about new long nights. */
export const describeLongNights = ({ longNights }) => ({
  title: `Save a night of ${formatLength(Math.max(...longNights.map(lengthOf)))}?`,
  message: byDays(
    (day) => hoursOn(longNights, day),
    (hours, days) => `Your hours will be ${hours}, starting on ${formatDays(days)}.`,
  ).join(" "),
});
