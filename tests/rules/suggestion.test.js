import * as fc from "fast-check";
import { draftProblem, openDraft } from "../../src/rules/schedule/draft";
import { formatRange } from "../../src/rules/schedule/labels";
import { startingOn } from "../../src/rules/schedule/shifts";
import { suggestHours } from "../../src/rules/schedule/suggestion";
import { period } from "../support/examples";
import { anyTiming, seeded } from "../support/model";

test("the first hours are Monday to Friday, nine to five, unless asked for at the weekend", () => {
  expect(suggestHours([], 3)).toEqual({
    weekdays: [1, 2, 3, 4, 5],
    startMinute: 540,
    endMinute: 1020,
  });
  expect(suggestHours([], 6).weekdays).toEqual([6]);
  expect(suggestHours([period(1, "09:00", "17:00")], 3).weekdays).toEqual([3]);
});

test.each([
  ["06:00–07:00", "09:00–17:00"],
  ["09:00–12:00", "13:00–17:00"],
  ["08:00–14:00", "14:00–17:00"],
  ["13:00–17:00", "09:00–12:00"],
  ["09:00–12:00 13:00–17:00", "18:00–20:00"],
  ["09:00–24:00", "07:00–09:00"],
  ["00:00–12:00 13:00–23:30", "23:30–24:00"],
])("after %s comes %s", (taken, suggested) => {
  const day = taken.split(" ").map((range) => period(1, ...range.split("–")));
  expect(formatRange(suggestHours(day, 1))).toBe(suggested);
});

test("a suggestion does not join the next morning into a night", () => {
  const day = [period(1, "06:00", "22:00"), period(2, "00:00", "05:00")];
  expect(formatRange(suggestHours(day, 1))).toBe("00:00–06:00");
});

test("a day with any time free gets a suggestion that can be saved", () => {
  const fits = ({ periods }) => {
    const taken = startingOn(periods, 1).reduce(
      (sum, each) => sum + each.endMinute - each.startMinute,
      0,
    );
    fc.pre(taken < 1440);
    expect(draftProblem(periods, openDraft(periods, { weekday: 1 }))).toBeNull();
  };
  fc.assert(fc.property(anyTiming, fits), seeded(500));
});
