import { screen } from "@testing-library/react-native";
import { moveApp, openFromHome, pass, renderApp, sees, tap } from "../support/renderApp";
import { failOn, storedValue, world } from "../support/world";

async function saveSlowly() {
  await openFromHome("Schedule");
  await tap("Add hours on Tuesday");
  world.takes["setItem periods"] = 3000;
  await tap("Save");
  await pass(200);
}

test("a slow save shows that it is busy, and takes no edit that it would drop", async () => {
  await saveSlowly();
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Friday" })).toBeDisabled();
  await pass(3000);
  expect(screen.queryByRole("progressbar")).toBeNull();
  await sees(/time zone/);
});

test("it leaves the owner on a screen opened since", async () => {
  await saveSlowly();
  await tap("Back");
  await tap("Back");
  await tap(/^Settings/);
  await pass(3000);
  expect(storedValue("periods")).toHaveLength(2);
  await sees("Reset app");
});

test("its failure follows an owner who has left", async () => {
  await saveSlowly();
  failOn("publishCopy");
  await tap("Back");
  await pass(6000);
  await sees("Your last change failed");
});

test("an error goes when its cause does", async () => {
  const override = { id: "a", mode: "open", startsAt: 1, endsAt: null, endKind: "manual" };
  await renderApp({ values: { overrides: [override] } });
  world.fails = (name) => name.startsWith("setItem");
  await tap(/^Cancel override/);
  await moveApp("active");
  await sees(/Could not save/);
  failOn();
  await moveApp("active");
  expect(screen.queryByText(/Could not save/)).toBeNull();
});

test("a fault of our own is not blamed on the phone's storage, and reaches the report", async () => {
  await openFromHome("Schedule");
  await tap("Copy day to… (Monday)");
  await tap(/Tuesday/, "checkbox");
  const crypto = jest.spyOn(jest.requireMock("expo-crypto"), "randomUUID").mockReturnValue(7);
  await tap("Copy");
  crypto.mockRestore();
  await sees(/^That did not work/);
  await moveApp("active");
  expect(storedValue("faults")).toMatchObject([{ place: "on CopyDay", kind: "ValiError" }]);
});

test("a failure that comes while a question is up waits behind it", async () => {
  await saveSlowly();
  failOn("publishCopy");
  await tap("Back");
  await tap("Back");
  await tap(/^Settings/);
  await tap(/^Reset app/);
  await pass(6000);
  await sees("Reset the app?");
  await tap("Cancel");
  await sees("Your last change failed");
});

test("a disk that never answers holds the app up for five seconds, and no longer", async () => {
  await renderApp({ before: () => (world.takes["getItem periods"] = Infinity) });
  await pass(4999);
  expect(screen.queryByTestId("status")).toBeNull();
  await pass(1);
  await sees("Saved data could not be read");
});

test("a slow reading of the phone does not replace a later one", async () => {
  const phone = await renderApp();
  world.takes.isBatteryExempt = 1500;
  await moveApp("active");
  delete world.takes.isBatteryExempt;
  phone.change({ roleHeld: false });
  await moveApp("active");
  await pass(1500);
  await sees("Call screening is off");
});
