// The spec, walked a minute at a time on Intl's clock. It shares no logic with the rules.
import * as fc from "fast-check";
import { END_KINDS, OVERRIDE_MODES } from "../../src/rules/override";

const MINUTE = 60_000;
const DAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

const formats = new Map();

function clockAt(timeZone, at) {
  if (!formats.has(timeZone)) {
    const options = {
      timeZone,
      weekday: "short",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    };
    formats.set(timeZone, new Intl.DateTimeFormat("en-US", options));
  }
  const [day, hours, minutes] = formats.get(timeZone).format(at).split(/\W+/);
  return { weekday: DAYS.indexOf(day) + 1, minute: hours * 60 + Number(minutes) };
}

const dateIn = (timeZone, at) => new Date(at).toLocaleDateString("en-CA", { timeZone });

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

const ENDS = {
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

/** Whether the line is open, as a function of the instant. */
export function modelIsOpen(each) {
  const start = each.override && Date.parse(each.override.startsAt);
  const end = modelOverrideEnd(each);
  return (at) =>
    each.override && (end === null || (start <= at && at < end))
      ? each.override.mode === "open"
      : scheduled(each, at);
}

export function modelAwaitsCallBack(each, dialledAt) {
  const now = Date.parse(each.at);
  if (dialledAt === null || Math.abs(now - dialledAt) >= 1440 * MINUTE) return false;
  const start = each.override && Date.parse(each.override.startsAt);
  const end = modelOverrideEnd(each);
  return !(start > dialledAt && (end === null || (start <= now && now < end)));
}

export function modelNextChange(each) {
  const now = Date.parse(each.at);
  const isOpen = modelIsOpen(each);
  const open = isOpen(now);
  const edges = each.override ? [Date.parse(each.override.startsAt), modelOverrideEnd(each)] : [];
  return firstAfter(now, (at) => isOpen(at) !== open, edges);
}

// Shifts forward and back: by an hour, by half of one, at midnight, and none at all.
const SHIFTS = [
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

// Minutes gather around midnight and the small hours, where clocks shift.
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

const periods = fc.tuple(...[7, 3, 1, 6, 2, 5, 4].map(day)).map((days) => days.flat());

const secondsAway = fc.oneof(
  fc.integer({ min: -24, max: 24 }).map((step) => step * 300),
  fc.integer({ min: -7200, max: 7200 }),
  fc.integer({ min: -2 * 86_400, max: 2 * 86_400 }),
);

/** The part of a case that says when: zone, instant, schedule and override. */
export const anyTiming = fc.constantFrom(...SHIFTS).chain(([timeZone, shift]) => {
  const instant = secondsAway.map((away) =>
    new Date(Date.parse(shift) + away * 1000).toISOString(),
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
  return fc.record({
    timeZone: fc.constant(timeZone),
    at: instant,
    periods,
    override: fc.option(override, { freq: 3 }),
  });
});

export const seeded = (numRuns) => ({ seed: 20270104, numRuns });
