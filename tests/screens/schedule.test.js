import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { period } from "../support/examples";
import { pass, pickTime, renderApp, sees, tap } from "../support/renderApp";
import { storedValue } from "../support/world";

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

  await tap("Friday", "radio");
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
});

test("only deleting the last period asks first", async () => {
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
  await openSchedule({ periods: [period(1, "09:00", "12:00"), period(2, "10:00", "11:00")] });
  await tap("Copy day to… (Monday)");
  await tap(/Tuesday/, "checkbox");
  await tap(/Sunday/, "checkbox");
  await tap("Copy");
  await sees("This removes the hours now set for Tuesday.");
  await tap("Cancel");
  expect(stored()).toEqual(["1 540-720", "2 600-660"]);
  await tap("Copy");
  await tap("Replace");
  expect(stored()).toEqual(["1 540-720", "2 540-720", "7 540-720"]);
});
