import { createSelector } from "@reduxjs/toolkit";
import { runHealthChecks } from "../rules/health";
import { workCallOutlook } from "../rules/outlook";

export const selectPhone = (state) => state.phone;
export const selectSaved = (state) => state.saved;

export const selectValue = (key) => (state) => state.saved.values[key];

/** An unreadable schedule is shown as empty, and is not. */
export const selectHasNoHours = ({ saved }) =>
  saved.values.periods.length === 0 && !saved.unreadable.includes("periods");

export const selectOutlook = createSelector([selectSaved, selectPhone], workCallOutlook);
export const selectHealth = createSelector([selectSaved, selectPhone], runHealthChecks);
