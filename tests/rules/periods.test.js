import {
  applyChange,
  changeProblem,
  copyDayChange,
  nearestStep,
} from "../../src/rules/schedule/changes";
import { weekDifference } from "../../src/rules/schedule/difference";
import {
  daysAlike,
  draftProblem,
  openDraft,
  saveChange,
  withEnd,
  withStart,
} from "../../src/rules/schedule/draft";
import { formatShift } from "../../src/rules/schedule/labels";
import { joinShifts } from "../../src/rules/schedule/shifts";
import { formatMinute } from "../../src/rules/time/labels";
import { WORKING_WEEK, count, nightsOn, period, shift } from "../support/examples";

const MORNING = period(1, "09:00", "12:00");
const STEPS = "Choose times in 5-minute steps between 00:00 and 24:00.";

const SAME =
  "The End is the same as the Start. For a whole day, pick 00:00–24:00. For 24 hours from 10:00, save 10:00–24:00 and add 00:00–10:00 to the next day.";

const hours = (weekdays, start, end) => ({ ...shift(0, start, end), weekdays, original: null });
const editOf = (original, start, end) => ({ ...hours([original.weekday], start, end), original });

const listed = (periods) =>
  joinShifts(periods)
    .map((each) => `${each.weekday} ${formatShift(each)}`)
    .sort();
const after = (periods, change) => applyChange(periods, change, 9, () => "new");

describe("validation", () => {
  test.each([
    [1, "11:00", "13:00", "Overlaps 09:00–12:00 on Monday"],
    [1, "08:00", "09:05", "Overlaps 09:00–12:00 on Monday"],
    [1, "10:00", "10:30", "Overlaps 09:00–12:00 on Monday"],
    [1, "00:00", "24:00", "Overlaps 09:00–12:00 on Monday"],
    [1, "12:00", "13:00", null],
    [1, "08:00", "09:00", null],
    [2, "00:00", "24:00", null],
    [2, "00:00", "00:05", null],
    [2, "23:55", "24:00", null],
    [2, "10:00", "10:00", SAME],
    [7, "22:00", "06:00", null],
    [7, "22:00", "09:30", "Overlaps 09:00–12:00 on Monday: Sunday night runs until 09:30"],
    [2, "10:01", "11:00", STEPS],
    [2, "10:00", "11:01", STEPS],
    [2, "24:00", "24:00", STEPS],
    [2, "10:00", "24:05", STEPS],
    [2, "10:00", "00:00", STEPS],
    [0, "10:00", "11:00", "Choose a day."],
    [8, "10:00", "11:00", "Choose a day."],
  ])("day %d, %s to %s: %s", (weekday, start, end, problem) => {
    expect(draftProblem([MORNING], hours([weekday], start, end))).toBe(problem);
  });

  test("a period never overlaps itself", () => {
    expect(draftProblem([MORNING], editOf(MORNING, "09:00", "13:00"))).toBeNull();
  });

  test("several days are taken all or none, and the day in the way is named", () => {
    const week = hours([1, 2, 3, 4, 5], "09:00", "17:00");
    expect(draftProblem([period(4, "16:00", "18:00")], week)).toBe(
      "Overlaps 16:00–18:00 on Thursday",
    );
    expect(draftProblem([], { ...week, weekdays: [] })).toBe("Choose a day.");
  });

  test("a day takes twelve periods, each of which can still be edited", () => {
    const full = count(12).map((hour) =>
      period(1, formatMinute(hour * 60), formatMinute(hour * 60 + 30)),
    );
    const evening = hours([1], "20:00", "21:00");
    expect(draftProblem(full.slice(1), evening)).toBeNull();
    expect(draftProblem(full, evening)).toBe("Monday is full: a day holds at most 12 periods.");
    expect(draftProblem(full, editOf(full[0], "00:00", "00:45"))).toBeNull();
    // Sunday's night ends on Monday, so this would be two more.
    expect(draftProblem(full.slice(1), hours([7, 1], "22:00", "00:30"))).toMatch(
      /^Monday is full.*both its days/,
    );
  });
});

test("an edited period keeps its id and creation time", () => {
  const other = period(2, "10:00", "11:00");
  const change = saveChange([MORNING], editOf(MORNING, "08:00", "12:00"));
  expect(after([other, MORNING], change)).toEqual([
    other,
    { ...MORNING, startMinute: 480, updatedAt: 9 },
  ]);
});

describe("a night", () => {
  test.each([
    ["22:00", "06:00", ["7 22:00–06:00 next day"]],
    ["06:05", "06:00", ["7 06:05–06:00 next day"]],
    ["06:00", "06:00", ["1 00:00–06:00", "7 06:00–24:00"]],
    ["00:00", "06:00", ["1 00:00–06:00", "7 00:00–24:00"]],
    ["22:00", "24:00", ["1 00:00–24:00", "7 22:00–24:00"]],
  ])("from Sunday %s to Monday %s is listed as %j", (start, end, shifts) => {
    expect(listed([period(1, "00:00", end), period(7, start, "24:00")])).toEqual(shifts);
  });

  test("is edited whole, and never overlaps its own morning", () => {
    const draft = editOf(shift(1, "22:00", "06:00"), "21:00", "05:00");
    expect(draftProblem(nightsOn(1), draft)).toBeNull();
    expect(after(nightsOn(1), saveChange(joinShifts(nightsOn(1)), draft))).toMatchObject([
      shift(1, "21:00", "24:00"),
      shift(2, "00:00", "05:00"),
    ]);
  });

  test("is copied whole, and leaves the mornings of the chosen days alone", () => {
    const copied = (periods, targets) =>
      listed(after(periods, copyDayChange(joinShifts(periods), 1, targets)));
    expect(copied(nightsOn(1), [3])).toEqual(listed(nightsOn(1, 3)));
    const five = nightsOn(1, 2, 3, 4, 5);
    expect(copied(five, [2, 3, 4, 5])).toEqual(listed(five));
  });

  test.each([
    [[period(1, "05:00", "08:00"), ...nightsOn(2)], "Overlaps Tuesday night, 22:00–06:00"],
    [
      [...nightsOn(1), period(4, "05:00", "08:00")],
      "Overlaps 05:00–08:00 on Thursday: Wednesday night runs until 06:00",
    ],
  ])("is named when a copy would overlap it %#", (periods, problem) => {
    expect(changeProblem(periods, copyDayChange(joinShifts(periods), 1, [3]))).toBe(problem);
  });

  test.each([
    ["09:00", "05:30", true],
    ["14:00", "06:00", true],
    ["14:05", "06:00", false],
    ["00:00", "24:00", false],
  ])("%s to %s asks first: %s", (start, end, asks) => {
    const { longNights } = weekDifference([], { remove: [], add: [shift(1, start, end)] });
    expect(longNights).toHaveLength(asks ? 1 : 0);
  });
});

test.each([
  ["09:00–12:00", "Start 10", "10:00–12:00"],
  ["09:00–12:00", "Start 12", "12:00–15:00"],
  ["09:00–17:00", "Start 22", "22:00–24:00"],
  ["09:00–17:00", "Start 20, Start 8", "08:00–17:00"],
  ["09:00–17:00", "End 10, Start 22", "22:00–10:00 next day"],
  ["22:00–06:00", "Start 21", "21:00–06:00 next day"],
])("%s, after the picks %s, is %s", (range, picks, result) => {
  let draft = openDraft([], { shift: shift(1, ...range.split("–")) });
  for (const [field, hour] of picks.split(", ").map((pick) => pick.split(" "))) {
    draft = (field === "Start" ? withStart : withEnd)(draft, hour * 60);
  }
  expect(formatShift(draft)).toBe(result);
});

test("the days alike have the period in Edit, and the same hours in Add", () => {
  const shifts = joinShifts([...WORKING_WEEK, period(3, "18:00", "20:00")]);
  expect(daysAlike(shifts, { shift: shifts[0] })).toEqual([1, 2, 3, 4, 5]);
  expect(daysAlike(shifts, { weekday: 1 })).toEqual([1, 2, 4, 5]);
});

test.each([
  [542, false, 540],
  [543, false, 545],
  [1439, false, 1435],
  [1439, true, 1440],
  [0, true, 1440],
])("the picked minute %d, as an end: %s, is %d", (minute, isEnd, step) => {
  expect(nearestStep(minute, isEnd)).toBe(step);
});

describe("copying a day", () => {
  const periods = [
    period(1, "13:00", "17:00"),
    MORNING,
    period(2, "07:00", "08:00"),
    period(2, "09:00", "12:00"),
    period(4, "07:00", "08:00"),
  ];

  test("replaces the chosen days, and leaves the rest", () => {
    expect(listed(after(periods, copyDayChange(joinShifts(periods), 1, [2, 3])))).toEqual([
      ...[1, 2, 3].flatMap((day) => [`${day} 09:00–12:00`, `${day} 13:00–17:00`]),
      "4 07:00–08:00",
    ]);
  });

  test("knows which hours it would remove", () => {
    const lost = (targets) =>
      weekDifference(periods, copyDayChange(joinShifts(periods), 1, targets)).removed;
    expect(lost([2, 3])).toEqual([shift(2, "07:00", "08:00")]);
    expect(lost([3])).toEqual([]);
  });
});
