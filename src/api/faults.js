// Every fault in the app's JavaScript is noted here. Each reload stores the list, and the report
// prints it.
import { faultKind, mergeFaults } from "../rules/diagnostics/faults";
import { now } from "./clock";

let noted = [];

/** `place` says in a few words what the app was doing. It must hold nothing of the owner's. */
export function noteFault(place, error) {
  noted = mergeFaults([{ at: now(), place, kind: faultKind(error) }], noted);
}

/**
 * Resolves to the result of `work`. If `work` fails, notes the fault and resolves to `otherwise`.
 */
export const orElse = (place, work, otherwise) =>
  work.catch((error) => {
    noteFault(place, error);
    return otherwise;
  });

/** Resolves to whether `work` succeeded. A failure is noted as a fault. */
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
