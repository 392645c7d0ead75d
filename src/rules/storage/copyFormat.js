// The module stores the copy as a flat map of strings, which docs/storage.md lists. Copy.java reads
// the same fields. The app holds the copy as `{ status, values }`, where the status is one of:
//
//   usable     The service screens calls by the values.
//   suspended  Storage could not be read, so every call rings. The values are kept to restore from.
//   damaged    The file is damaged or of an unknown version, so every call rings.
//   absent     There is no file, so there is no work line.
//   resetting  A reset is under way, and has taken the file away.
//   unchecked  The app could not read the file, and does not know what the service does.
import { startingOn } from "../schedule/shifts";
import { WEEKDAYS } from "../time/clock";
import { LINES } from "./records";

const VERSION = "1";

/** A copy with no work line, hours, overrides or tones. */
export const emptyCopy = (status) => ({
  status,
  values: { workLine: null, periods: [], overrides: [], ringtones: [] },
});

/** The newest override's fields start with "override", the next one's with "override2", and so on. */
const overridePrefix = (index) => `override${index === 0 ? "" : index + 1}`;

/** The fields of a usable or suspended copy. Equal copies give them in the same order. */
export function encodeCopy({ status, values }) {
  const { workLine, periods, overrides, ringtones } = values;
  const fields = {
    version: VERSION,
    readable: status === "usable",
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
  for (const line of LINES) {
    fields[`${line}Tone`] = ringtones.find((tone) => tone.line === line)?.toneUri;
  }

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

const decodeValues = (fields) => ({
  workLine: fields.subscriptionId
    ? { subscriptionId: Number(fields.subscriptionId), iccIdHash: fields.iccIdHash ?? null }
    : null,
  periods: WEEKDAYS.flatMap((weekday) => decodeDay(fields[`day${weekday}`], weekday)),
  overrides: decodeOverrides(fields),
  ringtones: LINES.map((line) => ({ line, toneUri: fields[`${line}Tone`] ?? null })),
});

/** The copy that the module's `readCopy` reports. It gives null for no file, and no fields for a damaged one. */
export function decodeCopy(fields) {
  if (fields === null) return emptyCopy("absent");
  if (fields.resetting === "true") return emptyCopy("resetting");
  if (fields.version !== VERSION) return emptyCopy("damaged");
  const status = fields.readable === "true" ? "usable" : "suspended";
  return { status, values: decodeValues(fields) };
}
