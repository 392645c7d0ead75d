import { act, screen } from "@testing-library/react-native";
import { WORKING_WEEK, berlin, nights, nightsOn } from "../support/examples";
import { pass, pickDate, pickTime, remountApp, renderApp, tap } from "../support/renderApp";
import { eraseStorage, storedValue } from "../support/world";

let phone;

async function startWith(periods = WORKING_WEEK) {
  phone = await renderApp({ values: { periods } });
}

/** Confirms "Until a chosen time", after picking a `day` of January, a whole `hour`, both or neither. */
async function confirmUntil({ day, hour }, button = "Close now") {
  await tap(button);
  await tap("Until a chosen time", "radio");
  if (day) await pickDate("End date", `2027-01-${String(day).padStart(2, "0")}`);
  if (hour !== undefined) await pickTime("End time", hour, 0);
  await tap("Confirm");
  expect(screen.queryByText(/has passed/)).toBeNull();
}

async function travelTo(timeZone) {
  act(() => phone.setClock(phone.now(), timeZone));
  await pass(0);
}

const expectEnd = (time, offset = "+01:00") =>
  expect(storedValue("overrides").map(({ endsAt }) => new Date(endsAt))).toEqual([
    new Date(`2027-01-${time}${offset}`),
  ]);

test.each([
  ["Europe/London", { day: 25 }, "Z"],
  ["America/Los_Angeles", { day: 25, hour: 8 }, "-08:00"],
])("in %s, a date does not keep the time that the zone made of %j", async (zone, picks, offset) => {
  await startWith();
  await confirmUntil(picks);
  await travelTo(zone);
  await confirmUntil({ day: 20 });
  expectEnd("20T00:00", offset);
});

test.each([
  ["Close now", 26, 28, "28T01:00", nights([2, 3, 4, 5, 6], "17:30", "01:00")],
  ["Close now", 25, 20, "20T06:00", nightsOn(1, 2, 3, 4, 5)],
  ["Open now", 11, 10, "10T23:55", WORKING_WEEK],
])("%s, moved from day %d to %d, ends on %s", async (button, first, second, end, periods) => {
  await startWith(periods);
  await confirmUntil({ day: first }, button);
  await confirmUntil({ day: second }, button);
  expectEnd(end);
});

test.each([
  [{ day: 25 }, "12T17:00"],
  [{ day: 25, hour: 13 }, "12T17:00"],
  [{ day: 25, hour: 16 }, "12T16:00"],
])("at 15:00, moving %j to today ends later today", async (picks, end) => {
  await startWith();
  await confirmUntil(picks);
  jest.setSystemTime(berlin("2027-01-12T15:00"));
  await remountApp();
  await confirmUntil({ day: 12 });
  expectEnd(end);
});

test("a picked time stays through a move, a restart and a Confirm with no pick", async () => {
  await startWith();
  await confirmUntil({ day: 25, hour: 13 });
  await confirmUntil({ day: 26 });
  expectEnd("26T13:00");
  await remountApp();
  await confirmUntil({});
  expectEnd("26T13:00");
  await confirmUntil({ day: 27 });
  expectEnd("27T13:00");
});

test("a picked midnight stays too", async () => {
  await startWith(nightsOn(1, 2, 3, 4, 5));
  await confirmUntil({ day: 25, hour: 0 });
  await confirmUntil({ day: 20 });
  expectEnd("20T00:00");
});

test("a time that was picked and then left for another row is not kept", async () => {
  await startWith();
  await tap("Open now");
  await tap("Until a chosen time", "radio");
  await pickTime("End time", 9, 0);
  await tap("Until the next scheduled change", "radio");
  await tap("Confirm");
  expectEnd("05T09:00");
  await confirmUntil({ day: 10 }, "Open now");
  expectEnd("10T23:55");
});

test("an override that is restored from the copy keeps its end, and has no picked time", async () => {
  await startWith();
  await confirmUntil({ day: 25, hour: 13 });
  eraseStorage();
  await remountApp();
  expectEnd("25T13:00");
  await confirmUntil({ day: 26 });
  expectEnd("26T00:00");
});
