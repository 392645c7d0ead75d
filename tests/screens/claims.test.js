// A screen says only what the app knows.
import { screen } from "@testing-library/react-native";
import { decisionNumbered } from "../support/examples";
import { openFromHome, renderApp, sees, tap } from "../support/renderApp";
import { failOn, world } from "../support/world";

test("after Clear activity, Home speaks of the list and not of the week", async () => {
  await openFromHome("Settings", { values: { activity: [decisionNumbered(1)] } });
  await tap(/^Clear activity/);
  await tap("Clear");
  await tap("Back");
  await sees("Lists no rejected calls in the last 7 days");
});

test.each(["getItem activity", "readJournal"])(
  "when %s fails, neither Home nor Activity says that there are no calls",
  async (step) => {
    await renderApp({ before: () => failOn(step) });
    await sees("Some calls could not be read");
    await tap(/^Activity/);
    await sees(/^Some calls could not be read, so/);
    expect(screen.queryByText("No work calls yet")).toBeNull();
  },
);

test("a report that full storage cannot delete keeps its file", async () => {
  const report = { id: "old", createdAt: 1, body: "Old", sharedAt: 1 };
  await openFromHome("Health", { values: { report } });
  world.files.set("file:///cache/work-line-report.txt", "Old");
  await tap(/^Diagnostics/);
  failOn("setItem report");
  await tap("Delete");
  await sees(/nothing was changed/);
  expect(world.files.size).toBe(1);
});
