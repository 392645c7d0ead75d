import { decide, withinAnswerLimit } from "../../src/rules/decision";
import { UNREADABLE_COPY, decodeCopy } from "../../src/rules/nativeCopy";
import {
  BERLIN,
  PRIVATE_CALL,
  PRIVATE_TONE,
  WORK_CALL,
  WORK_TONE,
  copyWith,
  monday,
  period,
} from "../support/examples";

const verdict = (copy, sims) =>
  decide({
    plan: decodeCopy(copy),
    hasPermission: true,
    scheme: "tel",
    readSims: async () => sims.map((sim) => ({ ...sim, iccIdHash: null })),
    zone: BERLIN,
    now: monday("18:00"),
  });

test.each([
  ["a work call", copyWith(), WORK_CALL, ["rejected", "scheduleClosed", 2, true]],
  ["a private call", copyWith(), PRIVATE_CALL, ["allowed", "notWorkLine", 1, false]],
  ["no copy", null, WORK_CALL, ["failSafeAllowed", "unknownSim", null, null]],
  ["unreadable storage", UNREADABLE_COPY, WORK_CALL, ["failSafeAllowed", "error", null, null]],
  [
    "a later format",
    { ...copyWith(), version: "2" },
    WORK_CALL,
    ["failSafeAllowed", "error", null, null],
  ],
])("%s", async (_, copy, sims, [decision, reason, subscriptionId, isWorkLine]) => {
  expect(await verdict(copy, sims)).toEqual({ decision, reason, subscriptionId, isWorkLine });
});

test("work is waited for until two seconds are gone, and leaves no timer behind", async () => {
  jest.useFakeTimers();
  const taking = (millis) =>
    withinAnswerLimit(new Promise((done) => setTimeout(done, millis, "done")));
  const inTime = taking(1999);
  await jest.advanceTimersByTimeAsync(1999);
  expect(await inTime).toBe("done");
  expect(jest.getTimerCount()).toBe(0);

  const late = taking(2001).catch(() => "late");
  await jest.advanceTimersByTimeAsync(2001);
  expect(await late).toBe("late");
  jest.useRealTimers();
});

test("the copy holds these fields and no name or number", () => {
  const copy = copyWith({
    periods: [period(1, "13:00", "17:00"), period(1, "09:00", "12:00")],
    override: { mode: "open", startsAt: 5, endsAt: 9 },
    ringtones: [WORK_TONE, { ...PRIVATE_TONE, toneUri: null }],
  });
  expect(copy).toEqual({
    version: "1",
    readable: "true",
    subscriptionId: "2",
    day1: "540-720,780-1020",
    ...Object.fromEntries([2, 3, 4, 5, 6, 7].map((weekday) => [`day${weekday}`, ""])),
    overrideMode: "open",
    overrideStartsAt: "5",
    overrideEndsAt: "9",
    workTone: WORK_TONE.toneUri,
  });
  expect(decodeCopy(copy).periods).toHaveLength(2);
  expect(decodeCopy(copy).tones).toEqual({ work: WORK_TONE.toneUri });
});
