import { SIMS } from "../../src/mock/fixtures";
import {
  PRIVATE_TONE,
  WORK_LINE,
  berlin,
  decisionNumbered,
  monday,
  override,
  period,
} from "../support/examples";
import { withOwner } from "../support/withOwner";

const owner = withOwner();

/**
 * Runs in the page, where the gap does not depend on the machine's speed. Taps `first`, and `gap` ms
 * after the button `second` appears, taps the middle of it as a finger would: on whatever is on top.
 */
function tapTwice(first, { second, gap }) {
  const find = () =>
    [...document.querySelectorAll(".phone :is(button, [role=radio])")].findLast(
      (each) =>
        each !== first &&
        each.offsetWidth > 0 &&
        (each.ariaLabel ?? each.textContent).startsWith(second),
    );
  return new Promise((resolve) => {
    const watcher = new MutationObserver(() => {
      if (!find()) return;
      watcher.disconnect();
      setTimeout(() => {
        const { x, y, width, height } = find().getBoundingClientRect();
        resolve(document.elementFromPoint(x + width / 2, y + height / 2).click());
      }, gap);
    });
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
    first.click();
  });
}

describe.each([60, 250])("a second tap %d ms later does nothing", (gap) => {
  async function doubleTap(first, second, role) {
    await owner.control(first, role).last().waitFor();
    await owner.settled();
    await owner.control(first, role).last().evaluate(tapTwice, { second, gap });
    await owner.settled();
  }

  const isShown = async (text) => expect(await owner.shown(text).count()).toBe(1);

  test("on a question", async () => {
    await owner.startSetUp({
      activity: [decisionNumbered(1)],
      periods: [period(1, "09:00", "17:00")],
    });
    await owner.open("Settings");
    for (const [row, button, title] of [
      [/^Reset app/, "Reset", "Reset the app?"],
      [/^Reset app/, "Cancel", "Reset the app?"],
      [/^Clear activity/, "Clear", "Clear activity?"],
    ]) {
      await doubleTap(row, button);
      await isShown(title);
      await owner.tap("Cancel");
    }
    await owner.tap("Back");
    await owner.open("Schedule");
    await owner.tap("Monday 09:00–17:00");
    await doubleTap("Delete", "Delete them");
    await isShown("Delete your last hours?");
    expect([await owner.stored("periods"), await owner.stored("activity")].flat()).toHaveLength(2);
  });

  test("in the Period Editor, or on the way back from it", async () => {
    await owner.startSetUp();
    await owner.open("Schedule");
    await doubleTap("Monday 09:00–17:00", "Delete");
    await isShown("Edit hours");
    await doubleTap("Save", "Add hours on Sunday");
    await isShown("time zone");
    await doubleTap("Add hours on Saturday", "Save");
    await isShown("Add hours");
    expect(await owner.stored("periods")).toHaveLength(5);
  });

  test("on the override sheet", async () => {
    await owner.startSetUp();
    await doubleTap("Close now", "Until cancelled");
    expect(await owner.control("Confirm").isDisabled()).toBe(true);
  });

  test("on an option that moves as the sheet grows", async () => {
    await owner.startSetUp();
    await owner.tap("Open now");
    await doubleTap("Until a chosen time", "For 1 hour", "radio");
    await isShown("End date");
  });

  test("on what moves up as a tone's warning goes", async () => {
    await owner.startSetUp({ ringtones: [PRIVATE_TONE] });
    await owner.open("Ringtones");
    await owner.sees("This tone cannot play");
    await doubleTap("Default: Private", "Work");
    expect(await owner.page.getByRole("dialog", { name: "Android" }).count()).toBe(0);
  });

  test("on what moves up as an override goes", async () => {
    await owner.startSetUp({ overrides: [override("closed")] });
    await doubleTap(/^Cancel override/, "Schedule");
    expect(await owner.shown("time zone").count()).toBe(0);
  });

  test("on the private SIM, from Health", async () => {
    await owner.startSetUp({ workLine: { ...WORK_LINE, subscriptionId: 9 } });
    await owner.open("Health");
    await doubleTap("Choose SIM", SIMS[0].displayName);
    expect(await owner.shown("Change the work SIM?").count()).toBe(0);
    expect((await owner.stored("workLine")).subscriptionId).toBe(9);
  });

  test("on onboarding's Skip", async () => {
    await doubleTap("Continue", "Skip");
    await isShown("Step 2 of 4");
  });
});

test("a holiday that slides under a second tap 600 ms later is asked about", async () => {
  const startsAt = monday("07:30");
  const holiday = override("closed", berlin("2027-01-25T00:00"), { startsAt });
  await owner.startSetUp({ overrides: [override("open", monday("08:30"), { startsAt }), holiday] });
  await owner.settled();
  await owner.control(/^Cancel override: Open/).click();
  await owner.page.waitForTimeout(600);
  await owner.settled();
  await owner.page.mouse.down();
  await owner.page.mouse.up();

  await owner.sees("Cancel “Closed until Mon 25 Jan”?");
  expect(await owner.control("Cancel").count()).toBe(0);
  await owner.tap("Keep it");
  expect(await owner.stored("overrides")).toEqual([holiday]);
});
