import { withDate, withDefaultTime } from "../../src/rules/override/chosenTime";
import { startOverride } from "../../src/rules/override/ends";
import { formatTimestamp } from "../../src/rules/time/labels";
import { BERLIN, EVENINGS, WORKING_WEEK, berlin, monday, override } from "../support/examples";

const contextAt = (time, more) => ({
  periods: WORKING_WEEK,
  overrides: [],
  zone: BERLIN,
  now: monday(time),
  ...more,
});

function endOf(choice, context) {
  const filled = withDefaultTime({ endKind: "chosen", ...choice }, context);
  return formatTimestamp(BERLIN, startOverride(filled, context).endsAt).slice(8, 16);
}

test.each([
  ["closed", "2027-01-11", WORKING_WEEK, "11 00:00"],
  ["closed", "2027-01-05", EVENINGS, "05 02:00"],
  ["open", "2027-01-11", WORKING_WEEK, "11 09:00"],
  ["open", "2027-01-05", EVENINGS, "05 17:00"],
  ["open", "2027-01-09", WORKING_WEEK, "09 23:55"],
  ["open", "2027-01-04", WORKING_WEEK, "04 20:00"],
  ["open", undefined, WORKING_WEEK, "04 20:00"],
])("%s until %s has a time to start with %#", (mode, untilDate, periods, end) => {
  expect(endOf({ mode, untilDate }, contextAt("18:00", { periods }))).toBe(end);
});

test.each([
  ["14:00", 540, "04 16:00"],
  ["14:00", 900, "04 15:00"],
  ["22:30", undefined, "04 23:55"],
  ["23:57", undefined, "04 23:58"],
  ["23:59:30", undefined, "05 00:00"],
])("at %s, picking today after the minute %s ends on %s", (time, untilMinute, end) => {
  const choice = { mode: "open", endKind: "chosen", untilMinute };
  expect(endOf(withDate(choice, "2027-01-04", contextAt(time)), contextAt(time))).toBe(end);
});

const closedUntil = (endsAt) => [override("closed", endsAt, { startsAt: 0 })];

test.each([
  ["25T00:00", {}, "25 00:00"],
  ["25T00:00", { untilMinute: 780 }, "25 13:00"],
  ["25T00:00", { untilDate: "2027-01-18" }, "18 00:00"],
  ["25T00:00", { mode: "open" }, "04 12:00"],
  // This override does not say that its 13:00 was picked.
  ["25T13:00", { untilDate: "2027-01-26" }, "26 00:00"],
  ["05T09:00", { untilMinute: 780 }, "05 13:00"],
  // The fields do not start at an end within the rest of the day.
  ["05T00:00", {}, "04 12:00"],
  ["05T00:00", { untilMinute: 780 }, "04 13:00"],
  ["04T11:00", { untilDate: "2027-01-25" }, "25 00:00"],
])("at 10:00 and closed until the %s, picking %j ends on %s", (moved, picks, end) => {
  const context = contextAt("10:00", { overrides: closedUntil(berlin(`2027-01-${moved}`)) });
  expect(endOf({ mode: "closed", ...picks }, context)).toBe(end);
});

test.each([
  ["2027-03-27T10:00+01:00", "2027-03-28T10:30+02:00"],
  ["2027-10-30T10:00+02:00", "2027-10-31T02:30+01:00"],
])("at %s, on the eve of a clock change, the fields start at the end %s", (...instants) => {
  const [now, endsAt] = instants.map(Date.parse);
  const context = contextAt("10:00", { now, overrides: closedUntil(endsAt) });
  const filled = withDefaultTime({ mode: "closed", endKind: "chosen" }, context);
  expect(startOverride(filled, context).endsAt).toBe(endsAt);
});
