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

function findChange(offsetAt, from, to) {
  if (to - from <= SECOND) return { at: to, offset: offsetAt(to) };
  const middle = from + Math.floor((to - from) / 2 / SECOND) * SECOND;
  return offsetAt(middle) === offsetAt(from)
    ? findChange(offsetAt, middle, to)
    : findChange(offsetAt, from, middle);
}

function changesIn({ offsetAt, spans }, span) {
  if (!spans.has(span)) {
    const clockChanges = [];
    let offset = offsetAt(span * SPAN);
    for (let day = span * SPAN; day < (span + 1) * SPAN; day += DAY) {
      if (offsetAt(day + DAY) === offset) continue;
      clockChanges.push(findChange(offsetAt, day, day + DAY));
      offset = clockChanges.at(-1).offset;
    }
    spans.set(span, clockChanges);
  }
  return spans.get(span);
}

/** What the module's `getTimeZone` returns, worked out from Intl. */
export function zoneTable(id, from, to) {
  const zone = zoneNamed(id);
  const clockChanges = [];
  for (let span = Math.floor(from / SPAN); span * SPAN <= to; span += 1) {
    clockChanges.push(...changesIn(zone, span).filter(({ at }) => from < at && at <= to));
  }
  return { id, offset: zone.offsetAt(from), clockChanges };
}
