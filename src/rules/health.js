import { formatTimestamp, simKind, slotName } from "./labels";
import { blocksDecisions, recordNames } from "./records";
import { findWorkSim } from "./sims";

const pass = (detail) => ({ state: "pass", detail });
const warn = (detail) => ({ state: "warn", detail });
const fail = (detail) => ({ state: "fail", detail });

export const CHECK_NAMES = {
  phonePermission: "Phone permission",
  contactsPermission: "Contacts permission",
  role: "Call-screening role",
  workSim: "Work SIM",
  battery: "Battery optimisation",
  bootRecovery: "Last boot recovery",
  dialler: "Default dialler",
  storage: "Saved data",
};

// Details go into the diagnostic report, so they never name a SIM.
function checkWorkSim(workLine, { phonePermission, sims }) {
  if (!workLine) return fail("No work SIM is chosen. Every call rings.");
  if (!phonePermission) return fail("SIMs cannot be seen without the phone permission.");
  if (sims === null) return fail("The phone did not list its SIMs. Every call rings.");
  const sim = findWorkSim(workLine, sims);
  return sim
    ? pass(`Present: ${slotName(sim.slotIndex)}, ${simKind(sim)}.`)
    : fail("Work SIM missing. Every call rings.");
}

function checkRecovery({ recovery, roleHeld, zone }) {
  if (!recovery) return pass("No restart or update yet.");
  const when = formatTimestamp(zone, recovery.at);
  return recovery.roleHeld || roleHeld
    ? pass(`Recovered ${when}.`)
    : warn(`Restarted ${when} without the call-screening role.`);
}

function checkStorage({ unreadable, inSync, writeFailed }) {
  if (unreadable.length > 0) {
    const effect = blocksDecisions(unreadable) ? " Every call rings." : "";
    return warn(`Could not read: ${recordNames(unreadable)}.${effect}`);
  }
  if (!inSync) return warn("Your settings did not reach call screening.");
  return writeFailed ? warn("The phone refused a write. Its storage may be full.") : null;
}

/** The seven checks, and an eighth while something is wrong with storage. */
export function runHealthChecks(saved, phone) {
  const results = {
    phonePermission: phone.phonePermission
      ? pass("Granted.")
      : fail("Not granted. The app cannot tell which SIM rings, so every call rings."),
    contactsPermission: phone.contactsPermission
      ? pass("Granted.")
      : fail("Not granted. Saved contacts still ring when the work line is closed."),
    role: phone.roleHeld
      ? pass("Held by this app.")
      : fail("Not held. Android does not ask this app about calls, so every call rings."),
    workSim: checkWorkSim(saved.values.workLine, phone),
    battery: phone.batteryExempt
      ? pass("Exempt.")
      : warn("Not exempt. Some phones then start screening late, and the call rings."),
    bootRecovery: checkRecovery(phone),
    dialler: phone.systemDialler
      ? pass("The system dialler is the default.")
      : warn("Another dialler is the default. Screening should still work: make a test call."),
    storage: checkStorage(saved),
  };
  return Object.entries(results)
    .filter(([, result]) => result !== null)
    .map(([key, result]) => ({ key, ...result, checkedAt: phone.now }));
}

export const worstState = (checks) =>
  ["fail", "warn"].find((state) => checks.some((check) => check.state === state)) ?? "pass";
