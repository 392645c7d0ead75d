import { runHealthChecks, worstState } from "../../src/rules/health";
import { monday, phoneWith, valuesWith } from "../support/examples";

const checksOf = (saved, phone) =>
  runHealthChecks(
    { values: valuesWith(), unreadable: [], inSync: true, writeFailed: false, ...saved },
    phoneWith(phone),
  );

const RESTART = { at: monday("07:00"), roleHeld: false };

test("a healthy phone passes seven checks", () => {
  const checks = checksOf();
  expect(checks.map(({ state }) => state)).toStrictEqual(Array(7).fill("pass"));
  expect(worstState(checks)).toBe("pass");
});

test.each([
  ["phonePermission", "fail", "every call rings", {}, { phonePermission: false }],
  ["contactsPermission", "fail", "Saved contacts still ring", {}, { contactsPermission: false }],
  ["role", "fail", "Not held", {}, { roleHeld: false }],
  ["workSim", "fail", "Work SIM missing", {}, { sims: [] }],
  ["workSim", "fail", "did not list", {}, { sims: null }],
  ["workSim", "fail", "phone permission", {}, { phonePermission: false }],
  ["workSim", "fail", "No work SIM", { values: valuesWith({ workLine: null }) }, {}],
  ["battery", "warn", "Not exempt", {}, { batteryExempt: false }],
  ["dialler", "warn", "Another dialler", {}, { systemDialler: false }],
  ["bootRecovery", "pass", "Recovered 2027-01-04 07:00:00", {}, { recovery: RESTART }],
  [
    "storage",
    "warn",
    /schedule, activity\. Every call rings\.$/,
    { unreadable: ["periods", "activity"] },
    {},
  ],
  ["storage", "warn", /read: activity\.$/, { unreadable: ["activity"] }, {}],
  ["storage", "warn", "did not reach", { inSync: false }, {}],
  ["storage", "warn", "refused a write", { writeFailed: true }, {}],
])("%s is %s: %s", (key, state, detail, saved, phone) => {
  const checks = checksOf(saved, phone);
  const check = checks.find((each) => each.key === key);
  expect(check.state).toBe(state);
  expect(check.detail).toMatch(detail);
  expect(worstState(checks)).toBe(state);
});

test("a restart without the role warns, and a failure outranks it", () => {
  const checks = checksOf({}, { recovery: RESTART, roleHeld: false });
  expect(checks.find(({ key }) => key === "bootRecovery").state).toBe("warn");
  expect(worstState(checks)).toBe("fail");
});
