import * as fc from "fast-check";
import { zoneTable } from "../../src/mock/zoneTable";
import { withDate } from "../../src/rules/override/chosenTime";
import { withOverride } from "../../src/rules/override/overrides";
import { describeSheet } from "../../src/rules/override/sheet";
import { parseRecord, serialiseRecord } from "../../src/rules/storage/records";
import { DAY, HOUR, MINUTE } from "../../src/rules/time/clock";
import { override, phoneWith, savedWith } from "../support/examples";
import { anyClockChange, clockAt, modelOverrideEnd, seeded } from "../support/model";
import { anyWorkWeek } from "../support/workWeeks";

/**
 * Makes `picks` in their order under "Until a chosen time", and confirms. Each is a date or a minute.
 * Returns the override as storage gives it back, or null when the sheet refuses it.
 */
function confirm(picks, { mode, timeZone, periods, now }, overrides = []) {
  const zone = zoneTable(timeZone, now - 2 * DAY, now + 20 * DAY);
  const context = { periods, overrides, zone, now };
  const choice = picks.reduce(
    (soFar, pick) =>
      typeof pick === "string" ? withDate(soFar, pick, context) : { ...soFar, untilMinute: pick },
    { mode, endKind: "chosen", chosenAt: now },
  );
  const saved = savedWith({ periods, overrides });
  const { ticked } = describeSheet(choice, saved, phoneWith({ zone, now }));
  if (ticked.problem) return null;
  const stored = withOverride(context, { id: "new", ...ticked.override });
  expect(stored).toHaveLength(1);
  return parseRecord("overrides", serialiseRecord("overrides", stored))[0];
}

function isBeyondToday(endsAt, { timeZone, periods, now }) {
  const restOfDay = { startsAt: new Date(now).toISOString(), endKind: "restOfDay" };
  return endsAt > modelOverrideEnd({ timeZone, periods, override: restOfDay });
}

const dateIn = (days, { timeZone, now }) => clockAt(timeZone, now + days * DAY).date;

const anyMode = fc.constantFrom("open", "closed");
const anyMinute = fc.nat(287).map((step) => step * 5);
const perhaps = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const made = (...picks) => picks.filter((pick) => pick !== null);

test("a date gives what it gives with no end to move, except that a picked time stays", () => {
  const seen = { neverPicked: 0, stays: 0, shiftedByZone: 0, hasPassed: 0, nearEnd: 0 };

  function holds({ clockChange: [timeZone, change], mode, periods, ago, first, since, move }) {
    const atHome = { mode, timeZone, periods, now: Date.parse(change) - ago * MINUTE };
    let old = confirm(made(dateIn(first.days, atHome), first.minute), atHome);
    const later = {
      mode,
      timeZone: since.clockChange?.[0] ?? timeZone,
      periods: since.periods ?? periods,
      now: atHome.now + since.hours * HOUR,
    };
    fc.pre(old !== null && old.endsAt > later.now);

    const isFar = isBeyondToday(old.endsAt, later);
    const isStillShown = clockAt(later.timeZone, old.endsAt).minute === first.minute;
    if (isFar && since.confirmsAgain) old = confirm([], later, [old]);

    const date = dateIn(move.days, later);
    const picked = move.minute ?? (isFar && isStillShown ? first.minute : null);
    const moved = confirm(made(move.minute, date), later, [old]);
    expect(moved).not.toBeNull();
    expect(moved).toEqual(confirm(made(picked, date), later));

    if (move.minute !== null) return;
    if (first.minute === null) seen.neverPicked += 1;
    else if (!isFar) seen.nearEnd += 1;
    else if (!isStillShown) seen.shiftedByZone += 1;
    else seen[clockAt(later.timeZone, moved.endsAt).minute === picked ? "stays" : "hasPassed"] += 1;
  }
  const anyMove = fc.record({
    clockChange: anyClockChange,
    mode: anyMode,
    periods: anyWorkWeek,
    ago: fc.nat(6000),
    first: fc.record({ days: fc.nat(6), minute: fc.option(anyMinute, { freq: 3 }) }),
    since: fc.record({
      hours: fc.nat(30),
      clockChange: perhaps(anyClockChange),
      periods: perhaps(anyWorkWeek),
      confirmsAgain: fc.boolean(),
    }),
    move: fc.record({
      days: fc.oneof(fc.constant(0), fc.nat(7)),
      minute: fc.oneof(fc.constant(null), perhaps(anyMinute)),
    }),
  });
  fc.assert(fc.property(anyMove, holds), seeded(700));
  expect(Object.entries(seen).filter(([, times]) => times < 20)).toEqual([]);
});

test("for an end beyond the rest of the day, a time keeps its date, and no pick keeps its instant", () => {
  const seen = { withinADay: 0, later: 0, repeatedTime: 0 };

  function holds({ clockChange: [timeZone, change], periods, mode, endsIn, ago, minute }) {
    const endsAt = Date.parse(change) + endsIn * 1000;
    const scene = { mode, timeZone, periods, now: endsAt - ago * MINUTE };
    fc.pre(isBeyondToday(endsAt, scene));

    const overrides = [override(mode, endsAt, { startsAt: scene.now })];
    const end = clockAt(timeZone, endsAt);
    expect(confirm([], scene, overrides).endsAt).toBe(endsAt);
    expect(confirm([minute], scene, overrides)).toEqual(confirm([end.date, minute], scene));

    seen[endsAt - scene.now < DAY ? "withinADay" : "later"] += 1;
    if (clockAt(timeZone, endsAt - HOUR).minute === end.minute) seen.repeatedTime += 1;
  }
  const anyEnd = fc.record({
    clockChange: anyClockChange,
    periods: anyWorkWeek,
    mode: anyMode,
    endsIn: fc.oneof(fc.nat(3600), fc.integer({ min: -86_400, max: 86_400 })),
    ago: fc.oneof(fc.integer({ min: 1380, max: 1500 }), fc.integer({ min: 1, max: 4000 })),
    minute: anyMinute,
  });
  fc.assert(fc.property(anyEnd, holds), seeded(300));
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});
