import { useSelector } from "react-redux";
import { selectHasNoHours, selectPhone, selectValue } from "../../redux/selectors";
import { chooseWorkSim } from "../../redux/thunks/workLine";
import { simName } from "../../rules/labels";
import { canPickFrom, findWorkSim } from "../../rules/sims";
import useAction from "../app/useAction";
import useDialog from "../app/useDialog";

function obstacle({ phonePermission, sims }) {
  if (!phonePermission) return "phonePermission";
  if (sims === null) return "simsUnreadable";
  return canPickFrom(sims) ? null : "oneSim";
}

export default function useSimPicker({ onChosen, onAddHours }) {
  const phone = useSelector(selectPhone);
  const workLine = useSelector(selectValue("workLine"));
  const noHours = useSelector(selectHasNoHours);
  const ask = useDialog();
  const { run, error } = useAction();
  const sims = phone.sims ?? [];

  const askAboutHours = (sim) =>
    ask({
      title: "No working hours yet",
      message: `With no hours set, every call to ${simName(sim)} is rejected, day and night.`,
      actions: [
        { label: "Add hours", value: "addHours", kind: "primary" },
        { label: "Keep it closed", value: "save", kind: "quiet" },
      ],
    });

  async function pick(sim) {
    const next = noHours ? await askAboutHours(sim) : "save";
    if (next === "addHours") onAddHours(sim);
    if (next === "save" && (await run(chooseWorkSim(sim), "Work SIM saved"))) onChosen();
  }

  return {
    sims,
    workSim: workLine && findWorkSim(workLine, sims),
    obstacle: obstacle(phone),
    pick,
    error,
  };
}
