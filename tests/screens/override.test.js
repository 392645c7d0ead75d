import { act, screen } from "@testing-library/react-native";
import { HOUR, MINUTE } from "../../src/rules/time/clock";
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

const endRow = (name) => screen.getByRole("radio", { name });

async function closeUntilChosen(options) {
  await renderApp(options);
  await tap("Close now");
  await tap("Until a chosen time", "radio");
}

test("the usual override takes two taps, and can be cancelled", async () => {
  await renderApp();
  await tap("Open now");
  await sees("Work calls ring until Mon 11 Jan 17:00.");
  expect(endRow("Until the next scheduled change")).toHaveTextContent(/Mon 11 Jan 09:00/);
  expect(endRow("For 1 hour")).toHaveTextContent(/19:00/);
  await tap("Confirm");
  expectStatus(/Override.*Open.*Closes Mon 11 Jan at 17:00/);
  await tap("Cancel override");
  expectStatus(/Schedule.*Closed/);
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

test("an hour's closing is never shown to end before it does", async () => {
  await renderApp({ values: { periods: [period(1, "17:00", "22:00")] } });
  await tap("Close now");
  await tap("For 1 hour", "radio");
  await pass(40_000);
  await sees("Work calls are rejected until 19:01.");
  await tap("Confirm");
  expectStatus(/Opens at 19:01/);
  expect(storedValue("overrides")[0].endsAt).toBe(monday("19:00:40"));
});

test("a holiday ends at the start of its date, unless a time is picked", async () => {
  await closeUntilChosen();
  await pickDate("End date", "2027-01-25");
  await sees("Work calls are rejected until Mon 25 Jan 09:00.");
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

test("a chosen time that has passed is labelled tomorrow, and a failed save keeps the sheet", async () => {
  await closeUntilChosen();
  await pickTime("End time", 18, 0);
  expect(endRow("Until a chosen time")).toHaveTextContent(/tomorrow 18:00/);
  failOn("publishCopy");
  await tap("Confirm");
  await sees(/Could not save, so nothing was changed/);
  expect(storedValue("overrides")).toEqual([]);
  await tap("For 1 hour", "radio");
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
  await sees(/^Your “Open now” starts at 18:00 and ends at 19:00/);
  await tap("Cancel override");
  expect(storedValue("overrides")).toEqual([]);
});

test("with screening off, neither the sheet, the toast nor Home says closed", async () => {
  await renderApp({ state: { roleHeld: false }, values: { periods: [] } });
  const claims = () => screen.queryAllByText(/closed|are rejected/i);
  await tap("Close now");
  await sees("Every call rings for now. Call screening is off.");
  expect(claims()).toEqual([]);
  await tap("Confirm");
  await sees("Cancel override");
  expect(screen.getAllByText("Every call rings")).toHaveLength(2);
  expect(claims()).toEqual([]);
});

test("two taps during a holiday only pause it, and each override has its own Cancel", async () => {
  const holiday = override("closed", berlin("2027-01-25T00:00"));
  await renderApp({ values: { overrides: [holiday] } });
  await tap("Open now");
  expect(endRow("For 1 hour")).toBeChecked();
  await sees(/^It pauses your “Close now”/);
  await tap("Confirm");
  expect(screen.getAllByTestId("override")).toHaveLength(2);
  await tap("Cancel override: “Close now” until Mon 25 Jan 00:00");
  expect(storedValue("overrides")).toMatchObject([{ mode: "open", endKind: "oneHour" }]);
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
