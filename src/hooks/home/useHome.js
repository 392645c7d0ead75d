import { useSelector } from "react-redux";
import {
  selectAreHoursUnreadable,
  selectHasNoHours,
  selectHealth,
  selectOutlook,
  selectPhone,
  selectSaved,
  selectShifts,
  selectWorkSim,
} from "../../redux/selectors";
import { cancelOverride } from "../../redux/thunks/overrides";
import { countRecent, isActivityIncomplete } from "../../rules/activity/activity";
import { firstProblem, worstState } from "../../rules/health/checks";
import { describeOverrides } from "../../rules/override/sentences";
import { formatToday } from "../../rules/schedule/labels";
import { flippingMode, isUnscreened } from "../../rules/status/outlook";
import { describeChange, describeNoHours } from "../../rules/status/sentences";
import { blocksDecisions } from "../../rules/storage/records";
import { weekdayAt } from "../../rules/time/clock";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

export default function useHome() {
  const saved = useSelector(selectSaved);
  const phone = useSelector(selectPhone);
  const outlook = useSelector(selectOutlook);
  const sim = useSelector(selectWorkSim);
  const hasNoHours = useSelector(selectHasNoHours);
  const hoursUnreadable = useSelector(selectAreHoursUnreadable);
  const shifts = useSelector(selectShifts);
  const checks = useSelector(selectHealth);

  const { workLine, overrides, activity } = saved.values;
  const { run, busy, error } = useAction(overrides[0]?.id);
  const ask = useDialog();
  const recentCalls = checks.find(({ key }) => key === "recentCalls");
  const isSetUp = workLine !== null && !blocksDecisions(saved.unreadable);

  async function cancel({ key, name, asksFirst }) {
    const question = {
      title: `Cancel “${name}”?`,
      message: "To have it back, you would need to pick its date again.",
      actions: dangerous("End it now", "Keep it"),
    };
    if (asksFirst && !(await ask(question))) return;
    await run(cancelOverride(key), { toast: "Override cancelled" });
  }

  return {
    needsWorkSim: outlook.cause === "noWorkLine" && !workLine,
    sim,
    outlook,
    change: describeChange(outlook, phone),
    needsFixing: isSetUp && (isUnscreened(outlook) || outlook.cause === "unchecked"),
    failedCalls: recentCalls.state === "fail" ? recentCalls : null,
    untested: outlook.open === false && recentCalls.cause === "untested",
    canOverride: isSetUp,
    flippingMode: flippingMode(outlook),
    overrides: describeOverrides(overrides, outlook, phone),
    cancelOverride: cancel,
    noHours: isSetUp && hasNoHours ? describeNoHours(outlook) : null,
    menu: {
      today: hoursUnreadable
        ? "Could not be read"
        : formatToday(shifts, weekdayAt(phone.zone, phone.now)),
      rejected: countRecent(activity, "rejected", phone.now),
      failSafe: countRecent(activity, "failSafeAllowed", phone.now),
      callsUnread: isActivityIncomplete(saved),
      health: worstState(checks),
      problem: firstProblem(checks),
    },
    busy,
    error,
  };
}
