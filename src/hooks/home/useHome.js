import { useSelector } from "react-redux";
import {
  selectHasNoHours,
  selectHealth,
  selectOutlook,
  selectPhone,
  selectSaved,
} from "../../redux/selectors";
import { cancelOverride } from "../../redux/thunks/workLine";
import { worstState } from "../../rules/health";
import { describeOverride, formatInstant } from "../../rules/labels";
import { isOverrideActive } from "../../rules/override";
import { blocksDecisions } from "../../rules/records";
import { findWorkSim } from "../../rules/sims";
import useAction from "../app/useAction";

export default function useHome() {
  const { values, unreadable } = useSelector(selectSaved);
  const { zone, now, sims, contactsPermission } = useSelector(selectPhone);
  const outlook = useSelector(selectOutlook);
  const hasNoHours = useSelector(selectHasNoHours);
  const checks = useSelector(selectHealth);
  const { run, error } = useAction();

  const { workLine, override } = values;
  const isSetUp = workLine !== null && !blocksDecisions(unreadable);

  return {
    needsWorkSim: outlook.cause === "noWorkLine" && !workLine,
    // The SIM as it is now, for it may have moved or been renamed.
    sim: workLine && (findWorkSim(workLine, sims ?? []) ?? workLine),
    outlook,
    nextChange: outlook.nextChangeAt && formatInstant(zone, outlook.nextChangeAt, now),
    needsFixing: isSetUp && outlook.cause !== null,
    canOverride: isSetUp,
    override: isOverrideActive(override, now) ? describeOverride(override, zone, now) : null,
    cancelOverride: () => run(cancelOverride(), "Override cancelled"),
    noHours: isSetUp && hasNoHours,
    contactsStillRing: !outlook.open && !contactsPermission,
    health: worstState(checks),
    error,
  };
}
