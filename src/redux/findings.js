// Findings are what the app learns by itself and stores unasked: new calls, their tally, health
// results and faults. This file also tidies what is stored.
import { notedFaults, orElse } from "../api/faults";
import { deleteReportFile } from "../api/share";
import { writeRecord } from "../api/storage";
import { mergeJournal, withinLimit } from "../rules/activity/activity";
import { mergeFaults } from "../rules/diagnostics/faults";
import { tallyCalls } from "../rules/health/recentCalls";
import { isOverrideExpired, withoutExpired } from "../rules/override/overrides";
import { findWorkSim, isSharedHash } from "../rules/sims/identity";
import { hasBeenSeen } from "../rules/sims/labels";
import { commit } from "./commit";
import { selectHealth } from "./selectors";
import { findingsWritten } from "./slice/savedSlice";

export function withFindings(values, journal, { zone, recovery, sims }) {
  const { activity, appState, faults } = values;
  // The tally takes in every new call, also those that Activity has no room for.
  const calls = mergeJournal(activity, journal ?? "");
  return {
    ...values,
    activity: withinLimit(calls),
    // A tally that was started without the journal would later take its old calls for new ones.
    recentCalls: journal === undefined ? values.recentCalls : tallyCalls(values, calls, sims),
    faults: mergeFaults(notedFaults(), faults),
    appState: {
      ...appState,
      timezone: zone?.id ?? appState.timezone,
      lastBootRecoveryAt: recovery?.at ?? appState.lastBootRecoveryAt,
    },
  };
}

// The value as text, without `checkedAt`. Running the same checks again then causes no write.
const contentOf = (value) =>
  JSON.stringify(value, (name, each) => (name === "checkedAt" ? undefined : each));

/** Writes each finding that differs from the saved data `before` it. None is part of the copy. */
export async function writeFindings(dispatch, state, before) {
  const { activity, recentCalls, appState, faults } = state.saved.values;
  const writes = Object.entries({
    activity,
    recentCalls,
    appState,
    faults,
    health: selectHealth(state),
  })
    .filter(([key]) => !before.unreadable.includes(key))
    .filter(
      ([key, value]) =>
        value !== before.values[key] && contentOf(value) !== contentOf(before.values[key]),
    )
    .map(([key, value]) => writeRecord(key, value));
  const failed = (await Promise.all(writes)).includes(false) || Boolean(before.writeFailed);
  dispatch(findingsWritten({ failed }));
}

/**
 * A failed tidy-up shows no error. Health reports the failed write, and the next reload tries
 * again.
 */
const commitQuietly = (...args) => orElse("tidying up", commit(...args));

/**
 * Corrects the work line by the SIMs that are present. It drops an ICCID hash that two SIMs share.
 * It also fills in the slot and names of a work line that was restored from the copy. Returns the
 * same object when there is nothing to correct.
 */
function correctedWorkLine(workLine, sims) {
  if (!workLine) return workLine;
  if (isSharedHash(workLine.iccIdHash, sims)) return { ...workLine, iccIdHash: null };
  const sim = !hasBeenSeen(workLine) && findWorkSim(workLine, sims);
  const { subscriptionId, iccIdHash, chosenAt } = workLine;
  return sim && hasBeenSeen(sim) ? { ...sim, subscriptionId, iccIdHash, chosenAt } : workLine;
}

/**
 * When storage erases itself the report is lost, but its shared file is not. This deletes that
 * file.
 */
export async function deleteStrayReportFile({ values, unreadable }) {
  if (values.report !== null || unreadable.includes("report")) return;
  await orElse("deleting the report file", deleteReportFile());
}

/** Deletes expired overrides, and corrects the work line. */
export async function tidyUp(dispatch, { saved, phone }) {
  if (saved.values.overrides.some((override) => isOverrideExpired(override, phone.now))) {
    await commitQuietly(dispatch, "overrides", ({ overrides }, now) =>
      withoutExpired(overrides, now),
    );
  }
  const sims = phone.sims ?? [];
  if (correctedWorkLine(saved.values.workLine, sims) !== saved.values.workLine) {
    await commitQuietly(dispatch, "workLine", ({ workLine }) => correctedWorkLine(workLine, sims));
  }
}
