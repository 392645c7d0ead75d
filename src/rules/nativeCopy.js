// The native copy is a flat map of strings, which the module stores and the service reads.
// docs/storage.md lists the fields; Plan.java is the other reader.
import { periodsOn } from "./periods";
import { LINES, blocksDecisions } from "./records";
import { WEEKDAYS } from "./time";

const VERSION = "1";

/** Lets every call ring, with the reason `error`. */
export const UNREADABLE_COPY = { version: VERSION, readable: "false" };

/** Holds no work line, and tells the next start that a reset was cut short. */
export const RESETTING_COPY = { version: VERSION, readable: "true", resetting: "true" };

const NOTHING_SET = { workLine: null, periods: [], override: null, ringtones: [] };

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

/** What `fields` hold of the stored values, whether or not the service may act on them. */
export function valuesInCopy(fields) {
  if (fields?.version !== VERSION) return NOTHING_SET;
  return {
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
    ringtones: LINES.map((line) => ({ line, toneUri: fields[`${line}Tone`] ?? null })),
  };
}

/** The plan that the service follows when it holds `fields`. Null is an absent copy. */
export function decodeCopy(fields) {
  const readable = fields === null || (fields.version === VERSION && fields.readable === "true");
  return { readable, ...(readable ? valuesInCopy(fields) : NOTHING_SET) };
}

/**
 * The copy that storage calls for, where the service now holds `copy`. For a record that cannot be
 * read it keeps what it has: storage may be about to erase itself, leaving only this.
 */
export function copyFor({ values, unreadable, copy }) {
  const held = valuesInCopy(copy);
  const kept = Object.entries(held).filter(([key]) => unreadable.includes(key));
  const fields = encodeCopy({ ...values, ...Object.fromEntries(kept) });
  if (!blocksDecisions(unreadable)) return fields;
  // Without an earlier work line the hours are not known, and none would be restored as none.
  return held.workLine ? { ...fields, ...UNREADABLE_COPY } : UNREADABLE_COPY;
}

/** Whole records from a copy that holds a work line. `sim` is that SIM, if it is in the phone. */
export function recordsFromCopy(copy, { sim, now, newId }) {
  const { workLine, periods, override, ringtones } = valuesInCopy(copy);
  const unseen = { slotIndex: -1, isEsim: false, carrierName: "", displayName: "" };
  return {
    workLine: { ...unseen, numberSuffix: null, ...sim, ...workLine, chosenAt: now },
    periods: periods.map((period) => ({ ...period, id: newId(), createdAt: now, updatedAt: now })),
    override: override && {
      ...override,
      id: newId(),
      endKind: override.endsAt === null ? "manual" : "chosen",
    },
    ringtones: ringtones.map((tone) => ({ ...tone, toneTitle: null })),
  };
}

export const isSameCopy = (a, b) =>
  Boolean(a && b) && Object.keys({ ...a, ...b }).every((name) => a[name] === b[name]);
