// The shape and the empty value of everything the app stores.
import * as v from "valibot";
import { STORED_END_KINDS } from "../override/ends";
import { OVERRIDE_MODES } from "../override/overrides";
import { DAY_MINUTES } from "../time/clock";

export const LINES = ["private", "work"];

const integer = v.pipe(v.number(), v.safeInteger());
const between = (min, max) => v.pipe(integer, v.minValue(min), v.maxValue(max));
const instant = integer;
const text = v.string();

const workLine = v.object({
  subscriptionId: integer,
  iccIdHash: v.nullable(v.pipe(text, v.regex(/^[0-9a-f]{64}$/))),
  slotIndex: integer,
  isEsim: v.boolean(),
  carrierName: text,
  displayName: text,
  numberSuffix: v.nullable(text),
  chosenAt: instant,
});

const period = v.pipe(
  v.object({
    id: text,
    weekday: between(1, 7),
    startMinute: between(0, DAY_MINUTES),
    endMinute: between(0, DAY_MINUTES),
    createdAt: instant,
    updatedAt: instant,
  }),
  v.check(({ startMinute, endMinute }) => startMinute < endMinute),
);

const override = v.pipe(
  v.object({
    id: text,
    mode: v.picklist(OVERRIDE_MODES),
    startsAt: instant,
    endsAt: v.nullable(instant),
    endKind: v.picklist(STORED_END_KINDS),
    knownDialling: v.optional(text),
    // The minute of the day that the owner picked for the end. It decides no call, so the copy lacks it.
    pickedMinute: v.optional(between(0, DAY_MINUTES)),
  }),
  v.check(({ startsAt, endsAt, endKind }) =>
    endKind === "manual" ? endsAt === null : endsAt !== null && startsAt < endsAt,
  ),
);

const ringtone = v.object({
  line: v.picklist(LINES),
  toneUri: v.nullable(text),
  toneTitle: v.nullable(text),
  chosenAt: v.optional(instant),
});

const callDecision = v.object({
  id: text,
  at: instant,
  subscriptionId: v.nullable(integer),
  isWorkLine: v.nullable(v.boolean()),
  decision: v.picklist(["allowed", "rejected", "failSafeAllowed"]),
  reason: v.picklist([
    "scheduleOpen",
    "scheduleClosed",
    "overrideOpen",
    "overrideClosed",
    "unknownSim",
    "notWorkLine",
    "error",
    "emergency",
  ]),
  callerMasked: v.pipe(text, v.regex(/^•••(\d{3})?$/)),
  slots: v.array(v.object({ slotIndex: integer, callState: text })),
  answerMs: v.optional(integer),
  fault: v.optional(text),
  tone: v.optional(text),
});

const healthCheck = v.object({
  key: text,
  state: v.picklist(["pass", "warn", "fail"]),
  detail: text,
  cause: v.optional(text),
  checkedAt: instant,
});

const appState = v.object({
  onboardingDone: v.boolean(),
  lastBootRecoveryAt: v.nullable(instant),
  timezone: text,
  restoredAt: v.optional(instant),
});

const recentCalls = v.object({
  subscriptionId: v.nullable(integer),
  identifiedAt: v.nullable(instant),
  failures: integer,
  cause: v.nullable(text),
  lastCallId: text,
  unheardTones: v.optional(v.record(v.picklist(LINES), instant)),
});

const fault = v.object({ at: instant, place: text, kind: text });

const report = v.object({
  id: text,
  createdAt: instant,
  body: text,
  sharedAt: v.nullable(instant),
});

const versioned = (version, data) => v.object({ version: v.literal(version), data });

/**
 * Describes one record. `earlier` lists the schemas of its older versions, which convert the data
 * as they read it.
 */
const record = (name, data, empty, { storedAs, version = 1, earlier = [] } = {}) => ({
  name,
  storedAs,
  version,
  schema: v.variant("version", [versioned(version, data), ...earlier]),
  empty,
});

const RECORDS = {
  workLine: record("work SIM", v.nullable(workLine), null),
  periods: record("schedule", v.array(period), []),
  overrides: record("overrides", v.array(override), [], {
    storedAs: "override",
    version: 2,
    earlier: [
      versioned(
        1,
        v.pipe(
          v.nullable(override),
          v.transform((only) => (only ? [only] : [])),
        ),
      ),
    ],
  }),
  ringtones: record("ringtones", v.array(ringtone), []),
  activity: record("activity", v.array(callDecision), []),
  health: record("health results", v.array(healthCheck), []),
  report: record("diagnostic report", v.nullable(report), null),
  appState: record("app state", appState, {
    onboardingDone: false,
    lastBootRecoveryAt: null,
    timezone: "",
  }),
  faults: record("list of faults", v.array(fault), []),
  recentCalls: record("tally of recent calls", v.nullable(recentCalls), null),
};

export const KEYS = Object.keys(RECORDS);
export const EMPTY = Object.fromEntries(KEYS.map((key) => [key, RECORDS[key].empty]));

// What the screens show in place of an unreadable record. Onboarding counts as done, because an
// owner with unreadable app state could not save it and would be stuck there.
export const SHOWN_WHEN_UNREADABLE = {
  ...EMPTY,
  appState: { ...EMPTY.appState, onboardingDone: true },
};

/** If any of these is unreadable, no call may be rejected. */
export const KEYS_NEEDED_TO_REJECT = ["workLine", "periods", "overrides"];

/** The records that the copy holds. */
export const COPIED_KEYS = [...KEYS_NEEDED_TO_REJECT, "ringtones"];

export const touchesCopy = (keys) => keys.some((key) => COPIED_KEYS.includes(key));

export const blocksDecisions = (unreadable) =>
  unreadable.some((key) => KEYS_NEEDED_TO_REJECT.includes(key));

export const storageKey = (key) => `workLine:${RECORDS[key].storedAs ?? key}`;

export const recordNames = (keys) => keys.map((key) => RECORDS[key].name).join(", ");

export const isCallDecision = (entry) => v.is(callDecision, entry);

const amendment = v.object({ amends: text, tone: text });

/** A journal line that says what later became of an earlier call's tone. */
export const isAmendment = (line) => v.is(amendment, line);

export const isRecord = (key, data) =>
  v.is(RECORDS[key].schema, { version: RECORDS[key].version, data });

/** Throws on anything but a whole record of a known version. */
export function parseRecord(key, json) {
  return json === null ? EMPTY[key] : v.parse(RECORDS[key].schema, JSON.parse(json)).data;
}

/** Throws rather than write something that `parseRecord` would refuse. */
export function serialiseRecord(key, data) {
  const { schema, version } = RECORDS[key];
  return JSON.stringify(v.parse(schema, { version, data }));
}
