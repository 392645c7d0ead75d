// The native copy is a flat map of strings, which the module stores and the service reads.
// docs/storage.md lists the fields; Plan.java is the other reader.
import { startingOn } from "../schedule/shifts";
import { WEEKDAYS } from "../time/clock";
import { COPIED_KEYS, LINES, blocksDecisions, isRecord } from "./records";

const VERSION = "1";

/** Lets every call ring, with the reason `error`. */
export const UNREADABLE_COPY = { version: VERSION, readable: "false" };

/** What the module gives in place of the copy from the first step of a reset to its last. */
export const RESET_MARK = { resetting: "true" };

export const isResetting = (copy) => copy?.resetting === RESET_MARK.resetting;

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
  const readable =
    fields === null ||
    isResetting(fields) ||
    (fields.version === VERSION && fields.readable === "true");
  return { readable, ...(readable ? valuesInCopy(fields) : NOTHING_SET) };
}

/**
 * The copy that storage calls for, given the `copy` that the service holds now. A record that cannot
 * be read is carried over from that one, because storage may have erased it.
 */
export function copyFor({ values, unreadable, copy }) {
  const held = valuesInCopy(copy);
  const carried = Object.entries(held).filter(([key]) => unreadable.includes(key));
  const all = { ...values, ...Object.fromEntries(carried) };
  if (!blocksDecisions(unreadable)) return encodeCopy(all);
  // With no earlier copy to carry from, the hours may be unknown. Leaving the work line out stops
  // a later restore from taking that for "no hours".
  return { ...encodeCopy({ ...all, workLine: held.workLine && all.workLine }), ...UNREADABLE_COPY };
}

/** Whether the service holds what storage calls for. No copy is as good as one with nothing set. */
export function isInStep(records) {
  const { copy } = records;
  if (copy === undefined) return false;
  const held = copy === null || isResetting(copy) ? encodeCopy(NOTHING_SET) : copy;
  const wanted = copyFor(records);
  return Object.keys({ ...held, ...wanted }).every((name) => held[name] === wanted[name]);
}

/** Builds whole records, with stable ids, for those of `keys` that the copy holds anything for. */
export function recordsInCopy(copy, now, keys = COPIED_KEYS) {
  const { workLine, periods, overrides, ringtones } = valuesInCopy(copy);
  const unseen = {
    slotIndex: -1,
    isEsim: false,
    carrierName: "",
    displayName: "",
    numberSuffix: null,
  };
  const numbered = (list, more) =>
    list.map((each, index) => ({ id: `restored ${index}`, ...each, ...more }));
  const tones = ringtones.filter(({ toneUri }) => toneUri !== null);
  const records = {
    periods:
      (workLine || periods.length > 0) && numbered(periods, { createdAt: now, updatedAt: now }),
    overrides: overrides.length > 0 && numbered(overrides),
    ringtones: tones.length > 0 && tones.map((tone) => ({ ...tone, toneTitle: null })),
    workLine: workLine && { ...unseen, ...workLine, chosenAt: now },
  };
  return Object.fromEntries(
    Object.entries(records).filter(
      ([key, value]) => keys.includes(key) && value && isRecord(key, value),
    ),
  );
}
