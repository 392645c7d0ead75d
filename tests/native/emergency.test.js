import fs from "node:fs";
import path from "node:path";
import { DAY } from "../../src/rules/time/clock";
import { startJvmPhone } from "../support/jvmPhone";
import { CLOSED_HOURS, OPEN_HOURS, install, screened, withJvm } from "../support/withJvm";

const jvm = withJvm();

const RINGS = "allow failSafeAllowed/emergency";
const REJECTED = "reject rejected/scheduleClosed";

const stampFile = () => path.join(jvm.storage, "emergency.properties");

const storedTime = async () => (await jvm.call("readEmergencyDialling"))?.at ?? null;

async function dial(handle, facts, phone = jvm) {
  await phone.setFacts({ ...CLOSED_HOURS, ...facts });
  expect(await phone.ring({ direction: "outgoing", handle })).toEqual([]);
}

beforeEach(() => install(jvm));

test("before the first unlock, the call back rings in a new process", async () => {
  const earlier = await startJvmPhone({ storage: jvm.storage });
  await dial("tel:112", { locked: true }, earlier).finally(earlier.stop);
  expect(await screened(jvm, { ...CLOSED_HOURS, locked: true })).toBe(RINGS);
});

test("the time is stored, even with no work line yet, and the number is not", async () => {
  await jvm.call("removeCopy");
  await dial("tel:0118999881", { emergencyNumbers: "0118999881" });
  expect(fs.readdirSync(jvm.storage)).toEqual(["emergency.properties"]);
  const names = fs.readFileSync(stampFile(), "utf8").match(/^\w+(?==)/gm);
  expect(names.sort()).toEqual(["at", "bootCount", "id", "sinceBoot"]);
  expect(await storedTime()).toBe(CLOSED_HOURS.now);
});

describe.each(["throw", "error", "hang"])(
  "when asking the phone about a dialled number ends in %s",
  (fault) => {
    test.each([
      ["tel:999", CLOSED_HOURS.now],
      ["tel:17", CLOSED_HOURS.now],
      ["tel:1000", null],
      ["sip:999@example.com", null],
      [null, null],
    ])("%s stores %s", async (handle, stored) => {
      await jvm.setFacts({
        ...CLOSED_HOURS,
        manualTimer: true,
        fault,
        faultAt: "isEmergencyNumber",
      });
      await jvm.send("ring", { direction: "outgoing", handle });
      if (fault === "hang" && handle?.startsWith("tel")) {
        await jvm.send("awaitHang");
        await jvm.send("advance", { millis: 2000 });
        await jvm.send("awaitWatchdogs");
      }
      expect(await jvm.send("settle")).toEqual([[]]);
      expect(await storedTime()).toBe(stored);
      expect(await jvm.activity()).toEqual([]);
    });
  },
);

test.each(["throw", "hang"])(
  "the time is stored though the boot count ends in %s",
  async (fault) => {
    await jvm.setFacts({ ...CLOSED_HOURS, fault, faultAt: "Global.getInt" });
    await jvm.send("ring", { direction: "outgoing", handle: "tel:112" });
    if (fault === "hang") await jvm.send("awaitHang");
    else await jvm.send("settle");
    await jvm.setFacts(CLOSED_HOURS);
    expect(await storedTime()).toBe(CLOSED_HOURS.now);
    await jvm.send("settle");
  },
);

test("on a disk with no room for a byte, the call back rings and the copy stays", async () => {
  const full = await startJvmPhone({ storage: jvm.storage, fileBlocks: 0 });
  await dial("tel:112", {}, full).finally(full.stop);
  expect(fs.statSync(stampFile()).size).toBe(0);
  expect(await screened(jvm, CLOSED_HOURS)).toBe(RINGS);
});

test("with no room for a file either, the call back rings even once the copy is written again", async () => {
  fs.mkdirSync(`${stampFile()}.draft`);
  fs.symlinkSync(path.join(jvm.storage, "no/such/folder"), stampFile());
  await dial("tel:112");
  await install(jvm);
  expect(await screened(jvm, CLOSED_HOURS)).toBe(RINGS);
});

test("a damaged stamp lets calls ring for a day, and no longer", async () => {
  fs.writeFileSync(stampFile(), "at=17");
  const written = new Date(CLOSED_HOURS.now);
  fs.utimesSync(stampFile(), written, written);
  expect(await screened(jvm, { ...CLOSED_HOURS, now: CLOSED_HOURS.now + DAY - 1 })).toBe(RINGS);
  expect(await screened(jvm, { ...CLOSED_HOURS, now: CLOSED_HOURS.now + DAY })).toBe(REJECTED);
});

test("a call in open hours does not pay for the check", async () => {
  fs.writeFileSync(stampFile(), "damaged");
  await jvm.setFacts(OPEN_HOURS);
  await jvm.ring();
  expect(await jvm.send("androidCalls")).not.toContain("isEmergencyNumber");
  expect(await jvm.activity()).toMatchObject([{ reason: "scheduleOpen" }]);
});
