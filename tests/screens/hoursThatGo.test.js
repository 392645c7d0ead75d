import { screen } from "@testing-library/react-native";
import { nights, nightsOn, period } from "../support/examples";
import { openFromHome, pickTime, sees, tap } from "../support/renderApp";

const openSchedule = (...periods) =>
  openFromHome("Schedule", { values: { periods: periods.flat() } });

async function copyMondayTo(...days) {
  await tap("Copy day to… (Monday)");
  for (const day of days) await tap(day, "checkbox");
}

test("shortening an evening warns of the morning that goes with it", async () => {
  await openSchedule(nights([4], "18:00", "08:00"));
  await tap("Thursday 18:00–08:00 next day");
  await pickTime("End", 22, 0);
  await sees("Friday loses 00:00–08:00.");
});

test("a morning that becomes part of a night is not said to go", async () => {
  await openSchedule(period(2, "00:00", "06:00"));
  await tap("Tuesday 00:00–06:00");
  for (const day of ["Monday", "Tuesday"]) await tap(day, "checkbox");
  await pickTime("End", 7, 0);
  await pickTime("Start", 22, 0);
  await sees("Save adds 22:00–07:00 next day, starting on Monday.");
  expect(screen.queryByText(/Save removes|lose/)).toBeNull();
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
])("five nights that are deleted or lost are named whole, %s", async (_, others) => {
  const named = "the nights of 22:00–06:00 that start on Monday to Friday.";
  await openSchedule(nightsOn(1, 2, 3, 4, 5), others);
  await tap("Monday 22:00–06:00 next day");
  await tap("Tick all 5 days with these hours");
  await pickTime("Start", 9, 0);
  await pickTime("End", 17, 0);
  await sees(`You lose ${named}`);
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
