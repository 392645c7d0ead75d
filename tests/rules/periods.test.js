import { formatMinute, formatRange } from "../../src/rules/labels";
import {
  copyDay,
  draftProblem,
  lostByCopy,
  nearestStep,
  periodsOn,
  withDraft,
  withStart,
} from "../../src/rules/periods";
import { count, hours, period } from "../support/examples";

const MORNING = period(1, "09:00", "12:00");
const STEPS = "Choose times in 5-minute steps between 00:00 and 24:00.";

const editOf = ({ id, weekday }, start, end) => ({ ...hours([weekday], start, end), ids: [id] });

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
    [2, "10:00", "10:00", "The end must be after the start."],
    [7, "22:00", "06:00", null],
    [7, "22:00", "09:30", "Overlaps 09:00–12:00 on Monday"],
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
    expect(draftProblem(full.slice(1), hours([7, 1], "22:00", "00:30"))).toMatch(/^Monday is full/);
  });
});

test("saving replaces by id, and keeps the creation time", () => {
  const other = period(2, "10:00", "11:00");
  const moved = { ...editOf(MORNING, "09:00", "12:00"), weekdays: [3] };
  expect(withDraft([other, MORNING], moved, 9)).toEqual([
    other,
    { ...MORNING, weekday: 3, updatedAt: 9 },
  ]);
});

test("a night is two periods a day, however often it is saved", () => {
  const nights = hours([5, 7], "22:00", "06:00");
  const saved = withDraft(withDraft([], nights, 1), nights, 2);
  expect(saved.map((each) => `${each.weekday} ${formatRange(each)}`)).toEqual([
    "5 22:00–24:00",
    "6 00:00–06:00",
    "7 22:00–24:00",
    "1 00:00–06:00",
  ]);
  expect(new Set(saved.map(({ id }) => id)).size).toBe(4);
});

test.each([
  ["09:00", "12:00", 600, "10:00–12:00"],
  ["09:00", "12:00", 720, "12:00–15:00"],
  ["09:00", "12:00", 780, "13:00–16:00"],
  ["09:00", "17:00", 1320, "22:00–24:00"],
  ["09:00", "06:00", 1320, "22:00–06:00"],
])("moving the start of %s–%s to minute %d gives %s", (start, end, minute, range) => {
  expect(formatRange(withStart(hours([1], start, end), minute))).toBe(range);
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

  test("replaces the chosen days with new periods, and leaves the rest", () => {
    let id = 0;
    const copied = copyDay(periods, 1, [1, 2, 3], 9, () => `new ${(id += 1)}`);
    for (const weekday of [1, 2, 3]) {
      expect(periodsOn(copied, weekday).map(formatRange)).toEqual(["09:00–12:00", "13:00–17:00"]);
    }
    expect(periodsOn(copied, 1)[0]).toBe(MORNING);
    expect(periodsOn(copied, 2)[0]).toMatchObject({ id: "new 1", createdAt: 9, updatedAt: 9 });
    expect(periodsOn(copied, 4)).toEqual([periods[4]]);
    expect(new Set(copied.map((each) => each.id)).size).toBe(7);
  });

  test("knows which hours it would remove", () => {
    expect(lostByCopy(periods, 1, [2, 3])).toEqual([periods[2]]);
    expect(lostByCopy(periods, 1, [3])).toEqual([]);
  });
});
