import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { createStandInPhone } from "../../src/mock/standInPhone";
import { screenCall } from "../../src/mock/standInService";
import { zoneTable } from "../../src/mock/zoneTable";
import { encodeCopy } from "../../src/rules/nativeCopy";
import { startOverride } from "../../src/rules/override";
import { withIccIdHash } from "../../src/rules/sims";
import { nextChange } from "../../src/rules/status";
import { DAY } from "../../src/rules/time";

export const sha256 = (text) => createHash("sha256").update(text).digest("hex");

const JVM_FAULTS = { throw: "throw", delay: "hang", noSim: "null" };

const iso = (at) => (at === null ? null : new Date(at).toISOString());

const outcome = (entry) => ({
  decision: entry?.decision ?? null,
  reason: entry?.reason ?? null,
  callerMasked: entry?.callerMasked ?? null,
});

/** What the app would have stored for this case, by its own rules. */
async function storedFor({ timeZone, at, periods, override, workLine }) {
  const now = Date.parse(at);
  const startsAt = override ? Date.parse(override.startsAt) : now;
  const zone = zoneTable(timeZone, Math.min(now, startsAt), Math.max(now, startsAt) + 30 * DAY);
  const values = {
    workLine: workLine && (await withIccIdHash(workLine, sha256)),
    periods,
    override: override && startOverride(override, { periods, zone, now: startsAt }),
    ringtones: [],
  };
  return { values, zone, now };
}

/** The `js` line of a case, and beside it the stand-in's response. */
export async function playOnStandIn(each) {
  const { timeZone, phonePermission, fault } = each;
  const { values, zone, now } = await storedFor(each);
  const phone = createStandInPhone({
    state: { timeZone, phonePermission, fault },
    sha256,
    newId: randomUUID,
    realNow: () => now,
  });
  await phone.module.publishCopy(
    fault === "corruptCopy" ? { damaged: "true" } : encodeCopy(values),
  );
  const call = await screenCall(phone, each);
  const js = {
    ...outcome(call?.entry),
    overrideEndsAt: iso(values.override?.endsAt ?? null),
    nextChangeAt: iso(nextChange(values, zone, now)),
  };
  return { js, standInResponse: call?.response ?? null };
}

function flipMiddleByte(file) {
  const bytes = fs.readFileSync(file);
  bytes[bytes.length >> 1] ^= 1;
  fs.writeFileSync(file, bytes);
}

async function playOnJvm(jvm, each) {
  const { values, now } = await storedFor(each);
  const { timeZone, sims, phonePermission, fault, direction, handle } = each;
  await jvm.setFacts({
    timeZone,
    now,
    sims,
    phoneDenied: !phonePermission,
    fault: JVM_FAULTS[fault],
    faultAt: JVM_FAULTS[fault] && "getActiveSubscriptionInfoList",
  });
  await jvm.call("clearJournal");
  await jvm.call("publishCopy", encodeCopy(values));
  if (fault === "corruptCopy") flipMiddleByte(jvm.copyFile);

  await jvm.send("ring", { direction, handle });
  // A stalled phone stays stalled until the service has answered without it.
  if (direction === "incoming") await jvm.send("awaitAnswer", { millis: 5000 });
  const [responses] = await jvm.send("settle");
  const [entry] = await jvm.activity();
  return { ...outcome(entry), response: responses.join("+") || null };
}

/** Plays one case on both engines at once. */
export async function playCase(jvm, each) {
  const [standIn, native] = await Promise.all([playOnStandIn(each), playOnJvm(jvm, each)]);
  return { ...standIn, native };
}

/** Where a play differs from the case's `expect`, in words. */
export function differences(play, expected) {
  const wanted = { ...expected };
  if ("decision" in wanted) {
    wanted.response = wanted.decision && (wanted.decision === "rejected" ? "reject" : "allow");
  }
  return Object.entries(play)
    .filter(([key, value]) => key in wanted && wanted[key] !== value)
    .map(([key, value]) => `${key} is ${value}, expected ${wanted[key]}`);
}
