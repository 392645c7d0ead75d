import { newId } from "../../api/crypto";
import { OwnerMessage } from "../../rules/app/ownerMessage";
import { confirmedAt, overrideProblem } from "../../rules/override/ends";
import { withOverride, withoutOverride } from "../../rules/override/overrides";
import { applyChange, changeProblem } from "../../rules/schedule/changes";
import { SECOND_SIM_NEEDED, canPickFrom, identityOf } from "../../rules/sims/identity";
import { commitAll, save } from "../commit";
import { selectOutlook } from "../selectors";
import { exclusive } from "../turns";

function refuseIf(problem) {
  if (problem) throw new OwnerMessage(problem);
}

/**
 * The periods after `change`. The hours may have changed while the save was queued, so this repeats
 * the screen's checks.
 */
function checkedPeriods(periods, change, now, noHoursAgreed) {
  refuseIf(changeProblem(periods, change));
  const after = applyChange(periods, change, now, newId);
  const unasked = after.length === 0 && !noHoursAgreed;
  refuseIf(unasked && "That would leave the work line with no hours, so nothing was changed.");
  return after;
}

/** `change` is as in rules/schedule/changes.js. */
export const changeHours = (change, { noHoursAgreed } = {}) =>
  save("periods", ({ periods }, now) => checkedPeriods(periods, change, now, noHoursAgreed));

/** `hours` is a change to the schedule, which is saved together with the SIM. */
export const chooseWorkSim = (sim, { hours = { remove: [], add: [] }, noHoursAgreed } = {}) =>
  exclusive((dispatch, getState) => {
    const { sims } = getState().phone;
    refuseIf(!canPickFrom(sims) && SECOND_SIM_NEEDED);
    // An empty schedule is stored too, so that load.js can tell it from a lost one.
    return commitAll(dispatch, ["periods", "workLine"], ({ periods }, now) => ({
      periods: checkedPeriods(periods, hours, now, noHoursAgreed),
      workLine: { ...identityOf(sim, sims), chosenAt: now },
    }));
  });

/** Saves the override that the sheet showed. Resolves to the outlook that follows. */
export const confirmOverride = (shown) => async (dispatch, getState) => {
  await dispatch(
    save("overrides", ({ overrides }, now) => {
      const { zone, emergencyDialling } = getState().phone;
      const override = confirmedAt(shown, now);
      refuseIf(overrideProblem(override, { zone, now }));
      return withOverride({ overrides, emergencyDialling }, { id: newId(), ...override });
    }),
  );
  return selectOutlook(getState());
};

/** `key` is the override's `overrideKey`. */
export const cancelOverride = (key) =>
  save("overrides", ({ overrides }) => {
    const left = withoutOverride(overrides, key);
    refuseIf(left.length === overrides.length && "That override has already ended.");
    return left;
  });
