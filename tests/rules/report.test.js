import { buildReport } from "../../src/rules/report";
import { WORK_LINE, count, decisionNumbered, phoneWith } from "../support/examples";

const report = (changes) =>
  buildReport({
    device: { appVersion: "1.2.3", model: "Acme One", system: "Android 14 (API 34)" },
    checks: [{ key: "role", state: "pass", detail: "Held by this app." }],
    workLine: WORK_LINE,
    activity: [],
    phone: phoneWith(),
    ...changes,
  });

test("the report has the spec's parts, and what each slot reported", () => {
  const failed = { decision: "failSafeAllowed", reason: "error", slots: [] };
  expect(report({ activity: [decisionNumbered(1), decisionNumbered(2, failed)] })).toBe(
    `WORK LINE DIAGNOSTIC REPORT
Created: 2027-01-04 18:00:00 (Europe/Berlin)
App version: 1.2.3
Device: Acme One
System: Android 14 (API 34)

HEALTH
Call-screening role: pass. Held by this app.

SIMS
Slot 1: Physical SIM, O2, private
Slot 2: eSIM, Trade Telecom, work

DECISIONS (last 50, newest first)
2027-01-04 18:00:00 rejected/scheduleClosed •••142 (Slot 1 idle, Slot 2 ringing)
2027-01-04 18:00:00 failSafeAllowed/error •••142 (no SIM read)`,
  );
});

test("it holds the newest fifty decisions", () => {
  const activity = count(60).map((id) => decisionNumbered(id, { callerMasked: `•••${100 + id}` }));
  expect(report({ activity }).match(/•••\d+/g)).toEqual(count(50).map((id) => `•••${100 + id}`));
});

test.each([
  ["1&1", "1&1"],
  ["Tel +1 (202) 555-0199", "Tel +• (•••) •••-••••"],
  ["هاتف ٠١٢٣", "هاتف ••••"],
  ["Two\n\nHEALTH ", "Two HEALTH"],
  ["", "unknown carrier"],
])("the carrier %j is reported as %j", (carrierName, shown) => {
  const phone = phoneWith({ sims: [{ ...WORK_LINE, carrierName }] });
  expect(report({ phone })).toContain(`Slot 2: eSIM, ${shown}, work\n`);
});

test("it can be made with no work line, SIM list or call", () => {
  expect(report({ workLine: null })).toMatch(/Trade Telecom, private\n\nDECISIONS.*\nNone$/);
  expect(report({ phone: phoneWith({ sims: null }) })).toContain("did not list its SIMs");
});
