import { zoneTable } from "../../src/mock/zoneTable";
import { decodeCopy, encodeCopy } from "../../src/rules/storage/copyFormat";
import { EMPTY, KEYS, storageKey } from "../../src/rules/storage/records";

/** A time in Berlin in winter. 4 January 2027 is a Monday. */
export const berlin = (local) => Date.parse(`${local}+01:00`);
export const monday = (time) => berlin(`2027-01-04T${time}`);

export const BERLIN = zoneTable(
  "Europe/Berlin",
  berlin("2026-01-01T00:00"),
  berlin("2028-06-01T00:00"),
);

const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const period = (weekday, start, end) => ({
  id: `${weekday} ${start}`,
  ...shift(weekday, start, end),
  createdAt: 1,
  updatedAt: 1,
});

export const shift = (weekday, start, end) => ({
  weekday,
  startMinute: minuteOf(start),
  endMinute: minuteOf(end),
});

/** The change that adds these hours. */
export const hours = (weekdays, start, end) => ({
  remove: [],
  add: weekdays.map((weekday) => shift(weekday, start, end)),
});

/** The periods that storage holds for nights that start on `weekdays`. */
export const nights = (weekdays, start, end) =>
  weekdays.flatMap((day) => [period(day, start, "24:00"), period((day % 7) + 1, "00:00", end)]);

export const nightsOn = (...weekdays) => nights(weekdays, "22:00", "06:00");

export const EVENINGS = nights([7, 1, 2], "17:00", "02:00");

export const WORK_LINE = {
  subscriptionId: 2,
  iccIdHash: null,
  slotIndex: 1,
  isEsim: true,
  carrierName: "Trade Telecom",
  displayName: "Business",
  numberSuffix: "0199",
  chosenAt: 1,
};

export const MONDAY_HOURS = [period(1, "09:00", "17:00")];

export const WORKING_WEEK = [1, 2, 3, 4, 5].map((weekday) => period(weekday, "09:00", "17:00"));

export const ONBOARDED = { onboardingDone: true, lastBootRecoveryAt: null, timezone: "" };

/** The stand-in's state once onboarding has granted everything. */
export const READY_PHONE = { phonePermission: true, contactsPermission: true, roleHeld: true };

export const WORK_TONE = {
  line: "work",
  toneUri: "content://tones/1?title=Glöckchen = #1",
  toneTitle: "Glöckchen",
};
export const PRIVATE_TONE = { line: "private", toneUri: "content://tones/2", toneTitle: "Harp" };

/** Stored values with the eSIM open on Mondays from nine to five. */
export const valuesWith = (changes) => ({
  ...EMPTY,
  workLine: WORK_LINE,
  periods: MONDAY_HOURS,
  ...changes,
});

/** The fields of the copy, as the module stores them. */
export const copyWith = (changes, status = "usable") =>
  encodeCopy({ status, values: valuesWith(changes) });

/** The same copy as the store holds it. */
export const heldCopy = (changes, status) => decodeCopy(copyWith(changes, status));

/** The private SIM (id 1) and the work SIM (id 2), in the given call states. */
export const simsIn = (...callStates) =>
  callStates.map((callState, slotIndex) => ({
    subscriptionId: slotIndex + 1,
    slotIndex,
    iccId: "",
    callState,
  }));

export const WORK_CALL = simsIn("idle", "ringing");
export const PRIVATE_CALL = simsIn("ringing", "idle");

/** The part of a case that says who calls which phone. */
export const ORDINARY_CALL = {
  workLine: { subscriptionId: 2 },
  sims: WORK_CALL,
  phonePermission: true,
  direction: "incoming",
  handle: null,
  fault: null,
};

/** A stored override. Without an end it lasts until cancelled. */
export const override = (mode, endsAt = null, more) => ({
  id: `${mode} ${endsAt}`,
  mode,
  startsAt: monday("18:00"),
  endsAt,
  endKind: endsAt === null ? "manual" : "chosen",
  ...more,
});

/** An emergency call, as api/phone.js reports it. */
export const dialledAt = (at) => ({ id: "dialled", times: [at] });

export const decisionNumbered = (id, changes) => ({
  id: String(id),
  at: monday("18:00"),
  subscriptionId: 2,
  isWorkLine: true,
  decision: "rejected",
  reason: "scheduleClosed",
  callerMasked: "•••142",
  slots: [
    { slotIndex: 0, callState: "idle" },
    { slotIndex: 1, callState: "ringing" },
  ],
  ...changes,
});

/** What api/phone.js reports of a healthy phone on Monday evening. */
export const phoneWith = (changes) => ({
  now: monday("18:00"),
  zone: BERLIN,
  phonePermission: true,
  contactsPermission: true,
  roleHeld: true,
  batteryExempt: true,
  systemDialler: true,
  recovery: null,
  emergencyDialling: null,
  tones: {},
  sims: [
    { ...WORK_LINE, subscriptionId: 1, slotIndex: 0, isEsim: false, carrierName: "O2" },
    WORK_LINE,
  ],
  ...changes,
});

/** The store's `saved` when the service holds the values that `changes` give. */
export const savedWith = (changes, more) => ({
  values: valuesWith(changes),
  unreadable: [],
  copy: heldCopy(changes),
  ...more,
});

/** The tally of a work SIM on which a call has been identified, and so many have failed since. */
export const tested = (failures = 0) => ({
  subscriptionId: 2,
  identifiedAt: monday("10:00"),
  failures,
  cause: failures > 0 ? "slow" : null,
  lastCallId: "last",
});

/** A call that rang because of a fault. */
export const failedCall = (id, changes) =>
  decisionNumbered(id, {
    subscriptionId: null,
    isWorkLine: null,
    decision: "failSafeAllowed",
    reason: "error",
    fault: "timeout",
    slots: [],
    ...changes,
  });

/** The record that AsyncStorage keeps under `name`. */
export const keyOf = (name) => KEYS.find((key) => storageKey(key) === name);

export const count = (length) => Array.from({ length }, (_, index) => index);
