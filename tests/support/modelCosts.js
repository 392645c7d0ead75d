// What a new override costs, walked a minute at a time on Intl's clock. It shares no code with the
// rules.
import * as fc from "fast-check";
import { anyClockChange, clockAt } from "./model";
import { anyWorkWeek, modelRange, modelShifts } from "./workWeeks";

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

const walls = new Map();

/** The date and time on the zone's clock, as if in UTC. Each is kept, because Intl is slow. */
function wallAt(timeZone, at) {
  const known = walls.get(timeZone) ?? walls.set(timeZone, new Map()).get(timeZone);
  if (!known.has(at)) {
    const { date, minute } = clockAt(timeZone, at);
    known.set(at, Date.parse(date) + minute * MINUTE);
  }
  return known.get(at);
}

const inForce = (overrides, at) =>
  overrides.find(({ startsAt, endsAt }) => endsAt === null || (startsAt <= at && at < endsAt));

const awaitsCallBack = ({ overrides, emergencyDialling }, at) =>
  emergencyDialling !== null &&
  Math.abs(at - emergencyDialling.times[0]) < DAY &&
  !inForce(overrides, at)?.knownDialling;

const ringsInHours = (plan, at) =>
  awaitsCallBack(plan, at) || inForce(plan.overrides, at)?.mode !== "closed";

/**
 * Each shift from `now` to past `end`, with the instant of each of its `minutes`. A shift is over the
 * first time that the clock shows its end, even if the clocks then go back.
 */
function shiftsUntil({ periods, zone, now }, end) {
  const shifts = modelShifts(periods);
  const found = new Map();
  let latest = 0;
  for (let at = now - 120 * MINUTE; at < end + DAY + 120 * MINUTE; at += MINUTE) {
    const wall = wallAt(zone.id, at);
    if (wall > latest) latest = wall;
    for (const date of [wall - (wall % DAY) - DAY, wall - (wall % DAY)]) {
      // 1 January 1970 was a Thursday.
      const weekday = ((date / DAY + 3) % 7) + 1;
      const shift = shifts.find(
        (each) =>
          each.weekday === weekday &&
          date + each.from * MINUTE <= wall &&
          latest < date + each.to * MINUTE,
      );
      if (!shift) continue;
      const key = date + shift.from;
      if (!found.has(key)) found.set(key, { date, weekday, range: modelRange(shift), minutes: [] });
      found.get(key).minutes.push(at);
    }
  }
  return [...found.values()];
}

/** The shifts that are `skipped`, the overrides that are `ended` or `moved`, and the one that `carriesOn`. */
export function modelCosts(before, { mode, endKind }, endsAt) {
  const { overrides, zone, now } = before;
  const deciding = !awaitsCallBack(before, now) && inForce(overrides, now);
  const moved = endKind === "chosen" && deciding?.mode === mode ? deciding : null;
  const kept = overrides.filter(
    (old) => old !== moved && (old.endsAt ?? Infinity) > (endsAt ?? Infinity),
  );
  const after = { ...before, overrides: kept };
  const isSkipped = ({ minutes }) =>
    minutes[0] > now &&
    minutes.some((at) => ringsInHours(before, at)) &&
    !minutes.some((at) => at >= endsAt && ringsInHours(after, at));
  return {
    today: Date.parse(clockAt(zone.id, now).date),
    skipped:
      mode === "closed" && endsAt !== null ? shiftsUntil(before, endsAt).filter(isSkipped) : [],
    moved,
    ended: overrides.filter((old) => !kept.includes(old)),
    carriesOn: inForce(kept, endsAt) ?? kept[0],
  };
}

/** A week, and a moment near a clock change. Most are just after a midnight or the end of a period. */
export const anyHurriedMoment = fc
  .record({
    clockChange: anyClockChange,
    periods: anyWorkWeek,
    hoursAway: fc.integer({ min: -72, max: 24 }),
    after: fc.constantFrom("midnight", "period", "anything"),
    minutesLater: fc.constantFrom(0, 1, 10, 50),
  })
  .map(({ clockChange: [timeZone, change], periods, hoursAway, after, minutesLater }) => {
    function hasJustEnded(at) {
      const { weekday, minute } = clockAt(timeZone, at - MINUTE);
      if (after === "midnight" || periods.length === 0) return minute === 1439;
      return periods.some((each) => each.weekday === weekday && each.endMinute === minute + 1);
    }
    let at = Date.parse(change) + hoursAway * 60 * MINUTE;
    while (after !== "anything" && !hasJustEnded(at)) at += 15 * MINUTE;
    return { timeZone, periods, at: new Date(at + minutesLater * MINUTE).toISOString() };
  });
