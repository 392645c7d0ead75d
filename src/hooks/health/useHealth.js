import { useSelector } from "react-redux";
import { selectHealth } from "../../redux/selectors";
import { refresh } from "../../redux/thunks/lifecycle";
import { worstState } from "../../rules/health";
import useAction from "../app/useAction";

export default function useHealth() {
  const checks = useSelector(selectHealth);
  const { run, error } = useAction();
  return {
    checks: checks.filter(({ key }) => key !== "storage"),
    summary: worstState(checks),
    runAgain: () => run(refresh(), "Checks finished"),
    error,
  };
}
