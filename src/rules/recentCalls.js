const FAILURES_IN_A_ROW = 3;

const wasIdentified = ({ decision }) => decision !== "failSafeAllowed";

/**
 * An emergency says nothing of the phone, and neither does a cause that Health names elsewhere.
 * For those the service stops before it reads any call state.
 */
function counts({ reason, fault, slots }) {
  if (reason === "unknownSim") return slots.some(({ callState }) => callState !== "unread");
  return reason !== "emergency" && fault !== "unreadableStorage";
}

const failed = ({ reason, slots }) =>
  reason === "error" || !slots.some(({ callState }) => callState === "ringing");

/** Whether this phone really lets the app tell which SIM rings. `activity` is newest first. */
export function judgeRecentCalls(activity) {
  let inARow = 0;
  let failing = false;
  for (const call of activity) {
    if (wasIdentified(call)) return { failing, identifiedAt: call.at };
    if (!counts(call)) continue;
    inARow = failed(call) ? inARow + 1 : 0;
    failing ||= inARow >= FAILURES_IN_A_ROW;
  }
  return { failing, identifiedAt: null };
}
