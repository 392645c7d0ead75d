// The native copy is a flat map of strings, which the module stores and the service reads.
// docs/storage.md lists the fields; Plan.java is the other reader.
import { periodsOn } from "./periods";
import { WEEKDAYS } from "./time";

const VERSION = "1";

export const LINES = ["private", "work"];

/** Lets every call ring, with the reason `error`. */
export const UNREADABLE_COPY = { version: VERSION, readable: "false" };

const NOTHING_SET = { readable: true, workLine: null, periods: [], override: null, tones: {} };

export function encodeCopy({ workLine, periods, override, ringtones }) {
  const fields = {
    version: VERSION,
    readable: true,
    subscriptionId: workLine?.subscriptionId,
    iccIdHash: workLine?.iccIdHash,
    overrideMode: override?.mode,
    overrideStartsAt: override?.startsAt,
    overrideEndsAt: override?.endsAt,
  };
  for (const weekday of WEEKDAYS) {
    fields[`day${weekday}`] = periodsOn(periods, weekday)
      .map((period) => `${period.startMinute}-${period.endMinute}`)
      .join(",");
  }
  for (const { line, toneUri } of ringtones) fields[`${line}Tone`] = toneUri;

  const present = Object.entries(fields).filter(([, value]) => (value ?? null) !== null);
  return Object.fromEntries(present.map(([name, value]) => [name, String(value)]));
}

const decodeDay = (text, weekday) =>
  (text ? text.split(",") : []).map((range) => {
    const [startMinute, endMinute] = range.split("-").map(Number);
    return { weekday, startMinute, endMinute };
  });

/** The plan that the service follows when it holds `fields`. Null is an absent copy. */
export function decodeCopy(fields) {
  if (fields === null) return NOTHING_SET;
  if (fields.version !== VERSION || fields.readable !== "true") {
    return { ...NOTHING_SET, readable: false };
  }
  return {
    readable: true,
    workLine: fields.subscriptionId
      ? { subscriptionId: Number(fields.subscriptionId), iccIdHash: fields.iccIdHash ?? null }
      : null,
    periods: WEEKDAYS.flatMap((weekday) => decodeDay(fields[`day${weekday}`], weekday)),
    override: fields.overrideMode
      ? {
          mode: fields.overrideMode,
          startsAt: Number(fields.overrideStartsAt),
          endsAt: fields.overrideEndsAt ? Number(fields.overrideEndsAt) : null,
        }
      : null,
    tones: { private: fields.privateTone, work: fields.workTone },
  };
}
