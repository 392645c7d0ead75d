import { PRIVATE_CALL, PRIVATE_TONE, WORK_TONE, simsIn } from "../support/examples";
import { CALLER } from "../support/jvmPhone";
import {
  CLOSED_HOURS,
  OPEN_HOURS,
  install,
  listeningTo,
  screened,
  withJvm,
} from "../support/withJvm";

const jvm = withJvm();

const STILL = { ...OPEN_HOURS, manualTimer: true };
const PRIVATE = { ...CLOSED_HOURS, sims: PRIVATE_CALL };

const { sounds, phoneState } = listeningTo(jvm);

beforeEach(() => install(jvm, { ringtones: [WORK_TONE] }));

test("acceptance 10: the work tone is posted as a ringing call, and then the ring is silenced", async () => {
  await jvm.setFacts(OPEN_HOURS);
  expect(await jvm.ring()).toEqual(["silence"]);
  const calls = await jvm.send("androidCalls");
  expect(calls.filter((name) => ["notify", "respondToCall"].includes(name))).toEqual([
    "notify",
    "respondToCall",
  ]);
  expect(await jvm.send("ringing")).toEqual([
    {
      title: "Work call",
      sound: WORK_TONE.toneUri,
      asRingtone: true,
      vibrates: true,
      insistent: true,
      category: "call",
      timeout: 60_000,
    },
  ]);
});

test("acceptance 10: with no private tone, a private call has no flag set and no tone work", async () => {
  const callsOfPrivateCall = async () => {
    await jvm.setFacts(PRIVATE);
    expect(await jvm.ring()).toEqual(["allow"]);
    return jvm.send("androidCalls");
  };
  const withWorkTone = await callsOfPrivateCall();
  await install(jvm);
  expect(withWorkTone).toEqual(await callsOfPrivateCall());
  expect(withWorkTone.join()).not.toMatch(/notif|cancel|Unlocked|Ringer/i);
});

test("acceptance 10: a chosen private tone plays for the private line", async () => {
  await install(jvm, { ringtones: [WORK_TONE, PRIVATE_TONE] });
  expect(await screened(jvm, PRIVATE)).toBe("silence allowed/notWorkLine");
  expect(await sounds()).toEqual([PRIVATE_TONE.toneUri]);
});

describe("a call is never left silent", () => {
  const BLUETOOTH = [
    "BLUETOOTH_A2DP",
    "BLUETOOTH_SCO",
    "BLE_HEADSET",
    "BLE_SPEAKER",
    "BLE_BROADCAST",
    "HEARING_AID",
  ];
  const OBSTACLES = {
    locked: "locked",
    notificationsOff: "notificationsOff",
    notificationsPaused: "notificationsOff",
    channelOff: "channelMuted",
    channelSilent: "channelMuted",
    channelSoundNone: "channelMuted",
    ringerSilent: "ringerOff",
    ringerVibrate: "ringerOff",
    ringVolumeZero: "ringerOff",
    notificationVolumeZero: "ringerOff",
    doNotDisturb: "doNotDisturb",
    internetCall: "otherCall",
    toneDeleted: "cannotOpen",
    toneForbidden: "cannotOpen",
  };

  /** `tone` is what the journal says became of it. */
  async function expectPlainAllow(facts, tone, outcome = "allowed/scheduleOpen") {
    expect(await screened(jvm, { ...STILL, ...facts })).toBe(`allow ${outcome}`);
    expect(await sounds()).toEqual([]);
    expect((await jvm.activity())[0].tone).toBe(tone);
  }

  test.each(Object.entries(OBSTACLES))("%s", (fact, tone) =>
    expectPlainAllow({ [fact]: true }, tone),
  );

  test.each([{}, { chimePlaying: true }, { musicStarts: true }])(
    "the phone takes the notification and mutes it, with %j",
    (facts) => expectPlainAllow({ toneMuted: true, ...facts }, "notHeard"),
  );

  test("the player starts too late", async () => {
    await expectPlainAllow({ playerDelay: 1601 }, "notHeard");
    expect((await jvm.activity())[0].answerMs).toBe(1630);
  });

  test.each([
    [500, { toneMuted: true }, "allow", "notHeard", 1930],
    [900, { toneMuted: true }, "allow", "notHeard", 1930],
    [1100, { toneMuted: true }, "allow", "failed", 1930],
    [500, { playerDelay: 1400 }, "silence", "played", 1930],
    // Android's own limit comes first when the call is already old.
    [0, { toneMuted: true, callAge: 3200 }, "allow", "notHeard", 4400],
  ])(
    "posted after %d ms with %j, the wait ends in time",
    async (millis, facts, answer, tone, answerMs) => {
      await jvm.setFacts({ ...STILL, ...facts, fault: "hang", faultAt: "openAssetFileDescriptor" });
      await jvm.send("ring", { direction: "incoming", handle: CALLER });
      await jvm.send("awaitHang");
      await jvm.send("advance", { millis });
      expect(await jvm.send("settle")).toEqual([[answer]]);
      const [entry] = await jvm.activity();
      expect([entry.tone, entry.fault, entry.answerMs]).toEqual([tone, undefined, answerMs]);
      expect(await jvm.send("posted")).toBe(tone === "played" ? 1 : 0);
    },
  );

  test("the caller hangs up during screening", () =>
    expectPlainAllow({ hangsUpAtTone: true }, "callEnded"));

  test("Android is about to ring by itself", () => expectPlainAllow({ callAge: 4400 }, "failed"));

  test.each(BLUETOOTH)("audio on %s", (type) =>
    expectPlainAllow({ audioOutput: `TYPE_${type}` }, "bluetooth"),
  );

  test("a call in progress on the other SIM", () =>
    expectPlainAllow({ sims: simsIn("offhook", "ringing") }, "otherCall"));

  test("the line is not identified", async () => {
    await install(jvm, { ringtones: [WORK_TONE, PRIVATE_TONE] });
    await expectPlainAllow(
      { sims: simsIn("ringing", "ringing") },
      undefined,
      "failSafeAllowed/unknownSim",
    );
  });

  test("no tone is chosen, though its channel is left", async () => {
    await install(jvm);
    await expectPlainAllow({});
  });

  test("the channel is gone", async () => {
    await jvm.call("setRingtone", "work", null);
    await expectPlainAllow({}, "noChannel");
  });

  test("a call that gave up late does not stop the next call's tone", async () => {
    await jvm.setFacts({ ...OPEN_HOURS, manualTimer: true, fault: "hang", faultAt: "notify" });
    await jvm.send("ring", { direction: "incoming", handle: CALLER });
    await jvm.send("awaitHang");
    await jvm.send("advance", { millis: 2000 });
    await jvm.send("awaitAnswer", { millis: 20_000 });
    await jvm.setFacts({ ...OPEN_HOURS, manualTimer: true });
    await jvm.send("ring", { direction: "incoming", handle: CALLER });
    await jvm.send("awaitAnswer", { millis: 20_000 });
    expect(await jvm.send("settle")).toEqual([["allow"], ["silence"]]);
    await jvm.send("follow");
    expect(await sounds()).toEqual([WORK_TONE.toneUri]);
  });
});

test("a rejected call plays no tone", async () => {
  expect(await screened(jvm, CLOSED_HOURS)).toBe("reject rejected/scheduleClosed");
  expect(await sounds()).toEqual([]);
});

test.each([
  { playerDelay: 0 },
  { playerDelay: 1300 },
  { playerDelay: 1600 },
  { chimeUntil: 80, playerDelay: 200 },
  { usageChanged: true },
  { chimePlaying: true },
])("a tone that plays with %j replaces the ring", async (facts) => {
  expect(await screened(jvm, { ...OPEN_HOURS, manualTimer: true, ...facts })).toBe(
    "silence allowed/scheduleOpen",
  );
  expect(await jvm.activity()).toMatchObject([{ tone: "played" }]);
});

describe("a playing tone", () => {
  const simsNow = (...states) => jvm.setFacts({ ...STILL, sims: simsIn(...states) });

  // Each must do the job alone: broadcasts get lost, and Android freezes or kills the process.
  describe.each([
    ["its follower", () => jvm.send("follow")],
    ["a broadcast", () => jvm.send("killFollowers").then(() => phoneState("IDLE"))],
  ])("left to %s", (_, look) => {
    test.each([
      ["is answered", ["idle", "offhook"], 0],
      ["ends", ["idle", "idle"], 0],
      ["ends while a private one rings", ["ringing", "idle"], 0],
      ["still rings", ["idle", "ringing"], 1],
      ["still rings beside a private one", ["ringing", "ringing"], 1],
    ])("when the call %s", async (__, states, left) => {
      await simsNow(...states);
      await look();
      expect(await sounds()).toHaveLength(left);
    });

    test("goes on while its SIM cannot be read, and stops once it can", async () => {
      await jvm.setFacts({ ...STILL, fault: "throw", faultAt: "getCallStateForSubscription" });
      await look();
      expect(await sounds()).toHaveLength(1);
      await simsNow("idle", "idle");
      await look();
      expect(await sounds()).toEqual([]);
    });
  });

  beforeEach(async () => {
    await jvm.setFacts(STILL);
    await jvm.ring();
    expect(await sounds()).toHaveLength(1);
  });

  test("stops at Silence", async () => {
    await jvm.send("tapAction");
    expect(await sounds()).toEqual([]);
  });

  test("is followed for a minute and no longer", async () => {
    await simsNow("idle", "ringing");
    await jvm.send("follow");
    await jvm.send("advance", { millis: 59_600 });
    expect(await jvm.send("follow")).toBe(1);
    expect(await jvm.send("follow")).toBe(0);
  });

  test("that nothing stopped gives way to the next call's", async () => {
    await jvm.send("killFollowers");
    await jvm.send("advance", { millis: 20_000 });
    await install(jvm, { ringtones: [WORK_TONE, PRIVATE_TONE] });
    expect(await screened(jvm, PRIVATE)).toBe("silence allowed/notWorkLine");
    expect(await sounds()).toEqual([PRIVATE_TONE.toneUri]);
  });
});

test.each([
  ["work", OPEN_HOURS],
  ["private", PRIVATE],
])(
  "an earlier call's IDLE broadcast, just after a %s tone is posted, leaves it playing",
  async (_, facts) => {
    await install(jvm, { ringtones: [WORK_TONE, PRIVATE_TONE] });
    await jvm.setFacts({ ...facts, manualTimer: true, fault: "hang", faultAt: "setSilenceCall" });
    await jvm.send("ring", { direction: "incoming", handle: CALLER });
    await jvm.send("awaitHang");
    await phoneState("IDLE");
    expect(await jvm.send("settle")).toEqual([["silence"]]);
    expect(await sounds()).toHaveLength(1);
  },
);
