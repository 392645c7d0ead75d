import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { PermissionsAndroid, Platform } from "react-native";
import Share from "react-native-share";
import { FIXES } from "../../src/constants/health";
import { SIMS } from "../../src/mock/fixtures";
import { CHECK_KEYS } from "../../src/rules/health/checks";
import { DAY } from "../../src/rules/time/clock";
import { decisionNumbered, failedCall, monday } from "../support/examples";
import { openFromHome as open, pass, sees, tap } from "../support/renderApp";
import { failOn, storeText, storedValue, world } from "../support/world";

describe("Health", () => {
  test("every check but saved data, which has its own notice, has a fix", () => {
    expect([...Object.keys(FIXES), "storage"].sort()).toEqual([...CHECK_KEYS].sort());
  });

  test.each([
    ["Battery optimisation", "Settings: Battery optimisation", {}],
    ["Default dialler", "Settings: Default apps", { systemDialler: false }],
    ["Call screening", expect.stringContaining("caller ID"), { roleHeld: false }],
  ])("fixes %s on the right system screen", async (name, title, state) => {
    const phone = await open("Health", { state });
    await tap(`Fix: ${name}`);
    expect(phone.ask.mock.calls).toEqual([[title, expect.anything()]]);
  });

  test("asks for a permission, and offers the settings once it is refused", async () => {
    const request = jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
    const phone = await open("Health", {
      state: { contactsPermission: false, batteryExempt: true },
      values: { activity: [decisionNumbered(1)] },
    });
    await tap("Fix: Contacts permission");
    expect(request).toHaveBeenCalledWith(["android.permission.READ_CONTACTS"]);
    await tap("Open settings: Contacts permission");
    expect(openSettings).toHaveBeenCalledTimes(1);

    phone.change({ contactsPermission: true });
    await tap("Run again");
    await sees("All good");
    expect(screen.getAllByText("Pass")).toHaveLength(8);
  });
});

test("Diagnostics writes the file only on Share, and Delete removes it", async () => {
  const constants = { ...Platform.constants, Manufacturer: "Acme", Model: "One", Release: "14" };
  jest.spyOn(Platform, "constants", "get").mockReturnValue(constants);
  await open("Health");
  await tap(/^Diagnostics/);
  await tap("Create report");
  await sees(/App version: 1\.3\.2\s+Device: Acme One\s+System: Android 14/);
  expect(world.files.size).toBe(0);
  expect(Share.open).not.toHaveBeenCalled();

  failOn("share");
  await tap("Share");
  await sees(/^That did not work/);
  expect(storedValue("report").sharedAt).toBeNull();
  failOn("setItem report");
  await tap("Share");
  await pass(1000);
  await sees(/^The share sheet was opened, but/);
  failOn();
  const opened = Date.now();
  await tap("Share");
  await pass(1000);
  expect(storedValue("report").sharedAt).toBe(opened);
  await sees(/You opened the share sheet at 18:00\./);
  expect(screen.queryByRole("progressbar")).toBeNull();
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
    /Caller •••142Rejected 18:00 · Work line · Outside working hours/,
  );
  await tap("Fail-safe", "radio");
  await sees("No fail-safe calls");
});

test("a report from before the clock was set back is not said to be made tomorrow", async () => {
  const report = { id: "old", createdAt: monday("18:00") + DAY, body: "Old", sharedAt: null };
  await open("Health", { values: { report } });
  await tap(/^Diagnostics/);
  await sees("Made Tue 5 Jan at 18:00");
});

test("a report's file that erased storage left behind is deleted", async () => {
  await open("Health", {
    before: () => world.files.set("file:///cache/work-line-report.txt", "Old"),
  });
  expect(world.files.size).toBe(0);
});

test("an old report says when it was made, and can be made afresh", async () => {
  const report = { id: "old", createdAt: monday("18:00") - 3 * DAY, body: "Old", sharedAt: null };
  await open("Health", { values: { report } });
  await tap(/^Diagnostics/);
  await sees("Made Fri 1 Jan at 18:00");
  await tap("Renew");
  await sees("Made at 18:00");
  await sees(/DIAGNOSTIC REPORT/);
});

describe("Health's Make a report, with an older report stored,", () => {
  const report = { id: "old", createdAt: monday("10:00"), body: "Old report", sharedAt: null };

  beforeEach(() => open("Health", { values: { report, activity: [failedCall(1)] } }));

  test("hides it until the new one is made", async () => {
    world.takes["setItem report"] = 1000;
    await tap(/^Make a report/);
    expect(screen.queryByText("Old report")).toBeNull();
    await pass(1000);
    await sees(/DIAGNOSTIC REPORT/);
  });

  test("shows it with the error when the new one fails, and lets it be shared", async () => {
    failOn("setItem report");
    await tap(/^Make a report/);
    await sees(/^Could not save/);
    expect(screen.getByTestId("report")).toHaveTextContent("Old report");
    failOn();
    await tap("Share");
    await pass(1000);
    expect(screen.getByTestId("report")).toHaveTextContent("Old report");
  });
});

test.each([
  ["Plumbing", { state: { sims: [SIMS[0], { ...SIMS[1], displayName: "Plumbing" }] } }],
  ["Could not be read", { before: () => storeText("workLine", "{") }],
  ["None chosen", { values: { workLine: null } }],
])("Settings calls the work SIM %s", async (name, options) => {
  await open("Settings", options);
  expect(screen.getByRole("button", { name: /^Change work SIM/ })).toHaveTextContent(
    new RegExp(name),
  );
});
