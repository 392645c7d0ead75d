import { withinAnswerLimit } from "../rules/decision";
import { LINES } from "../rules/nativeCopy";
import { withIccIdHash } from "../rules/sims";
import { DAY } from "../rules/time";
import { now } from "./clock";
import { sha256 } from "./crypto";
import { hasPermission } from "./permissions";
import CallScreening from "./screening";

const YEAR = 366 * DAY;

/** The table reaches back for Activity's labels, and ahead for the next change. */
export async function readTime() {
  const at = now();
  return { now: at, zone: await CallScreening.getTimeZone(at - 5 * YEAR, at + YEAR) };
}

async function readSims() {
  // SIMs too slow for the service to read are too slow for Home to promise anything.
  const sims = await withinAnswerLimit(CallScreening.listSubscriptions());
  return Promise.all(sims.map((sim) => withIccIdHash(sim, sha256)));
}

async function readRecovery() {
  const stamp = await CallScreening.readRecovery();
  return stamp && { at: Number(stamp.at), roleHeld: stamp.roleHeld === "true" };
}

async function readTones() {
  const tones = LINES.map(async (line) => [line, await CallScreening.getRingtone(line)]);
  return Object.fromEntries(await Promise.all(tones));
}

// Each fact, and what stands for it when the phone will not say.
const FACTS = {
  phonePermission: [() => hasPermission("phonePermission"), false],
  contactsPermission: [() => hasPermission("contactsPermission"), false],
  roleHeld: [() => CallScreening.hasScreeningRole(), false],
  batteryExempt: [() => CallScreening.isBatteryExempt(), false],
  systemDialler: [() => CallScreening.isDefaultDialer(), false],
  sims: [readSims, null],
  recovery: [readRecovery, null],
  tones: [readTones, {}],
};

/** Rejects only when the time zone cannot be read. */
export async function readPhone() {
  const facts = Object.entries(FACTS).map(async ([name, [read, unknown]]) => [
    name,
    await read().catch(() => unknown),
  ]);
  return { ...Object.fromEntries(await Promise.all(facts)), ...(await readTime()) };
}
