import { useSelector } from "react-redux";
import { selectHasNoHours, selectPhone, selectSaved, selectWorkSim } from "../../redux/selectors";
import { chooseWorkSim } from "../../redux/thunks/workLine";
import { withoutExpired } from "../../rules/override/overrides";
import { overrideName } from "../../rules/override/sentences";
import { canPickFrom } from "../../rules/sims/identity";
import { simName, slotName } from "../../rules/sims/labels";
import { warnOfNoHours } from "../../rules/status/sentences";
import useAction from "../app/useAction";
import useDialog, { dangerous } from "../app/useDialog";

function obstacle({ phonePermission, sims }) {
  if (phonePermission === false) return "phonePermission";
  if (sims === undefined) return "simsUnchecked";
  return canPickFrom(sims) ? null : "oneSim";
}

export default function useSimPicker({ onChosen, onAddHours }) {
  const saved = useSelector(selectSaved);
  const phone = useSelector(selectPhone);
  const workSim = useSelector(selectWorkSim);
  const noHours = useSelector(selectHasNoHours);
  const sims = phone.sims ?? [];
  const ask = useDialog();
  const { run, busy, error } = useAction(sims.length);

  function askToChange(sim) {
    const named = (each) => `${slotName(each.slotIndex)} (${simName(each)})`;
    const overrides = withoutExpired(saved.values.overrides, phone.now).map(
      (override) => ` “${overrideName(override, phone)}” moves too.`,
    );
    const old = sims.includes(workSim)
      ? `and ${named(workSim)} will always ring`
      : "in place of the work SIM that is missing";
    const move = `Your hours will apply to ${named(sim)}, ${old}.`;
    return ask({
      title: "Change the work SIM?",
      message: move + overrides.join(""),
      actions: dangerous(`Use ${slotName(sim.slotIndex)} for work`),
    });
  }

  const askAboutHours = (sim) =>
    ask({
      title: "No working hours yet",
      message: warnOfNoHours(simName(sim), { workLine: sim }, saved, phone),
      actions: [
        { label: "Add hours", value: "addHours", kind: "primary" },
        { label: "Go on without hours", value: "save", kind: "quiet" },
      ],
    });

  async function pick(sim) {
    if (workSim && sim !== workSim && !(await askToChange(sim))) return;
    const next = noHours ? await askAboutHours(sim) : "save";
    if (next === "addHours") onAddHours(sim);
    if (next !== "save") return;
    const choice = chooseWorkSim(sim, { noHoursAgreed: noHours });
    await run(choice, { toast: "Work SIM saved", onDone: onChosen });
  }

  return { sims, workSim, obstacle: obstacle(phone), pick, busy, error };
}
