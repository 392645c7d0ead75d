import { newId } from "../../api/crypto";
import { confirmedAt, overrideProblem, withOverride, withoutOverride } from "../../rules/override";
import { OwnerMessage } from "../../rules/ownerMessage";
import { copyDay, draftProblem, periodsOn, withDraft, withoutPeriods } from "../../rules/periods";
import { SECOND_SIM_NEEDED, canPickFrom, identityOf } from "../../rules/sims";
import { commit, save } from "../commit";
import { selectOutlook } from "../selectors";
import { exclusive } from "../turns";

function refuseIf(problem) {
  if (problem) throw new OwnerMessage(problem);
}

/** The hours may have gone while a save waited its turn, so the screen's question is not enough. */
function unlessEmpty(periods, noHoursAgreed) {
  const unasked = periods.length === 0 && !noHoursAgreed;
  refuseIf(unasked && "That would leave the work line with no hours, so nothing was changed.");
  return periods;
}

export const chooseWorkSim = (sim, { noHoursAgreed } = {}) =>
  exclusive(async (dispatch, getState) => {
    const { sims } = getState().phone;
    refuseIf(!canPickFrom(sims) && SECOND_SIM_NEEDED);
    // Stored even when empty, so that a schedule which later goes missing is not taken for none.
    await commit(dispatch, "periods", ({ periods }) => unlessEmpty(periods, noHoursAgreed));
    await commit(dispatch, "workLine", (values, chosenAt) => ({
      ...identityOf(sim, sims),
      chosenAt,
    }));
  });

/** `pendingSim` becomes the work line only once the hours are saved. */
export const saveHours = (draft, pendingSim) => async (dispatch) => {
  await dispatch(
    save("periods", ({ periods }, now) => {
      refuseIf(draftProblem(periods, draft));
      return withDraft(periods, draft, now);
    }),
  );
  if (pendingSim) await dispatch(chooseWorkSim(pendingSim));
};

export const deletePeriod = (id, { noHoursAgreed } = {}) =>
  save("periods", ({ periods }) => unlessEmpty(withoutPeriods(periods, [id]), noHoursAgreed));

export const copyDayTo = (source, targets) =>
  save("periods", ({ periods }, now) => {
    refuseIf(periodsOn(periods, source).length === 0 && "That day has no hours to copy.");
    return copyDay(periods, source, targets, now, newId);
  });

/** Saves the override that the sheet showed. Resolves to the outlook that follows. */
export const confirmOverride = (shown) => async (dispatch, getState) => {
  await dispatch(
    save("overrides", ({ overrides }, now) => {
      const override = confirmedAt(shown, now);
      refuseIf(overrideProblem(override, { zone: getState().phone.zone, now }));
      return withOverride(overrides, { id: newId(), ...override });
    }),
  );
  return selectOutlook(getState());
};

export const cancelOverride = (id) =>
  save("overrides", ({ overrides }) => withoutOverride(overrides, id));
