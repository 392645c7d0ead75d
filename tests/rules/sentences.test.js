import { workCallOutlook } from "../../src/rules/outlook";
import {
  describeChange,
  describeNoHours,
  describeOverride,
  previewOverride,
  warnOfNoHours,
} from "../../src/rules/sentences";
import { WORKING_WEEK, berlin, monday, period, phoneWith, savedWith } from "../support/examples";

const override = (mode, endsAt, startsAt = monday("18:00")) => ({ mode, startsAt, endsAt });

const HOLIDAY = override("closed", berlin("2027-01-25T00:00"), berlin("2027-01-01T16:00"));

function change(values, facts) {
  const saved = savedWith({ periods: WORKING_WEEK, ...values });
  const phone = phoneWith(facts);
  return describeChange(workCallOutlook(saved, phone), saved.values.override, phone);
}

test.each([
  [{}, {}, "Work calls ring again tomorrow at 09:00"],
  [{}, { now: monday("10:00") }, "Closes at 17:00"],
  [{ override: HOLIDAY }, {}, "Work calls ring again Mon 25 Jan at 09:00"],
  [{ override: override("closed", null) }, {}, "Until you cancel"],
  [{ periods: [] }, {}, "No change ahead"],
  [{}, { roleHeld: false }, null],
  [
    { override: override("closed", monday("11:00:40"), 0) },
    { now: monday("10:01") },
    "Work calls ring again at 11:01",
  ],
  [{ override: override("open", monday("19:00:40")) }, {}, "Closes at 19:00"],
])("the next change %#", (values, facts, sentence) => {
  expect(change(values, facts)).toBe(sentence);
});

test.each([
  [HOLIDAY, "Your “Close now” ends Mon 25 Jan at 00:00. Then your hours apply."],
  [
    override("closed", monday("19:00:01")),
    "Your “Close now” ends at 19:01. Then your hours apply.",
  ],
  [
    { ...HOLIDAY, endsAt: null },
    "Your “Close now” lasts until cancelled. On since Fri 1 Jan 16:00.",
  ],
  [
    override("open", monday("21:00"), monday("20:00")),
    "Your “Open now” starts at 20:00 and ends at 21:00.",
  ],
  [override("open", monday("18:00"), 0), null],
])("a stored override %#", (stored, sentence) => {
  expect(describeOverride(stored, phoneWith())).toBe(sentence);
});

describe("the sheet", () => {
  const preview = (next, values, facts) =>
    previewOverride(next, savedWith({ periods: WORKING_WEEK, ...values }), phoneWith(facts));

  test("gives the effect, and not only the end", () => {
    expect(preview({ ...HOLIDAY, startsAt: monday("18:00") })).toEqual({
      effect: "Work calls ring again Mon 25 Jan at 09:00",
      end: "This override ends Mon 25 Jan at 00:00.",
      warning: null,
    });
    expect(preview(override("closed", null))).toEqual({
      effect: "Work calls are rejected until you cancel",
      end: "This override lasts until cancelled.",
      warning: null,
    });
  });

  test.each([
    [
      "closing before a night shift",
      override("closed", monday("22:00")),
      { periods: [period(1, "22:00", "24:00")] },
      {},
    ],
    ["closing with no hours", override("closed", null), { periods: [] }, {}],
    [
      "opening in open hours",
      override("open", monday("11:00"), monday("10:00")),
      {},
      { now: monday("10:00") },
    ],
    ["closing with screening off", override("closed", null), {}, { roleHeld: false }],
  ])("says that %s changes nothing", (_, ...state) => {
    expect(preview(...state).warning).toMatch(/^This changes nothing/);
  });

  test("does not say closed with screening off", () => {
    expect(preview(override("closed", null), {}, { roleHeld: false }).effect).toBe(
      "Every call rings for now. Call screening is off.",
    );
  });

  test("says what it replaces", () => {
    expect(preview(override("open", monday("19:00")), { override: HOLIDAY })).toMatchObject({
      effect: "Work calls ring until 19:00",
      warning: "It replaces your “Close now”, which ends Mon 25 Jan at 00:00.",
    });
  });
});

test.each([
  [{}, "No hours set — work line always closed", /every call to it is rejected/],
  [
    { workLine: null },
    "No hours set. Every call rings for now. No work SIM is chosen.",
    /^Every call rings for now/,
  ],
  [
    { override: override("open", null) },
    "No hours set. Work calls ring for now.",
    /^Work calls ring for now/,
  ],
])("no hours, with %j", (values, sentence, warning) => {
  expect(describeNoHours(workCallOutlook(savedWith({ ...values, periods: [] }), phoneWith()))).toBe(
    sentence,
  );
  expect(warnOfNoHours("it", {}, savedWith(values), phoneWith())).toMatch(warning);
});
