import { CHECK_KEYS, checkName, runHealthChecks, worstState } from "../../src/rules/health/checks";
import { tallyCalls } from "../../src/rules/health/recentCalls";
import { emptyCopy } from "../../src/rules/storage/copyFormat";
import {
  ONBOARDED,
  PRIVATE_TONE,
  WORK_LINE,
  WORK_TONE,
  decisionNumbered,
  dialledAt,
  failedCall,
  heldCopy,
  monday,
  override,
  phoneWith,
  savedWith as untested,
  tested,
  valuesWith,
} from "../support/examples";

const savedWith = (changes, more) => untested({ recentCalls: tested(), ...changes }, more);

const checksOf = (saved = savedWith(), phone) => runHealthChecks(saved, phoneWith(phone));
const checkOf = (key, ...state) => checksOf(...state).find((check) => check.key === key);

const RESTART = { at: monday("07:00"), roleHeld: false };
const SOUND = savedWith();
const troubled = (more) => savedWith({}, more);
const WITH_TONE = savedWith({ ringtones: [WORK_TONE] });

test("a healthy phone passes eight checks", () => {
  const checks = checksOf();
  expect(checks.map(({ state }) => state)).toStrictEqual(Array(8).fill("pass"));
  expect(worstState(checks)).toBe("pass");
});

test("every check has a name of its own", () => {
  expect(new Set(CHECK_KEYS.map(checkName).filter(Boolean)).size).toBe(CHECK_KEYS.length);
});

test.each([
  ["phonePermission", "fail", /Every call rings\.$/, SOUND, { phonePermission: false }],
  ["contactsPermission", "fail", "Saved contacts still ring", SOUND, { contactsPermission: false }],
  ["role", "fail", /^Off.*Every call rings/, SOUND, { roleHeld: false }],
  ["role", "warn", "Could not check", SOUND, { roleHeld: undefined }],
  ["workSim", "fail", "Work SIM missing", SOUND, { sims: [] }],
  ["workSim", "warn", "Could not check", SOUND, { sims: undefined }],
  ["workSim", "fail", "phone permission", SOUND, { phonePermission: false }],
  ["workSim", "fail", "No work SIM", savedWith({ workLine: null }), {}],
  [
    "workSim",
    "fail",
    "could not be read",
    savedWith({ workLine: null }, { unreadable: ["workLine"] }),
    {},
  ],
  ["battery", "warn", "tap Work Line", SOUND, { batteryExempt: false }],
  ["dialler", "warn", "Another dialler", SOUND, { systemDialler: false }],
  [
    "bootRecovery",
    "pass",
    "Recovered at 07:00",
    SOUND,
    { recovery: { ...RESTART, roleHeld: true } },
  ],
  [
    "bootRecovery",
    "pass",
    /^Restarted at 07:00 with call screening off/,
    SOUND,
    { recovery: RESTART },
  ],
  [
    "tones",
    "warn",
    "work tone cannot play",
    WITH_TONE,
    { tones: { work: { problem: "channelMuted" } } },
  ],
  [
    "storage",
    "warn",
    /schedule, activity\. Every call rings\.$/,
    troubled({ unreadable: ["periods", "activity"], copy: heldCopy({}, "suspended") }),
    {},
  ],
  ["storage", "warn", /read: activity\.$/, troubled({ unreadable: ["activity"] }), {}],
  [
    "storage",
    "warn",
    /did not reach.*refused a write/,
    troubled({ copy: emptyCopy("absent"), writeFailed: true }),
    {},
  ],
  ["storage", "warn", "latest calls could not be read", troubled({ journalUnreadable: true }), {}],
  [
    "storage",
    "warn",
    "were restored",
    savedWith({ appState: { ...ONBOARDED, restoredAt: 1 } }),
    {},
  ],
])("%s is %s: %s", (key, state, detail, saved, phone) => {
  expect(checkOf(key, saved, phone)).toMatchObject({
    state,
    detail: expect.stringMatching(detail),
  });
  expect(worstState(checksOf(saved, phone))).toBe(state);
});

test("no check says that every call rings while an old copy rejects them", () => {
  const stale = savedWith({ workLine: null }, { copy: SOUND.copy });
  expect(checkOf("workSim", stale).detail).toBe("No work SIM is chosen.");
});

test("a phone on vibrate is not unhealthy", () => {
  expect(
    checkOf("tones", WITH_TONE, { tones: { work: { problem: "ringerOff" } } }),
  ).toBeUndefined();
});

test("two tones that cannot play are plural", () => {
  const saved = savedWith({ ringtones: [WORK_TONE, PRIVATE_TONE] });
  expect(checkOf("tones", saved, { tones: { work: null, private: null } }).detail).toMatch(
    /^The private and work tones cannot play/,
  );
});

describe.each([
  ["untested", null],
  ["failing", tested(3)],
])("with recent calls %s, a test call is advised only if it can work", (_, recentCalls) => {
  const DIALLED = { emergencyDialling: dialledAt(monday("16:00")) };

  test.each([
    [{}, {}, /Call (both|your)/],
    [{ workLine: null }, {}, /once you have chosen a work SIM/],
    [{}, { sims: [] }, /once calls are being screened/],
    [{}, { roleHeld: false }, /once calls are being screened/],
    [{}, DIALLED, /once the 24 hours/],
    [
      { overrides: [override("closed", null, { knownDialling: "dialled" })] },
      DIALLED,
      /Call (both|your)/,
    ],
  ])("%j %j: %s", (values, phone, advice) => {
    expect(checkOf("recentCalls", savedWith({ recentCalls, ...values }), phone).detail).toMatch(
      advice,
    );
  });
});

test("failures come first, then warnings", () => {
  const checks = checksOf(SOUND, { recovery: RESTART, roleHeld: false });
  expect(checks.slice(0, 3).map(({ key, state }) => `${key} ${state}`)).toEqual([
    "role fail",
    "bootRecovery warn",
    "phonePermission pass",
  ]);
});

describe("recent calls", () => {
  const unknownSim = (...states) => ({
    reason: "unknownSim",
    fault: undefined,
    slots: states.map((callState, slotIndex) => ({ slotIndex, callState })),
  });
  const CALLS = {
    good: decisionNumbered(1),
    private: decisionNumbered(1, { decision: "allowed", reason: "notWorkLine", isWorkLine: false }),
    otherSim: decisionNumbered(1, { subscriptionId: 9 }),
    error: failedCall(1),
    idle: failedCall(1, unknownSim("idle", "idle")),
    both: failedCall(1, unknownSim("ringing", "ringing")),
    noLine: failedCall(1, unknownSim()),
    simMissing: failedCall(1, unknownSim("unread")),
    unreadable: failedCall(1, { fault: "unreadableStorage" }),
    emergency: decisionNumbered(1, { decision: "failSafeAllowed", reason: "emergency" }),
  };

  test.each([
    ["good", "pass", "last identified at 18:00"],
    ["error", "fail", "took too long"],
    ["idle error error good", "fail", "no SIM as ringing"],
    ["both private error error good", "fail", "more than one"],
    ["error idle good error", "pass", "Since then 2"],
    ["good error error error", "pass", "last identified"],
    ["noLine simMissing unreadable emergency private otherSim", "warn", "Not tested yet"],
  ])("newest first, %s: %s", (names, state, detail) => {
    const calls = names.split(" ").map((name, id) => ({ ...CALLS[name], id: String(id) }));
    const recentCalls = tallyCalls(valuesWith(), calls);
    expect(checkOf("recentCalls", savedWith({ recentCalls }))).toMatchObject({
      state,
      detail: expect.stringMatching(detail),
    });
    // No call is counted twice.
    expect(tallyCalls(valuesWith({ recentCalls }), calls)).toBe(recentCalls);
  });

  test.each([
    [2, "fail"],
    [1, "warn"],
    [null, "warn"],
  ])(
    "in a rebuilt tally, a failure on SIM %s before SIM 2 was chosen gives: %s",
    (subscriptionId, state) => {
      const workLine = { ...WORK_LINE, chosenAt: monday("19:00") };
      const calls = [failedCall(1, { fault: "notAsked", subscriptionId })];
      const recentCalls = tallyCalls(valuesWith({ workLine }), calls);
      expect(checkOf("recentCalls", savedWith({ recentCalls })).state).toBe(state);
    },
  );
});
