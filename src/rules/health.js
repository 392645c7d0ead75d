import { formatTimestamp, simKind, slotName } from "./labels";
import { decodeCopy, isInStep, isResetting } from "./nativeCopy";
import { judgeRecentCalls } from "./recentCalls";
import { LINES, recordNames } from "./records";
import { findWorkSim } from "./sims";
import { isLasting, toneObstacle } from "./tones";

const pass = (detail) => ({ state: "pass", detail });
const warn = (detail) => ({ state: "warn", detail });
const fail = (detail) => ({ state: "fail", detail });

const UNCHECKED = warn("Could not check.");
const WORST_FIRST = ["fail", "warn", "pass"];

/** A check of one thing that the phone says is so or not. */
const factCheck = (name, fact, ifTrue, ifFalse) => ({
  name,
  run(saved, phone) {
    if (phone[fact] === undefined) return UNCHECKED;
    return phone[fact] ? ifTrue : ifFalse;
  },
});

// Details go into the diagnostic report, so they never name a SIM.
function checkWorkSim({ values: { workLine }, unreadable }, { phonePermission, sims }) {
  if (unreadable.includes("workLine")) return fail("Your choice of work SIM could not be read.");
  if (!workLine) return fail("No work SIM is chosen. Every call rings.");
  if (phonePermission === false) return fail("SIMs cannot be seen without the phone permission.");
  if (sims === undefined) return UNCHECKED;
  const sim = findWorkSim(workLine, sims);
  return sim
    ? pass(`Present: ${slotName(sim.slotIndex)}, ${simKind(sim)}.`)
    : fail("Work SIM missing. Every call rings.");
}

function checkRecentCalls({ values }, { zone }) {
  const { failing, identifiedAt } = judgeRecentCalls(values.activity);
  if (failing) return fail("They rang because the app could not tell which SIM they were on.");
  return identifiedAt === null
    ? pass("No call has been identified yet. A test call will show that it works.")
    : pass(`A call was last identified ${formatTimestamp(zone, identifiedAt)}.`);
}

function checkRecovery(saved, { recovery, roleHeld, zone }) {
  if (recovery === undefined) return UNCHECKED;
  if (recovery === null) return pass("No restart or update yet.");
  const when = formatTimestamp(zone, recovery.at);
  if (recovery.roleHeld) return pass(`Recovered ${when}.`);
  const without = `Restarted ${when} with call screening off.`;
  return roleHeld ? pass(`${without} It has been turned on since.`) : warn(without);
}

function checkTones({ values }, phone) {
  const lines = LINES.filter((line) => isLasting(toneObstacle(line, values, phone)));
  if (lines.length === 0) return null;
  return warn(`The ${lines.join(" and ")} tone cannot play. Calls use the system ringtone.`);
}

function checkStorage(saved, { zone }) {
  const { unreadable, copy, writeFailed, journalUnreadable } = saved;
  const { restoredAt } = saved.values.appState;
  const effect = copy !== undefined && !decodeCopy(copy).readable ? " Every call rings." : "";
  const problems = [
    isResetting(copy) && "The reset did not finish.",
    unreadable.length > 0 && `Could not read: ${recordNames(unreadable)}.${effect}`,
    copy === undefined && "Could not check which settings call screening is using.",
    copy !== undefined && !isInStep(saved) && "Your settings did not reach call screening.",
    writeFailed && "The phone refused a write. Its storage may be full.",
    journalUnreadable && "The latest calls could not be read, so Activity may lack some.",
    restoredAt &&
      `The phone lost the app's saved data. Your work SIM, hours, overrides and tones were restored ${formatTimestamp(zone, restoredAt)}.`,
  ].filter(Boolean);
  return problems.length > 0 ? warn(problems.join(" ")) : null;
}

/** A check that gives null has no row. */
const CHECKS = {
  phonePermission: factCheck(
    "Phone permission",
    "phonePermission",
    pass("Allowed."),
    fail("Not allowed. The app cannot tell which SIM rings, so every call rings."),
  ),
  contactsPermission: factCheck(
    "Contacts permission",
    "contactsPermission",
    pass("Allowed."),
    fail("Not allowed. Saved contacts still ring outside your hours."),
  ),
  role: factCheck(
    "Call screening",
    "roleHeld",
    pass("On."),
    fail("Off, so every call rings. Choose Work Line as your caller ID and spam app."),
  ),
  workSim: { name: "Work SIM", run: checkWorkSim },
  recentCalls: { name: "Recent calls", run: checkRecentCalls },
  battery: factCheck(
    "Battery optimisation",
    "batteryExempt",
    pass("Not optimised."),
    warn(
      "Optional. Some phones start an optimised app late, and the call then rings. In Android's list, show All apps, tap Work Line and choose Don't optimise or Unrestricted.",
    ),
  ),
  bootRecovery: { name: "Last restart", run: checkRecovery },
  dialler: factCheck(
    "Default dialler",
    "systemDialler",
    pass("The phone's own."),
    warn("Another dialler is the default. Screening should still work: make a test call."),
  ),
  tones: { name: "Ringtones", run: checkTones },
  storage: { name: "Saved data", run: checkStorage },
};

export const CHECK_KEYS = Object.keys(CHECKS);

export const checkName = (key) => CHECKS[key].name;

/** Problems come first. */
export function runHealthChecks(saved, phone) {
  const checks = CHECK_KEYS.flatMap((key) => {
    const result = CHECKS[key].run(saved, phone);
    return result ? [{ key, ...result, checkedAt: phone.now }] : [];
  });
  return WORST_FIRST.flatMap((state) => checks.filter((check) => check.state === state));
}

export const worstState = (checks) => checks[0].state;
