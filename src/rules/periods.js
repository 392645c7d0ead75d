import { dayName, formatRange } from "./labels";
import { DAY_MINUTES } from "./time";

export const MINUTE_STEP = 5;
export const MAX_PERIODS_PER_DAY = 12;

export const periodsOn = (periods, weekday) =>
  periods
    .filter((period) => period.weekday === weekday)
    .sort((a, b) => a.startMinute - b.startMinute);

export const withoutPeriods = (periods, ids) => periods.filter(({ id }) => !ids.includes(id));

const overlap = (a, b) => a.startMinute < b.endMinute && b.startMinute < a.endMinute;

const isStep = (minute, min, max) => minute >= min && minute <= max && minute % MINUTE_STEP === 0;

/** A picked minute in steps. Midnight is 24:00 as an end, and a start stays within its day. */
export function nearestStep(minute, isEnd) {
  const step = Math.round(minute / MINUTE_STEP) * MINUTE_STEP;
  return isEnd ? step || DAY_MINUTES : Math.min(step, DAY_MINUTES - MINUTE_STEP);
}

// A draft is `{ ids, weekdays, startMinute, endMinute }`. Its periods take its ids in turn, and
// replace any that have one of them, so a draft never overlaps itself and can be saved twice.

/** Two periods for each day of the week. */
export const IDS_PER_DRAFT = 14;

export const isOvernight = ({ startMinute, endMinute }) => endMinute < startMinute;

/** A period cannot cross midnight, so a night is its evening and the next day's morning. */
export function periodsOfDraft(draft) {
  const { ids, weekdays, startMinute, endMinute } = draft;
  const onDay = (weekday) =>
    isOvernight(draft)
      ? [
          { weekday, startMinute, endMinute: DAY_MINUTES },
          { weekday: (weekday % 7) + 1, startMinute: 0, endMinute },
        ]
      : [{ weekday, startMinute, endMinute }];
  return weekdays.flatMap(onDay).map((period, index) => ({ id: ids[index], ...period }));
}

/** Why `draft` cannot join `periods`, or null when all of it can. */
export function draftProblem(periods, draft) {
  const { ids, weekdays, startMinute, endMinute } = draft;
  if (weekdays.length === 0 || !weekdays.every(dayName)) return "Choose a day.";
  if (
    !isStep(startMinute, 0, DAY_MINUTES - MINUTE_STEP) ||
    !isStep(endMinute, MINUTE_STEP, DAY_MINUTES)
  ) {
    return "Choose times in 5-minute steps between 00:00 and 24:00.";
  }
  if (endMinute === startMinute) return "The end must be after the start.";

  const taken = withoutPeriods(periods, ids);
  for (const period of periodsOfDraft(draft)) {
    const day = dayName(period.weekday);
    const others = periodsOn(taken, period.weekday);
    if (others.length >= MAX_PERIODS_PER_DAY) {
      return `${day} is full: a day holds at most ${MAX_PERIODS_PER_DAY} periods.`;
    }
    const clash = others.find((other) => overlap(other, period));
    if (clash) return `Overlaps ${formatRange(clash)} on ${day}`;
    taken.push(period);
  }
  return null;
}

export function withDraft(periods, draft, now) {
  const saved = periodsOfDraft(draft).map((period) => ({
    ...period,
    createdAt: periods.find(({ id }) => id === period.id)?.createdAt ?? now,
    updatedAt: now,
  }));
  return [...withoutPeriods(periods, draft.ids), ...saved];
}

/** A start that passes the end takes the end along. A night keeps the end that it was given. */
export function withStart(draft, startMinute) {
  if (isOvernight(draft) || startMinute < draft.endMinute) return { ...draft, startMinute };
  const length = draft.endMinute - draft.startMinute || 60;
  return { ...draft, startMinute, endMinute: Math.min(startMinute + length, DAY_MINUTES) };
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
