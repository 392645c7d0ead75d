import { createSelector } from "@reduxjs/toolkit";
import { runHealthChecks } from "../rules/health/checks";
import { joinShifts } from "../rules/schedule/shifts";
import { findWorkSim } from "../rules/sims/identity";
import { workCallOutlook } from "../rules/status/outlook";
import { isInStep } from "../rules/storage/copy";
import { blocksDecisions } from "../rules/storage/records";

export const selectPhone = (state) => state.phone;
export const selectSaved = (state) => state.saved;

export const selectValue = (key) => (state) => state.saved.values[key];

export const selectIsReady = ({ saved, phone }) => saved.loaded && phone.zone !== undefined;

export const selectAreHoursUnreadable = ({ saved }) => saved.unreadable.includes("periods");

/** An unreadable schedule is held as an empty one, but does not count as having no hours. */
export const selectHasNoHours = (state) =>
  state.saved.values.periods.length === 0 && !selectAreHoursUnreadable(state);

/** Whether the service may be acting on something other than what the owner saved. */
export const selectIsCopyInDoubt = createSelector(
  [selectSaved],
  (saved) =>
    blocksDecisions(saved.unreadable) || saved.copy.status === "resetting" || !isInStep(saved),
);

export const selectHasStorageTrouble = (state) =>
  state.saved.writeFailed || state.saved.unreadable.length > 0 || selectIsCopyInDoubt(state);

export const selectIsOnboarded = ({ saved: { values } }) =>
  values.appState.onboardingDone || values.workLine !== null;

/**
 * The work SIM as the phone now reports it, since it may have moved or been renamed. While it is
 * missing, this is the SIM as it was picked.
 */
export function selectWorkSim({ saved, phone }) {
  const { workLine } = saved.values;
  return workLine && (findWorkSim(workLine, phone.sims ?? []) ?? workLine);
}

export const selectShifts = createSelector([selectValue("periods")], joinShifts);
export const selectOutlook = createSelector([selectSaved, selectPhone], workCallOutlook);
export const selectHealth = createSelector([selectSaved, selectPhone], runHealthChecks);
