import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { TONES } from "../../src/mock/fixtures";
import { createStandInPhone } from "../../src/mock/standInPhone";
import { screenCall } from "../../src/mock/standInService";
import { withIccIdHash } from "../../src/rules/sims/identity";
import { nextChange } from "../../src/rules/status/lineStatus";
import { encodeCopy } from "../../src/rules/storage/copyFormat";
import { LINES } from "../../src/rules/storage/records";
import { playHistory, zoneOf } from "./history";

export const sha256 = (text) => createHash("sha256").update(text).digest("hex");

const JVM_FAULTS = { throw: "throw", delay: "hang", noSim: "null" };

const WHEN_ABSENT = { emergencyNumbers: ["112", "911"], tones: [], toneMuted: false };

const iso = (at) => (at === null ? null : new Date(at).toISOString());

const outcome = (entry) => ({
  decision: entry?.decision ?? null,
  reason: entry?.reason ?? null,
  callerMasked: entry?.callerMasked ?? null,
});

/** What the app would have stored for this case, once its history has been played on `phone`. */
async function storedFor(each, phone) {
  const { periods, workLine, tones } = each;
  return {
    workLine: workLine && (await withIccIdHash(workLine, sha256)),
    periods,
    overrides: await playHistory(each, phone),
    ringtones: tones.map((line) => ({ line, toneUri: TONES[LINES.indexOf(line)].uri })),
  };
}

/** The `js` line of a case. */
export async function playOnStandIn(given) {
  const each = { ...WHEN_ABSENT, ...given };
  const { timeZone, phonePermission, fault, emergencyNumbers, toneMuted } = each;
  const now = Date.parse(each.at);
  const phone = createStandInPhone({
    state: { timeZone, phonePermission, fault, emergencyNumbers, toneMuted, notifications: true },
    sha256,
    newId: randomUUID,
    realNow: () => now,
  });
  const values = await storedFor(each, {
    readEmergencyDialling: phone.module.readEmergencyDialling,
    dial(at, handle) {
      phone.setClock(at);
      return screenCall(phone, { direction: "outgoing", handle });
    },
  });
  await phone.module.publishCopy(
    fault === "corruptCopy" ? {} : encodeCopy({ status: "usable", values }),
  );
  for (const { line, toneUri } of values.ringtones) await phone.module.setRingtone(line, toneUri);
  phone.reboot();
  phone.change({ locked: false });
  phone.setClock(now);

  const call = await screenCall(phone, each);
  return {
    ...outcome(call?.entry),
    response: call?.response ?? null,
    ...(!each.history && { overrideEndsAt: iso(values.overrides[0]?.endsAt ?? null) }),
    nextChangeAt: iso(nextChange(values, zoneOf(each), now)),
  };
}

function flipMiddleByte(file) {
  const bytes = fs.readFileSync(file);
  bytes[bytes.length >> 1] ^= 1;
  fs.writeFileSync(file, bytes);
}

async function playOnJvm(jvm, given) {
  const each = { ...WHEN_ABSENT, ...given };
  const now = Date.parse(each.at);
  const { timeZone, sims, phonePermission, fault, direction, handle, toneMuted } = each;
  const facts = {
    timeZone,
    sims,
    toneMuted,
    phoneDenied: !phonePermission,
    emergencyNumbers: each.emergencyNumbers.join(),
  };
  await jvm.wipe();
  const values = await storedFor(each, {
    readEmergencyDialling: () => jvm.call("readEmergencyDialling"),
    async dial(at, dialled) {
      await jvm.setFacts({ ...facts, now: at, bootCount: 1 });
      await jvm.ring({ direction: "outgoing", handle: dialled });
    },
  });
  await jvm.call("publishCopy", encodeCopy({ status: "usable", values }));
  if (fault === "corruptCopy") flipMiddleByte(jvm.copyFile);
  for (const { line, toneUri } of values.ringtones) await jvm.call("setRingtone", line, toneUri);

  const faultAt = JVM_FAULTS[fault] && "getActiveSubscriptionInfoList";
  await jvm.setFacts({ ...facts, now, bootCount: 2, fault: JVM_FAULTS[fault], faultAt });
  await jvm.send("ring", { direction, handle });
  // A stalled phone stays stalled until the service has answered without it.
  if (direction === "incoming") await jvm.send("awaitAnswer", { millis: 5000 });
  const [responses] = await jvm.send("settle");
  const [entry] = await jvm.activity();
  return { ...outcome(entry), response: responses.join("+") || null };
}

/** Plays one case on both engines at once. */
export async function playCase(jvm, each) {
  const [js, native] = await Promise.all([playOnStandIn(each), playOnJvm(jvm, each)]);
  return { js, native };
}

/** Where a play differs from the case's `expect`, in words. */
export const differences = (play, expected) =>
  Object.entries(play)
    .filter(([key, value]) => key in { ...expected } && expected[key] !== value)
    .map(([key, value]) => `${key} is ${value}, expected ${expected[key]}`);
