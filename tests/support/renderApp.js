import { randomUUID } from "node:crypto";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";
import { createStandInPhone } from "../../src/mock/standInPhone";
import { zoneTable } from "../../src/mock/zoneTable";
import Root from "../../src/Root";
import { serialiseRecord } from "../../src/rules/storage/records";
import { DAY, MINUTE, modulo, wallClock } from "../../src/rules/time/clock";
import { dateAt } from "../../src/rules/time/labels";
import { ONBOARDED, READY_PHONE, monday, valuesWith } from "./examples";
import { sha256 } from "./playCase";
import { resetWorld, storeText, world } from "./world";

// The default is too short while Babel's cache is cold.
configure({ asyncUtilTimeout: 10_000 });

const appStateListeners = new Set();
const backListeners = new Set();

const addingTo = (listeners) => (event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

beforeEach(() => {
  AppState.addEventListener.mockImplementation(addingTo(appStateListeners));
  jest.spyOn(BackHandler, "addEventListener").mockImplementation(addingTo(backListeners));
});
afterEach(() => jest.useRealTimers());

/** A minute at a time at most, since React runs effects only between one `act` and the next. */
export async function pass(millis) {
  const until = Date.now() + millis;
  do {
    const step = Math.min(until - Date.now(), MINUTE - (Date.now() % MINUTE));
    await act(() => jest.advanceTimersByTimeAsync(step));
  } while (Date.now() < until);
}

/** Starts the app on Monday at 18:00. Unless `fresh`, the eSIM is open on Mondays from 9 to 5. */
export async function renderApp({ fresh, values, state, before } = {}) {
  jest.useFakeTimers({ now: monday("18:00") });
  const phone = createStandInPhone({
    state: { timeZone: "Europe/Berlin", ...(fresh ? {} : READY_PHONE), ...state },
    sha256,
    newId: randomUUID,
    ask: jest.fn(),
  });
  const granted = (name) =>
    phone.state[name.includes("PHONE") ? "phonePermission" : "contactsPermission"];
  resetWorld({ module: phone.module, granted });
  const stored = fresh ? {} : valuesWith({ appState: ONBOARDED, ...values });
  for (const [key, value] of Object.entries(stored)) storeText(key, serialiseRecord(key, value));
  before?.();

  render(<Root />);
  await pass(0);
  return phone;
}

/** Mounts the app afresh on the same phone, as Android does when it makes the activity again. */
export async function remountApp() {
  screen.unmount();
  render(<Root />);
  await pass(0);
}

/** A press here would go through the tap guard, which only a real screen has: see tests/browser. */
export async function tap(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await pass(0);
}

/** Presses Android's Back. Resolves to false when nothing takes it, and Android would leave the app. */
export async function pressBack() {
  const taken = await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await pass(0);
  return taken;
}

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export async function moveApp(state) {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await pass(0);
}

async function pick(field, instantFor) {
  await tap(new RegExp(`^${field},`));
  const options = DateTimePickerAndroid.open.mock.lastCall[0];
  const instant = new Date(await instantFor(options));
  act(() => options.onChange({ type: "set" }, instant));
}

/** Opens Android's time picker from a field, and confirms the hour and minute in it. */
export const pickTime = (field, hour, minute) =>
  pick(field, () => Date.UTC(1970, 0, 1, hour, minute));

/** The date picker works out instants in `timeZoneName`, or else in the phone's zone. */
async function zonesOf({ timeZoneName }) {
  const phoneZone = await world.module.getTimeZone(Date.now() - 400 * DAY, Date.now() + 800 * DAY);
  return { phoneZone, zone: timeZoneName ? zoneTable(timeZoneName, 0, 0) : phoneZone };
}

/** It keeps the time of day of the value that it opened with. */
export const pickDate = (field, date) =>
  pick(field, async (options) => {
    const opensOn = dateAt((await zonesOf(options)).zone, Number(options.value));
    return Number(options.value) + Date.parse(date) - Date.parse(opensOn);
  });

/** The first and last day that the latest date picker offered. Android shows its bounds in the phone's zone. */
export async function daysOffered() {
  const options = DateTimePickerAndroid.open.mock.lastCall[0];
  const { zone, phoneZone } = await zonesOf(options);
  const startOfDay = (date) => Number(date) - modulo(wallClock(zone, Number(date)), DAY);
  const bounds = [startOfDay(options.minimumDate), startOfDay(options.maximumDate) + DAY - 1];
  return bounds.map((at) => dateAt(phoneZone, at));
}

export const expectStatus = (pattern) =>
  expect(screen.getByTestId("status")).toHaveTextContent(pattern);

/** Starts the app and follows one of Home's links. */
export async function openFromHome(link, options) {
  const phone = await renderApp(options);
  await tap(new RegExp(`^${link}`));
  return phone;
}
