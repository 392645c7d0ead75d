import { useSelector } from "react-redux";
import {
  selectHasNoHours,
  selectHealth,
  selectOutlook,
  selectPhone,
  selectSaved,
  selectWorkSim,
} from "../../redux/selectors";
import { cancelOverride } from "../../redux/thunks/workLine";
import { countRecentlyRejected } from "../../rules/activity";
import { worstState } from "../../rules/health";
import { flippingMode, isUnscreened } from "../../rules/outlook";
import { describeOverrides } from "../../rules/overrideSentences";
import { blocksDecisions } from "../../rules/records";
import { describeChange, describeNoHours } from "../../rules/sentences";
import useAction from "../app/useAction";

export default function useHome() {
  const saved = useSelector(selectSaved);
  const phone = useSelector(selectPhone);
  const outlook = useSelector(selectOutlook);
  const sim = useSelector(selectWorkSim);
  const hasNoHours = useSelector(selectHasNoHours);
  const checks = useSelector(selectHealth);

  const { workLine, overrides, activity } = saved.values;
  const { run, busy, error } = useAction(overrides[0]?.id);
  const isSetUp = workLine !== null && !blocksDecisions(saved.unreadable);

  return {
    needsWorkSim: outlook.cause === "noWorkLine" && !workLine,
    sim,
    outlook,
    change: describeChange(outlook, phone),
    needsFixing: isSetUp && (isUnscreened(outlook) || outlook.cause === "unchecked"),
    recentCallsFail: checks.some(({ key, state }) => key === "recentCalls" && state === "fail"),
    canOverride: isSetUp,
    flippingMode: flippingMode(outlook),
    overrides: describeOverrides(saved, phone),
    cancelOverride: (id) => run(cancelOverride(id), { toast: "Override cancelled" }),
    noHours: isSetUp && hasNoHours ? describeNoHours(outlook) : null,
    contactsStillRing: outlook.open !== true && phone.contactsPermission === false,
    rejectedLately: countRecentlyRejected(activity, phone.now),
    health: worstState(checks),
    busy,
    error,
  };
}
