import { CHECK_NAMES } from "./health";
import { formatTimestamp, simKind, slotName } from "./labels";
import { findWorkSim } from "./sims";

const REPORTED_DECISIONS = 50;

// "O2" and "1&1" stay; a name with more digits than that may hold a phone number.
function safeCarrier(name) {
  const line = name.replace(/\s+/g, " ").trim() || "unknown carrier";
  const digits = /\p{Nd}/gu;
  return (line.match(digits) ?? []).length > 2 ? line.replace(digits, "•") : line;
}

function describeSims(workLine, sims) {
  if (sims === null) return ["The phone did not list its SIMs"];
  const workSim = workLine && findWorkSim(workLine, sims);
  return sims.map((sim) => {
    const line = sim === workSim ? "work" : "private";
    return `${slotName(sim.slotIndex)}: ${simKind(sim)}, ${safeCarrier(sim.carrierName)}, ${line}`;
  });
}

function describeDecision({ at, decision, reason, callerMasked, slots }, zone) {
  const states = slots.map((slot) => `${slotName(slot.slotIndex)} ${slot.callState}`).join(", ");
  const outcome = `${decision}/${reason} ${callerMasked}`;
  return `${formatTimestamp(zone, at)} ${outcome} (${states || "no SIM read"})`;
}

const section = (title, lines) => [title, ...(lines.length > 0 ? lines : ["None"])].join("\n");

/** Holds no ICCID or hash, subscription id, own number or SIM display name. */
export function buildReport({ device, checks, workLine, activity, phone }) {
  return [
    section("WORK LINE DIAGNOSTIC REPORT", [
      `Created: ${formatTimestamp(phone.zone, phone.now)} (${phone.zone.id})`,
      `App version: ${device.appVersion}`,
      `Device: ${device.model}`,
      `System: ${device.system}`,
    ]),
    section(
      "HEALTH",
      checks.map(({ key, state, detail }) => `${CHECK_NAMES[key]}: ${state}. ${detail}`),
    ),
    section("SIMS", describeSims(workLine, phone.sims)),
    section(
      `DECISIONS (last ${REPORTED_DECISIONS}, newest first)`,
      activity.slice(0, REPORTED_DECISIONS).map((entry) => describeDecision(entry, phone.zone)),
    ),
  ].join("\n\n");
}
