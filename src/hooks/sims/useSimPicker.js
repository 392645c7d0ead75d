import { useSelector } from "react-redux";
import { selectPhone, selectSaved } from "../../redux/selectors";
import { chooseWorkSim } from "../../redux/thunks/workLine";
import { simName } from "../../rules/labels";
import { MIN_SIMS_TO_PICK, findWorkSim } from "../../rules/sims";
import useAction from "../app/useAction";
import useDialog from "../app/useDialog";

function obstacle({ phonePermission, sims }) {
  if (!phonePermission) return "phonePermission";
  if (sims === null) return "simsUnreadable";
  return sims.length < MIN_SIMS_TO_PICK ? "oneSim" : null;
}

export default function useSimPicker({ onChosen, onAddHours }) {
  const phone = useSelector(selectPhone);
  const { values, unreadable } = useSelector(selectSaved);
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
    const noHours = values.periods.length === 0 && !unreadable.includes("periods");
    const next = noHours ? await askAboutHours(sim) : "save";
    if (next === "addHours") onAddHours(sim);
    if (next === "save" && (await run(chooseWorkSim(sim), "Work SIM saved"))) onChosen();
  }

  return {
    sims,
    workSim: values.workLine && findWorkSim(values.workLine, sims),
    obstacle: obstacle(phone),
    pick,
    error,
  };
}
