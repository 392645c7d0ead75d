import { PRIVATE_TONE, WORK_TONE } from "../support/examples";
import { OPEN_HOURS, install, listeningTo, screened, withJvm } from "../support/withJvm";

const jvm = withJvm();
const { sounds, phoneState } = listeningTo(jvm);

beforeEach(() => install(jvm, { ringtones: [WORK_TONE] }));

describe("a trial", () => {
  const TRIED = "content://tones/3";

  // Android plays one notification sound a second.
  const letSoundsThrough = () => jvm.send("advance", { millis: 1000 });

  test("plays just as a call's tone does, and leaves the saved tone working", async () => {
    await screened(jvm, OPEN_HOURS);
    const [onCall] = await jvm.send("ringing");
    await jvm.send("tapAction");
    await letSoundsThrough();

    expect(await jvm.call("startToneTrial", "work", TRIED)).toBeNull();
    expect(await jvm.send("ringing")).toEqual([
      { ...onCall, title: "Trying your tone", sound: TRIED },
    ]);
    await jvm.call("stopToneTrial");
    expect(await sounds()).toEqual([]);
    await letSoundsThrough();
    expect(await screened(jvm, OPEN_HOURS)).toBe("silence allowed/scheduleOpen");
  });

  test("stops when a call comes", async () => {
    await jvm.call("startToneTrial", "work", TRIED);
    await phoneState("RINGING");
    expect(await sounds()).toEqual([]);
  });

  test("finds a phone that takes the notification and plays nothing", async () => {
    await jvm.setFacts({ toneMuted: true });
    expect(await jvm.call("startToneTrial", "work", TRIED)).toBe("notHeard");
    expect(await jvm.send("posted")).toBe(0);
  });

  test("does not start over a call's tone", async () => {
    await screened(jvm, OPEN_HOURS);
    expect(await jvm.call("startToneTrial", "work", TRIED)).toBe("otherCall");
    await jvm.call("stopToneTrial");
    expect(await sounds()).toEqual([WORK_TONE.toneUri]);
  });

  test("saved during a work call leaves that call's tone playing", async () => {
    await jvm.call("startToneTrial", "work", TRIED);
    await letSoundsThrough();
    expect(await screened(jvm, OPEN_HOURS)).toBe("silence allowed/scheduleOpen");
    await jvm.call("stopToneTrial");
    await jvm.call("setRingtone", "work", TRIED);
    expect(await sounds()).toEqual([WORK_TONE.toneUri]);

    await phoneState("IDLE");
    await jvm.call("setRingtone", "work", TRIED);
    expect(await jvm.send("channelSounds")).toEqual([TRIED]);
  });

  test("finds a channel that comes back muted", async () => {
    await jvm.send("muteChannels");
    await jvm.call("setRingtone", "work", null);
    expect(await jvm.call("startToneTrial", "work", WORK_TONE.toneUri)).toBe("channelMuted");
    expect(await sounds()).toEqual([]);
  });
});

test("while a call rings through a line's old channel, the new one is reported", async () => {
  await screened(jvm, OPEN_HOURS);
  await jvm.send("muteChannels");
  await jvm.call("setRingtone", "work", "content://tones/3");
  expect(await jvm.send("channelSounds")).toEqual([WORK_TONE.toneUri, "content://tones/3"]);
  expect(await jvm.call("getRingtone", "work")).toEqual({ problem: null });
});

test("a new tone gets a new channel, and the other line's stays", async () => {
  await jvm.call("setRingtone", "private", PRIVATE_TONE.toneUri);
  await jvm.call("setRingtone", "work", "content://tones/3");
  expect(await jvm.send("channelSounds")).toEqual([PRIVATE_TONE.toneUri, "content://tones/3"]);

  await jvm.call("setRingtone", "work", null);
  expect(await jvm.call("getRingtone", "work")).toBeNull();
  expect(await jvm.send("channelSounds")).toEqual([PRIVATE_TONE.toneUri]);
});

test.each([
  ["notificationsOff", "notificationsOff"],
  ["channelSilent", "channelMuted"],
  ["toneForbidden", "cannotOpen"],
  ["ringerVibrate", "ringerOff"],
])("with %s the module reports %s", async (fact, problem) => {
  await jvm.setFacts({ [fact]: true });
  expect(await jvm.call("getRingtone", "work")).toMatchObject({ problem });
});
