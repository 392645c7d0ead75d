// What calls have shown of this phone: whether screening works, and whether each tone is heard. The
// tally is a record of its own, so that neither Clear activity nor Activity's limit wipes it.
import { sinceToneChosen, tallyUnheardTones } from "../ringtones/tones";
import { findWorkSim } from "../sims/identity";

const FAILURES_ONCE_TESTED = 3;

const NO_CALLS = { identifiedAt: null, failures: 0, cause: null };

/**
 * The tally's cause for each fault in the journal. Null means that the fault is not the phone's, so
 * the call is not counted.
 */
const ERROR_CAUSES = {
  notAsked: "notAsked",
  timeout: "slow",
  late: "slow",
  unreadableStorage: null,
  damagedEmergencyTime: null,
};

/** Why the call counts as a failure, or null. */
function failureOf({ reason, fault, slots }) {
  if (reason === "error") return fault in ERROR_CAUSES ? ERROR_CAUSES[fault] : "error";
  if (reason !== "unknownSim") return null;
  if (fault === "noSims") return "noSims";
  // No call state was read, so the service stopped early, as it does without a permission or the
  // work SIM. Health has its own rows for those.
  if (slots.every(({ callState }) => callState === "unread")) return null;
  return slots.some(({ callState }) => callState === "ringing") ? "severalRinging" : "noneRinging";
}

/** The stored tally counts only while the same SIM is the work line. */
const tallyFor = ({ workLine, recentCalls }) =>
  workLine && recentCalls?.subscriptionId === workLine.subscriptionId ? recentCalls : NO_CALLS;

/** The work SIM's part of the tally, brought up to date with `fresh` calls. */
function tallyScreening(values, fresh, sims) {
  const { workLine, recentCalls } = values;
  if (!workLine) return { subscriptionId: null, ...NO_CALLS, ...recentCalls };

  // A work eSIM that was downloaded again rings under a new id.
  const workIds = [workLine, findWorkSim(workLine, sims)].map((sim) => sim?.subscriptionId);
  const wasIdentified = ({ decision, isWorkLine, subscriptionId }) =>
    isWorkLine && decision !== "failSafeAllowed" && workIds.includes(subscriptionId);

  const { identifiedAt, failures, cause } = fresh.reduceRight((tally, call) => {
    if (wasIdentified(call)) return { ...NO_CALLS, identifiedAt: call.at };
    const failure = failureOf(call);
    return failure ? { ...tally, failures: tally.failures + 1, cause: failure } : tally;
  }, tallyFor(values));
  return { subscriptionId: workLine.subscriptionId, identifiedAt, failures, cause };
}

/** The calls that come before the first one that `matches`, or all of them if none does. */
function newerThan(calls, matches) {
  const index = calls.findIndex(matches);
  return index < 0 ? calls : calls.slice(0, index);
}

export const uncountedCalls = (calls, { lastCallId }) =>
  newerThan(calls, ({ id }) => id === lastCallId);

/**
 * Of old `calls`, those that can be counted for this work SIM. A failure from before it was chosen may
 * be another SIM's, unless it names this one. The calls before such a failure are left out too, or the
 * check could pass over a failure that was this SIM's.
 */
function callsKnownFor(workLine, calls) {
  if (!workLine) return [];
  const isDoubtful = (call) =>
    failureOf(call) &&
    call.at < workLine.chosenAt &&
    call.subscriptionId !== workLine.subscriptionId;
  return newerThan(calls, isDoubtful);
}

/**
 * The tally with those of `calls` that it has not counted yet. `calls` are newest first.
 *
 * A tally is kept even before the first call, so one that is absent is rebuilt from old calls. Only
 * then is a call's time compared with when the SIM or tone was chosen, because clocks can move.
 */
export function tallyCalls(values, calls, sims = []) {
  const { recentCalls, ringtones, workLine } = values;
  const fresh = recentCalls ? uncountedCalls(calls, recentCalls) : callsKnownFor(workLine, calls);
  // A tally from before 1.3 has counted no tones.
  const unheard = recentCalls?.unheardTones;
  if (unheard && fresh.length === 0) return recentCalls;
  return {
    ...tallyScreening(values, fresh, sims),
    lastCallId: calls[0]?.id ?? recentCalls?.lastCallId ?? "",
    unheardTones: tallyUnheardTones(
      unheard ?? {},
      unheard ? fresh : sinceToneChosen(calls, ringtones),
      ringtones,
    ),
  };
}

/** The work SIM's tally, and whether it is `failing`. */
export function judgeRecentCalls(values) {
  const tally = tallyFor(values);
  const limit = tally.identifiedAt === null ? 1 : FAILURES_ONCE_TESTED;
  return { ...tally, failing: tally.failures >= limit };
}
