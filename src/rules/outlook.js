import { decodeCopy } from "./nativeCopy";
import { findWorkSim } from "./sims";
import { lineStatus, nextChange } from "./status";

function failSafeCause(plan, inSync, phone) {
  if (!inSync && !plan.workLine) return "notPublished";
  if (!plan.readable) return "unreadable";
  if (!plan.workLine) return "noWorkLine";
  if (!phone.phonePermission) return "phonePermission";
  if (!phone.roleHeld) return "role";
  if (phone.sims === null) return "simsUnreadable";
  return findWorkSim(plan.workLine, phone.sims) ? null : "simMissing";
}

/**
 * What an ordinary work call meets now. It is worked out from the copy that the service holds and
 * not from storage, so it stays true when the two could not be brought in step.
 */
export function workCallOutlook({ copy, inSync }, phone) {
  const plan = decodeCopy(copy);
  const cause = failSafeCause(plan, inSync, phone);
  if (cause) return { open: true, source: "failSafe", cause, nextChangeAt: null };
  return {
    ...lineStatus(plan, phone.zone, phone.now),
    cause: null,
    nextChangeAt: nextChange(plan, phone.zone, phone.now),
  };
}
