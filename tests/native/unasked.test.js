import { MINUTE } from "../../src/rules/time/clock";
import { PRIVATE_CALL, simsIn } from "../support/examples";
import { CALLER, startJvmPhone } from "../support/jvmPhone";
import { CLOSED_HOURS, OPEN_HOURS, install, listeningTo, withJvm } from "../support/withJvm";

const jvm = withJvm();
const { phoneState } = listeningTo(jvm);

const IDLE = { ...OPEN_HOURS, sims: simsIn("idle", "idle") };

const counted = async () =>
  (await jvm.activity()).filter(({ fault }) => fault === "notAsked").length;

async function broadcast(state, facts = OPEN_HOURS) {
  await jvm.setFacts(facts);
  await phoneState(state);
}

beforeEach(() => install(jvm));

test("a work call that rings unasked is journalled once, however often Android tells of it", async () => {
  await broadcast("RINGING", CLOSED_HOURS);
  await broadcast("RINGING", { ...CLOSED_HOURS, now: CLOSED_HOURS.now + 40_000 });
  expect(await jvm.activity()).toMatchObject([
    {
      at: CLOSED_HOURS.now,
      decision: "failSafeAllowed",
      reason: "error",
      fault: "notAsked",
      isWorkLine: true,
    },
  ]);
});

test.each([
  ["its end was broadcast", () => broadcast("IDLE", IDLE), 0],
  ["that broadcast was lost", () => {}, 5 * MINUTE],
])("an earlier call does not hide it, when %s", async (_, end, later) => {
  await jvm.setFacts(OPEN_HOURS);
  await jvm.ring();
  await end();
  await broadcast("RINGING", { ...OPEN_HOURS, now: OPEN_HOURS.now + later });
  expect(await counted()).toBe(1);
});

test("a call from before a restart does not hide it", async () => {
  await jvm.setFacts(OPEN_HOURS);
  await jvm.ring();
  // The time since boot is now an hour less than it was at that call.
  await broadcast("RINGING", { ...OPEN_HOURS, clockCorrectedBy: 60 * MINUTE });
  expect(await counted()).toBe(1);
});

test.each([
  ["the role is not held", { roleLost: true }],
  ["the phone permission is off", { phoneDenied: true }],
  ["it may be a saved contact, whom Android does not screen", { contactsDenied: true }],
  ["the private SIM rings", { sims: PRIVATE_CALL }],
  ["both SIMs ring", { sims: simsIn("ringing", "ringing") }],
  ["the work SIM is missing", { sims: simsIn("ringing") }],
])("nothing is journalled when %s", async (_, facts) => {
  await broadcast("RINGING", { ...OPEN_HOURS, ...facts });
  expect(await jvm.activity()).toEqual([]);
});

test("nothing is journalled after an emergency call, when Android may skip the screener", async () => {
  await jvm.setFacts(OPEN_HOURS);
  await jvm.ring({ direction: "outgoing", handle: "tel:112" });
  await broadcast("RINGING");
  expect(await jvm.activity()).toEqual([]);
});

describe("a call that was screened is never counted, when the broadcast comes", () => {
  const ring = () => jvm.send("ring", { direction: "incoming", handle: CALLER });

  test("minutes later, twice, to a new process, after Activity and the clock were changed", async () => {
    const earlier = await startJvmPhone({ storage: jvm.storage });
    await earlier.setFacts({ ...OPEN_HOURS });
    await earlier.send("advance", { millis: await jvm.send("skippedMillis") });
    await earlier.ring().finally(earlier.stop);
    await jvm.call("clearJournal");
    const later = {
      ...OPEN_HOURS,
      now: OPEN_HOURS.now + 63 * MINUTE,
      clockCorrectedBy: 60 * MINUTE,
    };
    await broadcast("RINGING", later);
    await broadcast("RINGING", later);
    expect(await counted()).toBe(0);
  });

  test.each(["getCallDirection", "respondToCall"])(
    "while the service is held up in %s",
    async (faultAt) => {
      await jvm.setFacts({ ...OPEN_HOURS, manualTimer: true, fault: "hang", faultAt });
      await ring();
      await jvm.send("awaitHang");
      await broadcast("RINGING", { ...OPEN_HOURS, manualTimer: true });
      await jvm.send("settle");
      expect([await counted(), (await jvm.activity()).length]).toEqual([0, 1]);
    },
  );

  test("from an earlier call, just before the service is asked about this one", async () => {
    await broadcast("RINGING", { ...OPEN_HOURS, holdReceiver: true });
    await jvm.ring();
    await jvm.setFacts(OPEN_HOURS);
    await jvm.send("awaitReceivers");
    expect([await counted(), (await jvm.activity()).length]).toEqual([0, 1]);
  });
});

test.each(["throw", "error", "null"])(
  "whichever of its Android calls ends in %s, the receiver neither crashes nor keeps the broadcast",
  async (fault) => {
    await broadcast("RINGING");
    const calls = await jvm.send("androidCalls");
    expect(calls).toEqual(expect.arrayContaining(["goAsync", "elapsedRealtime", "isRoleHeld"]));
    for (const faultAt of calls.keys()) {
      await jvm.wipe();
      await install(jvm);
      await broadcast("RINGING", { ...OPEN_HOURS, fault, faultAt });
      expect(await jvm.send("awaitReceivers")).toBe(0);
      await jvm.setFacts(CLOSED_HOURS);
      expect(await jvm.ring()).toEqual(["reject"]);
    }
  },
);
