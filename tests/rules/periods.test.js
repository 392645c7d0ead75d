import { formatMinute, formatRange } from "../../src/rules/labels";
import {
  copyDay,
  lostByCopy,
  periodProblem,
  periodsOn,
  suggestTimes,
  withPeriod,
  withoutPeriod,
} from "../../src/rules/periods";
import { count, period } from "../support/examples";

const MORNING = period(1, "09:00", "12:00");
const STEPS = "Choose times in 5-minute steps between 00:00 and 24:00.";

const draft = (...args) => ({ ...period(...args), id: undefined });

describe("validation", () => {
  test.each([
    [1, "11:00", "13:00", "Overlaps 09:00–12:00"],
    [1, "08:00", "09:05", "Overlaps 09:00–12:00"],
    [1, "10:00", "10:30", "Overlaps 09:00–12:00"],
    [1, "00:00", "24:00", "Overlaps 09:00–12:00"],
    [1, "12:00", "13:00", null],
    [1, "08:00", "09:00", null],
    [2, "00:00", "24:00", null],
    [2, "00:00", "00:05", null],
    [2, "23:55", "24:00", null],
    [2, "10:00", "10:00", "The end must be after the start."],
    [
      7,
      "22:00",
      "06:00",
      "The end must be after the start. A period cannot cross midnight: add 22:00–24:00 on Sunday and 00:00–06:00 on Monday.",
    ],
    [2, "10:01", "11:00", STEPS],
    [2, "10:00", "11:01", STEPS],
    [2, "24:00", "24:00", STEPS],
    [2, "10:00", "24:05", STEPS],
    [2, "10:00", "00:00", STEPS],
    [0, "10:00", "11:00", "Choose a day."],
    [8, "10:00", "11:00", "Choose a day."],
  ])("day %d, %s to %s: %s", (weekday, start, end, problem) => {
    expect(periodProblem([MORNING], draft(weekday, start, end))).toBe(problem);
  });

  test("a period never overlaps itself", () => {
    expect(periodProblem([MORNING], { ...MORNING, endMinute: 780 })).toBeNull();
  });

  test("a day takes twelve periods, each of which can still be edited", () => {
    const full = count(12).map((hour) =>
      period(1, formatMinute(hour * 60), formatMinute(hour * 60 + 30)),
    );
    expect(periodProblem(full.slice(1), draft(1, "20:00", "21:00"))).toBeNull();
    expect(periodProblem(full, draft(1, "20:00", "21:00"))).toBe("A day holds at most 12 periods.");
    expect(periodProblem(full, { ...full[0], endMinute: 45 })).toBeNull();
  });
});

test("saving adds or replaces by id, and keeps the creation time", () => {
  const other = { ...period(2, "10:00", "11:00"), createdAt: 5, updatedAt: 5 };
  expect(withPeriod([MORNING], other, 5)).toEqual([MORNING, other]);
  expect(withPeriod([other, MORNING], { ...MORNING, weekday: 3 }, 9)).toEqual([
    other,
    { ...MORNING, weekday: 3, updatedAt: 9 },
  ]);
  expect(withoutPeriod([MORNING, other], MORNING.id)).toEqual([other]);
});

test.each([
  [[], "09:00–17:00"],
  [[period(1, "06:00", "07:00")], "09:00–17:00"],
  [[period(1, "18:00", "19:00"), MORNING, period(1, "06:00", "07:00")], "19:00–20:00"],
  [[period(1, "09:00", "23:30")], "23:30–24:00"],
  [[period(1, "09:00", "24:00")], "23:55–24:00"],
])("suggested times %#", (periods, range) => {
  expect(formatRange(suggestTimes(periods, 1))).toBe(range);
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
