import * as fc from "fast-check";
import { startOverride } from "../../src/rules/override/ends";
import { isOverrideActive, isOverrideExpired } from "../../src/rules/override/overrides";
import { nextClockTime, weekdayAt } from "../../src/rules/time/clock";
import { BERLIN, MONDAY_HOURS, ORDINARY_CALL, berlin, monday } from "../support/examples";
import {
  anyTiming,
  modelIsOpen,
  modelNextChange,
  modelOverrideEnd,
  seeded,
} from "../support/model";
import { playOnStandIn } from "../support/playCase";

const instant = (text) => text && Date.parse(text);

test("status, override ends and next change agree with a minute-by-minute model", async () => {
  const agrees = async (timing) => {
    const js = await playOnStandIn({ ...ORDINARY_CALL, ...timing });
    expect({
      open: js.decision === "allowed",
      overrideEndsAt: instant(js.overrideEndsAt),
      nextChangeAt: instant(js.nextChangeAt),
    }).toEqual({
      open: modelIsOpen(timing)(Date.parse(timing.at)),
      overrideEndsAt: modelOverrideEnd(timing),
      nextChangeAt: modelNextChange(timing),
    });
  };
  await fc.assert(fc.asyncProperty(anyTiming, agrees), seeded(300));
});

test.each([
  ["the hour that comes again", "2027-10-31T00:30Z", 120, "2027-10-31T01:00Z"],
  ["the time at which the clock goes back", "2027-10-31T00:30Z", 180, "2027-10-31T02:00Z"],
  ["the time at which the clock jumps", "2027-03-28T00:30Z", 120, "2027-03-28T01:00Z"],
  ["the time that the clock jumps to", "2027-03-28T00:30Z", 180, "2027-03-28T01:00Z"],
  ["five minutes after the jump", "2027-03-28T00:30Z", 185, "2027-03-28T01:05Z"],
])("a chosen time: %s", (_, from, minute, end) => {
  expect(nextClockTime(BERLIN, Date.parse(from), minute)).toBe(Date.parse(end));
});

test("an override keeps its kind, unless the schedule has no boundary to end it", () => {
  const now = monday("18:00");
  const start = (periods) =>
    startOverride(
      { mode: "open", endKind: "nextChange" },
      { periods, overrides: [], zone: BERLIN, now },
    );
  expect(start(MONDAY_HOURS)).toEqual({
    mode: "open",
    startsAt: now,
    endsAt: berlin("2027-01-11T09:00"),
    endKind: "nextChange",
  });
  expect(start([])).toEqual({ mode: "open", startsAt: now, endsAt: null, endKind: "manual" });
});

test.each([
  [{ startsAt: 10, endsAt: 20 }, 9, false, false],
  [{ startsAt: 10, endsAt: 20 }, 10, true, false],
  [{ startsAt: 10, endsAt: 20 }, 19, true, false],
  [{ startsAt: 10, endsAt: 20 }, 20, false, true],
  [{ startsAt: 10, endsAt: null }, 9, true, false],
])("override %j at %d: active %s, expired %s", (override, now, active, expired) => {
  expect(isOverrideActive(override, now)).toBe(active);
  expect(isOverrideExpired(override, now)).toBe(expired);
});

test("the weekday turns at the phone's midnight", () => {
  expect(weekdayAt(BERLIN, monday("00:00") - 1)).toBe(7);
  expect(weekdayAt(BERLIN, monday("00:00"))).toBe(1);
});
