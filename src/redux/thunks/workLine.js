import { refuseIf } from "../../rules/app/ownerMessage";
import { SECOND_SIM_NEEDED, canPickFrom, identityOf } from "../../rules/sims/identity";
import { commitAll } from "../commit";
import { exclusive } from "../turns";
import { checkedPeriods } from "./hours";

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
