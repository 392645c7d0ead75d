import * as fc from "fast-check";
import { ENDS, confirmedAt, startOverride } from "../../src/rules/override/ends";
import { withOverride } from "../../src/rules/override/overrides";
import { describeOverrides } from "../../src/rules/override/sentences";
import {
  lineStatus,
  overrideAndCallBackEdges,
  plannedStatus,
} from "../../src/rules/status/lineStatus";
import { workCallOutlook } from "../../src/rules/status/outlook";
import { HOUR } from "../../src/rules/time/clock";
import {
  BERLIN,
  WORKING_WEEK,
  berlin,
  count,
  dialledAt,
  monday,
  override,
  phoneWith,
  savedWith,
} from "../support/examples";
import { seeded } from "../support/model";
import { anyOverrideScene } from "../support/overrideScenes";

const HOLIDAY = override("closed", berlin("2027-01-25T00:00"), {
  startsAt: berlin("2027-01-01T16:00"),
});
const anHour = (mode) => override(mode, monday("19:00"), { endKind: "oneHour" });
const DIALLED = { emergencyDialling: dialledAt(monday("16:00")) };

test.each([
  [[HOLIDAY], {}, ["Closed until Mon 25 Jan"]],
  [[{ ...HOLIDAY, mode: "open" }], {}, ["Open until Sun 24 Jan 24:00"]],
  [[override("closed", berlin("2027-01-25T13:00"))], {}, ["Closed until Mon 25 Jan 13:00"]],
  [[override("closed", berlin("2027-01-05T00:00"))], {}, ["Closed until midnight tonight"]],
  // The clocks change on these two Sundays, which last 23 and 25 hours.
  [
    [override("closed", Date.parse("2027-03-29T00:00+02:00"))],
    { now: berlin("2027-03-27T23:30") },
    ["Closed until Mon 29 Mar"],
  ],
  [
    [override("closed", berlin("2027-11-01T00:00"))],
    { now: Date.parse("2027-10-31T00:30+02:00") },
    ["Closed until midnight tonight"],
  ],
  [[override("closed", monday("19:00:01"))], {}, ["Closed until 19:00"]],
  [[override("closed")], {}, ["Closed until cancelled"]],
  [[anHour("open")], { now: monday("17:30") }, ["Open until 19:00, Paused"]],
  [[anHour("open")], { now: monday("19:00") }, []],
  [[anHour("open"), HOLIDAY], {}, ["Open until 19:00", "Closed until Mon 25 Jan, Paused"]],
  [[HOLIDAY], DIALLED, ["Closed until Mon 25 Jan, Paused"]],
  [[{ ...HOLIDAY, knownDialling: "dialled" }], DIALLED, ["Closed until Mon 25 Jan"]],
  [[anHour("closed")], { roleHeld: false }, ["Closed until 19:00, Paused"]],
  [[anHour("closed")], { sims: undefined }, ["Closed until 19:00, Not confirmed"]],
])("Home lists stored overrides %#", (overrides, facts, rows) => {
  const phone = phoneWith(facts);
  const outlook = workCallOutlook(savedWith({ overrides }), phone);
  const listed = describeOverrides(overrides, outlook, phone);
  expect(listed.map(({ name, badge }) => (badge ? `${name}, ${badge}` : name))).toEqual(rows);
});

describe("a new override", () => {
  const context = (overrides, more) => ({
    periods: WORKING_WEEK,
    overrides,
    zone: BERLIN,
    now: monday("18:00"),
    ...more,
  });
  const after = (choice, ...state) =>
    withOverride(context(...state), startOverride(choice, context(...state)));

  test("for the rest of the day is stored as a chosen time", () => {
    expect(after({ mode: "open", endKind: "restOfDay" }, [])).toEqual([
      {
        mode: "open",
        startsAt: monday("18:00"),
        endsAt: berlin("2027-01-05T00:00"),
        endKind: "chosen",
      },
    ]);
  });

  describe("of a kind that is added to the table", () => {
    afterEach(() => delete ENDS.twoHours);

    test.each([
      [true, "20:10"],
      [false, "20:00"],
    ])("counted from Confirm: %s, ends at %s", (countsFromConfirm, end) => {
      ENDS.twoHours = { endsAt: ({ now }) => now + 2 * HOUR, countsFromConfirm };
      const started = startOverride({ mode: "open", endKind: "twoHours" }, context([]));
      // The sheet brings it up to date, and then Confirm does.
      const confirmed = ["18:05", "18:10"].map(monday).reduce(confirmedAt, started);
      expect(withOverride(context([]), confirmed)).toEqual([
        { mode: "open", startsAt: monday("18:10"), endsAt: monday(end), endKind: "chosen" },
      ]);
    });
  });

  test.each([
    ["oneHour", anHour("closed")],
    ["manual", override("closed")],
  ])("of the kind %s ends an older one with the same end", (endKind, older) => {
    expect(after({ mode: "open", endKind }, [older])).toMatchObject([{ mode: "open" }]);
  });

  test.each([
    ["is not stored over one that decides the same", {}, 1],
    ["is stored over one that an emergency call outranks", DIALLED, 2],
    ["is stored over one whose start the clock is now before", { now: HOLIDAY.startsAt - 1 }, 2],
  ])("%s", (_, more, stored) => {
    const overrides = after({ mode: "closed", endKind: "oneHour" }, [HOLIDAY], more);
    expect([overrides.length, overrides.at(-1)]).toEqual([stored, HOLIDAY]);
  });

  test("that moves no end changes no call after its own end, and decides each call before it", () => {
    const seen = { paused: 0, ended: 0, notStored: 0 };
    function holds({ context: before, choice }) {
      const added = startOverride(choice, before);
      fc.pre(!added.replaces);
      const overrides = withOverride(before, added);
      const plan = { ...before, overrides };
      const end = added.endsAt ?? Infinity;

      const edges = [...overrideAndCallBackEdges(before), end].filter(Number.isFinite);
      const instants = [
        ...edges.flatMap((edge) => [edge - 1, edge]),
        ...count(120).map((hours) => before.now + hours * HOUR),
      ].filter((at) => at >= before.now);
      const wrong = instants.filter((at) => {
        const met = lineStatus(plan, before.zone, at);
        if (at < end) return plannedStatus(plan, before.zone, at).open !== (choice.mode === "open");
        const usual = lineStatus(before, before.zone, at);
        return met.open !== usual.open || met.source !== usual.source;
      });
      expect(wrong).toEqual([]);

      const kept = overrides.filter((each) => before.overrides.includes(each));
      if (kept.length > 0) seen[kept.length < overrides.length ? "paused" : "notStored"] += 1;
      if (kept.length < before.overrides.length) seen.ended += 1;
    }
    fc.assert(fc.property(anyOverrideScene, holds), seeded(1000));
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
  });
});
