// The one place that faults go to. Each reload stores them, and the report prints them.
import { faultKind, mergeFaults } from "../rules/diagnostics/faults";
import { now } from "./clock";

let noted = [];

/** `place` is a few words of our own for what was being done. */
export function noteFault(place, error) {
  noted = mergeFaults([{ at: now(), place, kind: faultKind(error) }], noted);
}

/** Resolves to what `work` does, or notes its fault and resolves to `otherwise`. */
export const orElse = (place, work, otherwise) =>
  work.catch((error) => {
    noteFault(place, error);
    return otherwise;
  });

/** Resolves to whether `work` went through. */
export const succeeds = (place, work) =>
  orElse(
    place,
    work.then(() => true),
    false,
  );

export const notedFaults = () => noted;

export function forgetFaults() {
  noted = [];
}
