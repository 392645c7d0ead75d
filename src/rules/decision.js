// The twin of Decider.java. The screening cases hold the two together.
import { findWorkSim } from "./sims";
import { lineStatus } from "./status";

export const ANSWER_LIMIT_MS = 2000;

/** Rejects when `work` takes longer than a call may wait. */
export function withinAnswerLimit(work) {
  let timer;
  const limit = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error("The phone took too long.")), ANSWER_LIMIT_MS);
  });
  return Promise.race([work, limit]).finally(() => clearTimeout(timer));
}

export const failSafe = (reason) => ({
  decision: "failSafeAllowed",
  reason,
  subscriptionId: null,
  isWorkLine: null,
});

/**
 * The verdict on an incoming call. `plan` is the decoded native copy, and `scheme` is null for a
 * hidden caller. `readSims` may throw or stall: the caller turns both into `failSafe("error")`.
 */
export async function decide({ plan, hasPermission, scheme, readSims, zone, now }) {
  if (!plan.readable) return failSafe("error");
  const isPhoneCall = scheme === null || scheme === "tel";
  if (!plan.workLine || !hasPermission || !isPhoneCall) return failSafe("unknownSim");

  const sims = await readSims();
  const workSim = findWorkSim(plan.workLine, sims);
  const ringing = sims.filter((sim) => sim.callState === "ringing");
  if (!workSim || ringing.length !== 1) return failSafe("unknownSim");

  const line = { subscriptionId: ringing[0].subscriptionId, isWorkLine: ringing[0] === workSim };
  if (!line.isWorkLine) return { decision: "allowed", reason: "notWorkLine", ...line };

  const { open, source } = lineStatus(plan, zone, now);
  return open
    ? { decision: "allowed", reason: `${source}Open`, ...line }
    : { decision: "rejected", reason: `${source}Closed`, ...line };
}
