import { screen } from "@testing-library/react-native";
import { WORKING_WEEK, nights, nightsOn, period } from "../support/examples";
import { openFromHome, pickTime, sees, tap } from "../support/renderApp";

const openSchedule = (...periods) =>
  openFromHome("Schedule", { values: { periods: periods.flat() } });

async function copyMondayTo(...days) {
  await tap("Copy day to… (Monday)");
  for (const day of days) await tap(day, "checkbox");
}

test.each([
  ["09:00–17:00", "09:00–16:30", WORKING_WEEK, "16:30–17:00 from Monday to Friday"],
  [
    "23:00–07:00 next day",
    "06:00–14:00",
    nights([1, 2, 3, 4, 5], "23:00", "07:00"),
    "the nights of 23:00–06:00 that start on Monday to Thursday, and the night of 23:00–07:00 from Friday into Saturday",
  ],
  [
    "19:30–08:00 next day",
    "07:30–20:00",
    nights([1, 2, 3, 4, 5], "19:30", "08:00"),
    "the nights of 20:00–07:30 that start on Monday to Thursday, and the night of 20:00–08:00 from Friday into Saturday",
  ],
  [
    "20:00–06:00 next day",
    "13:00–21:00",
    nights([1, 2, 3, 4, 5], "20:00", "06:00"),
    "the nights of 21:00–06:00 that start on Monday to Friday",
  ],
])("changing a week of %s to %s warns of all that closes", async (old, fresh, periods, closes) => {
  await openSchedule(periods);
  await tap(`Monday ${old}`);
  await tap("Tick all 5 days with these hours");
  const [start, end] = fresh.split("–").map((time) => time.split(":").map(Number));
  await pickTime("Start", ...start);
  await pickTime("End", ...end);
  expect(screen.getByRole("alert")).toHaveTextContent(`Save removes ${closes}.`);
});

test.each([
  [22, 0, "the night of 22:00–08:00 from Thursday into Friday"],
  [0, 30, "00:30–08:00 from Friday"],
])("ending a night at %d:%d warns of its morning", async (hour, minute, closes) => {
  await openSchedule(nights([4], "18:00", "08:00"));
  await tap("Thursday 18:00–08:00 next day");
  await pickTime("End", hour, minute);
  expect(screen.getByRole("alert")).toHaveTextContent(`Save removes ${closes}.`);
});

test("hours that move to another day are said to go once, in the warning", async () => {
  await openSchedule(period(1, "09:00", "17:00"));
  await tap("Monday 09:00–17:00");
  for (const day of ["Tuesday", "Monday"]) await tap(day, "checkbox");
  expect(screen.getByRole("alert")).toHaveTextContent("Save removes 09:00–17:00 from Monday.");
  expect(screen.getAllByText(/Save removes/)).toHaveLength(1);
});

test("a morning that becomes part of a night is not said to go", async () => {
  await openSchedule(period(2, "00:00", "06:00"));
  await tap("Tuesday 00:00–06:00");
  for (const day of ["Monday", "Tuesday"]) await tap(day, "checkbox");
  await pickTime("End", 7, 0);
  await pickTime("Start", 22, 0);
  await sees("Save adds 22:00–07:00 next day, starting on Monday.");
  expect(screen.queryByText(/Save removes/)).toBeNull();
});

test("copying a longer night over a shorter one asks nothing", async () => {
  await openSchedule(nights([1], "22:00", "07:00"), nightsOn(3));
  await copyMondayTo("Wednesday");
  await tap("Copy");
  expect(screen.queryByText("Replace existing hours?")).toBeNull();
  await sees("Wednesday night runs until 07:00");
});

test("copying a shorter day names only the minutes that close", async () => {
  await openSchedule(period(1, "10:00", "16:00"), period(2, "09:00", "17:00"));
  await copyMondayTo("Tuesday");
  await tap("Copy");
  await sees("This removes 09:00–10:00, 16:00–17:00 from Tuesday.");
});

test.each([
  ["the only hours", []],
  ["beside other hours", period(7, "09:00", "12:00")],
])("five nights that are deleted or replaced are named whole, %s", async (_, others) => {
  const named = "the nights of 22:00–06:00 that start on Monday to Friday.";
  await openSchedule(nightsOn(1, 2, 3, 4, 5), others);
  await tap("Monday 22:00–06:00 next day");
  await tap("Tick all 5 days with these hours");
  await pickTime("Start", 9, 0);
  await pickTime("End", 17, 0);
  await sees(`Save removes ${named}`);
  await tap("Delete");
  await sees(new RegExp(`^This removes ${named}`));
});

test("a copy that makes two nights says two", async () => {
  await openSchedule(
    period(1, "18:00", "24:00"),
    period(4, "00:00", "08:00"),
    period(6, "00:00", "08:00"),
  );
  await copyMondayTo("Wednesday", "Friday");
  await sees("This makes two nights of 18:00–08:00 next day, starting on Wednesday and Friday.");
});

test.each([
  [["Tuesday", "Wednesday", "Thursday", "Friday"], "four nights", "Monday to Thursday"],
  [["Wednesday", "Thursday"], "one night", "Wednesday"],
])("copies to %j that meet each other make %s", async (days, counted, starts) => {
  await openSchedule(period(1, "00:00", "06:00"), period(1, "22:00", "24:00"));
  await copyMondayTo(...days);
  expect(screen.getByRole("alert")).toHaveTextContent(
    `This makes ${counted} of 22:00–06:00 next day, starting on ${starts}.`,
  );
});

test("Copy day says of each day what Schedule does", async () => {
  await openSchedule(nights([4, 6], "16:00", "08:00"), period(7, "10:00", "12:00"));
  await tap("Copy day to… (Thursday)");
  for (const [name, hours] of [
    ["Monday", "No hours"],
    ["Friday", "Thursday night runs until 08:00"],
    ["Saturday", "16:00–08:00 next day"],
    ["Sunday", "Saturday night runs until 08:00 10:00–12:00"],
  ]) {
    expect(screen.getByRole("checkbox", { name })).toHaveTextContent(name + hours);
  }
});

test("the editor says when Save changes nothing", async () => {
  await openSchedule(WORKING_WEEK);
  await tap("Monday 09:00–17:00");
  for (const day of ["Tuesday", "Monday"]) await tap(day, "checkbox");
  expect(screen.getByText(/^Save \w/)).toHaveTextContent("Save changes nothing.");
  await pickTime("End", 18, 0);
  expect(screen.getByText(/^Save \w/)).toHaveTextContent(/to 09:00–18:00 on Tuesday/);
});
