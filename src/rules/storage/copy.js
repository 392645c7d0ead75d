// What the copy should hold. `saved` is `{ values, unreadable, copy }`, as redux/load.js gives it.
import { encodeCopy } from "./copyFormat";
import { COPIED_KEYS, EMPTY, blocksDecisions } from "./records";

const pick = (values, keys) => Object.fromEntries(keys.map((key) => [key, values[key]]));

/**
 * The copy that storage calls for. A record that storage cannot give is carried over from the present
 * copy, which may be the only place that still has it.
 */
export function copyFor({ values: records, unreadable, copy }) {
  const carried = COPIED_KEYS.filter((key) => unreadable.includes(key));
  const values = { ...pick(records, COPIED_KEYS), ...pick(copy.values, carried) };
  if (!blocksDecisions(unreadable)) return { status: "usable", values };
  // If the present copy has no work line, the hours may be unknown. The work line is then left out,
  // or a later restore would bring it back with no hours.
  const workLine = copy.values.workLine && values.workLine;
  return { status: "suspended", values: { ...values, workLine } };
}

/** The copy that storage calls for, once the owner has given up the unreadable records `keys`. */
export function copyWithout(keys, { copy, ...saved }) {
  const values = { ...copy.values, ...pick(EMPTY, keys) };
  return copyFor({ ...saved, copy: { ...copy, values } });
}

/** How an override's end was chosen decides no call, and copies from before 1.2 do not say. */
function meaningOf({ status, values }) {
  const overrides = values.overrides.map(({ endKind, ...override }) => override);
  return JSON.stringify(encodeCopy({ status, values: { ...values, overrides } }));
}

/** Whether the copy means what storage calls for, whichever release wrote it. */
export function isInStep(saved) {
  const { status, values } = saved.copy;
  if (status === "unchecked" || status === "damaged") return false;
  // Having no copy means the same as having a usable one with nothing in it.
  const held = { status: status === "suspended" ? status : "usable", values };
  return meaningOf(held) === meaningOf(copyFor(saved));
}
