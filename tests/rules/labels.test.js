import { callerName } from "../../src/rules/activity/activity";
import { simDetails, simName } from "../../src/rules/sims/labels";
import { WEEKDAYS } from "../../src/rules/time/clock";
import { dayName, formatInstant } from "../../src/rules/time/labels";
import { BERLIN, WORK_LINE, berlin, monday } from "../support/examples";

test.each([
  ["2027-01-04T00:00", "00:00"],
  ["2027-01-04T23:59", "23:59"],
  ["2027-01-05T00:00", "tomorrow 00:00"],
  ["2027-01-03T23:59", "yesterday 23:59"],
  ["2027-01-11T09:00", "Mon 11 Jan 09:00"],
  ["2027-07-05T09:00", "Mon 5 Jul 10:00"],
])("%s is shown on Monday evening as %s", (local, label) => {
  expect(formatInstant(BERLIN, berlin(local), monday("18:00"))).toBe(label);
});

test.each([
  ["2027-10-30T23:59Z", "Sun 31 Oct 01:59"],
  ["2027-10-31T00:00Z", "Sun 31 Oct 02:00 (before the clocks go back)"],
  ["2027-10-31T01:59Z", "Sun 31 Oct 02:59 (after the clocks go back)"],
  ["2027-10-31T02:00Z", "Sun 31 Oct 03:00"],
  ["2027-03-28T01:00Z", "Sun 28 Mar 03:00"],
  ["2028-01-03T08:00Z", "Mon 3 Jan 2028 09:00"],
])("%s cannot be mistaken: %s", (instant, label) => {
  expect(formatInstant(BERLIN, Date.parse(instant), monday("18:00"))).toBe(label);
});

test.each([
  ["•••142", "scheduleClosed", "Caller •••142"],
  ["•••", "scheduleClosed", "Hidden or short number"],
  ["•••", "notWorkLine", "Private call"],
])("the caller %s of a %s call is %s", (callerMasked, reason, name) => {
  expect(callerName({ callerMasked, reason })).toBe(name);
});

test("the week runs from Monday to Sunday", () => {
  expect(WEEKDAYS.map(dayName).join(" ")).toBe(
    "Monday Tuesday Wednesday Thursday Friday Saturday Sunday",
  );
});

test("a SIM is named by whatever the phone reports", () => {
  const bare = { ...WORK_LINE, displayName: "", carrierName: "", numberSuffix: null };
  expect([WORK_LINE, { ...WORK_LINE, displayName: "" }, bare].map(simName)).toEqual([
    "Business",
    "Trade Telecom",
    "Slot 2",
  ]);
  expect([WORK_LINE, bare].map(simDetails)).toEqual([
    "Slot 2 · Trade Telecom · ends in 0199",
    "Slot 2",
  ]);
});

test.each([
  ["Télécom Мобайл 5G", "Télécom Мобайл 5G"],
  ["רשת 5G", "\u2068רשת 5G\u2069"],
  ["\u{1e900}\u{1e901} 5G", "\u2068\u{1e900}\u{1e901} 5G\u2069"],
  ["Work\u2069\u202e", "\u2068Work\u202e\u2069"],
])("the name %j cannot change the order of the words around it", (displayName, shown) => {
  expect(simName({ ...WORK_LINE, displayName })).toBe(shown);
});
