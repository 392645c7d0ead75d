import { buildReport } from "../../src/rules/diagnostics/report";
import {
  WORK_LINE,
  count,
  decisionNumbered,
  monday,
  phoneWith,
  savedWith,
} from "../support/examples";

const report = ({ faults = [], unreadable = [], phone = phoneWith(), ...values }) =>
  buildReport({
    device: { appVersion: "1.2.3", model: "Acme One", system: "Android 14 (API 34)" },
    checks: [{ key: "role", state: "pass", detail: "On." }],
    faults,
    saved: savedWith(values, { unreadable }),
    phone,
  });

test("the report has the spec's parts, and what each slot reported", () => {
  const failed = {
    decision: "failSafeAllowed",
    reason: "error",
    slots: [],
    fault: "timeout",
    answerMs: 2031,
  };
  const faults = [{ at: monday("17:00"), place: "reading sims", kind: "SecurityException" }];
  const heard = { decision: "allowed", reason: "scheduleOpen", tone: "played", answerMs: 180 };
  expect(
    report({
      activity: [decisionNumbered(1), decisionNumbered(2, failed), decisionNumbered(3, heard)],
      faults,
    }),
  ).toBe(
    `WORK LINE DIAGNOSTIC REPORT
Created: 2027-01-04 18:00:00 (Europe/Berlin)
App version: 1.2.3
Device: Acme One
System: Android 14 (API 34)

HEALTH
Call screening: pass. On.

SIMS
Slot 1: Physical SIM, O2, private
Slot 2: eSIM, Trade Telecom, work

TONES
private: System ringtone
work: System ringtone

FAULTS IN THE APP (newest first)
2027-01-04 17:00:00 reading sims: SecurityException

DECISIONS (last 50, newest first)
2027-01-04 18:00:00 rejected/scheduleClosed •••142 (Slot 1 idle, Slot 2 ringing), answer time unknown

2027-01-04 18:00:00 failSafeAllowed/error •••142 (no SIM read), answered in 2031 ms, fault: timeout

2027-01-04 18:00:00 allowed/scheduleOpen •••142 (Slot 1 idle, Slot 2 ringing), answered in 180 ms, tone: played`,
  );
});

test("it holds the newest fifty decisions", () => {
  const activity = count(60).map((id) => decisionNumbered(id, { callerMasked: `•••${100 + id}` }));
  expect(report({ activity }).match(/•••\d+/g)).toEqual(count(50).map((id) => `•••${100 + id}`));
});

test.each([
  ["1&1", "1&1"],
  ["Tel +1 (202) 555-0199", "Tel +• (•••) •••-••••"],
  ["هاتف ٠١٢٣", "\u2068هاتف ••••\u2069"],
  ["Two\n\nHEALTH ", "Two HEALTH"],
  ["", "unknown carrier"],
])("the carrier %j is reported as %j", (carrierName, shown) => {
  const phone = phoneWith({ sims: [{ ...WORK_LINE, carrierName }] });
  expect(report({ phone })).toContain(`Slot 2: eSIM, ${shown}, work\n`);
});

test("it can be made with no work line, SIM list or call", () => {
  expect(report({ workLine: null })).toMatch(
    /O2\n.*Trade Telecom\n\nTONES[^]*\n\nFAULTS.*\nNone\n\nDECISIONS.*\nNone$/,
  );
  expect(report({ phone: phoneWith({ sims: undefined }) })).toContain("SIMS\nCould not check");
});

test("it does not say None of what it could not look at", () => {
  const phone = phoneWith({ phonePermission: false, sims: [] });
  expect(report({ phone, unreadable: ["ringtones", "faults", "activity"] })).toMatch(
    /SIMS\nCannot be seen without the phone permission\n\nTONES\nCould not be read\n\nFAULTS.*\nCould not all be read\n\nDECISIONS.*\nCould not all be read$/,
  );
});
