import fs from "node:fs";
import path from "node:path";
import { DAY } from "../../src/rules/time";
import { startJvmPhone } from "../support/jvmPhone";
import { CLOSED_HOURS, OPEN_HOURS, install, screened, withJvm } from "../support/withJvm";

const jvm = withJvm();

const RINGS = "allow failSafeAllowed/emergency";
const REJECTED = "reject rejected/scheduleClosed";

const stampFile = () => path.join(jvm.storage, "emergency.properties");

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
  expect(fs.readFileSync(stampFile(), "utf8").match(/^[^#].*/gm)).toEqual([
    `at=${CLOSED_HOURS.now}`,
  ]);
  expect(await jvm.call("readEmergencyTime")).toBe(CLOSED_HOURS.now);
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
      expect(await jvm.call("readEmergencyTime")).toBe(stored);
      expect(await jvm.activity()).toEqual([]);
    });
  },
);

test("when the time cannot be stored, the call back still rings", async () => {
  fs.mkdirSync(`${stampFile()}.draft`);
  await dial("tel:112");
  expect(await screened(jvm, CLOSED_HOURS)).toBe("allow failSafeAllowed/unknownSim");
});

test("a damaged stamp lets calls ring for a day, and no longer", async () => {
  fs.writeFileSync(stampFile(), "at=17");
  expect(await screened(jvm, CLOSED_HOURS)).toBe("allow failSafeAllowed/error");
  await expect(jvm.call("readEmergencyTime")).rejects.toThrow("damagedEmergencyTime");

  const yesterday = new Date(Date.now() - DAY - 1000);
  fs.utimesSync(stampFile(), yesterday, yesterday);
  expect(await screened(jvm, CLOSED_HOURS)).toBe(REJECTED);
});

test("a call in open hours does not pay for the check", async () => {
  fs.writeFileSync(stampFile(), "damaged");
  await jvm.setFacts(OPEN_HOURS);
  await jvm.ring();
  expect(await jvm.send("androidCalls")).not.toContain("isEmergencyNumber");
  expect(await jvm.activity()).toMatchObject([{ reason: "scheduleOpen" }]);
});
