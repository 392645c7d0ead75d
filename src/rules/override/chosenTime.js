// What the date and time fields of "Until a chosen time" hold before the owner has picked them.
// ends.js describes `choice` and `context`.
import { LAST_STEP } from "../schedule/changes";
import { joinShifts, minuteThatEndsDayBefore, startingOn } from "../schedule/shifts";
import { DAY_MINUTES, minuteOfDayAt, weekdayOf } from "../time/clock";
import { dateAt } from "../time/labels";
import { chosenEnd, endOfToday, movableOverride } from "./ends";

/** A whole hour that is one to two hours away. It can lie past midnight. */
const minuteSoon = ({ zone, now }) => (Math.floor(minuteOfDayAt(zone, now) / 60) + 2) * 60;

/** The time to go with a date that the owner picked. */
function minuteOn(date, mode, context) {
  const { periods, zone, now } = context;
  if (date <= dateAt(zone, now)) {
    return Math.max(Math.min(minuteSoon(context), LAST_STEP), minuteOfDayAt(zone, now) + 1);
  }
  const weekday = weekdayOf(Date.parse(date));
  if (mode === "closed") return minuteThatEndsDayBefore(periods, weekday);
  return startingOn(joinShifts(periods), weekday)[0]?.startMinute ?? LAST_STEP;
}

/**
 * The override at whose end the fields start, or null. It is the one that would be moved, if it ends
 * beyond the rest of the day. A nearer end is passed over, so that "back at 13:00" means today and a
 * holiday inherits no time.
 */
function startingOverride(mode, context) {
  const override = movableOverride(mode, context);
  return override?.endsAt && override.endsAt > endOfToday(context) ? override : null;
}

const hasPassed = (time, context) => chosenEnd(context, time) <= context.now;

/**
 * The minute that the owner picked for the end that is being `moved`, or null. It counts only while the
 * clock still shows it at that end, and it has not passed on `untilDate`.
 */
function minutePickedBefore(moved, untilDate, context) {
  if (!moved || moved.pickedMinute !== minuteOfDayAt(context.zone, moved.endsAt)) return null;
  const untilMinute = moved.pickedMinute;
  return hasPassed({ untilDate, untilMinute }, context) ? null : untilMinute;
}

/**
 * `choice` with a time, and perhaps a date, wherever the owner has picked none. Its `pickedMinute` is
 * null unless the owner picked that time, either now or when they set the end that is being moved.
 */
export function withDefaultTime(choice, context) {
  const { mode, untilDate } = choice;
  const moved = startingOverride(mode, context);
  const { untilMinute: pickedMinute = minutePickedBefore(moved, untilDate, context) } = choice;
  const filledWith = (minute) => ({ ...choice, pickedMinute, untilMinute: pickedMinute ?? minute });

  if (untilDate) return filledWith(minuteOn(untilDate, mode, context));
  if (!moved) return filledWith(minuteSoon(context) % DAY_MINUTES);
  return {
    ...filledWith(minuteOfDayAt(context.zone, moved.endsAt)),
    untilDate: dateAt(context.zone, moved.endsAt),
    // A date and a time cannot name the second of two hours when the clocks go back. So an end that the
    // owner has not moved is passed on as an instant.
    ...(choice.untilMinute === undefined && { unmovedEnd: moved.endsAt }),
  };
}

/**
 * `choice` once the owner picks a date. A picked time that has passed on that date becomes null, so
 * that the earlier pick which it replaced does not come back.
 */
export function withDate(choice, untilDate, context) {
  const dated = { ...choice, untilDate };
  const isDropped = choice.untilMinute !== undefined && hasPassed(dated, context);
  return isDropped ? { ...dated, untilMinute: null } : dated;
}
