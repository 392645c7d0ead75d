import { SIMS } from "../../src/mock/fixtures";
import { zoneTable } from "../../src/mock/zoneTable";
import { withJvm } from "../support/withJvm";

const jvm = withJvm();

const sims = SIMS.map((sim) => ({ ...sim, number: `+1 202-555-${sim.numberSuffix}` }));

async function callWith(facts, ...call) {
  await jvm.setFacts(facts);
  return jvm.call(...call);
}

async function visitWith(facts, request) {
  await jvm.setFacts(facts);
  return jvm.send("visit", request);
}

describe("listSubscriptions", () => {
  test.each([31, 34])("on API %d gives what the stand-in gives", async (sdk) => {
    expect(await callWith({ sims, sdk }, "listSubscriptions")).toEqual(SIMS);
  });

  test.each([31, 34])("on API %d does without the number's permission", async (sdk) => {
    const listed = await callWith({ sims, sdk, numbersDenied: true }, "listSubscriptions");
    expect(listed.map((sim) => sim.numberSuffix)).toEqual([null, null]);
  });

  test("copes with a SIM that reports nothing but its id", async () => {
    expect(
      await callWith({ sims: [{ subscriptionId: 4, slotIndex: 0 }] }, "listSubscriptions"),
    ).toEqual([
      {
        subscriptionId: 4,
        slotIndex: 0,
        carrierName: "",
        displayName: "",
        numberSuffix: null,
        isEsim: false,
        iccId: null,
      },
    ]);
  });

  test.each([{ sims: [] }, { sims, phoneDenied: true }])("is empty %#", async (facts) => {
    expect(await callWith(facts, "listSubscriptions")).toEqual([]);
  });
});

test.each([
  ["hasScreeningRole", {}, true],
  ["hasScreeningRole", { roleLost: true }, false],
  ["hasScreeningRole", { fault: "null", faultAt: "getSystemService" }, false],
  ["isBatteryExempt", {}, false],
  ["isBatteryExempt", { batteryExempt: true }, true],
  ["isDefaultDialer", { defaultDialler: "a", systemDialler: "a" }, true],
  ["isDefaultDialer", { defaultDialler: "b", systemDialler: "a" }, false],
  ["isDefaultDialer", { defaultDialler: "b" }, false],
  ["isDefaultDialer", {}, false],
  ["isMediaAudible", {}, true],
  ["isMediaAudible", { mediaVolumeZero: true }, false],
])("%s with %j is %s", async (name, facts, value) => {
  expect(await callWith(facts, name)).toBe(value);
});

test.each(["Europe/Berlin", "Australia/Lord_Howe", "America/Santiago", "Asia/Kathmandu", "UTC"])(
  "getTimeZone in %s gives what the stand-in gives",
  async (timeZone) => {
    const range = [Date.parse("2023-01-01T00:00Z"), Date.parse("2028-01-01T00:00Z")];
    expect(await callWith({ timeZone }, "getTimeZone", ...range)).toEqual(
      zoneTable(timeZone, ...range),
    );
  },
);

describe("system screens", () => {
  test.each([
    [{}, true, 1],
    [{ roleLost: true }, false, 1],
    [{ roleUnavailable: true }, false, 0],
  ])("a role request with %j resolves once, to %s", async (facts, held, dialogs) => {
    const { resolved, started } = await visitWith(facts, { name: "role" });
    expect(resolved).toEqual([held]);
    expect(started).toEqual(Array(dialogs).fill({ action: "request call screening" }));
  });

  test("a dialog that cannot be shown throws", async () => {
    const facts = { fault: "throw", faultAt: "startActivity" };
    await expect(visitWith(facts, { name: "role" })).rejects.toThrow("startActivity");
  });

  test("the tone picker starts at the current tone and offers no silence", async () => {
    const request = { name: "tone", current: "content://tones/1", picked: "content://tones/2" };
    expect(await visitWith({ toneTitle: "Harp" }, request)).toMatchObject({
      started: [{ action: "ringtone picker", existing: "content://tones/1", showSilent: "false" }],
      resolved: [{ uri: "content://tones/2", title: "Harp" }],
    });
    expect((await visitWith({ toneForbidden: true }, request)).resolved).toEqual([
      { uri: "content://tones/2", title: null },
    ]);
    expect((await visitWith({}, { name: "tone" })).resolved).toEqual([null]);
  });

  test.each([
    ["defaultApps", { action: "default apps" }],
    ["battery", { action: "battery list" }],
    ["network", { action: "wireless" }],
    ["sound", { action: "sound" }],
    ["notifications", { action: "app notifications", package: "app.workline" }],
  ])("%s opens its settings", async (name, intent) => {
    expect((await visitWith({}, { name })).started).toEqual([intent]);
  });
});

test("the open app hears of a change of clock, zone or SIM and of a call, until it stops listening", async () => {
  async function stir() {
    await jvm.send("broadcast", { action: "android.intent.action.TIME_SET" });
    await jvm.send("broadcast", { action: "android.intent.action.TIMEZONE_CHANGED" });
    await jvm.send("fileWritten", { path: "journal.jsonl" });
    await jvm.send("simsChanged");
    // The app's own write must not send it round again.
    await jvm.send("fileWritten", { path: "copy.properties.draft" });
    return jvm.send("changes");
  }
  for (const op of ["watch", "watch"]) await jvm.send(op);
  // Android tells of the SIMs once on registering, too.
  expect(await stir()).toBe(5);
  for (const op of ["unwatch", "unwatch"]) await jvm.send(op);
  expect(await stir()).toBe(5);
});

test("a phone that will not report SIM changes does not close the app", async () => {
  await jvm.setFacts({ fault: "throw", faultAt: "addOnSubscriptionsChangedListener" });
  const before = await jvm.send("changes");
  await jvm.send("watch");
  await jvm.send("fileWritten", { path: "journal.jsonl" });
  await jvm.send("unwatch");
  expect(await jvm.send("changes")).toBe(before + 1);
});
