import { isLasting, toneObstacle } from "../ringtones/problems";
import { findWorkSim } from "../sims/identity";
import { simKind, slotName } from "../sims/labels";
import { isUnscreened, workCallOutlook } from "../status/outlook";
import { isInStep } from "../storage/copy";
import { LINES, blocksDecisions, recordNames } from "../storage/records";
import { formatPast } from "../time/labels";
import { judgeRecentCalls } from "./recentCalls";

const pass = (detail) => ({ state: "pass", detail });
const warn = (detail) => ({ state: "warn", detail });
const fail = (detail) => ({ state: "fail", detail });

/**
 * Flags a problem that is enough to let every call ring. Its detail then says so, if the outlook
 * agrees.
 */
const lettingAllRing = (result) => ({ ...result, letsAllRing: true });

const UNCHECKED = warn("Could not check.");
const WORST_FIRST = ["fail", "warn", "pass"];

/** A check of one yes-or-no fact about the phone. */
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
  if (!workLine) return lettingAllRing(fail("No work SIM is chosen."));
  if (phonePermission === false) return fail("SIMs cannot be seen without the phone permission.");
  if (sims === undefined) return UNCHECKED;
  const sim = findWorkSim(workLine, sims);
  return sim
    ? pass(`Present: ${slotName(sim.slotIndex)}, ${simKind(sim)}.`)
    : lettingAllRing(fail("Work SIM missing."));
}

/** The explanation for each cause in the tally of recent calls. */
const CALL_FAILURES = {
  notAsked:
    "A work call rang without Android asking the app. Some phones never pass on hidden callers. If the caller was not hidden, check that Work Line is installed in the phone's main profile, not a work profile or second user. If it is, choose another app as your caller ID and spam app, then Work Line again.",
  slow: "A call rang because the phone took too long to screen it.",
  error: "A call rang because screening it ended in a fault.",
  noSims: "A call rang because the phone listed no SIM at that moment.",
  noneRinging: "A call rang because the phone showed no SIM as ringing.",
  severalRinging: "A call rang because the phone showed more than one SIM as ringing.",
};

/** What a test call must wait for before it can show anything, or null. */
function testMustWait(outlook) {
  if (outlook.cause === "noWorkLine") return "Test it once you have chosen a work SIM.";
  if (outlook.cause === "emergency")
    return "Test it once the 24 hours after your emergency call are over.";
  return isUnscreened(outlook) ? "Test it once calls are being screened." : null;
}

function checkRecentCalls({ values }, { zone, now }, outlook) {
  const { failing, cause, failures, identifiedAt } = judgeRecentCalls(values);
  const wait = testMustWait(outlook);
  if (failing) {
    const why = CALL_FAILURES[cause] ?? CALL_FAILURES.error;
    return { ...fail(`${why} ${wait ?? "Call your work number to test again."}`), cause };
  }
  if (identifiedAt === null) {
    const advice =
      wait ?? "Call both numbers from another phone, and check that each call shows in Activity.";
    return { ...warn(`Not tested yet. ${advice}`), cause: "untested" };
  }
  const since = failures > 0 ? ` Since then ${failures} could not be screened.` : "";
  return pass(`A work call was last identified ${formatPast(zone, identifiedAt, now)}.${since}`);
}

function checkRecovery(saved, { recovery, roleHeld, zone, now }) {
  if (recovery === undefined) return UNCHECKED;
  if (recovery === null) return pass("No restart or update yet.");
  const when = formatPast(zone, recovery.at, now);
  if (recovery.roleHeld) return pass(`Recovered ${when}.`);
  const without = `Restarted ${when} with call screening off.`;
  return roleHeld ? pass(`${without} It has been turned on since.`) : warn(without);
}

function checkTones({ values }, phone) {
  const lines = LINES.filter((line) => isLasting(toneObstacle(line, values, phone)));
  if (lines.length === 0) return null;
  const tones = lines.length > 1 ? "tones" : "tone";
  return warn(`The ${lines.join(" and ")} ${tones} cannot play. Calls use the system ringtone.`);
}

function checkStorage(saved, { zone, now }) {
  const { unreadable, copy, writeFailed, journalUnreadable } = saved;
  const { restoredAt } = saved.values.appState;
  const problems = [
    copy.status === "resetting" && "The reset did not finish.",
    unreadable.length > 0 && `Could not read: ${recordNames(unreadable)}.`,
    copy.status === "unchecked" && "Could not check which settings call screening is using.",
    copy.status !== "unchecked" &&
      !isInStep(saved) &&
      "Your settings did not reach call screening.",
    writeFailed && "The phone refused a write. Its storage may be full.",
    journalUnreadable && "The latest calls could not be read, so Activity may lack some.",
    restoredAt &&
      `The phone lost the app's saved data, and your settings were restored ${formatPast(zone, restoredAt, now)}.`,
  ].filter(Boolean);
  if (problems.length === 0) return null;
  return { ...warn(problems.join(" ")), letsAllRing: blocksDecisions(unreadable) };
}

/**
 * Problems of the same state are listed in this order, which starts with those that let every call
 * ring. A check that returns null has no row.
 */
const CHECKS = {
  phonePermission: factCheck(
    "Phone permission",
    "phonePermission",
    pass("Allowed."),
    lettingAllRing(fail("Not allowed. Without it the app cannot tell which SIM rings.")),
  ),
  role: factCheck(
    "Call screening",
    "roleHeld",
    pass("On."),
    lettingAllRing(fail("Off. Choose Work Line as your caller ID and spam app.")),
  ),
  workSim: { name: "Work SIM", run: checkWorkSim },
  contactsPermission: factCheck(
    "Contacts permission",
    "contactsPermission",
    pass("Allowed."),
    fail("Not allowed. Saved contacts still ring outside your hours."),
  ),
  storage: { name: "Saved data", run: checkStorage },
  recentCalls: { name: "Recent calls", run: checkRecentCalls },
  tones: { name: "Ringtones", run: checkTones },
  bootRecovery: { name: "Last restart", run: checkRecovery },
  dialler: factCheck(
    "Default dialler",
    "systemDialler",
    pass("The phone's own."),
    warn("Another dialler is the default. Screening should still work: make a test call."),
  ),
  battery: factCheck(
    "Battery optimisation",
    "batteryExempt",
    pass("Off."),
    warn(
      "On, which can slow screening. Some phones then let a call ring. Turning it off is optional: in Android's list, show All apps, tap Work Line and choose Don't optimise or Unrestricted.",
    ),
  ),
};

export const CHECK_KEYS = Object.keys(CHECKS);

export const checkName = (key) => CHECKS[key].name;

/** Runs every check. Failures come first, then warnings. */
export function runHealthChecks(saved, phone) {
  const outlook = workCallOutlook(saved, phone);
  const effect = isUnscreened(outlook) ? " Every call rings." : "";
  const checks = CHECK_KEYS.flatMap((key) => {
    const { letsAllRing, ...result } = CHECKS[key].run(saved, phone, outlook) ?? {};
    if (!result.state) return [];
    return [
      { key, ...result, detail: result.detail + (letsAllRing ? effect : ""), checkedAt: phone.now },
    ];
  });
  return WORST_FIRST.flatMap((state) => checks.filter((check) => check.state === state));
}

export const worstState = (checks) => checks[0].state;

/** The first sentence of the worst problem, or null when there is none. */
export function firstProblem([{ key, state, detail }]) {
  if (state === "pass") return null;
  const [name, sentence] = [checkName(key), detail.replace(/\. .*/, ".")];
  return sentence.toLowerCase().includes(name.toLowerCase()) ? sentence : `${name}: ${sentence}`;
}
