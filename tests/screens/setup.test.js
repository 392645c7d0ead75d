import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { PermissionsAndroid, Platform } from "react-native";
import { SIMS } from "../../src/mock/fixtures";
import { READY_PHONE, copyWith } from "../support/examples";
import { moveApp, openFromHome, pass, pressBack, renderApp, sees, tap } from "../support/renderApp";
import { failOn, storedValue, world } from "../support/world";

const NO_LINE = { values: { workLine: null, periods: [] } };

test("in onboarding, Back goes a step back, and leaves the app only from the first", async () => {
  await renderApp({ fresh: true });
  await tap("Continue");
  await tap("Skip");
  expect(await pressBack()).toBe(true);
  await sees("Step 2 of 4");
  await tap("Back");
  await sees("Step 1 of 4");
  expect(await pressBack()).toBe(false);
});

test("Back from onboarding's last step goes to the one before", async () => {
  await renderApp({ fresh: true });
  for (const button of ["Continue", "Skip", "Skip"]) await tap(button);
  await sees("Last step");
  await pressBack();
  await sees("Step 3 of 4");
});

test("a slow reset leads to onboarding, wherever the owner has gone meanwhile", async () => {
  await openFromHome("Settings");
  world.takes.clearJournal = 3000;
  await tap(/^Reset app/);
  await tap("Reset");
  await tap("Back");
  await tap(/^Schedule/);
  await pass(3000);
  await sees("Step 1 of 4");
});

test("a work line that is restored late leads out of onboarding", async () => {
  await renderApp({
    fresh: true,
    state: { ...READY_PHONE, copy: copyWith() },
    before: () => failOn("readCopy"),
  });
  await sees("Step 1 of 4");
  failOn();
  await tap("Try again");
  await sees("Business");
});

test("changing the work SIM asks first, naming both slots and the override that moves", async () => {
  const override = { id: "a", mode: "closed", startsAt: 1, endsAt: null, endKind: "manual" };
  await openFromHome("Settings", { values: { overrides: [override] } });
  await tap(/^Change work SIM/);
  await tap(/Personal/);
  await sees(/Slot 1 \(Personal\), and Slot 2 \(Business\).*“Closed until cancelled” moves too/);
  await tap("Cancel");
  expect(storedValue("workLine").subscriptionId).toBe(2);
  await tap(/Personal/);
  await tap("Use Slot 1 for work");
  expect(storedValue("workLine").subscriptionId).toBe(1);
});

test("with the old work SIM gone, the question names only the new one", async () => {
  await openFromHome("Settings", { state: { sims: [SIMS[0], { ...SIMS[1], subscriptionId: 9 }] } });
  await tap(/^Change work SIM/);
  await tap(/Slot 2/);
  await sees(
    "Your hours will apply to Slot 2 (Business), in place of the work SIM that is missing.",
  );
});

test("a work line that was restored while its SIM is out is given no slot", async () => {
  await renderApp({ fresh: true, state: { ...READY_PHONE, sims: [SIMS[0]], copy: copyWith() } });
  await sees("Work SIM missing");
  expect(screen.getByTestId("status")).not.toHaveTextContent(/slot/i);
});

test("these tests run the phone's branch", () => {
  expect(Platform.OS).toBe("android");
});

test("without the native module the app stops with a clear error", () => {
  expect(() => jest.requireActual("../../modules/call-screening")).toThrow(
    "The CallScreening native module is missing",
  );
});

test("onboarding asks for the three permissions and the role, and explains each refusal", async () => {
  const request = jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
  const phone = await renderApp({ fresh: true });
  await tap("Continue");
  await tap("Allow access");
  expect(request).toHaveBeenCalledWith(
    ["READ_PHONE_STATE", "READ_PHONE_NUMBERS", "READ_CONTACTS"].map(
      (name) => `android.permission.${name}`,
    ),
  );
  await sees(/Without the phone permission.*Without the contacts permission/);

  await tap("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  phone.change({ phonePermission: true, contactsPermission: true });
  await moveApp("active");
  await tap("Continue");

  await sees(/spam blocking may stop/);
  await sees(/hidden callers count as work calls/);
  failOn("requestScreeningRole");
  await tap("Turn on screening");
  await tap("Open settings");
  expect(phone.ask).toHaveBeenCalledWith("Settings: Default apps", expect.anything());

  await tap("Skip");
  await tap("Choose later");
  await sees("Choose work SIM");
  await sees("Needs fixing");
  expect(storedValue("appState").onboardingDone).toBe(true);
});

describe("picking a SIM with no hours", () => {
  async function pick() {
    await renderApp(NO_LINE);
    await tap("Choose work SIM");
    await tap(/Business/);
  }

  test("saves nothing when the question is dismissed with the back button", async () => {
    await pick();
    await pressBack();
    expect(screen.queryByText("No working hours yet")).toBeNull();
    expect(storedValue("workLine")).toBeNull();
  });

  test("saves nothing when the owner goes to add hours and turns back", async () => {
    await pick();
    await tap("Add hours");
    await tap("Back");
    await sees("Which SIM is for work?");
    expect(storedValue("workLine")).toBeNull();
  });

  test("saves the hours and the SIM, or neither", async () => {
    await pick();
    await tap("Add hours");
    failOn("setItem workLine");
    await tap("Save");
    await sees(/Could not save/);
    expect(storedValue("periods")).toEqual([]);
    failOn();
    await tap("Save");
    expect(storedValue("workLine").subscriptionId).toBe(2);
    expect(storedValue("periods")).toHaveLength(5);
  });

  test("keeps it closed when told to, and Home says so", async () => {
    await pick();
    await tap("Go on without hours");
    await sees("No hours set — work line always closed");
    expect(screen.getByTestId("status")).toHaveTextContent(/Closed.*No change ahead/);
  });
});

test("with one SIM the picker lists it and will not save", async () => {
  await renderApp({ ...NO_LINE, state: { sims: [SIMS[0]] } });
  await tap("Choose work SIM");
  await sees("A second active SIM is needed");
  await sees("Slot 1 · Home Mobile · ends in 0117");
  expect(screen.queryByRole("button", { name: /Personal/ })).toBeNull();
});

test("a start that cannot read the time zone can be tried again", async () => {
  await renderApp({ before: () => failOn("getTimeZone") });
  await sees("Could not read the time");
  failOn();
  await tap("Try again");
  await sees("Closed");
});
