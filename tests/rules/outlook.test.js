import { UNREADABLE_COPY } from "../../src/rules/nativeCopy";
import { workCallOutlook } from "../../src/rules/outlook";
import { WORK_LINE, berlin, copyWith, phoneWith } from "../support/examples";

const CLOSED = {
  open: false,
  source: "schedule",
  cause: null,
  nextChangeAt: berlin("2027-01-11T09:00"),
};

const outlook = (held, phone) =>
  workCallOutlook({ copy: copyWith(), inSync: true, ...held }, phoneWith(phone));

test.each([
  ["all is well", {}, {}],
  ["only contacts are missing", {}, { contactsPermission: false }],
  ["only the work SIM is active", {}, { sims: [WORK_LINE] }],
  ["an old copy could not be taken away", { inSync: false }, {}],
])("Home says Closed when %s", (_, held, phone) => {
  expect(outlook(held, phone)).toEqual(CLOSED);
});

test.each([
  ["notPublished", { copy: null, inSync: false }, {}],
  ["unreadable", { copy: UNREADABLE_COPY }, {}],
  ["noWorkLine", { copy: copyWith({ workLine: null }) }, {}],
  ["phonePermission", {}, { phonePermission: false }],
  ["role", {}, { roleHeld: false }],
  ["simsUnreadable", {}, { sims: null }],
  ["simMissing", {}, { sims: [] }],
])("Home says Open, Fail-safe: %s", (cause, held, phone) => {
  expect(outlook(held, phone)).toEqual({
    open: true,
    source: "failSafe",
    cause,
    nextChangeAt: null,
  });
});
