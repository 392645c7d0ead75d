import { screen } from "@testing-library/react-native";
import { MINUTE } from "../../src/rules/time/clock";
import { WORKING_WEEK } from "../support/examples";
import { moveApp, openFromHome, pass, pickTime, pressBack, sees, tap } from "../support/renderApp";
import { failOn, storedValue, world } from "../support/world";

const question = () => screen.queryByText("Discard your changes?");
const editor = () => screen.queryByText("Edit hours", { includeHiddenElements: true });

const changeEnd = () => pickTime("End", 16, 0);
const toggle = (day) => tap(day, "checkbox");

function expectLeft() {
  expect(question()).toBeNull();
  expect(editor()).toBeNull();
  expect(screen.getByText(/time zone/)).toBeOnTheScreen();
}

beforeEach(async () => {
  await openFromHome("Schedule", { values: { periods: WORKING_WEEK } });
  await tap("Monday 09:00–17:00");
});

describe.each([
  ["the arrow", () => tap("Back")],
  ["Android's Back", pressBack],
])("%s", (_, goBack) => {
  test.each([
    ["Start", () => pickTime("Start", 8, 0)],
    ["End", changeEnd],
    ["day", () => toggle("Saturday")],
  ])("asks once before it drops a changed %s", async (__, change) => {
    await change();
    await goBack();
    expect(question()).toBeOnTheScreen();
    await tap("Discard");
    expectLeft();
    expect(storedValue("periods")).toEqual(WORKING_WEEK);
  });

  test("asks nothing once the changes are undone", async () => {
    await changeEnd();
    await pickTime("End", 17, 0);
    for (const day of ["Tuesday", "Monday", "Monday", "Tuesday"]) await toggle(day);
    await goBack();
    expectLeft();
  });

  test("asks nothing during a slow save", async () => {
    await changeEnd();
    world.takes["setItem periods"] = 3000;
    await tap("Save");
    await goBack();
    expectLeft();
  });

  test("asks after a save that failed", async () => {
    await changeEnd();
    failOn("setItem periods");
    await tap("Save");
    await goBack();
    expect(question()).toBeOnTheScreen();
  });
});

test.each([
  ["Keep editing", () => tap("Keep editing")],
  ["Android's Back", pressBack],
])("%s closes the question, and keeps the edit", async (_, keep) => {
  await changeEnd();
  await pressBack();
  // The editor is drawn again behind the question.
  await moveApp("active");
  await pass(MINUTE);
  await keep();
  expect(question()).toBeNull();
  await sees("Save removes 16:00–17:00 from Monday.");
});

test.each(["Save", "Delete"])("%s leaves with no question", async (button) => {
  await changeEnd();
  await tap(button);
  expectLeft();
  expect(storedValue("periods")).not.toEqual(WORKING_WEEK);
});
