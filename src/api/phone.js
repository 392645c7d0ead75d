// Reads facts about the phone. A fact is undefined when reading it failed or took too long.
import { withIccIdHash } from "../rules/sims/identity";
import { emergencyDiallingOf } from "../rules/status/emergency";
import { DAY } from "../rules/time/clock";
import { now } from "./clock";
import { sha256 } from "./crypto";
import { orElse } from "./faults";
import { limited } from "./limit";
import { hasPermission } from "./permissions";
import CallScreening from "./screening";

const YEAR = 366 * DAY;

/**
 * The zone's table of clock changes reaches back for Activity's labels, and ahead past the furthest
 * override.
 */
export async function readTime() {
  const asked = CallScreening.getTimeZone(now() - 5 * YEAR, now() + 2 * YEAR);
  return { zone: await orElse("reading the time zone", limited(asked)), now: now() };
}

const FACTS = {
  phonePermission: () => hasPermission("phonePermission"),
  contactsPermission: () => hasPermission("contactsPermission"),
  roleHeld: () => CallScreening.hasScreeningRole(),
  batteryExempt: () => CallScreening.isBatteryExempt(),
  systemDialler: () => CallScreening.isDefaultDialer(),
  async emergencyDialling() {
    const stamp = await CallScreening.readEmergencyDialling();
    return stamp ? emergencyDiallingOf(stamp, now()) : null;
  },
  async sims() {
    const sims = await CallScreening.listSubscriptions();
    return Promise.all(sims.map((sim) => withIccIdHash(sim, sha256)));
  },
  async recovery() {
    const stamp = await CallScreening.readRecovery();
    return stamp ? { at: Number(stamp.at), roleHeld: stamp.roleHeld === "true" } : null;
  },
};

const readFact = (name) => orElse(`reading ${name}`, limited(FACTS[name]()));

export async function readFacts() {
  const facts = Object.keys(FACTS).map(async (name) => [name, await readFact(name)]);
  return Object.fromEntries(await Promise.all(facts));
}
