// What the date and time fields of "Until a chosen time" hold before the owner has picked them.
// ends.js describes `choice` and `context`.
import { LAST_STEP } from "../schedule/changes";
import { joinShifts, minuteThatEndsDayBefore, startingOn } from "../schedule/shifts";
import { DAY, DAY_MINUTES, minuteOfDayAt, weekdayOf } from "../time/clock";
import { dateAt } from "../time/labels";
import { movableOverride, startOverride } from "./ends";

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

/** The fields start at the end that would be moved, if there is one. */
function startingFields(mode, context) {
  const { zone, now } = context;
  const endsAt = movableOverride(mode, context)?.endsAt;
  if (!endsAt) return { untilMinute: minuteSoon(context) % DAY_MINUTES };
  // An end within a day gets no date, so that another time still means the next time it comes.
  const untilDate = endsAt - now < DAY ? undefined : dateAt(zone, endsAt);
  return { untilMinute: minuteOfDayAt(zone, endsAt), untilDate };
}

/** `choice` with a time, and perhaps a date, wherever the owner has picked none. */
export function withDefaultTime(choice, context) {
  const { mode, untilDate } = choice;
  const defaults = untilDate
    ? { untilDate, untilMinute: minuteOn(untilDate, mode, context) }
    : startingFields(mode, context);
  return { ...choice, ...defaults, untilMinute: choice.untilMinute ?? defaults.untilMinute };
}

/** `choice` once the owner picks a date. A picked time that has passed on that date is dropped. */
export function withDate(choice, untilDate, context) {
  const dated = { ...choice, untilDate };
  const { endsAt } = startOverride(withDefaultTime(dated, context), context);
  return endsAt > context.now ? dated : { ...dated, untilMinute: undefined };
}
