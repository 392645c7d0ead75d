import { withOwner } from "../support/withOwner";

const owner = withOwner();

beforeEach(async () => {
  await owner.setUp();
  await owner.setClock("2027-01-04T18:00");
  await owner.reads("status", /Closed/);
});

test.each([
  ["Throw", "error"],
  ["Delay over 2 s", "error"],
  ["No SIM", "unknownSim"],
])("the fault %s lets the call ring", async (label, reason) => {
  await owner.panel.getByLabel("Fault").selectOption({ label });
  expect(await owner.ring("work")).toContain(`failSafeAllowed/${reason}`);
  await owner.reads("status", /Fail-safe/);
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

test("Activity scrolls to the oldest of 500 calls", async () => {
  await owner.ring("work");
  await owner.page.evaluate(() => {
    const phone = JSON.parse(localStorage.standInPhone);
    const [entry] = phone.journal;
    phone.journal = Array.from({ length: 500 }, (_, id) => ({
      ...entry,
      id: `${id}`,
      callerMasked: `•••${100 + id}`,
    }));
    localStorage.standInPhone = JSON.stringify(phone);
  });
  await owner.page.reload();
  await owner.open("Activity");
  await owner.sees("•••599");
  await owner.phone.hover();
  for (let turns = 0; turns < 500 && !(await owner.shown("•••100").count()); turns += 1) {
    await owner.page.mouse.wheel(0, 2000);
    await owner.page.waitForTimeout(50);
  }
  expect(await owner.shown("•••100").count()).toBe(1);
});
