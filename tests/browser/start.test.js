import { spawn } from "node:child_process";
import { once } from "node:events";
import readline from "node:readline";
import { ROOT } from "../../scripts/lib/project";
import { startBrowser } from "../support/browser";
import { nights } from "../support/examples";

let npm;
let browser;

beforeAll(async () => {
  // In a process group of its own, so that npm and the server end together.
  npm = spawn("npm", ["run", "-s", "start"], {
    cwd: ROOT,
    env: { ...process.env, PORT: "0" },
    detached: true,
  });
  const [line] = await once(readline.createInterface({ input: npm.stdout }), "line");
  browser = await startBrowser(line.match(/http:\/\/127\.0\.0\.1:\d+\//)[0]);
});

afterAll(async () => {
  process.kill(-npm.pid);
  await browser.stop();
});

test("npm start serves an app that does the core job", async () => {
  const owner = await browser.newOwner();
  await owner.setUp();
  await owner.setClock("2027-01-04T10:00");
  expect(await owner.ring("work")).toMatch(/^Rang/);
  await owner.setClock("2027-01-04T18:00");
  expect(await owner.ring("work")).toMatch(/^Rejected/);
  expect(await owner.ring("private")).toMatch(/^Rang/);

  await owner.override("Open now", "For 1 hour");
  await owner.sees("Cancel override");
  await owner.page.reload();
  expect(await owner.ring("work")).toMatch(/^Rang/);
  await owner.press("+1 hour");
  expect(await owner.ring("work")).toMatch(/^Rejected/);

  await owner.press("Dial 112");
  await owner.reads(
    "status",
    /Fail-safe.*Open.*You called an emergency number.*Closes tomorrow at 19:00/,
  );
  expect(await owner.ring("work")).toMatch(/^Rang/);
  expect(await owner.ring("private")).toMatch(/^Rang/);
  await owner.override("Close now", "For 1 hour");
  await owner.reads("status", /Override.*Closed/);
  expect(await owner.ring("work")).toMatch(/^Rejected/);
  expect(await owner.ring("private")).toMatch(/^Rang/);

  await owner.flip("Slot 2");
  expect(await owner.ring("work")).toMatch(/^Rang/);
  await owner.reads("status", "Work SIM missing");

  expect((await owner.activity()).map((row) => row.split(" · ")[2])).toEqual([
    "SIM not identified, so it rang",
    "Always rings",
    "Closed by override",
    "Always rings",
    "Could be emergency services, so it rang",
    "Outside working hours",
    "Opened by override",
    "Always rings",
    "Outside working hours",
    "Within working hours",
  ]);
  expect(owner.trouble).toEqual([]);
});

test("closed for the rest of the day at 07:45, work calls are rejected until next morning", async () => {
  const owner = await browser.newOwner();
  await owner.setUp();
  await owner.setClock("2027-01-06T07:45");
  await owner.override("Close now", "For the rest of the day");
  await owner.reads("status", /Override.*Closed.*Opens tomorrow at 09:00/);
  for (const [local, outcome] of [
    ["2027-01-06T09:05", /^Rejected/],
    ["2027-01-06T13:05", /^Rejected/],
    ["2027-01-07T09:05", /^Rang/],
  ]) {
    expect(await owner.callAt(local, "work")).toMatch(outcome);
    expect(await owner.ring("private")).toMatch(/^Rang/);
  }
  expect(owner.trouble).toEqual([]);
});

test("at 01:10 after a night, the row names Saturday's shift, and another end keeps it", async () => {
  const owner = await browser.newOwner();
  await owner.startSetUp({ periods: nights([5, 6, 7], "17:30", "01:00") });
  await owner.setClock("2027-01-09T00:50");
  await owner.override("Open now", "For 1 hour");
  await owner.reads("override", "Open until 01:50");
  await owner.setClock("2027-01-09T01:10");

  await owner.tap("Close now");
  await owner.tap("For the rest of the day", "radio");
  expect(await owner.control("For the rest of the day", "radio").textContent()).toContain(
    "Skips Saturday 17:30–01:00.\nEnds “Open until 01:50”.",
  );
  await owner.tap("Until the next scheduled change", "radio");
  await owner.seesNo("Skips");
  await owner.tap("Confirm");
  await owner.reads("status", /Closed.*Opens at 17:30/);
  expect(await owner.callAt("2027-01-09T01:20", "work")).toMatch(/^Rejected/);
  expect(await owner.callAt("2027-01-09T19:00", "work")).toMatch(/^Rang/);
  expect(owner.trouble).toEqual([]);
});

test("a holiday that is set in Berlin and shortened from London ends before its first day back", async () => {
  const owner = await browser.newOwner();
  const travelTo = (zone) => owner.panel.getByLabel("Time zone").selectOption(zone);
  async function closeUntil(date) {
    await owner.tap("Close now");
    await owner.tap("Until a chosen time", "radio");
    await owner.phone.getByLabel("End date").fill(date);
    await owner.tap("Confirm");
  }

  await owner.setUp();
  await owner.setClock("2027-01-08T17:10");
  await closeUntil("2027-01-25");
  await owner.reads("override", "Closed until Mon 25 Jan");
  await travelTo("Europe/London");
  await owner.reads("override", "Closed until Sun 24 Jan 23:00");
  await closeUntil("2027-01-20");
  await owner.reads("override", "Closed until Wed 20 Jan");
  await travelTo("Europe/Berlin");

  expect(await owner.callAt("2027-01-19T16:00", "work")).toMatch(/^Rejected/);
  expect(await owner.ring("private")).toMatch(/^Rang/);
  expect(await owner.callAt("2027-01-20T09:00", "work")).toMatch(/^Rang/);
  expect(owner.trouble).toEqual([]);
});
