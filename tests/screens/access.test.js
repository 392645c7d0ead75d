import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, StyleSheet, Text } from "react-native";
import { openFromHome, pass, renderApp, tap } from "../support/renderApp";
import { failOn } from "../support/world";

const said = () => AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0];

/** On Android, text takes the focus only when it is marked accessible. */
function focused() {
  const [{ props }, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return event === "focus" && props.accessible && props.children[0];
}

test("TalkBack is told the override's end as it changes, an error, and a toast", async () => {
  await renderApp();
  await tap("Open now");
  await tap("For 1 hour", "radio");
  expect(said()).toBe("Closes at 19:00");
  failOn("publishCopy");
  await tap("Confirm");
  expect(said()).toMatch(/^Could not save/);
  failOn();
  await tap("Confirm");
  expect(said()).toBe("Work calls ring");
});

test("TalkBack starts on a dialog's title, and cannot reach what is behind it", async () => {
  await openFromHome("Settings");
  await tap(/^Reset app/);
  await pass(100);
  expect(focused()).toBe("Reset the app?");
  expect(screen.queryByText("Clear activity")).toBeNull();
});

test("labels in buttons and badges have spare width", async () => {
  await renderApp();
  for (const label of ["Open now", "eSIM"])
    expect(screen.getByText(label).children).toEqual([label, " "]);
});

// What React Native's cache of measurements tells two texts apart by, to within 0.005.
const MEASURED = ["fontSize", "lineHeight", "letterSpacing"];

test("all text is measured anew at each font size", async () => {
  await renderApp();
  const styles = () =>
    screen.UNSAFE_getAllByType(Text).map(({ props }) => StyleSheet.flatten(props.style));
  for (const fontScale of [0.85, 1, 1.1, 1.15]) {
    const before = styles();
    act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }));
    const isCached = (style, at) =>
      MEASURED.every((name) => Math.abs((style[name] ?? 0) - (before[at][name] ?? 0)) < 0.005);
    expect([before.length > 10, styles().filter(isCached)]).toEqual([true, []]);
  }
});

test("TalkBack starts on a sheet's title", async () => {
  await renderApp();
  await tap("Open now");
  await pass(100);
  expect(focused()).toBe("Override");
});

test("TalkBack is told each step of onboarding", async () => {
  await renderApp({ fresh: true });
  await tap("Continue");
  expect(said()).toBe("Step 2 of 4. Allow phone and contacts");
  await tap("Skip");
  await tap("Skip");
  expect(said()).toBe("Last step. Which SIM is for work?");
});

/** Fabric drops a view that only lays out its children, and the view's label goes with it. */
const isFlattened = ({ props }) => !props.accessible && props.collapsable !== false;

test.each([
  [["Days"], [/^Schedule/, "Add hours on Tuesday"]],
  [["Show"], [/^Activity/]],
  [["Work line", "End point"], ["Open now"]],
])("the groups %j keep their labels on Android", async (labels, taps) => {
  await renderApp();
  for (const name of taps) await tap(name);
  expect(labels.filter((label) => isFlattened(screen.getByLabelText(label)))).toEqual([]);
});
