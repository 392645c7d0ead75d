import { act } from "@testing-library/react-native";
import { PermissionsAndroid } from "react-native";
import { SIMS } from "../../src/mock/fixtures";
import * as activityRules from "../../src/rules/activity/activity";
import { DAY, HOUR, MINUTE } from "../../src/rules/time/clock";
import { ONBOARDED, count, decisionNumbered, failedCall, period } from "../support/examples";
import { expectStatus, moveApp, pass, renderApp, sees, tap } from "../support/renderApp";
import { storeText, storedText, world } from "../support/world";

test("Home changes by itself when the schedule does", async () => {
  await renderApp({ values: { periods: [period(1, "18:05", "20:00")] } });
  await pass(5 * MINUTE - 1);
  expectStatus(/Schedule.*Closed.*Opens at 18:05.*Business.*eSIM.*private SIM always rings/);
  await pass(2);
  expectStatus(/Schedule.*Open.*Closes at 20:00/);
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
  expectStatus(/Closed.*but saved contacts still ring/);
  const request = jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
  await tap("Fix: Contacts permission");
  expect(request).toHaveBeenCalledWith(["android.permission.READ_CONTACTS"]);
});

test("a phone too slow to list its SIMs is not guessed at", async () => {
  await renderApp({ state: { fault: "delay" } });
  await pass(2000);
  expectStatus(/Unknown.*Could not check the phone/);
});

test("a tone that is never read holds up neither Home nor a save", async () => {
  await renderApp({ before: () => (world.takes.getRingtone = Infinity) });
  expectStatus(/Closed/);
  await tap("Open now");
  await tap("For 1 hour", "radio");
  await tap("Confirm");
  expectStatus(/Override.*Open/);
});

test("Home sees at once that the work SIM was pulled", async () => {
  const phone = await renderApp();
  phone.change({ sims: [SIMS[0]] });
  act(() => phone.emit("onChange"));
  await pass(0);
  expectStatus(/Work SIM missing/);
});

test("a call back's day ends on the second", async () => {
  const phone = await renderApp();
  phone.change({ emergencyDialling: { id: "a", at: Date.now() - DAY + 90_000, clockAt: null } });
  await moveApp("active");
  await pass(89_999);
  expectStatus(/Fail-safe.*Open.*You called an emergency number.*Closes at 18:01/);
  await pass(2);
  expectStatus(/Closed/);
});

test("calls that could not be screened show on Home with their cause, and lead to a new report", async () => {
  const report = { id: "old", createdAt: 1, body: "Recent calls: pass", sharedAt: null };
  await renderApp({
    values: { report, activity: [...count(3).map((id) => failedCall(id)), decisionNumbered(9)] },
  });
  expectStatus(/Unknown.*Work calls may ring.*Recent calls could not be screened/);
  await sees(/^A call rang because the phone took too long/);
  await sees("Lists 1 rejected call and 3 fail-safe calls in the last 7 days");
  await tap("Make a report");
  await sees(/Recent calls: fail/);
});

test.each([
  ["Recent calls: Not tested yet.", {}],
  [
    "Battery optimisation: On, which can slow screening.",
    { values: { activity: [decisionNumbered(1)] } },
  ],
  [
    /^The phone lost the app's saved data, and your settings were restored .*\.$/,
    { values: { appState: { ...ONBOARDED, restoredAt: 1 } } },
  ],
  ["Call screening: Off.", { state: { roleHeld: false, contactsPermission: false } }],
  ["Work SIM missing.", { state: { sims: [SIMS[0]], contactsPermission: false } }],
])("Home's Health row names its first problem: %s", async (problem, options) => {
  await renderApp(options);
  await sees(problem);
});

test("a fault in a reload is not called a fault of the time", async () => {
  const merge = jest.spyOn(activityRules, "mergeJournal").mockImplementation(() => null.fault);
  await renderApp();
  await sees("The app could not load");
  merge.mockRestore();
  await tap("Try again");
  expectStatus(/Closed/);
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
