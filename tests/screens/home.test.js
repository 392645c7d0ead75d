import { act, screen } from "@testing-library/react-native";
import { HOUR, MINUTE } from "../../src/rules/time";
import { period } from "../support/examples";
import { moveApp, pass, pickTime, renderApp, sees, tap } from "../support/renderApp";
import { failOn, storeText, storedText, storedValue, world } from "../support/world";

const expectStatus = (pattern) => expect(screen.getByTestId("status")).toHaveTextContent(pattern);

test("Home changes by itself when the schedule does", async () => {
  await renderApp({ values: { periods: [period(1, "18:05", "20:00")] } });
  await pass(5 * MINUTE - 1);
  expectStatus(/Schedule.*Closed.*Opens at 18:05.*Business.*eSIM/);
  await pass(2);
  expectStatus(/Schedule.*Open.*Closes at 20:00/);
});

test("the usual override takes two taps, and can be cancelled", async () => {
  await renderApp();
  await tap("Open now");
  await sees("Override: open until Mon 11 Jan 09:00");
  await tap("Confirm");
  expectStatus(/Override.*Open.*Closes Mon 11 Jan 17:00/);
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
  expect(storedValue("override")).toBeNull();
});

test("a chosen time that has passed is labelled tomorrow, and a failed save keeps the sheet", async () => {
  await renderApp();
  await tap("Close now");
  await tap("Until a chosen time", "radio");
  await pickTime("End time", 18, 0);
  await sees("Override: closed until tomorrow 18:00");
  failOn("publishCopy");
  await tap("Confirm");
  await sees(/Could not save, so nothing was changed/);
  expect(storedValue("override")).toBeNull();
});

test("Home follows the phone's zone and not JavaScript's, without a resume", async () => {
  const phone = await renderApp();
  act(() => phone.setClock(phone.now(), "America/New_York"));
  await pass(0);
  expectStatus(/Open.*Closes at 17:00/);
});

test("in the background the app does nothing, and on resume it sees what changed", async () => {
  const phone = await renderApp();
  await moveApp("background");
  const steps = [];
  world.fails = (name) => void steps.push(name);
  await phone.ring(2, null);
  await pass(HOUR);
  expect(steps).toEqual([]);

  phone.change({ phonePermission: false });
  await moveApp("active");
  expectStatus(/Fail-safe.*Open.*The phone permission is off/);
  await sees("Needs fixing");
});

test("without contacts, Home says that saved contacts still ring", async () => {
  await renderApp({ state: { contactsPermission: false } });
  expectStatus(/Closed/);
  await sees(/Saved contacts still ring/);
});

test("a phone too slow to list its SIMs is shown as Fail-safe", async () => {
  await renderApp({ state: { fault: "delay" } });
  await pass(2000);
  expectStatus(/Fail-safe.*did not list its SIMs/);
});

test("unreadable data is discarded only after a confirmation", async () => {
  await renderApp({ before: () => storeText("workLine", "{") });
  expectStatus(/Fail-safe.*Saved data could not be read/);
  await tap("Discard unreadable data");
  await tap("Cancel");
  expect(storedText("workLine")).toBe("{");
  await tap("Discard unreadable data");
  await tap("Discard");
  await sees("Choose work SIM");
});
