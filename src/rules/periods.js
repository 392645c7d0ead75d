import { dayName, formatRange } from "./labels";
import { DAY_MINUTES } from "./time";

export const MINUTE_STEP = 5;
export const MAX_PERIODS_PER_DAY = 12;

const USUAL_HOURS = { startMinute: 540, endMinute: 1020 };

export const periodsOn = (periods, weekday) =>
  periods
    .filter((period) => period.weekday === weekday)
    .sort((a, b) => a.startMinute - b.startMinute);

const overlap = (a, b) => a.startMinute < b.endMinute && b.startMinute < a.endMinute;

const isStep = (minute, min, max) => minute >= min && minute <= max && minute % MINUTE_STEP === 0;

function explainOvernight({ weekday, startMinute, endMinute }) {
  const evening = `${formatRange({ startMinute, endMinute: DAY_MINUTES })} on ${dayName(weekday)}`;
  const morning = `${formatRange({ startMinute: 0, endMinute })} on ${dayName((weekday % 7) + 1)}`;
  return `The end must be after the start. A period cannot cross midnight: add ${evening} and ${morning}.`;
}

/** Why `draft` cannot join `periods`, or null when it can. */
export function periodProblem(periods, draft) {
  const { id, weekday, startMinute, endMinute } = draft;
  if (!dayName(weekday)) return "Choose a day.";
  if (
    !isStep(startMinute, 0, DAY_MINUTES - MINUTE_STEP) ||
    !isStep(endMinute, MINUTE_STEP, DAY_MINUTES)
  ) {
    return "Choose times in 5-minute steps between 00:00 and 24:00.";
  }
  if (endMinute === startMinute) return "The end must be after the start.";
  if (endMinute < startMinute) return explainOvernight(draft);

  const others = periodsOn(periods, weekday).filter((period) => period.id !== id);
  if (others.length >= MAX_PERIODS_PER_DAY) {
    return `A day holds at most ${MAX_PERIODS_PER_DAY} periods.`;
  }
  const clash = others.find((period) => overlap(period, draft));
  return clash ? `Overlaps ${formatRange(clash)}` : null;
}

export const withoutPeriod = (periods, id) => periods.filter((period) => period.id !== id);

export function withPeriod(periods, { id, weekday, startMinute, endMinute }, now) {
  const createdAt = periods.find((period) => period.id === id)?.createdAt ?? now;
  const period = { id, weekday, startMinute, endMinute, createdAt, updatedAt: now };
  return [...withoutPeriod(periods, id), period];
}

/** The times a new period starts out with: office hours, or else the hour after the day's last. */
export function suggestTimes(periods, weekday) {
  const day = periodsOn(periods, weekday);
  if (!day.some((period) => overlap(period, USUAL_HOURS))) return USUAL_HOURS;
  const startMinute = Math.min(day.at(-1).endMinute, DAY_MINUTES - MINUTE_STEP);
  return { startMinute, endMinute: Math.min(startMinute + 60, DAY_MINUTES) };
}

/** Replaces each of the `targets` days with the periods of `source`. */
export function copyDay(periods, source, targets, now, newId) {
  const days = targets.filter((weekday) => weekday !== source);
  const copies = days.flatMap((weekday) =>
    periodsOn(periods, source).map((period) => ({
      ...period,
      id: newId(),
      weekday,
      createdAt: now,
      updatedAt: now,
    })),
  );
  return [...periods.filter((period) => !days.includes(period.weekday)), ...copies];
}

/** The periods whose hours `copyDay` would remove. */
export function lostByCopy(periods, source, targets) {
  const copied = periodsOn(periods, source).map(formatRange);
  return periods.filter(
    (period) => targets.includes(period.weekday) && !copied.includes(formatRange(period)),
  );
}
