import { isActivityIncomplete } from "../activity/activity";
import { isolated } from "../app/outsideText";
import { checkName } from "../health/checks";
import { toneProblem } from "../ringtones/problems";
import { toneOf } from "../ringtones/tones";
import { findWorkSim } from "../sims/identity";
import { simKind, slotName } from "../sims/labels";
import { workCallOutlook } from "../status/outlook";
import { LINES } from "../storage/records";
import { formatTimestamp } from "../time/labels";

const REPORTED_DECISIONS = 50;

// A carrier name with more than two digits may hold a phone number, so its digits are hidden. Names
// such as "O2" and "1&1" stay.
function safeCarrier(name) {
  const line = isolated(name.replace(/\s+/g, " ").trim()) || "unknown carrier";
  const digits = /\p{Nd}/gu;
  return (line.match(digits) ?? []).length > 2 ? line.replace(digits, "•") : line;
}

function describeSims(workLine, { phonePermission, sims }) {
  if (phonePermission === false) return ["Cannot be seen without the phone permission"];
  if (sims === undefined) return ["Could not check"];
  const workSim = workLine && findWorkSim(workLine, sims);
  return sims.map((sim) => {
    const line = workLine && (sim === workSim ? "work" : "private");
    const facts = [simKind(sim), safeCarrier(sim.carrierName), line].filter(Boolean);
    return `${slotName(sim.slotIndex)}: ${facts.join(", ")}`;
  });
}

// A tone's title is left out, because the owner may have named the file.
function describeTones(saved, phone) {
  if (saved.unreadable.includes("ringtones")) return ["Could not be read"];
  const outlook = workCallOutlook(saved, phone);
  return LINES.map((line) => {
    if (!toneOf(saved.values.ringtones, line)) return `${line}: System ringtone`;
    const problem = toneProblem(line, saved.values, phone, outlook);
    const words = problem ? `${problem.title}. ${problem.why}` : "Own tone, with no known problem";
    return `${line}: ${words}`;
  });
}

function describeDecision(call, zone) {
  const { at, decision, reason, callerMasked, slots, answerMs, fault, tone } = call;
  const states = slots.map((slot) => `${slotName(slot.slotIndex)} ${slot.callState}`).join(", ");
  return [
    `${formatTimestamp(zone, at)} ${decision}/${reason} ${callerMasked} (${states || "no SIM read"})`,
    answerMs === undefined ? "answer time unknown" : `answered in ${answerMs} ms`,
    fault && `fault: ${fault}`,
    tone && `tone: ${tone}`,
  ]
    .filter(Boolean)
    .join(", ");
}

const section = (title, lines, separator = "\n") => `${title}\n${lines.join(separator) || "None"}`;

/** Holds no ICCID or hash, subscription id, own number, SIM display name or error message. */
export function buildReport({ device, checks, faults, saved, phone }) {
  const { workLine, activity } = saved.values;
  const caveat = (isIncomplete) => (isIncomplete ? ["Could not all be read"] : []);
  return [
    section("WORK LINE DIAGNOSTIC REPORT", [
      `Created: ${formatTimestamp(phone.zone, phone.now)} (${phone.zone.id})`,
      `App version: ${device.appVersion}`,
      `Device: ${device.model}`,
      `System: ${device.system}`,
    ]),
    section(
      "HEALTH",
      checks.map(({ key, state, detail }) => `${checkName(key)}: ${state}. ${detail}`),
    ),
    section("SIMS", describeSims(workLine, phone)),
    section("TONES", describeTones(saved, phone)),
    section("FAULTS IN THE APP (newest first)", [
      ...caveat(saved.unreadable.includes("faults")),
      ...faults.map(
        ({ at, place, kind }) => `${formatTimestamp(phone.zone, at)} ${place}: ${kind}`,
      ),
    ]),
    section(
      `DECISIONS (last ${REPORTED_DECISIONS}, newest first)`,
      [
        ...caveat(isActivityIncomplete(saved)),
        ...activity
          .slice(0, REPORTED_DECISIONS)
          .map((entry) => describeDecision(entry, phone.zone)),
      ],
      // Calls are set apart by a blank line, because each wraps onto several lines on a phone.
      "\n\n",
    ),
  ].join("\n\n");
}
