import { DAY, MINUTE } from "../rules/time/clock";

const SECOND = 1000;
const SPAN = 365 * DAY;

const zones = new Map();

/** Throws a RangeError for an unknown zone. */
function zoneNamed(id) {
  if (!zones.has(id)) {
    const format = new Intl.DateTimeFormat("en-US", { timeZone: id, timeZoneName: "longOffset" });
    const offsetAt = (at) => {
      const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(format.format(at));
      return (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes)) * MINUTE;
    };
    zones.set(id, { offsetAt, spans: new Map() });
  }
  return zones.get(id);
}

function findShift(offsetAt, from, to) {
  if (to - from <= SECOND) return { at: to, offset: offsetAt(to) };
  const middle = from + Math.floor((to - from) / 2 / SECOND) * SECOND;
  return offsetAt(middle) === offsetAt(from)
    ? findShift(offsetAt, middle, to)
    : findShift(offsetAt, from, middle);
}

function shiftsIn({ offsetAt, spans }, span) {
  if (!spans.has(span)) {
    const shifts = [];
    let offset = offsetAt(span * SPAN);
    for (let day = span * SPAN; day < (span + 1) * SPAN; day += DAY) {
      if (offsetAt(day + DAY) === offset) continue;
      shifts.push(findShift(offsetAt, day, day + DAY));
      offset = shifts.at(-1).offset;
    }
    spans.set(span, shifts);
  }
  return spans.get(span);
}

/** What the module's `getTimeZone` returns, worked out from Intl. */
export function zoneTable(id, from, to) {
  const zone = zoneNamed(id);
  const shifts = [];
  for (let span = Math.floor(from / SPAN); span * SPAN <= to; span += 1) {
    shifts.push(...shiftsIn(zone, span).filter(({ at }) => from < at && at <= to));
  }
  return { id, offset: zone.offsetAt(from), shifts };
}
