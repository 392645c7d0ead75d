import { act, screen } from "@testing-library/react-native";
import { requestPermissionsAsync } from "expo-notifications/build/NotificationPermissions";
import { SIMS, TONES } from "../../src/mock/fixtures";
import { decisionNumbered, failedCall, monday } from "../support/examples";
import { moveApp, openFromHome, pass, remountApp, sees, tap } from "../support/renderApp";
import { failOn, storedValue, world } from "../support/world";

const [MARIMBA, BELL] = TONES;

const open = ({ state, values, before } = {}) =>
  openFromHome("Ringtones", {
    values: { ringtones: [{ line: "work", toneUri: BELL.uri, toneTitle: "Bell" }], ...values },
    state: { notifications: true, ...state },
    before,
  });

const row = (line) => screen.getByTestId(`tone-${line}`);

async function pick(phone, title) {
  phone.ask.mockResolvedValueOnce(title);
  await tap(/^Work/);
}

describe("choosing a tone", () => {
  test("plays it through its channel, and saves it only on yes", async () => {
    const phone = await open();
    await pick(phone, "Cancel");
    expect(requestPermissionsAsync).not.toHaveBeenCalled();

    await pick(phone, "Marimba");
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
    // Android resumes the app as its picker closes.
    await moveApp("active");
    expect(phone.state).toMatchObject({
      playing: "Marimba",
      trialChannel: MARIMBA.uri,
      copy: { workTone: BELL.uri },
    });

    await tap("Yes, save it");
    expect(row("work")).toHaveTextContent(/Marimba/);
    expect(phone.state).toMatchObject({
      playing: null,
      channels: { work: MARIMBA.uri },
      copy: { workTone: MARIMBA.uri },
    });

    await tap("Default: Work");
    expect(row("work")).toHaveTextContent(/System ringtone/);
    expect(phone.state.channels.work).toBeNull();
    expect(phone.state.copy.workTone).toBeUndefined();
  });

  test.each([
    ["Notification settings", "Settings: Work Line notifications"],
    ["Sound settings", "Settings: Sound"],
  ])("on no keeps the earlier tone, and offers %s", async (button, title) => {
    const phone = await open();
    await pick(phone, "Marimba");
    await tap("No");
    await tap(button);
    expect(phone.ask).toHaveBeenLastCalledWith(title, expect.anything());
    expect(storedValue("ringtones")).toMatchObject([{ toneUri: BELL.uri }]);
    expect(phone.state.channels.work).toBe(BELL.uri);
  });

  test("that a call would never use is not offered for saving", async () => {
    const phone = await open({ state: { toneMuted: true } });
    await pick(phone, "Marimba");
    await sees(/^The phone did not play it\. Some phones/);
    expect(screen.queryByText("Yes, save it")).toBeNull();
  });

  test("whose file is gone says to pick another", async () => {
    await pick(await open(), "Deleted file");
    await sees(/Pick another tone\.$/);
    expect(screen.queryByText("Notification settings")).toBeNull();
  });

  test("stops playing when the owner leaves the app", async () => {
    const phone = await open();
    await pick(phone, "Marimba");
    await moveApp("background");
    expect(phone.state.playing).toBeNull();
  });

  describe("ends its trial when Android makes the activity again", () => {
    const ENDED = { playing: null, trialChannel: null, copy: { workTone: BELL.uri } };

    test("while the picker is open", async () => {
      const phone = await open();
      let closePicker;
      await pick(phone, new Promise((resolve) => (closePicker = resolve)));
      await remountApp();
      act(() => closePicker("Marimba"));
      await pass(0);
      expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
      expect(phone.state).toMatchObject(ENDED);
    });

    test("while the question is open", async () => {
      const phone = await open();
      await pick(phone, "Marimba");
      await sees("Can you hear the tone?");
      await remountApp();
      expect(phone.state).toMatchObject(ENDED);
    });
  });

  test("on a phone with no picker points to the sound settings, and tells the report", async () => {
    await open({ before: () => failOn("pickRingtone") });
    await tap(/^Work/);
    expect(screen.getByRole("alert")).toHaveTextContent(
      /picker could not be opened.*sound settings/,
    );
    await moveApp("active");
    expect(storedValue("faults")).toMatchObject([{ place: "opening the tone picker" }]);
  });

  test("stops a tone whose start lands after the app gave up on it", async () => {
    const phone = await open({ before: () => (world.takes.startToneTrial = 5000) });
    await pick(phone, "Marimba");
    await pass(6000);
    expect(phone.state.playing).toBeNull();
  });

  test.each([
    ["Fix, which tries it again", () => tap("Fix: Work tone")],
    ["another tone", (phone) => pick(phone, "Marimba")],
  ])("the warning of a tone that went unheard is cleared by %s", async (_, mend) => {
    const unheard = decisionNumbered(1, { at: monday("10:00"), tone: "notHeard" });
    const phone = await open({ values: { activity: [unheard] } });
    expect(row("work")).toHaveTextContent(/did not play it/);
    await mend(phone);
    await tap("Yes, save it");
    expect(row("work")).not.toHaveTextContent(/This tone/);
  });

  test("says why it could not be tried, and leaves no channel behind", async () => {
    const phone = await open({ state: { doNotDisturb: true } });
    await pick(phone, "Marimba");
    await sees(/^Do Not Disturb is on\. Some phones/);
    await tap("Not now");
    expect(phone.state).toMatchObject({ trialChannel: null, copy: { workTone: BELL.uri } });
  });
});

test.each([
  [/No work SIM is chosen/, { values: { workLine: null } }],
  [/Work SIM missing/, { state: { sims: [SIMS[0]] } }],
  [/Call screening is off/, { state: { roleHeld: false } }],
  [/phone permission is off/, { state: { phonePermission: false } }],
  [/cannot play for saved contacts/, { state: { contactsPermission: false } }],
  [/notifications are off/, { state: { notifications: false } }],
  [/Do Not Disturb/, { state: { doNotDisturb: true } }],
  [/did not play it/, { values: { activity: [decisionNumbered(1, { tone: "notHeard" })] } }],
  [/could not be set up/, { before: () => failOn("setRingtone") }],
  [/Could not check/, { before: () => failOn("getRingtone") }],
])("a tone's row says %s", async (reason, options) => {
  await open(options);
  expect(row("work")).toHaveTextContent(reason);
  expect(row("private")).not.toHaveTextContent(/This tone/);
});

test.each([
  [/^(?!.*cannot play).*This tone may not play/, {}],
  [/cannot play.*notifications are off/, { notifications: false }],
])("while recent calls fail, a tone's row says %s", async (words, state) => {
  await open({ state, values: { activity: [failedCall(1)] } });
  expect(row("work")).toHaveTextContent(words);
});

describe("a preview", () => {
  test.each([
    ["after five seconds", () => pass(1)],
    ["on going back", () => tap("Back")],
  ])("stops %s", async (_, end) => {
    await open();
    await tap("Preview: Work");
    await pass(4999);
    expect(world.sounds).toEqual([{ uri: BELL.uri }]);
    await end();
    expect(world.sounds).toEqual([]);
  });

  test("no longer says that the volume is off once the owner returns to the app", async () => {
    const phone = await open({ state: { mediaMuted: true } });
    await tap("Preview: Work");
    expect(row("work")).toHaveTextContent(/media volume/);
    await moveApp("background");
    phone.change({ mediaMuted: false });
    await moveApp("active");
    expect(row("work")).not.toHaveTextContent(/media volume/);
  });

  test("plays after Android has destroyed and remade the activity", async () => {
    await open({ before: () => (world.activityWasDestroyed = true) });
    await tap("Preview: Work");
    expect(world.sounds).toEqual([{ uri: BELL.uri }]);
  });

  test("plays the system's ringtone, and stops on leaving the app", async () => {
    await open();
    await tap("Preview: Private");
    expect(world.sounds).toEqual([{ uri: "content://settings/system/ringtone" }]);
    await moveApp("background");
    expect(world.sounds).toEqual([]);
  });

  test.each([
    [
      "the tone's file is gone",
      /^(?!.*Another app).*could not open/,
      { before: () => failOn("loadSound") },
    ],
    [
      "it loads without the audio focus",
      /did not play.*Another app/,
      { before: () => (world.hasAudioFocus = false) },
    ],
    ["the media volume is off", /media volume/, { state: { mediaMuted: true } }],
  ])("says so when %s", async (_, message, options) => {
    await open(options);
    await tap("Preview: Private");
    expect(row("private")).toHaveTextContent(message);
    expect(row("work")).not.toHaveTextContent(message);
    expect(world.sounds).toEqual([]);
  });
});
