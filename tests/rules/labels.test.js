import {
  dayName,
  describeOverride,
  formatInstant,
  simDetails,
  simName,
} from "../../src/rules/labels";
import { WEEKDAYS } from "../../src/rules/time";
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

test("an override says when it ends", () => {
  const describe = (mode, endsAt) => describeOverride({ mode, endsAt }, BERLIN, monday("18:00"));
  expect(describe("open", monday("19:00"))).toBe("Override: open until 19:00");
  expect(describe("closed", null)).toBe("Override: closed until cancelled");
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
