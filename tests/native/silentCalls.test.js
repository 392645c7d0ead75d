import { PRIVATE_CALL, PRIVATE_TONE, WORK_TONE, simsIn } from "../support/examples";
import { CALLER } from "../support/jvmPhone";
import { CLOSED_HOURS, OPEN_HOURS, install, listeningTo, withJvm } from "../support/withJvm";

const jvm = withJvm();
const { sounds, phoneState } = listeningTo(jvm);

const WORK = { ...OPEN_HOURS, manualTimer: true };
const PRIVATE = { ...WORK, sims: PRIVATE_CALL };
const ENDED = { ...WORK, sims: simsIn("idle", "idle") };

const vibrating = () => jvm.send("vibrating");
const lastTone = async () => (await jvm.activity())[0].tone;

async function follow(polls = 1) {
  for (let poll = 0; poll < polls; poll += 1) await jvm.send("follow");
}

async function silencedCall(facts) {
  await jvm.setFacts(facts);
  expect(await jvm.ring()).toEqual(["silence"]);
}

beforeEach(() => install(jvm, { ringtones: [WORK_TONE, PRIVATE_TONE] }));

test("a chime that passed for the tone on a muted phone is followed by vibration", async () => {
  await silencedCall({ ...WORK, toneMuted: true, chimeFrom: 100, chimeUntil: 500 });
  await follow(5);
  expect([await vibrating(), await lastTone()]).toEqual([true, "stopped"]);
});

describe.each([
  ["work", WORK, WORK_TONE],
  ["private", PRIVATE, PRIVATE_TONE],
])("a %s tone that stops while its SIM rings", (_, facts, { toneUri }) => {
  beforeEach(async () => {
    await silencedCall(facts);
    await follow(3);
    expect([await vibrating(), await lastTone()]).toEqual([false, "played"]);
    await jvm.send("stopSounds");
  });

  test("is posted once more, with a vibration that ends by itself", async () => {
    await follow();
    expect([await sounds(), await vibrating()]).toEqual([[toneUri], true]);
    expect(await jvm.activity()).toMatchObject([{ tone: "stopped" }]);

    await jvm.send("stopSounds");
    await follow(3);
    expect(await sounds()).toEqual([]);
    await jvm.send("advance", { millis: 30_000 });
    expect(await vibrating()).toBe(false);
  });

  test.each([
    ["its follower", () => jvm.setFacts(ENDED).then(() => follow())],
    [
      "a broadcast, with the follower frozen",
      () => jvm.setFacts(ENDED).then(() => phoneState("IDLE")),
    ],
    ["Silence", () => jvm.send("tapAction")],
  ])("and its vibration are then ended by %s", async (__, end) => {
    await follow();
    expect(await vibrating()).toBe(true);
    await end();
    expect([await jvm.send("posted"), await vibrating()]).toEqual([0, false]);
  });

  test("stays off when the owner tapped Silence", async () => {
    await jvm.send("tapAction");
    await follow(3);
    expect([await sounds(), await vibrating(), await lastTone()]).toEqual([[], false, "played"]);
  });

  test.each(["throw", "error", "null"])(
    "is heard or felt whichever Android call ends in %s, and still stops",
    async (fault) => {
      await jvm.setFacts(facts);
      await follow();
      const calls = await jvm.send("androidCalls");
      expect(calls).toEqual(expect.arrayContaining(["notify", "vibrate"]));
      for (const [faultAt, name] of calls.entries()) {
        await jvm.send("killFollowers");
        await silencedCall(facts);
        await jvm.send("stopSounds");
        await jvm.setFacts({ ...facts, fault, faultAt });
        await follow(2);
        expect([name, (await sounds()).length > 0 || (await vibrating())]).toEqual([name, true]);
        await jvm.setFacts(ENDED);
        await follow();
        expect([name, await jvm.send("posted"), await vibrating()]).toEqual([name, 0, false]);
      }
    },
  );
});

test("a follower that thaws during the next call leaves that call's tone alone", async () => {
  await silencedCall(WORK);
  await jvm.send("advance", { millis: 20_000 });
  await silencedCall(WORK);
  await jvm.send("stopSounds");
  await jvm.setFacts(WORK);
  await follow();
  expect((await jvm.send("androidCalls")).filter((name) => name === "notify")).toHaveLength(1);
  expect((await jvm.activity()).map(({ tone }) => tone)).toEqual(["stopped", "played"]);
});

test.each([
  ["work", WORK, WORK_TONE],
  ["private", PRIVATE, PRIVATE_TONE],
])(
  "a call that wakes from a hang at any step leaves the next %s call heard",
  async (_, next, tone) => {
    await silencedCall(WORK);
    const calls = await jvm.send("androidCalls");
    for (const [faultAt, name] of calls.slice(0, calls.indexOf("respondToCall")).entries()) {
      await jvm.send("killFollowers");
      await jvm.setFacts(ENDED);
      await phoneState("IDLE");
      await jvm.setFacts({ ...WORK, fault: "hang", faultAt });
      await jvm.send("ring", { direction: "incoming", handle: CALLER });
      await jvm.send("awaitHang");
      await jvm.send("advance", { millis: 2000 });
      await jvm.send("awaitWatchdogs");
      await jvm.setFacts(next);
      await jvm.send("ring", { direction: "incoming", handle: CALLER });
      await jvm.send("awaitAnswer", { millis: 20_000 });
      expect(await jvm.send("settle")).toEqual([["allow"], ["silence"]]);
      // A post that was already on its way takes the sound, and only the follower can bring it back.
      const isPosting =
        faultAt >= calls.indexOf("getBroadcast") && faultAt <= calls.indexOf("notify");
      if (isPosting) await follow();
      expect([name, await sounds()]).toEqual([name, [tone.toneUri]]);
    }
  },
);

describe("when the thread stalls after Android has taken the answer", () => {
  test("the tone plays on", async () => {
    await silencedCall({ ...WORK, stallAfterAnswer: 6000 });
    expect([await sounds(), await lastTone()]).toEqual([[WORK_TONE.toneUri], "played"]);
  });

  test("a rejection is journalled as one", async () => {
    await jvm.setFacts({ ...CLOSED_HOURS, manualTimer: true, stallAfterAnswer: 6000 });
    expect(await jvm.ring()).toEqual(["reject"]);
    expect(await jvm.activity()).toMatchObject([{ decision: "rejected", answerMs: 30 }]);
  });
});
