import { flippingMode, outlookAfter, workCallOutlook } from "../../src/rules/status/outlook";
import { emptyCopy } from "../../src/rules/storage/copyFormat";
import {
  WORK_LINE,
  berlin,
  heldCopy,
  dialledAt,
  tested,
  monday,
  phoneWith,
  savedWith,
  valuesWith,
} from "../support/examples";

const CLOSED = {
  open: false,
  source: "schedule",
  cause: null,
  nextChangeAt: berlin("2027-01-11T09:00"),
};

const FAILING = { values: valuesWith({ recentCalls: tested(3) }) };

const outlook = (held, phone) => workCallOutlook(savedWith({}, held), phoneWith(phone));

test.each([
  ["all is well", {}, {}],
  ["only the work SIM is active", {}, { sims: [WORK_LINE] }],
  ["an old copy could not be taken away", { values: valuesWith({ periods: [] }) }, {}],
  [
    "what screening does not need could not be checked",
    {},
    { batteryExempt: undefined, recovery: undefined },
  ],
])("Home says Closed when %s", (_, held, phone) => {
  expect(outlook(held, phone)).toEqual(CLOSED);
});

test.each([
  ["notPublished", { copy: emptyCopy("absent") }, {}],
  ["unreadable", { copy: heldCopy({}, "suspended"), unreadable: ["periods"] }, {}],
  ["noWorkLine", savedWith({ workLine: null }), {}],
  ["phonePermission", {}, { phonePermission: false }],
  ["role", {}, { roleHeld: false, sims: undefined }],
  ["simMissing", {}, { sims: [] }],
])("Home says Open, Fail-safe: %s", (cause, held, phone) => {
  expect(outlook(held, phone)).toEqual({
    open: true,
    source: "failSafe",
    cause,
    nextChangeAt: null,
  });
});

test.each([
  ["unchecked", { copy: emptyCopy("unchecked") }, {}],
  ["unchecked", {}, { zoneUnread: true, now: monday("10:00") }],
  ...["phonePermission", "contactsPermission", "roleHeld", "sims", "emergencyDialling"].map(
    (fact) => ["unchecked", {}, { [fact]: undefined }],
  ),
  ["recentCalls", FAILING, {}],
])("Home cannot tell (%#): %s", (cause, held, phone) => {
  expect(outlook(held, phone)).toEqual({
    open: null,
    source: "unknown",
    cause,
    nextChangeAt: null,
  });
});

test("nothing is promised of a change while the copy is unchecked", () => {
  const saved = savedWith({}, { copy: emptyCopy("unchecked") });
  expect(outlookAfter({ periods: [] }, saved, phoneWith())).toMatchObject({
    open: null,
    cause: "unchecked",
  });
});

test("with only contacts missing the line is closed, and saved contacts ring", () => {
  expect(outlook({}, { contactsPermission: false })).toEqual({ ...CLOSED, contactsRing: true });
});

test("in open hours a doubt leaves the line open, and promises no closing", () => {
  expect(outlook(FAILING, { now: monday("10:00") })).toMatchObject({
    open: true,
    cause: "recentCalls",
    nextChangeAt: null,
  });
});

describe("after an emergency call", () => {
  const emergencyDialling = dialledAt(monday("17:55"));

  test("the line is open for a day", () => {
    expect(outlook({}, { emergencyDialling })).toEqual({
      open: true,
      source: "failSafe",
      cause: "emergency",
      nextChangeAt: berlin("2027-01-05T17:55"),
    });
  });

  test("a day that ends in open hours lasts until they do", () => {
    const phone = {
      emergencyDialling: dialledAt(berlin("2027-01-03T10:00")),
      now: berlin("2027-01-03T12:00"),
    };
    expect(outlook({}, phone).nextChangeAt).toBe(monday("17:00"));
  });

  test("a later override closes it, and it opens again when that ends", () => {
    const override = {
      mode: "closed",
      startsAt: monday("17:58"),
      endsAt: monday("18:58"),
      knownDialling: emergencyDialling.id,
    };
    expect(
      outlook({ copy: heldCopy({ overrides: [override] }) }, { emergencyDialling }),
    ).toMatchObject({
      open: false,
      nextChangeAt: override.endsAt,
    });
  });
});

test.each([
  [{}, "open"],
  [{ now: monday("10:00") }, "closed"],
  [{ emergencyDialling: dialledAt(monday("17:55")) }, "closed"],
  [{ roleHeld: false }, null],
])("with %j the override that flips the line is %s", (phone, mode) => {
  expect(flippingMode(outlook({}, phone))).toBe(mode);
});
