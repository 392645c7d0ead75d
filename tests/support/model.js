// The spec, walked a minute at a time on Intl's clock. It shares no logic with the rules.
import * as fc from "fast-check";
import { END_KINDS } from "../../src/rules/override/ends";
import { OVERRIDE_MODES } from "../../src/rules/override/overrides";
import { historyOf } from "./history";
import { isNight } from "./workWeeks";

const MINUTE = 60_000;
const DAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

const formats = new Map();

export function clockAt(timeZone, at) {
  if (!formats.has(timeZone)) {
    const options = {
      timeZone,
      weekday: "short",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    };
    formats.set(timeZone, new Intl.DateTimeFormat("en-US", options));
  }
  const [name, month, day, year, hours, minutes] = formats.get(timeZone).format(at).split(/\W+/);
  const minute = hours * 60 + Number(minutes);
  return { date: `${year}-${month}-${day}`, weekday: DAYS.indexOf(name) + 1, minute };
}

const dateIn = (timeZone, at) => clockAt(timeZone, at).date;

function scheduled({ periods, timeZone }, at) {
  const { weekday, minute } = clockAt(timeZone, at);
  return periods.some(
    (p) => p.weekday === weekday && p.startMinute <= minute && minute < p.endMinute,
  );
}

/** Each whole minute of the next 18 days, and the `extra` instants among them. */
function* instantsAfter(from, extra = []) {
  for (let step = 1; step <= 18 * 1440; step += 1) {
    const at = from - (from % MINUTE) + step * MINUTE;
    yield* extra.filter((edge) => edge > Math.max(from, at - MINUTE) && edge < at);
    yield at;
  }
}

function firstAfter(from, test, extra) {
  for (const at of instantsAfter(from, extra)) if (test(at)) return at;
  return null;
}

function chosenEnd({ timeZone, override: { untilMinute, untilDate } }, start) {
  return firstAfter(start, (at) => {
    const before = clockAt(timeZone, at - MINUTE).minute;
    const { minute } = clockAt(timeZone, at);
    const since = (later) => (later - before + 1440) % 1440;
    const jumpedOver =
      since(minute) < 720 && since(untilMinute) > 0 && since(untilMinute) < since(minute);
    return (
      (minute === untilMinute || jumpedOver) && (!untilDate || dateIn(timeZone, at) >= untilDate)
    );
  });
}

/** The date that an instant counts towards. The morning of a night counts towards the day before. */
function workingDate({ periods, timeZone }, at) {
  const { date, weekday, minute } = clockAt(timeZone, at);
  const morning = periods.find((p) => p.weekday === weekday && p.startMinute === 0);
  const evening = periods.find((p) => (p.weekday % 7) + 1 === weekday && p.endMinute === 1440);
  const hadNight = morning && evening && isNight(evening, morning);
  const daysBack = hadNight && minute < morning.endMinute ? 1 : 0;
  return Date.parse(date) - daysBack * 1440 * MINUTE;
}

const ENDS = {
  restOfDay(each, start) {
    const today = workingDate(each, start);
    return firstAfter(start, (at) => workingDate(each, at) > today);
  },
  manual: () => null,
  oneHour: (each, start) => start + 60 * MINUTE,
  nextChange(each, start) {
    const open = scheduled(each, start);
    return firstAfter(start, (at) => scheduled(each, at) !== open);
  },
  chosen: chosenEnd,
};

/** Throws for a kind of end that the app has and the model lacks. */
export const modelOverrideEnd = (each) =>
  each.override && ENDS[each.override.endKind](each, Date.parse(each.override.startsAt));

/** The overrides left by a case's history, oldest first, and when a number was last dialled. */
function modelHistory(each) {
  let overrides = [];
  let dialledAt = null;
  for (const { at, confirm, cancel } of historyOf(each)) {
    const start = Date.parse(at);
    if (confirm) {
      const { mode, endKind } = confirm;
      const end = modelOverrideEnd({ ...each, override: { ...confirm, startsAt: at } }) ?? Infinity;
      const decides = (old) =>
        old?.mode === mode &&
        isActive(old, start) &&
        !(old.beforeDialling && isRecent(dialledAt, start));
      const current = inForce(overrides, start);
      const moved = endKind === "chosen" && decides(current) ? current : null;
      overrides = overrides.filter((old) => old.end > end && old !== moved);
      if (!decides(overrides.at(-1))) overrides.push({ mode, start, end });
    } else if (cancel) {
      const cancelled = inForce(overrides, start);
      overrides = overrides.filter((old) => old !== cancelled && old.end > start);
    } else {
      dialledAt = start;
      for (const old of overrides) old.beforeDialling = true;
    }
  }
  return { overrides, dialledAt };
}

const isActive = ({ start, end }, at) => end === Infinity || (start <= at && at < end);

const inForce = (overrides, at) => overrides.findLast((each) => isActive(each, at));

const isRecent = (dialledAt, at) => dialledAt !== null && Math.abs(at - dialledAt) < 1440 * MINUTE;

/** Whether the line is open, as a function of the instant. */
export function modelIsOpen(each) {
  const { overrides } = modelHistory(each);
  return (at) => {
    const override = inForce(overrides, at);
    return override ? override.mode === "open" : scheduled(each, at);
  };
}

/** For a case in which every number dialled is an emergency one. */
export function modelAwaitsCallBack(each) {
  const now = Date.parse(each.at);
  const { overrides, dialledAt } = modelHistory(each);
  if (!isRecent(dialledAt, now)) return false;
  const override = inForce(overrides, now);
  return !override || Boolean(override.beforeDialling);
}

export function modelNextChange(each) {
  const now = Date.parse(each.at);
  const isOpen = modelIsOpen(each);
  const open = isOpen(now);
  const edges = modelHistory(each).overrides.flatMap(({ start, end }) => [start, end]);
  return firstAfter(
    now,
    (at) => isOpen(at) !== open,
    edges.sort((a, b) => a - b),
  );
}

// Clocks go forward and back: by an hour, by half of one, at midnight, and none at all.
const CLOCK_CHANGES = [
  ["Europe/Berlin", "2027-03-28T01:00Z"],
  ["Europe/Berlin", "2027-10-31T01:00Z"],
  ["America/St_Johns", "2027-03-14T05:30Z"],
  ["America/New_York", "2027-11-07T06:00Z"],
  ["Australia/Lord_Howe", "2027-04-03T15:00Z"],
  ["Australia/Lord_Howe", "2027-10-02T15:30Z"],
  ["America/Santiago", "2027-04-04T03:00Z"],
  ["America/Santiago", "2027-09-05T04:00Z"],
  ["Pacific/Chatham", "2027-09-25T14:00Z"],
  ["Asia/Kathmandu", "2027-01-03T18:15Z"],
];

// Minutes gather around midnight and the small hours, where clocks change.
const minute = fc
  .oneof(
    fc.integer({ min: 0, max: 48 }),
    fc.integer({ min: 276, max: 288 }),
    fc.integer({ min: 0, max: 288 }),
  )
  .map((step) => step * 5);

const day = (weekday) =>
  fc.oneof(
    fc.constant([]),
    fc.constant([{ weekday, startMinute: 0, endMinute: 1440 }]),
    fc.array(minute, { minLength: 2, maxLength: 8 }).map((minutes) => {
      const edges = [...minutes].sort((a, b) => a - b);
      return edges
        .map((startMinute, at) => ({ weekday, startMinute, endMinute: edges[at + 1] }))
        .filter((period, at) => at % 2 === 0 && period.startMinute < period.endMinute);
    }),
  );

/** Nights that end in the small hours, where a day's end can meet a change of the clocks. */
const nights = fc
  .tuple(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 3 }), fc.integer({ min: 1, max: 8 }))
  .map(([weekdays, halfHours]) =>
    weekdays.flatMap((weekday) => [
      { weekday, startMinute: 1020, endMinute: 1440 },
      { weekday: (weekday % 7) + 1, startMinute: 0, endMinute: halfHours * 30 },
    ]),
  );

export const anyWeek = fc.oneof(
  { arbitrary: fc.tuple(...[7, 3, 1, 6, 2, 5, 4].map(day)).map((days) => days.flat()), weight: 3 },
  nights,
);

const secondsAway = fc.oneof(
  fc.integer({ min: -24, max: 24 }).map((step) => step * 300),
  fc.integer({ min: -7200, max: 7200 }),
  fc.integer({ min: -2 * 86_400, max: 2 * 86_400 }),
);

function timingsAround([timeZone, change]) {
  const instant = secondsAway.map((away) =>
    new Date(Date.parse(change) + away * 1000).toISOString(),
  );
  const override = fc
    .record({
      mode: fc.constantFrom(...OVERRIDE_MODES),
      startsAt: instant,
      endKind: fc.constantFrom(...END_KINDS),
      untilMinute: minute.map((value) => value % 1440),
      daysAhead: fc.option(fc.integer({ min: 1, max: 3 }), { freq: 2 }),
    })
    .map(({ daysAhead, ...choice }) => {
      const today = Date.parse(dateIn(timeZone, Date.parse(choice.startsAt)));
      const untilDate =
        daysAhead && new Date(today + daysAhead * 1440 * MINUTE).toISOString().slice(0, 10);
      return { ...choice, untilDate };
    });
  const step = fc.oneof(
    { arbitrary: override.map((confirm) => ({ at: confirm.startsAt, confirm })), weight: 5 },
    fc.record({ at: instant, cancel: fc.constant(true) }),
    fc.record({ at: instant, dial: fc.constant("tel:112") }),
  );
  const when = { timeZone: fc.constant(timeZone), at: instant, periods: anyWeek };
  return {
    single: fc.record({ ...when, override: fc.option(override, { freq: 3 }) }),
    history: fc.record({ ...when, history: fc.array(step, { minLength: 2, maxLength: 6 }) }),
  };
}

export const anyClockChange = fc.constantFrom(...CLOCK_CHANGES);

/** The part of a case that says when: zone, instant, schedule and override. */
export const anyTiming = anyClockChange.chain((change) => timingsAround(change).single);

/** The same with a history, during which the clock moves both ways. */
export const anyHistory = anyClockChange.chain((change) => timingsAround(change).history);

export const seeded = (numRuns) => ({ seed: 20270104, numRuns, includeErrorInReport: true });
