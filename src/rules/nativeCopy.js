// The native copy is a flat map of strings, which the module stores and the service reads.
// docs/storage.md lists the fields; Plan.java is the other reader.
import { LINES, blocksDecisions } from "./records";
import { startingOn } from "./shifts";
import { WEEKDAYS } from "./time";

const VERSION = "1";

/** Lets every call ring, with the reason `error`. */
export const UNREADABLE_COPY = { version: VERSION, readable: "false" };

/** Holds no work line, and tells the next start that a reset was cut short. */
export const RESETTING_COPY = { version: VERSION, readable: "true", resetting: "true" };

const NOTHING_SET = { workLine: null, periods: [], overrides: [], ringtones: [] };

/** The newest override's fields start with "override", the next one's with "override2", and so on. */
const overridePrefix = (index) => `override${index === 0 ? "" : index + 1}`;

export function encodeCopy({ workLine, periods, overrides, ringtones }) {
  const fields = {
    version: VERSION,
    readable: true,
    subscriptionId: workLine?.subscriptionId,
    iccIdHash: workLine?.iccIdHash,
  };
  overrides.forEach(({ mode, startsAt, endsAt, endKind, knownDialling }, index) => {
    const prefix = overridePrefix(index);
    fields[`${prefix}Mode`] = mode;
    fields[`${prefix}StartsAt`] = startsAt;
    fields[`${prefix}EndsAt`] = endsAt;
    fields[`${prefix}EndKind`] = endKind;
    fields[`${prefix}KnownDialling`] = knownDialling;
  });
  for (const weekday of WEEKDAYS) {
    fields[`day${weekday}`] = startingOn(periods, weekday)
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

function decodeOverrides(fields, index = 0) {
  const field = (name) => fields[overridePrefix(index) + name];
  if (!field("Mode")) return [];
  const endsAt = field("EndsAt") ? Number(field("EndsAt")) : null;
  const override = {
    mode: field("Mode"),
    startsAt: Number(field("StartsAt")),
    endsAt,
    // Before 1.2 the copy did not hold the kind.
    endKind: field("EndKind") ?? (endsAt === null ? "manual" : "chosen"),
    knownDialling: field("KnownDialling"),
  };
  return [override, ...decodeOverrides(fields, index + 1)];
}

/** What `fields` hold of the stored values, whether or not the service may act on them. */
export function valuesInCopy(fields) {
  if (fields?.version !== VERSION) return NOTHING_SET;
  return {
    workLine: fields.subscriptionId
      ? { subscriptionId: Number(fields.subscriptionId), iccIdHash: fields.iccIdHash ?? null }
      : null,
    periods: WEEKDAYS.flatMap((weekday) => decodeDay(fields[`day${weekday}`], weekday)),
    overrides: decodeOverrides(fields),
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
  const { workLine, periods, overrides, ringtones } = valuesInCopy(copy);
  const unseen = { slotIndex: -1, isEsim: false, carrierName: "", displayName: "" };
  return {
    workLine: { ...unseen, numberSuffix: null, ...sim, ...workLine, chosenAt: now },
    periods: periods.map((period) => ({ ...period, id: newId(), createdAt: now, updatedAt: now })),
    overrides: overrides.map((override) => ({ ...override, id: newId() })),
    ringtones: ringtones.map((tone) => ({ ...tone, toneTitle: null })),
  };
}

export const isSameCopy = (a, b) =>
  Boolean(a && b) && Object.keys({ ...a, ...b }).every((name) => a[name] === b[name]);
