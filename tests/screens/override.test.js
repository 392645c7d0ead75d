import { act, screen } from "@testing-library/react-native";
import { DAY, HOUR, MINUTE } from "../../src/rules/time/clock";
import { berlin, monday, override, period } from "../support/examples";
import {
  daysOffered,
  expectStatus,
  pass,
  pickDate,
  pickTime,
  renderApp,
  sees,
  tap,
} from "../support/renderApp";
import { failOn, storedValue } from "../support/world";

const HOLIDAY = override("closed", berlin("2027-01-25T00:00"));

const endRow = (name) => screen.getByRole("radio", { name });

async function closeUntilChosen(options) {
  await renderApp(options);
  await tap("Close now");
  await tap("Until a chosen time", "radio");
}

test("no end is ticked, so the usual override takes three taps, and it can be cancelled", async () => {
  await renderApp();
  await tap("Open now");
  const ends = screen.getAllByRole("radio", { name: /^(For|Until)/ });
  expect(ends.map(({ props }) => props.accessibilityState.checked)).toEqual(Array(5).fill(false));
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  expect(endRow("For the rest of the day")).toHaveTextContent(/Closes at midnight tonight/);

  await tap("For the rest of the day", "radio");
  await tap("Confirm");
  expectStatus(/Override.*Open.*Closes at midnight tonight/);
  await sees("Open until midnight tonight");
  await tap(/^Cancel override/);
  expectStatus(/Schedule.*Closed/);
});

test("an end that would alter no call says so, and cannot be ticked", async () => {
  await renderApp();
  await tap("Open now");
  await tap("For 1 hour", "radio");
  await tap("Close", "radio");
  expect(endRow("For 1 hour")).toHaveTextContent(/Already closed/);
  expect(endRow("For 1 hour")).toBeDisabled();
  expect(endRow("For 1 hour")).not.toBeChecked();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("an hour's override ends on the second, and is then deleted", async () => {
  await renderApp();
  await pass(20_000);
  await tap("Open now");
  await tap("For 1 hour", "radio");
  await tap("Confirm");
  await pass(HOUR - 1);
  expectStatus(/Override.*Open/);
  await pass(2);
  expectStatus(/Schedule.*Closed/);
  expect(storedValue("overrides")).toEqual([]);
});

test("an hour from 18:00 reads 19:00, and is counted from Confirm", async () => {
  await renderApp({ values: { periods: [period(1, "17:00", "22:00")] } });
  await tap("Close now");
  await tap("For 1 hour", "radio");
  await pass(40_000);
  expect(endRow("For 1 hour")).toHaveTextContent(/Opens at 19:00/);
  await tap("Confirm");
  expectStatus(/Opens at 19:00/);
  expect(storedValue("overrides")[0].endsAt).toBe(monday("19:00:40"));
});

test("a holiday ends at the start of its date, unless a time is picked", async () => {
  await closeUntilChosen();
  await pickDate("End date", "2027-01-25");
  await sees("Opens Mon 25 Jan at 09:00");
  await pickTime("End time", 13, 0);
  await tap("Confirm");
  expect(storedValue("overrides")[0].endsAt).toBe(berlin("2027-01-25T13:00"));
});

test.each([
  ["2027-01-03", /has passed/],
  ["2028-01-05", /up to a year ahead/],
])("the date %s is refused", async (date, message) => {
  await closeUntilChosen();
  await pickDate("End date", date);
  await tap("Confirm");
  expect(screen.getAllByText(message)).toHaveLength(1);
  expect(storedValue("overrides")).toEqual([]);
});

test("a chosen time that has passed means tomorrow, and a failed save keeps the sheet", async () => {
  await closeUntilChosen();
  await pickTime("End time", 18, 0);
  await sees("Tue 5 Jan");
  failOn("publishCopy");
  await tap("Confirm");
  await sees(/Could not save, so nothing was changed/);
  expect(storedValue("overrides")).toEqual([]);
  await tap("Until cancelled", "radio");
  expect(screen.queryByText(/Could not save/)).toBeNull();
});

test.each([
  ["Until a chosen time", () => pickTime("End time", 18, 5)],
  ["Until the next scheduled change", () => {}],
])("an end that passes with the sheet open does not roll on: %s", async (end, pick) => {
  await renderApp({ values: { periods: [period(1, "09:00", "18:05")] } });
  await tap("Close now");
  await tap(end, "radio");
  await pick();
  await pass(5 * MINUTE + 100);
  await tap("Confirm");
  await sees(/has passed/);
  expect(storedValue("overrides")).toEqual([]);
});

test("with the clock set before its start, an override is still shown and can be cancelled", async () => {
  const phone = await renderApp();
  await tap("Open now");
  await tap("For 1 hour", "radio");
  await tap("Confirm");
  jest.setSystemTime(monday("17:30"));
  act(() => phone.emit("onChange"));
  await pass(0);
  expectStatus(/Schedule.*Closed.*Opens at 18:00/);
  expect(screen.getByTestId("override")).toHaveTextContent(/^Open until 19:00Paused/);
  await tap(/^Cancel override/);
  expect(storedValue("overrides")).toEqual([]);
});

test("with screening off, the sheet and the toast do not say closed, and Home shows the override paused", async () => {
  await renderApp({ state: { roleHeld: false }, values: { periods: [] } });
  const claims = () => screen.queryAllByText(/closed|are rejected/i);
  await tap("Close now");
  await sees("Every call rings for now. Call screening is off.");
  expect(claims()).toEqual([]);
  await tap("For 1 hour", "radio");
  await tap("Confirm");
  expect(screen.getAllByText("Every call rings")).toHaveLength(2);
  expect(screen.getByTestId("override")).toHaveTextContent(/^Closed until 19:00Paused/);
  expect(claims()).toHaveLength(1);
});

test("an opening during a holiday only pauses it, and each override has its own Cancel", async () => {
  await renderApp({ values: { overrides: [HOLIDAY] } });
  await tap("Open now");
  await tap("Until cancelled", "radio");
  expect(endRow("Until cancelled")).toHaveTextContent(/Ends “Closed until Mon 25 Jan”/);
  await tap("Until the next scheduled change", "radio");
  expect(screen.queryByText(/^Ends “/)).toBeNull();
  await tap("Confirm");
  expect(screen.getAllByTestId("override")[1]).toHaveTextContent(/^Closed until Mon 25 JanPaused/);
  await tap("Cancel override: Closed until Mon 25 Jan");
  await tap("End it now");
  expect(storedValue("overrides")).toMatchObject([{ mode: "open", endKind: "nextChange" }]);
});

test.each([
  ["24 hours away", monday("18:00") + DAY, false],
  ["over 24 hours away", monday("18:01") + DAY, true],
  ["no date", null, false],
])("cancelling an override whose end is %s", async (_, endsAt, asks) => {
  await renderApp({ values: { overrides: [override("open", endsAt)] } });
  await tap(/^Cancel override/);
  expect(screen.queryByText(/^Cancel “Open until .*”\?$/) !== null).toBe(asks);
  expect(storedValue("overrides")).toHaveLength(asks ? 1 : 0);
});

test("a chosen time starts at a holiday's end, and moves it", async () => {
  await closeUntilChosen({ values: { overrides: [HOLIDAY] } });
  await sees("Mon 25 Jan");
  await pickDate("End date", "2027-01-18");
  await tap("Confirm");
  expect(storedValue("overrides")).toMatchObject([{ endsAt: berlin("2027-01-18T00:00") }]);
});

test("closed for the rest of the day, a chosen time shows today from the start", async () => {
  const overrides = [override("closed", berlin("2027-01-05T00:00"))];
  await closeUntilChosen({ values: { overrides } });
  expect(screen.getByRole("button", { name: "End date, Mon 4 Jan" })).toBeOnTheScreen();
  await pickTime("End time", 21, 0);
  await tap("Confirm");
  expect(storedValue("overrides")).toMatchObject([{ endsAt: monday("21:00") }]);
});

test("picking today does not leave a time that has passed", async () => {
  await closeUntilChosen();
  await pickTime("End time", 9, 0);
  await pickDate("End date", "2027-01-04");
  await tap("Confirm");
  expect(storedValue("overrides")).toMatchObject([{ endsAt: monday("20:00") }]);
});

test("open until Monday lasts until Monday's opening", async () => {
  await renderApp();
  await tap("Open now");
  await tap("Until a chosen time", "radio");
  await pickDate("End date", "2027-01-11");
  await tap("Confirm");
  expect(storedValue("overrides")[0].endsAt).toBe(berlin("2027-01-11T09:00"));
});

test.each([
  ["America/Los_Angeles", "2027-01-04", "2028-01-04"],
  ["Europe/Berlin", "2027-01-04", "2028-01-04"],
  ["Pacific/Kiritimati", "2027-01-05", "2028-01-05"],
  ["Pacific/Pago_Pago", "2027-01-04", "2028-01-04"],
])("in %s the date picker offers %s to %s, and gives the day picked", async (timeZone, ...days) => {
  await closeUntilChosen({ state: { timeZone } });
  await pickDate("End date", "2027-07-25");
  expect(await daysOffered()).toEqual(days);
  await sees("Sun 25 Jul");
});
