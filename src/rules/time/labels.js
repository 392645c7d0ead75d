import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { DAY, MINUTE, repetitionAt, wallClock } from "./clock";

dayjs.extend(utc);

const DAY_NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];
const PAST_DAYS = { "-1": "yesterday", 0: "" };
const NEAR_DAYS = { ...PAST_DAYS, 1: "tomorrow" };
const REPETITIONS = { first: "(before the clocks go back)", second: "(after the clocks go back)" };
const ISO_DATE = "YYYY-MM-DD";

const twoDigits = (value) => String(value).padStart(2, "0");

export const dayName = (weekday) => DAY_NAMES[weekday - 1];

export const formatMinute = (minute) =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** "Monday", "Monday and Friday", "Monday, Tuesday and Friday". */
export const formatDays = (weekdays) =>
  weekdays
    .map(dayName)
    .join(", ")
    .replace(/, (?=\w+$)/, " and ");

const clockAt = (zone, at) => dayjs.utc(wallClock(zone, at));

export const dateAt = (zone, at) => clockAt(zone, at).format(ISO_DATE);

export const yearAhead = (zone, now) => clockAt(zone, now).add(1, "year").format(ISO_DATE);

/** "Mon 25 Jan", with the year when it is not today's. Both are as `dateAt` gives them. */
export const formatDate = (date, today) =>
  dayjs.utc(date).format(date.slice(0, 4) === today.slice(0, 4) ? "ddd D MMM" : "ddd D MMM YYYY");

function formatMoment(zone, at, now, beforeTime, nearDays = NEAR_DAYS) {
  const daysAhead = Math.floor(wallClock(zone, at) / DAY) - Math.floor(wallClock(zone, now) / DAY);
  const day = nearDays[daysAhead] ?? formatDate(dateAt(zone, at), dateAt(zone, now));
  const time = clockAt(zone, at).format("HH:mm");
  return [day, beforeTime, time, REPETITIONS[repetitionAt(zone, at)]].filter(Boolean).join(" ");
}

/** "17:00" today, "tomorrow 09:00", or "Mon 11 Jan 09:00". */
export const formatInstant = (zone, at, now) => formatMoment(zone, at, now, "");

/** The same to follow a verb: "at 17:00", "tomorrow at 09:00". */
export const formatWhen = (zone, at, now) => formatMoment(zone, at, now, "at");

/** The same for something that has happened, which a clock set back must not put "tomorrow". */
export const formatPast = (zone, at, now) => formatMoment(zone, at, now, "at", PAST_DAYS);

/** Labels have no seconds. Rounding towards closed, no call is rejected at a time shown as open. */
export const roundEnd = (at, wasOpen) => (wasOpen ? Math.floor : Math.ceil)(at / MINUTE) * MINUTE;

export const formatTimestamp = (zone, at) => clockAt(zone, at).format("YYYY-MM-DD HH:mm:ss");

export const zoneName = ({ id }) => id.replaceAll("_", " ");
