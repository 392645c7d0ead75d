const KEPT_FAULTS = 20;

/** The class or code of an error. Never its message, which could hold a number or a name. */
export function faultKind(error) {
  // Expo wraps a Java exception in an error of its own, and names the exception's class in the
  // message.
  const javaClass = /\b(?:[a-z]+\.){2,}([A-Z][A-Za-z]*(?:Exception|Error))\b/.exec(error?.message);
  const kinds = [javaClass?.[1], error?.code, error?.name];
  return kinds.find((kind) => /^[A-Za-z_]{1,60}$/.test(kind ?? "")) ?? "unknown";
}

/**
 * Joins two lists of faults, newest first. Of faults with the same place and kind, only the latest
 * stays.
 */
export function mergeFaults(newer, older) {
  const isRepeat = (old) =>
    newer.some(({ place, kind }) => place === old.place && kind === old.kind);
  return [...newer, ...older.filter((old) => !isRepeat(old))].slice(0, KEPT_FAULTS);
}
