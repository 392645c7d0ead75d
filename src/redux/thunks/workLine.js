import { newId } from "../../api/crypto";
import { startOverride } from "../../rules/override";
import { OwnerMessage } from "../../rules/ownerMessage";
import { copyDay, periodProblem, withPeriod, withoutPeriod } from "../../rules/periods";
import { SECOND_SIM_NEEDED, canPickFrom } from "../../rules/sims";
import { commit, exclusive, save } from "../commit";

export const chooseWorkSim = (sim) =>
  exclusive(async (dispatch, getState) => {
    if (!canPickFrom(getState().phone.sims)) throw new OwnerMessage(SECOND_SIM_NEEDED);
    // Stored even when empty, so that a schedule which later goes missing is not taken for none.
    await commit(dispatch, "periods", ({ periods }) => periods);
    await commit(dispatch, "workLine", (values, { now }) => ({ ...sim, chosenAt: now }));
  });

/** Resolves to the period's id. */
export const savePeriod = (draft) => async (dispatch) => {
  const id = draft.id ?? newId();
  await dispatch(
    save("periods", ({ periods }, { now }) => {
      const problem = periodProblem(periods, draft);
      if (problem) throw new OwnerMessage(problem);
      return withPeriod(periods, { ...draft, id }, now);
    }),
  );
  return id;
};

export const deletePeriod = (id) => save("periods", ({ periods }) => withoutPeriod(periods, id));

export const copyDayTo = (source, targets) =>
  save("periods", ({ periods }, { now }) => copyDay(periods, source, targets, now, newId));

export const confirmOverride = (choice) =>
  save("override", ({ periods }, time) => ({
    id: newId(),
    ...startOverride(choice, { periods, ...time }),
  }));

export const cancelOverride = () => save("override", () => null);
