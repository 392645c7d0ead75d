import { dayName, formatMinute } from "../time/labels";
import { isNight, nightInto, startingOn } from "./shifts";

export const formatRange = ({ startMinute, endMinute }) =>
  `${formatMinute(startMinute)}–${formatMinute(endMinute)}`;

export const formatShift = (shift) => formatRange(shift) + (isNight(shift) ? " next day" : "");

export const formatShifts = (shifts) => shifts.map(formatShift).join(", ") || "No hours";

/** All of a day's hours, with the end of a night that began the day before. */
export function formatToday(shifts, weekday) {
  const night = nightInto(shifts, weekday);
  const own = startingOn(shifts, weekday).map(formatShift);
  const hours = night ? [`until ${formatMinute(night.endMinute)}`, ...own] : own;
  return hours.length > 0 ? `Today ${hours.join(", ")}` : "No hours today";
}

/** "17 hours", or "20 hours 30 minutes". */
export const formatLength = (minutes) =>
  `${Math.floor(minutes / 60)} hours${minutes % 60 > 0 ? ` ${minutes % 60} minutes` : ""}`;

export const formatMorning = ({ weekday, endMinute }) =>
  `${dayName(weekday)} night runs until ${formatMinute(endMinute)}`;

/** What Schedule says of a day: a line for a night that runs into it, and one for its own hours. */
export function formatDayHours(shifts, weekday) {
  const [night, own] = [nightInto(shifts, weekday), startingOn(shifts, weekday)];
  if (!night) return formatShifts(own);
  return formatMorning(night) + (own.length > 0 ? `\n${formatShifts(own)}` : "");
}
