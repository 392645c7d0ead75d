import { defaultEndMinute, outrankingDialling } from "../../src/rules/override/overrides";
import { describeOverrides, previewOverride } from "../../src/rules/override/sentences";
import {
  BERLIN,
  WORKING_WEEK,
  berlin,
  dialledAt,
  monday,
  override,
  period,
  phoneWith,
  savedWith,
} from "../support/examples";

const HOLIDAY = override("closed", berlin("2027-01-25T00:00"), {
  startsAt: berlin("2027-01-01T16:00"),
});
const anHour = (mode) => override(mode, monday("19:00"), { endKind: "oneHour" });
const DIALLED = { emergencyDialling: dialledAt(monday("16:00")) };

const week = (values) => savedWith({ periods: WORKING_WEEK, ...values });

test.each([
  [[HOLIDAY], {}, ["Your “Close now” ends Mon 25 Jan at 00:00. Then your hours apply."]],
  [
    [override("closed", monday("19:00:01"))],
    {},
    ["Your “Close now” ends at 19:01. Then your hours apply."],
  ],
  [
    [{ ...HOLIDAY, endsAt: null }],
    {},
    ["Your “Close now” lasts until cancelled. On since Fri 1 Jan 16:00."],
  ],
  [
    [anHour("open")],
    { now: monday("17:30") },
    ["Your “Open now” starts at 18:00 and ends at 19:00. Then your hours apply."],
  ],
  [[anHour("open")], { now: monday("19:00") }, []],
  [
    [anHour("open"), HOLIDAY],
    {},
    [
      "Your “Open now” ends at 19:00. Then your “Close now” carries on.",
      "Your “Close now” is paused, and ends Mon 25 Jan at 00:00. Then your hours apply.",
    ],
  ],
  [
    [outrankingDialling(anHour("closed"), DIALLED.emergencyDialling)],
    DIALLED,
    [
      "Your “Close now” ends at 19:00. Then every call rings, because you called an emergency number.",
    ],
  ],
  [[anHour("closed")], { roleHeld: false }, ["Your “Close now” ends at 19:00."]],
])("Home lists stored overrides %#", (overrides, facts, texts) => {
  const listed = describeOverrides(week({ overrides }), phoneWith(facts));
  expect(listed.map(({ text }) => text)).toEqual(texts);
});

describe("the sheet", () => {
  const preview = (next, values, facts) => previewOverride(next, week(values), phoneWith(facts));

  test.each([
    ["Work calls are rejected until Mon 25 Jan 09:00.", override("closed", HOLIDAY.endsAt)],
    ["Work calls are rejected until you cancel.", override("closed")],
    [
      "Already closed until 22:00.",
      override("closed", monday("22:00")),
      { periods: [period(1, "22:00", "24:00")] },
    ],
    ["Already closed until you cancel.", override("closed"), { periods: [] }],
    ["Already open until 20:00.", anHour("open"), { periods: [period(1, "09:00", "20:00")] }],
    [
      "Every call rings for now. Call screening is off.",
      override("closed"),
      {},
      { roleHeld: false },
    ],
  ])("says: %s", (effect, ...state) => {
    expect(preview(...state)).toEqual({ effect, older: null, callBack: null });
  });

  test.each([
    [anHour("open"), "It pauses your “Close now”, which then runs until Mon 25 Jan 00:00."],
    [override("open"), "It ends your “Close now”, which was to run until Mon 25 Jan 00:00."],
    [
      override("closed", monday("19:00")),
      "It ends your “Close now”, which was to run until Mon 25 Jan 00:00.",
    ],
  ])("says what becomes of a holiday %#", (next, older) => {
    expect(preview(next, { overrides: [HOLIDAY] }).older).toBe(older);
  });

  test("warns during an emergency that a call back would be rejected", () => {
    const warning = (mode) =>
      preview(outrankingDialling(anHour(mode), DIALLED.emergencyDialling), {}, DIALLED).callBack;
    expect(warning("closed")).toMatch(/call back to the work SIM would be rejected/);
    expect(warning("open")).toBeNull();
  });
});

test.each([
  ["closed", "2027-01-11", 0],
  ["open", "2027-01-11", 540],
  ["open", "2027-01-09", 1435],
  ["open", "2027-01-10", 1320],
  ["open", "2027-01-04", 1200],
  ["open", undefined, 1200],
])("%s until %s ends by default at minute %d", (mode, untilDate, minute) => {
  const periods = [...WORKING_WEEK, period(7, "22:00", "24:00"), period(1, "00:00", "06:00")];
  const context = { periods, zone: BERLIN, now: monday("18:00") };
  expect(defaultEndMinute({ mode, untilDate }, context)).toBe(minute);
});
