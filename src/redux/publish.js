// Keeps the native side in step with storage. Each function resolves to what the service then holds.
import { shallowEqual } from "react-redux";
import CallScreening from "../api/screening";
import { LINES, UNREADABLE_COPY, encodeCopy } from "../rules/nativeCopy";
import { blocksDecisions } from "../rules/records";

const copyFor = ({ values, unreadable }) =>
  blocksDecisions(unreadable) ? UNREADABLE_COPY : encodeCopy(values);

export async function publish(records) {
  const copy = copyFor(records);
  await CallScreening.publishCopy(copy);
  return { copy, inSync: true };
}

/** Takes the copy away, so that every call rings. */
export async function withdraw() {
  const readLeft = () => CallScreening.readCopy().catch(() => UNREADABLE_COPY);
  const copy = await CallScreening.removeCopy().then(() => null, readLeft);
  return { copy, inSync: false };
}

/** Never rejects. A copy that cannot be replaced stays only if it reads back right. */
export async function publishOrWithdraw(records) {
  try {
    return await publish(records);
  } catch {
    const copy = await CallScreening.readCopy().catch(() => null);
    return shallowEqual(copy, copyFor(records)) ? { copy, inSync: true } : withdraw();
  }
}

/** A tone left without its channel rings as the system's own, and its row says so. */
export function publishTones(ringtones) {
  const toneOf = (line) => ringtones.find((tone) => tone.line === line)?.toneUri ?? null;
  return Promise.allSettled(LINES.map((line) => CallScreening.setRingtone(line, toneOf(line))));
}
