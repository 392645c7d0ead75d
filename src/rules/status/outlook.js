import { judgeRecentCalls } from "../health/recentCalls";
import { overrideInForce } from "../override/overrides";
import { findWorkSim } from "../sims/identity";
import { copyFor, isInStep } from "../storage/copy";
import { lineStatus, nextChange } from "./lineStatus";

// Why every call rings, or null. A fact that could not be checked is undefined, and is no such
// cause.
function failSafeCause(saved, phone) {
  const { status, values } = saved.copy;
  const workLine = status === "usable" && values.workLine;
  if (!workLine && !isInStep(saved)) return "notPublished";
  if (!workLine) return status === "suspended" ? "unreadable" : "noWorkLine";
  if (phone.phonePermission === false) return "phonePermission";
  if (phone.roleHeld === false) return "role";
  return phone.sims && !findWorkSim(workLine, phone.sims) ? "simMissing" : null;
}

/** Why a call that should be rejected might ring all the same. */
function causeOfDoubt(
  values,
  { phonePermission, contactsPermission, roleHeld, sims, emergencyDialling },
) {
  if (judgeRecentCalls(values).failing) return "recentCalls";
  const facts = [phonePermission, contactsPermission, roleHeld, sims, emergencyDialling];
  return facts.includes(undefined) ? "unchecked" : null;
}

const unknown = (cause) => ({ open: null, source: "unknown", cause, nextChangeAt: null });

/**
 * The outlook: what an ordinary work call meets now. `open` is true when it rings, false when it is
 * rejected, and null when the app cannot tell. `override` is the one that decides the call, if any.
 * `contactsRing` is set when saved contacts get past a closed line. The outlook comes from the copy
 * and not from storage, so it stays true when the two are out of step.
 */
export function workCallOutlook(saved, phone) {
  const { copy, values } = saved;
  if (copy.status === "unchecked") return unknown("unchecked");
  const plan = { ...copy.values, emergencyDialling: phone.emergencyDialling };
  const failSafe = failSafeCause(saved, phone);
  if (failSafe) return { open: true, source: "failSafe", cause: failSafe, nextChangeAt: null };

  if (phone.zoneUnread) return unknown("unchecked");

  const { open, source } = lineStatus(plan, phone.zone, phone.now);
  const nextChangeAt = nextChange(plan, phone.zone, phone.now);
  if (source === "emergency") return { open, source: "failSafe", cause: source, nextChangeAt };

  const cause = causeOfDoubt(values, phone);
  if (cause) return open ? { open, source, cause, nextChangeAt: null } : unknown(cause);
  const override = overrideInForce(plan.overrides, phone.now);
  const contactsRing = !open && !phone.contactsPermission;
  return {
    open,
    source,
    cause,
    nextChangeAt,
    ...(override && { override }),
    ...(contactsRing && { contactsRing }),
  };
}

/** The outlook once `changes` to the stored values are saved. */
export function outlookAfter(changes, saved, phone) {
  const values = { ...saved.values, ...changes };
  // The app never replaces an unchecked copy.
  const copy = saved.copy.status === "unchecked" ? saved.copy : copyFor({ ...saved, values });
  return workCallOutlook({ ...saved, values, copy }, phone);
}

/** The outlook's key in the tables of words and colours. */
export function lineState({ open, source }) {
  if (source === "unknown" || source === "failSafe") return source;
  return open ? "open" : "closed";
}

/** True while something that the owner can mend keeps calls from being screened. */
export const isUnscreened = ({ source, cause }) => source === "failSafe" && cause !== "emergency";

/** The mode of the override that would reverse the outlook, or null when none would. */
export function flippingMode(outlook) {
  if (isUnscreened(outlook)) return null;
  return outlook.open ? "closed" : "open";
}
