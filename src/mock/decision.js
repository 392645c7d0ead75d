// The twin of Decider.java. The screening cases hold the two together.
import { awaitsCallBack } from "../rules/override/overrides";
import { findWorkSim } from "../rules/sims/identity";
import { plannedStatus } from "../rules/status/lineStatus";

export const failSafe = (reason) => ({
  decision: "failSafeAllowed",
  reason,
  subscriptionId: null,
  isWorkLine: null,
});

/**
 * The verdict on an incoming call. `plan` is the decoded native copy with `dialling`. Whatever
 * `call` is asked may throw: the caller turns that into `failSafe("error")`.
 */
export async function decide(plan, call, zone, now) {
  if (!plan.workLine || !call.hasPermission || !call.isPhoneCall) return failSafe("unknownSim");

  const sims = await call.activeSims();
  if (sims.length === 0) return { ...failSafe("unknownSim"), fault: "noSims" };
  const workSim = findWorkSim(plan.workLine, sims);
  if (!workSim) return failSafe("unknownSim");
  const ringing = sims.filter((sim) => call.callState(sim) === "ringing");
  if (ringing.length !== 1) return failSafe("unknownSim");

  const line = { subscriptionId: ringing[0].subscriptionId, isWorkLine: ringing[0] === workSim };
  if (!line.isWorkLine) return { decision: "allowed", reason: "notWorkLine", ...line };

  const { open, source } = plannedStatus(plan, zone, now);
  if (open) return { decision: "allowed", reason: `${source}Open`, ...line };
  return awaitsCallBack(plan, now) || call.isEmergency
    ? { ...failSafe("emergency"), ...line }
    : { decision: "rejected", reason: `${source}Closed`, ...line };
}
