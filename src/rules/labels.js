import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { DAY, wallClock } from "./time";

dayjs.extend(utc);

const DAY_NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];
const NEAR_DAYS = { "-1": "yesterday ", 0: "", 1: "tomorrow " };

const twoDigits = (value) => String(value).padStart(2, "0");

export const dayName = (weekday) => DAY_NAMES[weekday - 1];

export const formatMinute = (minute) =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

export const formatRange = ({ startMinute, endMinute }) =>
  `${formatMinute(startMinute)}–${formatMinute(endMinute)}`;

/** "17:00" today, "tomorrow 09:00", or "Mon 11 Jan 09:00". */
export function formatInstant(zone, at, now) {
  const wall = wallClock(zone, at);
  const daysAhead = Math.floor(wall / DAY) - Math.floor(wallClock(zone, now) / DAY);
  const clock = dayjs.utc(wall);
  return (NEAR_DAYS[daysAhead] ?? clock.format("ddd D MMM ")) + clock.format("HH:mm");
}

export const formatTimestamp = (zone, at) =>
  dayjs.utc(wallClock(zone, at)).format("YYYY-MM-DD HH:mm:ss");

export function describeOverride({ mode, endsAt }, zone, now) {
  const end = endsAt === null ? "cancelled" : formatInstant(zone, endsAt, now);
  return `Override: ${mode} until ${end}`;
}

export const slotName = (slotIndex) => `Slot ${slotIndex + 1}`;

export const simName = (sim) => sim.displayName || sim.carrierName || slotName(sim.slotIndex);

export const simKind = (sim) => (sim.isEsim ? "eSIM" : "Physical SIM");

export const simDetails = ({ slotIndex, carrierName, numberSuffix }) =>
  [slotName(slotIndex), carrierName, numberSuffix && `ends in ${numberSuffix}`]
    .filter(Boolean)
    .join(" · ");
