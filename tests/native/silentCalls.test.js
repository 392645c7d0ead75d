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
  await follow(15);
  expect([await vibrating(), await lastTone()]).toEqual([true, "stopped"]);
});

test("a chime that passed for a slow tone does not make the real one be posted again", async () => {
  await silencedCall({ ...WORK, playerDelay: 1300, chimeFrom: 100, chimeUntil: 500 });
  await follow(30);
  expect([await sounds(), await vibrating(), await lastTone()]).toEqual([
    [WORK_TONE.toneUri],
    false,
    "played",
  ]);
});

test("no tone is posted again in its first 1.5 s", async () => {
  await silencedCall({ ...WORK, playerDelay: 0 });
  await jvm.send("stopSounds");
  await follow(15);
  expect(await sounds()).toEqual([]);
  await follow();
  expect(await sounds()).toEqual([WORK_TONE.toneUri]);
});

describe("a swipe", () => {
  const isQuiet = async () => (await jvm.send("posted")) === 0 && !(await vibrating());

  beforeEach(async () => {
    await silencedCall(WORK);
    await follow(20);
  });

  test("is Silence", async () => {
    await jvm.send("swipe");
    await jvm.send("sendDeletions");
    await follow(3);
    expect([await isQuiet(), await lastTone()]).toEqual([true, "played"]);
  });

  test("ends a tone that was posted again, and its vibration", async () => {
    await jvm.send("stopSounds");
    await follow();
    await jvm.send("swipe");
    await jvm.send("sendDeletions");
    expect(await isQuiet()).toBe(true);
  });

  test("that Android reports late still ends in silence", async () => {
    await jvm.send("swipe");
    await follow();
    await jvm.send("sendDeletions");
    await follow(3);
    expect(await isQuiet()).toBe(true);
  });

  test("that is reported while the tone is being posted again still ends in silence", async () => {
    await jvm.send("swipe");
    await jvm.setFacts({ ...WORK, fault: "hang", faultAt: "notify" });
    await jvm.send("sendDeletionsAtHang");
    await follow();
    expect(await isQuiet()).toBe(true);
  });

  test("that is reported during the next call leaves that call's tone playing, and watched", async () => {
    await jvm.send("swipe");
    await silencedCall(PRIVATE);
    await jvm.send("sendDeletions");
    expect(await sounds()).toEqual([PRIVATE_TONE.toneUri]);
    await jvm.send("stopSounds");
    await follow(16);
    expect(await sounds()).toEqual([PRIVATE_TONE.toneUri]);
  });
});

describe("on a call that rings for over 60 s", () => {
  test("the timeout is not taken for a tone that failed", async () => {
    await silencedCall({ ...WORK, playerDelay: 1000 });
    await jvm.send("advance", { millis: 58_500 });
    await follow(10);
    expect([await sounds(), await vibrating(), await lastTone()]).toEqual([[], false, "played"]);
  });

  test.each([
    ["its follower", () => follow(), false],
    ["the timeout, with the follower frozen", () => {}, true],
  ])("a tone that was posted again is ended on time by %s", async (_, look, stillVibrates) => {
    await silencedCall(WORK);
    await jvm.send("advance", { millis: 50_000 });
    await jvm.send("stopSounds");
    await follow();
    await jvm.send("advance", { millis: 9800 });
    await look();
    expect([await sounds(), await vibrating()]).toEqual([[], stillVibrates]);
  });
});

describe.each([
  ["work", WORK, WORK_TONE],
  ["private", PRIVATE, PRIVATE_TONE],
])("a %s tone that stops while its SIM rings", (_, facts, { toneUri }) => {
  beforeEach(async () => {
    await silencedCall(facts);
    await follow(16);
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
        await jvm.send("forgetCall");
        await silencedCall(facts);
        await jvm.send("advance", { millis: 1600 });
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
  await jvm.send("advance", { millis: 1600 });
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
  "a call that wakes from a hang at any step leaves the next %s call heard or felt",
  async (_, next, tone) => {
    await silencedCall(WORK);
    const calls = await jvm.send("androidCalls");
    for (const [faultAt, name] of calls.slice(0, calls.indexOf("respondToCall")).entries()) {
      await jvm.send("forgetCall");
      await jvm.setFacts({ ...WORK, fault: "hang", faultAt });
      await jvm.send("ring", { direction: "incoming", handle: CALLER });
      await jvm.send("awaitHang");
      await jvm.send("advance", { millis: 2000 });
      await jvm.send("awaitWatchdogs");
      await jvm.setFacts(next);
      await jvm.send("ring", { direction: "incoming", handle: CALLER });
      await jvm.send("awaitAnswer", { millis: 20_000 });
      await jvm.send("advance", { millis: 1600 });
      expect(await jvm.send("settle")).toEqual([["allow"], ["silence"]]);
      // A post that was already on its way takes the sound, and uses up that second's one sound.
      const isPosting =
        faultAt >= calls.indexOf("getBroadcast") && faultAt <= calls.indexOf("notify");
      await follow();
      expect([name, await sounds(), await vibrating()]).toEqual([
        name,
        isPosting ? [] : [tone.toneUri],
        isPosting,
      ]);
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
