import { useSelector } from "react-redux";
import { selectHealth } from "../../redux/selectors";
import { refresh } from "../../redux/thunks/lifecycle";
import { checkName, worstState } from "../../rules/health/checks";
import useAction from "../app/useAction";

export default function useHealth() {
  const checks = useSelector(selectHealth);
  const { run, busy, error } = useAction();
  // Saved data has a notice of its own, which other screens show too.
  const rows = checks
    .filter(({ key }) => key !== "storage")
    .map((check) => ({ ...check, name: checkName(check.key) }));
  return {
    problems: rows.filter(({ state }) => state !== "pass"),
    passes: rows.filter(({ state }) => state === "pass"),
    summary: worstState(checks),
    runAgain: () => run(refresh(), { toast: "Checks finished" }),
    busy,
    error,
  };
}
