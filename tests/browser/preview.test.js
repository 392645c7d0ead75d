import { count, decisionNumbered, failedCall } from "../support/examples";
import { withOwner } from "../support/withOwner";

const owner = withOwner();

beforeEach(async () => {
  await owner.startSetUp();
  await owner.setClock("2027-01-04T18:00");
  await owner.reads("status", /Closed/);
});

test.each([
  ["Throw", "error", /Unknown.*Could not check/],
  ["Delay over 2 s", "error", /Unknown.*Could not check/],
  ["No SIM", "unknownSim", /Fail-safe/],
])("the fault %s lets the call ring", async (label, reason, status) => {
  await owner.setFault(label);
  await owner.reads("status", status);
  expect(await owner.ring("work")).toContain(`failSafeAllowed/${reason}`);
});

test("a phone that never asks the app is found out by one work call", async () => {
  await owner.setFault("Android never asks");
  expect(await owner.ring("work")).toMatch(/did not ask the app/);
  await owner.reads("status", /Unknown/);
  await owner.sees("main profile");
});

test("a clock corrected after an emergency call keeps the line open", async () => {
  await owner.press("Dial 112");
  await owner.panel.getByLabel("Date and time").fill("2027-01-07T18:00");
  await owner.press("Correct it");
  expect(await owner.ring("work")).toMatch(/^Rang.*emergency/);
  await owner.reads("status", /emergency number.*Closes tomorrow/);
});

test("a change of zone moves Home and the call together", async () => {
  await owner.panel.getByLabel("Time zone").selectOption("America/New_York");
  await owner.reads("status", /Open.*Closes at 17:00/);
  expect(await owner.ring("work")).toMatch(/^Rang/);
});

test("without the contacts permission a saved contact rings, and others are rejected", async () => {
  await owner.flip("Contacts permission");
  await owner.sees("Saved contacts still ring");
  expect(await owner.ring("work")).toMatch(/^Rejected/);
  await owner.flip("Saved contact");
  expect(await owner.ring("work")).toMatch(/^Rang/);
});

test("Settings changes the work SIM, clears activity and resets", async () => {
  await owner.ring("work");
  await owner.open("Settings");
  await owner.open("Change work SIM");
  await owner.tap(/Slot 1/);
  await owner.tap("Use Slot 1 for work");
  await owner.reads("status", /Personal.*Physical SIM/);

  await owner.open("Settings");
  await owner.open("Clear activity");
  await owner.tap("Clear");
  await owner.sees("Activity cleared");
  await owner.page.reload();
  expect(await owner.activity()).toEqual([]);

  await owner.open("Settings");
  await owner.open("Reset app");
  await owner.tap("Reset");
  await owner.sees("Step 1 of 4");
  expect(await owner.ring("work")).toMatch(/^Rang/);
});

test("a tone that the phone mutes leaves the system's ringtone, and its row says so", async () => {
  await owner.open("Ringtones");
  await owner.chooseTone("Work", "Office bell");
  await owner.flip("Mutes app tones");
  expect(await owner.callAt("2027-01-05T10:00", "work")).toMatch(/^Rang with the system ringtone/);
  await owner.reads("tone-work", /did not play it/);
});

test("erased storage comes back from the copy, and Health says so", async () => {
  await owner.page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key !== "standInPhone") delete localStorage[key];
  });
  await owner.page.reload();
  await owner.reads("status", /Closed.*Business/);
  await owner.open("Health");
  await owner.sees("were restored");
  await owner.tap("Got it");
  await owner.seesNo("were restored");
});

/** Runs in the page: the numbers of the callers in view, once the list has drawn them past `last`. */
function callersInView([phone, last]) {
  const frame = phone.getBoundingClientRect();
  const rows = [...phone.querySelectorAll("[data-testid=call]")].filter((row) => {
    const { top, bottom } = row.getBoundingClientRect();
    return bottom > frame.top && top < frame.bottom;
  });
  const numbers = rows.map((row) => Number(/•••(\d+)/.exec(row.textContent)[1]));
  const isFull =
    rows[0]?.getBoundingClientRect().top < frame.top + 250 &&
    rows.at(-1).getBoundingClientRect().bottom > frame.bottom - 30;
  return isFull && numbers.at(-1) > last ? numbers : null;
}

/** Runs in the page: brings a caller's row to the top. */
function scrollToCaller(phone, number) {
  const rows = [...phone.querySelectorAll("[data-testid=call]")];
  rows.find((row) => row.textContent.includes(`•••${number}`)).scrollIntoView();
}

test("scrolling Activity shows each of 500 calls", async () => {
  // Rows of two heights, which is when the list has to estimate.
  const activity = count(500).map((id) =>
    (id > 150 && id % 7 < 3 ? failedCall : decisionNumbered)(id, {
      callerMasked: `•••${100 + id}`,
    }),
  );
  await owner.plant({ activity });
  await owner.open("Activity");
  await owner.sees("•••100");
  await owner.settled();

  const seen = new Set();
  const phone = await owner.phone.elementHandle();
  for (let last = 0; last < 599; last = Math.max(...seen)) {
    if (last > 0) await phone.evaluate(scrollToCaller, last);
    const inView = await owner.page.waitForFunction(callersInView, [phone, last]);
    for (const number of await inView.jsonValue()) seen.add(number);
  }
  expect(seen.size).toBe(500);
});

test("one preview after another plays", async () => {
  await owner.open("Ringtones");
  await owner.tap("Preview: Work");
  await owner.tap("Preview: Private");
  await owner.control("Stop: Private").waitFor();
  await owner.settled();
  expect(await owner.panel.getByText("Playing the system ringtone").count()).toBe(1);
});
