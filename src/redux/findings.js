// Findings are what the app learns by itself and stores unasked: new calls, their tally, health
// results and faults. This file also tidies what is stored.
import { notedFaults, orElse } from "../api/faults";
import { deleteReportFile } from "../api/share";
import { writeRecord } from "../api/storage";
import { withinLimit } from "../rules/activity/activity";
import { mergeFaults } from "../rules/diagnostics/faults";
import { countCalls } from "../rules/health/countCalls";
import { isOverrideExpired, withoutExpired } from "../rules/override/overrides";
import { findWorkSim, isSharedHash } from "../rules/sims/identity";
import { hasBeenSeen } from "../rules/sims/labels";
import { commit } from "./commit";
import { selectHealth } from "./selectors";
import { findingsWritten } from "./slice/savedSlice";

/** The saved `values` with the findings in them, and the keys of those that are too `unsure` to store. */
export function withFindings(saved, journal, { zone, recovery, sims }) {
  const { appState, faults } = saved.values;
  // The tally takes in every new call, also those that Activity has no room for.
  const { calls, tally, isSure } = countCalls(saved, journal, sims);
  const values = {
    ...saved.values,
    activity: withinLimit(calls),
    recentCalls: tally,
    faults: mergeFaults(notedFaults(), faults),
    appState: {
      ...appState,
      timezone: zone?.id ?? appState.timezone,
      lastBootRecoveryAt: recovery?.at ?? appState.lastBootRecoveryAt,
    },
  };
  // Activity waits for the tally, so that the next load takes the same calls from the journal again.
  return { values, unsure: isSure ? [] : ["recentCalls", "activity"] };
}

// The value as text, without `checkedAt`. Running the same checks again then causes no write.
const contentOf = (value) =>
  JSON.stringify(value, (name, each) => (name === "checkedAt" ? undefined : each));

/** Writes each sure finding that differs from the saved data `before` it. None is part of the copy. */
export async function writeFindings(dispatch, state, before, unsure) {
  const { activity, recentCalls, appState, faults } = state.saved.values;
  const writes = Object.entries({
    activity,
    recentCalls,
    appState,
    faults,
    health: selectHealth(state),
  })
    .filter(([key]) => !before.unreadable.includes(key) && !unsure.includes(key))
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
