import { createSelector } from "@reduxjs/toolkit";
import { runHealthChecks } from "../rules/health";
import { workCallOutlook } from "../rules/outlook";
import { joinShifts } from "../rules/shifts";
import { findWorkSim } from "../rules/sims";

export const selectPhone = (state) => state.phone;
export const selectSaved = (state) => state.saved;

export const selectValue = (key) => (state) => state.saved.values[key];

export const selectIsReady = ({ saved, phone }) => saved.loaded && phone.zone !== undefined;

/** An unreadable schedule is shown as empty, and is not. */
export const selectHasNoHours = ({ saved }) =>
  saved.values.periods.length === 0 && !saved.unreadable.includes("periods");

export const selectHasStorageTrouble = ({ saved }) =>
  saved.writeFailed || saved.resetPending || !saved.inSync || saved.unreadable.length > 0;

/** The work SIM as it is now, for it may have moved or been renamed, or else as it was picked. */
export function selectWorkSim({ saved, phone }) {
  const { workLine } = saved.values;
  return workLine && (findWorkSim(workLine, phone.sims ?? []) ?? workLine);
}

export const selectShifts = createSelector([selectValue("periods")], joinShifts);
export const selectOutlook = createSelector([selectSaved, selectPhone], workCallOutlook);
export const selectHealth = createSelector([selectSaved, selectPhone], runHealthChecks);
