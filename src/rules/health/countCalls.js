// A call is counted once, and the stored tally then moves past it for good. So a count that lacked
// something it needs may be shown, but must not be stored.
import { mergeJournal } from "../activity/activity";
import { tallyCalls, uncountedCalls } from "./recentCalls";

/** Whether counting `calls` needs something that could not be read. */
function needsUnread({ values: { recentCalls, workLine }, unreadable, copy }, calls, sims) {
  const isRebuilt = !recentCalls?.unheardTones;
  const counted = isRebuilt ? calls : uncountedCalls(calls, recentCalls);
  if (!isRebuilt && counted.length === 0) return false;

  const hasUnheardTone = counted.some(({ tone }) => tone === "notHeard");
  const neededKeys = [
    "recentCalls",
    "workLine",
    isRebuilt && "activity",
    hasUnheardTone && "ringtones",
  ];
  // Only the list of SIMs tells whether a work call under another id was to this work SIM.
  const hasOtherId = (call) => call.isWorkLine && call.subscriptionId !== workLine?.subscriptionId;
  return (
    neededKeys.some((key) => unreadable.includes(key)) ||
    // Without the copy, a record that storage has lost looks like one that was never set.
    copy.status === "unchecked" ||
    (sims === undefined && counted.some(hasOtherId))
  );
}

/**
 * All known `calls`, newest first, their `tally`, and whether that tally `isSure` and so may be stored.
 * `journal` and `sims` are undefined when they could not be read.
 */
export function countCalls(saved, journal, sims) {
  const calls = mergeJournal(saved.values.activity, journal ?? "");
  return {
    calls,
    tally: tallyCalls(saved.values, calls, sims),
    isSure: journal !== undefined && !needsUnread(saved, calls, sims),
  };
}
