// What the date and time fields of "Until a chosen time" hold before the owner has picked them.
// ends.js describes `choice` and `context`.
import { LAST_STEP } from "../schedule/changes";
import { joinShifts, minuteThatEndsDayBefore, startingOn } from "../schedule/shifts";
import { DAY_MINUTES, minuteOfDayAt, weekdayOf } from "../time/clock";
import { dateAt } from "../time/labels";
import { endOfToday, movableOverride, startOverride } from "./ends";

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
 * The end at which the fields start, or null. It is the end that would be moved, if that lies beyond
 * the rest of the day. A nearer one is passed over, so that "back at 13:00" means today and a holiday
 * inherits no time.
 */
function startingEnd(mode, context) {
  const endsAt = movableOverride(mode, context)?.endsAt;
  return endsAt && endsAt > endOfToday(context) ? endsAt : null;
}

function withFieldsOf(endsAt, choice, zone) {
  const date = dateAt(zone, endsAt);
  const { untilDate = date, untilMinute = minuteOfDayAt(zone, endsAt) } = choice;
  // A date and a time cannot name the second of two hours when the clocks go back. So an end that the
  // owner has not moved is passed on as an instant.
  const isUnmoved = untilDate === date && choice.untilMinute === undefined;
  return { ...choice, untilDate, untilMinute, ...(isUnmoved && { unmovedEnd: endsAt }) };
}

/** `choice` with a time, and perhaps a date, wherever the owner has picked none. */
export function withDefaultTime(choice, context) {
  const { mode, untilDate } = choice;
  const endsAt = startingEnd(mode, context);
  if (endsAt) return withFieldsOf(endsAt, choice, context.zone);
  const minute = untilDate ? minuteOn(untilDate, mode, context) : minuteSoon(context) % DAY_MINUTES;
  return { ...choice, untilMinute: choice.untilMinute ?? minute };
}

/**
 * `choice` once the owner picks a date. A picked time that has passed on that date is dropped, unless
 * the fields started at an end. Picking one of those never changes the other.
 */
export function withDate(choice, untilDate, context) {
  const dated = { ...choice, untilDate };
  if (startingEnd(choice.mode, context)) return dated;
  const { endsAt } = startOverride(withDefaultTime(dated, context), context);
  return endsAt > context.now ? dated : { ...dated, untilMinute: undefined };
}
