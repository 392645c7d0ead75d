import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, Text } from "react-native";
import { openFromHome, pass, renderApp, tap } from "../support/renderApp";
import { failOn } from "../support/world";

const said = () => AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0];

test("TalkBack is told the override's end as it changes, an error, and a toast", async () => {
  await renderApp();
  await tap("Open now");
  await tap("For 1 hour", "radio");
  expect(said()).toBe("Work calls ring until 19:00.");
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
  const [view, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.children[0], event]).toEqual(["Reset the app?", "focus"]);
  expect(screen.queryByText("Clear activity")).toBeNull();
});

test("labels in buttons and badges have spare width", async () => {
  await renderApp();
  for (const label of ["Open now", "eSIM"])
    expect(screen.getByText(label).children).toEqual([label, " "]);
});

test("all text is measured anew when the font size changes", async () => {
  await renderApp();
  const texts = () => screen.UNSAFE_getAllByType(Text).map(({ instance }) => instance);
  const before = texts();
  const window = Dimensions.get("window");
  act(() => Dimensions.set({ window: { ...window, fontScale: window.fontScale + 0.5 } }));
  expect(texts()).toHaveLength(before.length);
  expect(texts().filter((text) => before.includes(text))).toHaveLength(0);
});
