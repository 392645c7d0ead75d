import { screen, within } from "@testing-library/react-native";
import { Audio } from "expo-av";
import { openSettings } from "expo-linking";
import { requestPermissionsAsync } from "expo-notifications/build/NotificationPermissions";
import { PermissionsAndroid, Platform } from "react-native";
import Share from "react-native-share";
import { TONES } from "../../src/mock/fixtures";
import { decisionNumbered } from "../support/examples";
import { pass, renderApp, sees, tap } from "../support/renderApp";
import { storedValue, world } from "../support/world";

async function open(link, options) {
  const phone = await renderApp(options);
  await tap(new RegExp(`^${link}`));
  return phone;
}

describe("Health", () => {
  test.each([
    ["Battery optimisation", "Settings: Battery optimisation", {}],
    ["Default dialler", "Settings: Default apps", { systemDialler: false }],
    ["Call-screening role", expect.stringContaining("caller ID"), { roleHeld: false }],
  ])("fixes %s on the right system screen", async (name, title, state) => {
    const phone = await open("Health", { state });
    await tap(`Fix: ${name}`);
    expect(phone.ask.mock.calls).toEqual([[title, expect.anything()]]);
  });

  test("asks for a permission, and offers the settings once it is refused", async () => {
    const request = jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
    const phone = await open("Health", {
      state: { contactsPermission: false, batteryExempt: true },
    });
    await tap("Fix: Contacts permission");
    expect(request).toHaveBeenCalledWith(["android.permission.READ_CONTACTS"]);
    await tap("Open settings: Contacts permission");
    expect(openSettings).toHaveBeenCalledTimes(1);

    phone.change({ contactsPermission: true });
    await tap("Run again");
    await sees("All good");
    expect(screen.getAllByText("Pass")).toHaveLength(7);
  });
});

describe("Ringtones", () => {
  const sound = { unloadAsync: jest.fn() };

  test("choosing a tone asks for notifications and a test call, and Default clears it", async () => {
    const phone = await open("Ringtones");
    await tap(/^Work/);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();

    phone.ask.mockResolvedValue("Marimba");
    await tap(/^Work/);
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
    await sees("Make a test call");
    await tap("Got it");
    expect(screen.getByTestId("tone-work")).toHaveTextContent(/Marimba.*notifications are off/);
    expect(phone.state.channels).toEqual({ private: null, work: TONES[0].uri });

    await tap("Default: Work");
    expect(within(screen.getByTestId("tone-work")).getByText("System ringtone")).toBeOnTheScreen();
    expect(phone.state.channels.work).toBeNull();
    expect(phone.state.copy.workTone).toBeUndefined();
  });

  test("a preview stops after five seconds, or on leaving", async () => {
    Audio.Sound.createAsync.mockResolvedValue({ sound });
    await open("Ringtones", {
      values: { ringtones: [{ line: "work", toneUri: TONES[1].uri, toneTitle: "Bell" }] },
    });
    await tap("Preview: Work");
    expect(Audio.Sound.createAsync.mock.lastCall.slice(0, 2)).toEqual([
      { uri: TONES[1].uri },
      { shouldPlay: true },
    ]);
    await pass(4999);
    expect(sound.unloadAsync).toHaveBeenCalledTimes(0);
    await pass(1);
    expect(sound.unloadAsync).toHaveBeenCalledTimes(1);

    await tap("Preview: Private");
    await tap("Back");
    expect(sound.unloadAsync).toHaveBeenCalledTimes(2);
  });

  test("a tone that the player refuses says so on its row", async () => {
    Audio.Sound.createAsync.mockRejectedValue(new Error("SecurityException"));
    await open("Ringtones");
    await tap("Preview: Private");
    expect(screen.getByTestId("tone-private")).toHaveTextContent(/cannot be played/);
    expect(screen.getByTestId("tone-work")).not.toHaveTextContent(/cannot be played/);
  });
});

test("Diagnostics writes the file only on Share, and Delete removes it", async () => {
  const constants = { ...Platform.constants, Manufacturer: "Acme", Model: "One", Release: "14" };
  jest.spyOn(Platform, "constants", "get").mockReturnValue(constants);
  await open("Health");
  await tap(/^Diagnostics/);
  await tap("Create report");
  await sees(/App version: 1\.0\.0\s+Device: Acme One\s+System: Android 14/);
  expect(world.files.size).toBe(0);
  expect(Share.open).not.toHaveBeenCalled();

  Share.open.mockResolvedValueOnce({ success: false }).mockResolvedValueOnce({ success: true });
  await tap("Share");
  expect(storedValue("report").sharedAt).toBeNull();
  await tap("Share");
  await sees("Last shared: 18:00.");
  expect(world.files.get(Share.open.mock.lastCall[0].url)).toBe(storedValue("report").body);

  await tap("Delete");
  expect([world.files.size, storedValue("report")]).toEqual([0, null]);
});

test("Activity filters by decision", async () => {
  const activity = [
    decisionNumbered(1),
    decisionNumbered(2, { decision: "allowed", reason: "scheduleOpen" }),
  ];
  await open("Activity", { values: { activity } });
  expect(screen.getAllByTestId("call")).toHaveLength(2);
  await tap("Rejected", "radio");
  expect(screen.getByTestId("call")).toHaveTextContent(
    /Work line •••142Rejected18:00 · Outside working hours/,
  );
  await tap("Fail-safe", "radio");
  await sees("No such calls");
});
