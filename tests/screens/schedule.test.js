import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { WORKING_WEEK, nightsOn, period } from "../support/examples";
import { pass, pickTime, renderApp, sees, tap } from "../support/renderApp";
import { failOn, storeText, storedValue, world } from "../support/world";

const stored = () =>
  storedValue("periods").map((each) => `${each.weekday} ${each.startMinute}-${each.endMinute}`);

async function openSchedule(values) {
  await renderApp({ values });
  await tap(/^Schedule/);
}

test("a period is edited with Android's picker, and can end at 24:00", async () => {
  await openSchedule();
  await tap("Monday 09:00–17:00");
  await pickTime("Start", 0, 2);
  await pickTime("End", 0, 0);
  const options = DateTimePickerAndroid.open.mock.lastCall[0];
  // No display, steps or 24-hour setting: it is the phone's own picker.
  expect(options).toEqual({
    mode: "time",
    timeZoneName: "UTC",
    value: new Date("1970-01-01T17:00Z"),
    onChange: expect.any(Function),
  });
  act(() => options.onChange({ type: "dismissed" }, options.value));

  await tap("Friday", "checkbox");
  await tap("Monday", "checkbox");
  await sees("Save removes 09:00–17:00 from Monday.");
  await tap("Save");
  await sees("00:00–24:00");
  expect(stored()).toEqual(["5 0-1440"]);
});

test("a double tap on Save adds one period", async () => {
  await openSchedule();
  await tap("Add hours on Tuesday");
  const save = screen.getByRole("button", { name: "Save" });
  fireEvent.press(save);
  fireEvent.press(save);
  await pass(0);
  expect(stored()).toEqual(["1 540-1020", "2 540-1020"]);
  expect(screen.queryByText(/Overlaps/)).toBeNull();
});

test("deleting one period asks first only when it is the last", async () => {
  await openSchedule({ periods: [period(1, "09:00", "12:00"), period(2, "09:00", "12:00")] });
  await tap("Monday 09:00–12:00");
  await tap("Delete");
  await tap("Tuesday 09:00–12:00");
  await tap("Delete");
  await tap("Keep these hours");
  expect(stored()).toEqual(["2 540-720"]);
  await tap("Delete");
  await tap("Delete them");
  await sees("No hours set — work line always closed");
  expect(stored()).toEqual([]);
});

test("copying a day asks before it removes hours, and copies to all days or none", async () => {
  await openSchedule({ periods: [period(1, "09:00", "12:00"), period(2, "10:00", "13:00")] });
  await tap("Copy day to… (Monday)");
  await tap(/Tuesday/, "checkbox");
  await tap(/Sunday/, "checkbox");
  await tap("Copy");
  await sees("This removes 12:00–13:00 from Tuesday.");
  await tap("Cancel");
  expect(stored()).toEqual(["1 540-720", "2 600-780"]);
  await tap("Copy");
  await tap("Replace");
  expect(stored()).toEqual(["1 540-720", "2 540-720", "7 540-720"]);
});

test("ticking another day in Edit adds it, and Delete takes the ticked days", async () => {
  await openSchedule({ periods: [period(1, "09:00", "17:00"), period(5, "09:00", "17:00")] });
  await tap("Friday 09:00–17:00");
  await tap("Saturday", "checkbox");
  await tap("Save");
  expect(stored()).toEqual(["1 540-1020", "5 540-1020", "6 540-1020"]);

  await tap("Monday 09:00–17:00");
  await tap("Friday", "checkbox");
  await tap("Monday", "checkbox");
  await sees("Delete removes 09:00–17:00 from Friday.");
  await tap("Delete");
  expect(stored()).toEqual(["1 540-1020", "6 540-1020"]);
});

test("a night is listed on its first day, and deleted whole", async () => {
  await openSchedule({ periods: [...nightsOn(7), period(3, "09:00", "12:00")] });
  await sees("Sunday night runs until 06:00");
  expect(screen.queryByRole("button", { name: /^(Monday 00|Copy day to… \(Monday)/ })).toBeNull();
  await tap("Sunday 22:00–06:00 next day");
  await tap("Delete");
  expect(stored()).toEqual(["3 540-720"]);
});

test("a night of 16 hours or more is saved only after a question", async () => {
  await openSchedule({ periods: [] });
  await tap("Add hours on Saturday");
  await pickTime("End", 5, 30);
  await tap("Save");
  await sees("Save a night of 20 hours 30 minutes?");
  await tap("Check the times");
  expect(stored()).toEqual([]);
  await tap("Save");
  await tap("Save the night");
  expect(stored()).toEqual(["6 540-1440", "7 0-330"]);
});

test("unticking the first day leaves it alone when no other day gains its hours", async () => {
  await openSchedule({ periods: WORKING_WEEK });
  await tap("Monday 09:00–17:00");
  await tap("Tick all 5 days with these hours");
  await tap("Monday", "checkbox");
  await pickTime("End", 16, 0);
  await sees("Save removes 16:00–17:00 from Tuesday to Friday.");
  await tap("Save");
  expect(stored()).toEqual(["1 540-1020", ...[2, 3, 4, 5].map((day) => `${day} 540-960`)]);
});

test("two periods that come to meet as a long night are named, and asked about", async () => {
  await openSchedule({ periods: [period(5, "18:00", "24:00"), period(6, "00:00", "24:00")] });
  await tap("Saturday 00:00–24:00");
  await pickTime("End", 14, 0);
  await sees(
    "Save removes 14:00–24:00 from Saturday. This makes one night of 18:00–14:00 next day, starting on Friday.",
  );
  await tap("Save");
  await sees("Save a night of 20 hours?");
  await tap("Save the night");
  expect(stored()).toEqual(["5 1080-1440", "6 0-840"]);
});

test("copying over a night names the morning that goes with it", async () => {
  const periods = [
    period(1, "09:00", "17:00"),
    period(5, "18:00", "24:00"),
    period(6, "00:00", "14:00"),
  ];
  await openSchedule({ periods });
  await tap("Copy day to… (Monday)");
  await tap("Friday", "checkbox");
  await tap("Copy");
  await sees("This removes the night of 18:00–14:00 from Friday into Saturday.");
});

test("a copy that meets the next morning as a long night asks, and removes nothing", async () => {
  await openSchedule({ periods: [period(1, "18:00", "24:00"), period(6, "00:00", "10:00")] });
  await tap("Copy day to… (Monday)");
  await tap("Friday", "checkbox");
  await sees(/^This makes one night of 18:00–10:00 next day/);
  await tap("Copy");
  await sees("Save a night of 16 hours?");
  await tap("Save the night");
  expect(stored()).toEqual(["1 1080-1440", "6 0-600", "5 1080-1440"]);
});

test("nights that move a day earlier warn of the one that goes", async () => {
  await openSchedule({ periods: nightsOn(1, 2, 3, 4, 5) });
  await tap("Monday 22:00–06:00 next day");
  await tap("Tick all 5 days with these hours");
  await pickTime("End", 8, 0);
  expect(screen.queryByText(/Save removes/)).toBeNull();
  await pickTime("Start", 0, 0);
  await sees(
    "Save removes 22:00–24:00 from Monday to Thursday, and the night of 22:00–06:00 from Friday into Saturday.",
  );
});

test("deleting from several days asks first", async () => {
  await openSchedule({ periods: [...WORKING_WEEK, period(6, "10:00", "12:00")] });
  await tap("Monday 09:00–17:00");
  await tap("Tick all 5 days with these hours");
  await tap("Delete");
  await sees("This removes 09:00–17:00 from Monday to Friday.");
  await tap("Keep these hours");
  expect(stored()).toHaveLength(6);
  await tap("Delete");
  await tap("Delete them");
  expect(stored()).toEqual(["6 600-720"]);
});

test.each([
  ["the editor", "Save", "Monday 09:00–17:00"],
  ["Copy", "Copy", "Copy day to… (Monday)"],
])("after one failed read, %s saves at the next try", async (_, button, opener) => {
  await openSchedule();
  await tap(opener);
  await tap(/Tuesday/, "checkbox");
  failOn("getItem periods");
  await tap(button);
  await sees(/schedule could not be read/);
  expect(screen.queryByText(/changed or deleted/)).toBeNull();
  failOn();
  await tap(button);
  expect(stored()).toEqual(["1 540-1020", "2 540-1020"]);
});

test("hours reopened during a slow save cannot undo it", async () => {
  await openSchedule();
  await tap("Monday 09:00–17:00");
  await pickTime("End", 12, 0);
  world.takes["setItem periods"] = 3000;
  await tap("Save");
  await tap("Back");
  await tap("Monday 09:00–17:00");
  await tap("Save");
  await pass(7000);
  await sees(/changed or deleted since you opened them/);
  expect(stored()).toEqual(["1 540-720"]);
});

test("an unreadable schedule is not shown as seven days without hours", async () => {
  await renderApp({ before: () => storeText("periods", "{") });
  await sees("Could not be read");
  await tap(/^Schedule/);
  await sees(/Could not read: schedule/);
  expect(screen.queryByText("No hours")).toBeNull();
});

test.each([
  ["Today 09:00–12:00, 13:00–17:00", [period(1, "09:00", "12:00"), period(1, "13:00", "17:00")]],
  ["Today until 06:00, 22:00–06:00 next day", nightsOn(7, 1)],
  ["No hours today", [period(2, "09:00", "12:00")]],
])("Home's Schedule row says: %s", async (hours, periods) => {
  await renderApp({ values: { periods } });
  await sees(hours);
});
