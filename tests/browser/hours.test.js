import { formatRange } from "../../src/rules/schedule/labels";
import { nightsOn, period } from "../support/examples";
import { withOwner } from "../support/withOwner";

const owner = withOwner();

const storedHours = async () =>
  (await owner.stored("periods")).map((each) => `${each.weekday} ${formatRange(each)}`).sort();

const field = (label) => owner.control(label, "combobox").locator("option:checked").textContent();

test("the orange button throughout gives a working week, and ends on Home", async () => {
  await owner.onboard();
  await owner.tap(/Slot 2/);
  await owner.tap("Add hours");
  await owner.tap("Save");
  await owner.reads("status", /Closed.*Opens at 09:00/);
  expect(await owner.control("Back").count()).toBe(0);
  expect(await owner.callAt("2027-01-07T10:00", "work")).toMatch(/^Rang/);
  expect(await owner.callAt("2027-01-09T10:00", "work")).toMatch(/^Rejected/);
});

test("five nights take seven taps and two picks from Home", async () => {
  await owner.startSetUp();
  await owner.open("Schedule");
  await owner.tap("Add hours on Monday");
  for (const day of ["Tuesday", "Wednesday", "Thursday", "Friday"])
    await owner.tap(day, "checkbox");
  await owner.enterHours("22:00", "06:00");
  await owner.sees("Friday night runs until 06:00");
  expect((await storedHours()).filter((each) => !each.includes("09:00"))).toEqual(
    [1, 2, 3, 4, 5].flatMap((day) => [`${day} 22:00–24:00`, `${day + 1} 00:00–06:00`]),
  );
  expect(await owner.callAt("2027-01-09T05:00", "work")).toMatch(/^Rang/);
});

describe("from Home, a whole week", () => {
  const onWeekdays = (...ranges) =>
    [1, 2, 3, 4, 5].flatMap((day) => ranges.map((range) => `${day} ${range}`));

  /** Three taps. */
  async function editAll(hours) {
    await owner.open("Schedule");
    await owner.tap(`Monday ${hours}`);
    await owner.tap("Tick all 5 days with these hours");
  }

  async function expectHours(expected) {
    await owner.sees("time zone");
    expect(await storedHours()).toEqual(expected.sort());
  }

  test("gets new hours in four taps and two picks", async () => {
    await owner.startSetUp();
    await editAll("09:00–17:00");
    await owner.enterHours("08:00", "16:00");
    await expectHours(onWeekdays("08:00–16:00"));
  });

  test("gets a lunch break in seven taps and one pick", async () => {
    await owner.startSetUp();
    await editAll("09:00–17:00");
    await owner.setTime("End", "12:00");
    await owner.tap("Save");
    await owner.tap("Add hours on Monday");
    await owner.tap("Tick all 5 days like this one");
    await owner.tap("Save");
    await expectHours(onWeekdays("09:00–12:00", "13:00–17:00"));
  });

  test("of nights changes in four taps and two picks", async () => {
    await owner.startSetUp({ periods: nightsOn(1, 2, 3, 4, 5) });
    await editAll("22:00–06:00 next day");
    await owner.enterHours("21:00", "05:00");
    await expectHours(
      [1, 2, 3, 4, 5].flatMap((day) => [`${day} 21:00–24:00`, `${day + 1} 00:00–05:00`]),
    );
  });
});

test("several days are saved all or none, and the error names the day until it is mended", async () => {
  await owner.startSetUp({ periods: [period(1, "09:00", "12:00"), period(3, "14:00", "15:00")] });
  await owner.open("Schedule");
  await owner.tap("Add hours on Monday");
  expect([await field("Start"), await field("End")]).toEqual(["13:00", "17:00"]);
  for (const day of ["Tuesday", "Wednesday"]) await owner.tap(day, "checkbox");
  await owner.tap("Save");
  await owner.sees("Overlaps 14:00–15:00 on Wednesday");
  expect(await storedHours()).toHaveLength(2);

  await owner.tap("Wednesday", "checkbox");
  await owner.seesNo("Overlaps");
  await owner.tap("Save");
  await owner.sees("time zone");
  expect(await storedHours()).toEqual([
    "1 09:00–12:00",
    "1 13:00–17:00",
    "2 13:00–17:00",
    "3 14:00–15:00",
  ]);
});

test("a start moved past the end takes the end along", async () => {
  await owner.startSetUp({ periods: [period(1, "09:00", "12:00")] });
  await owner.open("Schedule");
  await owner.tap("Monday 09:00–12:00");
  await owner.setTime("Start", "13:00");
  expect(await field("End")).toBe("16:00");
  expect(await owner.shown(/next day/).count()).toBe(0);
});

test("a holiday ends by itself, and an hour's opening only pauses it", async () => {
  await owner.startSetUp();
  await owner.setClock("2027-01-08T16:00");
  await owner.reads("status", /Closes at 17:00/);
  await owner.tap("Close now");
  await owner.tap("Until a chosen time", "radio");
  await owner.phone.getByLabel("End date").fill("2027-01-25");
  await owner.sees("Opens Mon 25 Jan at 09:00");
  await owner.tap("Confirm");
  await owner.reads("status", /Override.*Closed.*Opens Mon 25 Jan at 09:00/);
  expect(await owner.callAt("2027-01-13T10:00", "work")).toMatch(/^Rejected/);

  await owner.override("Open now", "For 1 hour");
  await owner.reads("status", /Override.*Open.*Closes at 11:00/);
  for (const [local, outcome] of [
    ["2027-01-13T10:30", /^Rang/],
    ["2027-01-14T10:00", /^Rejected/],
    ["2027-01-25T09:00", /^Rang/],
  ]) {
    expect(await owner.callAt(local, "work")).toMatch(outcome);
    expect(await owner.ring("private")).toMatch(/^Rang/);
  }
});

test("before a night shift Open now is the prominent button, and Close now says that it changes nothing", async () => {
  await owner.startSetUp({ periods: [period(1, "22:00", "24:00")] });
  await owner.setClock("2027-01-04T15:00");
  const ground = (name) =>
    owner.control(name).evaluate((button) => getComputedStyle(button).backgroundColor);
  expect([await ground("Open now"), await ground("Close now")]).toEqual([
    "rgb(194, 65, 12)",
    "rgb(255, 255, 255)",
  ]);
  await owner.tap("Close now");
  await owner.sees("Already closed");
  expect(await owner.control("For 1 hour", "radio").isDisabled()).toBe(true);
  await owner.tap("Until cancelled", "radio");
  await owner.tap("Confirm");
  await owner.reads("override", "Closed until cancelled");
});

test("a slow save shows that it is busy, and leaves the owner where they went", async () => {
  await owner.startSetUp();
  await owner.open("Schedule");
  await owner.tap("Add hours on Saturday");
  await owner.setFault("Slow saves");
  await owner.tap("Save");
  await owner.control("Busy", "progressbar").waitFor();
  expect(await owner.control("Start", "combobox").isDisabled()).toBe(true);
  await owner.tap("Back");
  await owner.tap("Back");
  await owner.sees("Hours saved");
  await owner.settled();
  expect(await owner.shown("A tone for each line").count()).toBe(1);
  expect(await storedHours()).toContain("6 09:00–17:00");
});

test("a form that has saved never describes its own change as a clash, even for a moment", async () => {
  await owner.startSetUp();
  await owner.phone.evaluate((phone) => {
    window.drawn = "";
    const observer = new MutationObserver((changes) => {
      for (const { addedNodes } of changes)
        addedNodes.forEach((node) => (window.drawn += node.textContent));
    });
    observer.observe(phone, { subtree: true, childList: true });
  });
  await owner.override("Open now", "For 1 hour");
  await owner.open("Schedule");
  await owner.tap("Add hours on Saturday");
  await owner.tap("Save");
  await owner.sees("time zone");
  const drawn = await owner.page.evaluate(() => window.drawn);
  expect(drawn).toContain("Save adds");
  expect(drawn).not.toMatch(/Ends “|Already|Overlaps/);
});

test("the guide's Saturday morning, set on Friday, rings from 08:00 to 12:00 only", async () => {
  await owner.startSetUp();
  await owner.setClock("2027-01-08T17:10");
  await owner.tap("Open now");
  await owner.tap("Until a chosen time", "radio");
  await owner.phone.getByLabel("End date").fill("2027-01-09");
  await owner.setTime("End time", "12:00");
  await owner.tap("Confirm");
  await owner.tap("Close now");
  await owner.tap("Until a chosen time", "radio");
  await owner.setTime("End time", "08:00");
  await owner.tap("Confirm");
  await owner.reads("status", "Opens tomorrow at 08:00");
  expect(await owner.callAt("2027-01-09T07:55", "work")).toMatch(/^Rejected/);
  expect(await owner.callAt("2027-01-09T08:05", "work")).toMatch(/^Rang/);
  expect(await owner.callAt("2027-01-09T12:05", "work")).toMatch(/^Rejected/);
});
