import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { DAY, MINUTE, midnightAt, minuteOfDayAt, repetitionAt, wallClock } from "./clock";

dayjs.extend(utc);

const DAY_NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];
const PAST_DAYS = { "-1": "yesterday", 0: "" };
const NEAR_DAYS = { ...PAST_DAYS, 1: "tomorrow" };
const REPETITIONS = { first: "(before the clocks go back)", second: "(after the clocks go back)" };
const ISO_DATE = "YYYY-MM-DD";

const words = (...parts) => parts.filter(Boolean).join(" ");

const twoDigits = (value) => String(value).padStart(2, "0");

export const dayName = (weekday) => DAY_NAMES[weekday - 1];

export const formatMinute = (minute) =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** "Monday", "Monday and Friday", "Monday, Tuesday and Friday" or "Monday to Friday". */
export function formatDays(weekdays) {
  const names = weekdays.map(dayName);
  const isRun = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRun ? `${names[0]} to ${names.at(-1)}` : names.join(", ").replace(/, (?=\w+$)/, " and ");
}

const clockAt = (zone, at) => dayjs.utc(wallClock(zone, at));

/** The date, written as 2027-01-25, of a date and time as `wallClock` gives them. */
export const dateOf = (wall) => dayjs.utc(wall).format(ISO_DATE);

export const dateAt = (zone, at) => dateOf(wallClock(zone, at));

export const yearAhead = (zone, now) => clockAt(zone, now).add(1, "year").format(ISO_DATE);

/**
 * "Mon 25 Jan", with the year added when it is not this year. Both arguments are written as
 * 2027-01-25.
 */
export const formatDate = (date, today) =>
  dayjs.utc(date).format(date.slice(0, 4) === today.slice(0, 4) ? "ddd D MMM" : "ddd D MMM YYYY");

const daysBetween = (zone, now, at) => (midnightAt(zone, at) - midnightAt(zone, now)) / DAY;

const formatDay = (zone, at, now, nearDays = NEAR_DAYS) =>
  nearDays[daysBetween(zone, now, at)] ?? formatDate(dateAt(zone, at), dateAt(zone, now));

/** The day and the time of `at`. The day is empty for today. Seconds are dropped, as on a clock. */
function dayAndTime(zone, at, now, nearDays) {
  const time = [clockAt(zone, at).format("HH:mm"), REPETITIONS[repetitionAt(zone, at)]];
  return [formatDay(zone, at, now, nearDays), words(...time)];
}

/** For a midnight ahead, whether it is "tonight" or a "later" one. Else null. */
export function midnightAhead(zone, at, now) {
  const days = daysBetween(zone, now, at);
  if (minuteOfDayAt(zone, at) > 0 || days < 1) return null;
  return days === 1 ? "tonight" : "later";
}

/**
 * As `dayAndTime`, for a time at which the line `closes` or else opens. A later midnight is 24:00 of
 * the day that closes, or 00:00 of the day that opens.
 */
function dayAndTimeAhead(zone, at, now, closes) {
  const midnight = midnightAhead(zone, at, now);
  if (midnight === "tonight") return ["", "midnight tonight"];
  if (midnight && closes) return [formatDay(zone, at - MINUTE, now), "24:00"];
  return dayAndTime(zone, at, now);
}

const withAt = ([day, time]) => words(day, "at", time);

/** The time of a call: "17:00" today, "yesterday 09:00", or "Mon 11 Jan 09:00". */
export const formatInstant = (zone, at, now) => words(...dayAndTime(zone, at, now));

/** A time ahead, to follow "until": "17:00", "midnight tonight", "tomorrow 09:00". */
export const formatUntil = (zone, at, now, closes) =>
  words(...dayAndTimeAhead(zone, at, now, closes));

/** A time ahead, to follow a verb: "at 17:00", "tomorrow at 09:00". */
export const formatWhen = (zone, at, now, closes) => withAt(dayAndTimeAhead(zone, at, now, closes));

/** A past time, to follow a verb. It never says "tomorrow", even after the clock was set back. */
export const formatPast = (zone, at, now) => withAt(dayAndTime(zone, at, now, PAST_DAYS));

export const formatTimestamp = (zone, at) => clockAt(zone, at).format("YYYY-MM-DD HH:mm:ss");

export const zoneName = ({ id }) => id.replaceAll("_", " ");
