import { PRIVATE_CALL, PRIVATE_TONE, WORK_TONE, simsIn } from "../support/examples";
import { CALLER } from "../support/jvmPhone";
import { CLOSED_HOURS, OPEN_HOURS, install, receiver, screened, withJvm } from "../support/withJvm";

const jvm = withJvm();

const PRIVATE = { ...CLOSED_HOURS, sims: PRIVATE_CALL };

const sounds = async () => (await jvm.send("ringing")).map(({ sound }) => sound);

const phoneState = (state) =>
  jvm.send("broadcast", {
    receiver: receiver("CallStateReceiver"),
    action: "android.intent.action.PHONE_STATE",
    state,
  });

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
  const OBSTACLES = [
    "locked",
    "notificationsOff",
    "notificationsPaused",
    "channelOff",
    "channelSilent",
    "channelSoundNone",
    "ringerSilent",
    "ringerVibrate",
    "ringVolumeZero",
    "notificationVolumeZero",
    "doNotDisturb",
    "internetCall",
    "toneDeleted",
    "toneForbidden",
  ];

  async function expectPlainAllow(facts, outcome = "allowed/scheduleOpen") {
    expect(await screened(jvm, { ...OPEN_HOURS, ...facts })).toBe(`allow ${outcome}`);
    expect(await sounds()).toEqual([]);
  }

  test.each(OBSTACLES)("%s", (fact) => expectPlainAllow({ [fact]: true }));

  test.each(BLUETOOTH)("audio on %s", (type) => expectPlainAllow({ audioOutput: `TYPE_${type}` }));

  test("a call in progress on the other SIM", () =>
    expectPlainAllow({ sims: simsIn("offhook", "ringing") }));

  test("the line is not identified", async () => {
    await install(jvm, { ringtones: [WORK_TONE, PRIVATE_TONE] });
    await expectPlainAllow({ sims: simsIn("ringing", "ringing") }, "failSafeAllowed/unknownSim");
  });

  test("no tone is chosen, though its channel is left", async () => {
    await install(jvm);
    await expectPlainAllow({});
  });

  test("the channel is gone", async () => {
    await jvm.call("setRingtone", "work", null);
    await expectPlainAllow({});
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
    expect(await sounds()).toEqual([WORK_TONE.toneUri]);
  });
});

test("a rejected call plays no tone", async () => {
  expect(await screened(jvm, CLOSED_HOURS)).toBe("reject rejected/scheduleClosed");
  expect(await sounds()).toEqual([]);
});

describe("a playing tone", () => {
  beforeEach(async () => {
    await screened(jvm, OPEN_HOURS);
    await phoneState("RINGING");
    expect(await sounds()).toHaveLength(1);
  });

  test.each(["OFFHOOK", "IDLE"])("stops when the phone goes %s", async (state) => {
    await phoneState(state);
    expect(await sounds()).toEqual([]);
  });

  test("stops at Silence", async () => {
    await jvm.send("tapAction");
    expect(await sounds()).toEqual([]);
  });

  test("goes on through a late broadcast about an earlier call", async () => {
    await jvm.setFacts({ ringingAfterScreening: true });
    await phoneState("IDLE");
    expect(await sounds()).toHaveLength(1);
  });
});

test("a new tone gets a new channel, and the other line's stays", async () => {
  await jvm.call("setRingtone", "private", PRIVATE_TONE.toneUri);
  await jvm.call("setRingtone", "work", "content://tones/3");
  expect(await jvm.call("getRingtone", "work")).toEqual({
    uri: "content://tones/3",
    problem: null,
  });
  expect(await jvm.send("channels")).toHaveLength(2);

  await jvm.call("setRingtone", "work", null);
  expect(await jvm.call("getRingtone", "work")).toBeNull();
  expect(await jvm.call("getRingtone", "private")).toMatchObject({ uri: PRIVATE_TONE.toneUri });
});

test.each([
  ["notificationsOff", "notificationsOff"],
  ["channelSilent", "channelMuted"],
  ["toneForbidden", "cannotOpen"],
])("with %s the module reports %s", async (fact, problem) => {
  await jvm.setFacts({ [fact]: true });
  expect(await jvm.call("getRingtone", "work")).toMatchObject({ problem });
});
